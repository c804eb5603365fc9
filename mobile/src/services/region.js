import { once } from '@mlm/books/cache/cached';
import { getLocales } from 'expo-localization';

// A date whose day, month and year cannot be taken for one another.
const SAMPLE = new Date(2033, 10, 22, 12);
const PARTS = { 33: 'Y', 11: 'M', 22: 'D' };

// How numbers and dates are written where she lives holds for the whole run, so that a form reads
// its text the way it wrote it.
const region = once(() => getLocales()[0]);

export const regionMark = () => (region().decimalSeparator === ',' ? ',' : '.');

export const regionDateOrder = once(() => {
  const locale = [region().languageCode, region().regionCode].filter(Boolean).join('-');
  const digits = { year: '2-digit', month: '2-digit', day: '2-digit' };
  const written = new Intl.DateTimeFormat(`${locale}-u-ca-gregory-nu-latn`, digits).format(SAMPLE);
  const order = written.replace(/\D/g, '').replace(/\d\d/g, (part) => PARTS[part]);
  return ['MDY', 'DMY', 'YMD'].find((known) => known === order);
});
