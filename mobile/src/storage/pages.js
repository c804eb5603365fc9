import { withChange } from '@mlm/books/books';
import { byId } from '@mlm/books/collections';
import { Refusal } from '@mlm/books/refusal';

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
