import { Mistyped } from '../src/records/refusal.js';
import { parseDay } from '../src/text/typedDay.js';

test.each([
  ['2026-03-05', '2026-03-05'],
  ['2026/3/5', '2026-03-05'],
  ['Mar 5, 2026', '2026-03-05'],
  [' march 5th 2026 ', '2026-03-05'],
  ['5 March 2026', '2026-03-05'],
  ['Sept. 1, 2026', '2026-09-01'],
  ['1st August 2026', '2026-08-01'],
  ['12/25/2026', '2026-12-25'],
  ['25.12.2026', '2026-12-25'],
  ['3/3/2026', '2026-03-03'],
  ['Feb 29, 2028', '2028-02-29'],
  ['２０２６／３／５', '2026-03-05'],
])('%j is %s', (typed, day) => {
  expect(parseDay(typed)).toBe(day);
});

test('a date that reads two ways names both and picks neither', () => {
  expect(parseDay('3/4/2026').message).toMatch(/Mar 4, 2026 or Apr 3, 2026/);
});

test.each([
  'Feb 29, 2026',
  '2026-04-31',
  '2026-13-01',
  '3/14/26',
  'Mar 5',
  'J 5 2026',
  '1899-12-31',
  '2100-01-01',
  '2026-03-05 x',
  'soon',
])('%j is refused', (typed) => {
  expect(parseDay(typed)).toEqual(new Mistyped(expect.stringMatching(/Enter a real date/)));
});

test('blank text is no date', () => {
  expect(parseDay('  ')).toBeUndefined();
});

test.each([
  ['1/5/2027', 'MDY', '2027-01-05'],
  ['1/5/2027', 'DMY', '2027-05-01'],
  ['12/31/26', 'MDY', '2026-12-31'],
  ['31.12.26', 'DMY', '2026-12-31'],
  ['26/12/31', 'YMD', '2026-12-31'],
  ['Jan 5 27', 'MDY', '2027-01-05'],
  ['5/4/55', 'MDY', '1955-05-04'],
  ['25/12/2026', 'MDY', '2026-12-25'],
  ['2026-03-05', 'MDY', '2026-03-05'],
  ['2026-03-05', 'DMY', '2026-03-05'],
  ['٥/١/٢٠٢٧', 'DMY', '2027-01-05'],
])('%j where dates run %s is %s', (typed, dateOrder, day) => {
  expect(parseDay(typed, { dateOrder, today: '2027-01-06' })).toBe(day);
});

test.each(['1/5/2', '1/5/202', '31/12/26', '2/30/26'])('%j is no date on a US phone', (typed) => {
  expect(parseDay(typed, { dateOrder: 'MDY', today: '2027-01-06' })).toBeInstanceOf(Mistyped);
});
