import { withChange } from '@mlm/books/books';
import { byId, sumOf } from '@mlm/books/collections';
import { MAX_BOOKS_BYTES } from '@mlm/books/limits';
import { memoize } from '@mlm/books/memo';
import { Refusal } from '@mlm/books/refusal';
import { storedLength } from './values';

// A page is { records, length }, where length counts the characters of its JSON.
const PAGE_LENGTH = 64 * 1024;
// Edits can grow a page. At three bytes a character, this stays under Android's 2 MB a value.
const LONGEST_PAGE = 650_000;

export function paginate(records) {
  const pages = [];
  for (const record of records) {
    const length = JSON.stringify(record).length + 1;
    let page = pages.at(-1);
    if (!page || page.length + length > PAGE_LENGTH) {
      page = { records: [], length: 1 };
      pages.push(page);
    }
    page.records.push(record);
    page.length += length;
  }
  return pages;
}

const allOf = (pages) => Object.values(pages).flat();

// The room that a generation's pages take, in characters.
export const lengthOfPages = (pages) => sumOf(allOf(pages), storedLength);

const bytesOf = memoize((page) => new TextEncoder().encode(JSON.stringify(page.records)).length);

// Refuses to replace `oldPage` with one that makes the books too large for a backup.
export function checkRoom(pages, page, oldPage) {
  // A character is three bytes at the most, so smaller books need no counting.
  if (3 * (lengthOfPages(pages) + page.length) <= MAX_BOOKS_BYTES) return;
  const growth = bytesOf(page) - (oldPage ? bytesOf(oldPage) : 0);
  if (growth > 0 && sumOf(allOf(pages), bytesOf) + growth > MAX_BOOKS_BYTES) {
    throw new Refusal(
      'Your books have reached their limit of 60 MB. Back them up, and delete old records to make room',
    );
  }
}

function pageNumberFor(pages, { type, id, record }) {
  if (type === 'settings') return 0;
  const holder = pages.findIndex((page) => byId(page.records).has(id));
  if (holder >= 0 || !record) return holder;
  const fits = pages.at(-1)?.length + JSON.stringify(record).length < PAGE_LENGTH;
  return fits ? pages.length - 1 : pages.length;
}

// The one page that a change rewrites, or null if it deletes a record that is already gone.
export function rewritePage(pages, change) {
  const number = pageNumberFor(pages, change);
  if (number < 0) return null;
  const records =
    change.type === 'settings'
      ? [change.record]
      : withChange(pages[number]?.records ?? [], change).changed;
  const json = JSON.stringify(records);
  if (json.length > LONGEST_PAGE) {
    throw new Refusal('This edit is too large to store in place. Enter it as a new record instead');
  }
  return { number, json, page: { records, length: json.length } };
}
