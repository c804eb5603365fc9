import { cached } from '@mlm/books/cache/cached';
import { byId } from '@mlm/books/cache/indexes';
import { addToGroup, sumOf } from '@mlm/books/collections';
import { changesByType, withChanges } from '@mlm/books/records/actions';
import { MAX_BOOKS_BYTES } from '@mlm/books/records/limits';
import { Refusal } from '@mlm/books/records/refusal';
import { storedLength } from './values';

// A page is { records, length }, where length counts the characters of its JSON.
const PAGE_LENGTH = 64 * 1024;
// Edits can grow a page, and Android cannot read back a value of 2 MB.
const MOST_PAGE_BYTES = 1_950_000;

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

const bytesOf = cached((page) => new TextEncoder().encode(JSON.stringify(page.records)).length);

// A character is three bytes at the most, so what is short enough needs no counting.
const mayPass = (length, bytes) => 3 * length > bytes;

function checkRoom(pages, rewrites) {
  if (
    rewrites.some(
      ({ page }) => mayPass(page.length, MOST_PAGE_BYTES) && bytesOf(page) > MOST_PAGE_BYTES,
    )
  ) {
    throw new Refusal('This edit is too large to store in place. Enter it as a new record instead');
  }
  if (!mayPass(lengthOfPages(pages) + sumOf(rewrites, ({ page }) => page.length), MAX_BOOKS_BYTES))
    return;
  const growth = sumOf(
    rewrites,
    ({ page, oldPage }) => bytesOf(page) - (oldPage ? bytesOf(oldPage) : 0),
  );
  if (growth > 0 && sumOf(allOf(pages), bytesOf) + growth > MAX_BOOKS_BYTES) {
    throw new Refusal(
      'Your books have reached their limit of 60 MB. Back them up, and delete old records to make room',
    );
  }
}

// Page number → its changes. A new record joins the last page, or starts the next if that is full.
function changesByPage(pages, changes) {
  const byPage = new Map();
  const last = { number: pages.length - 1, length: pages.at(-1)?.length ?? Infinity };
  for (const change of changes) {
    const holder = pages.findIndex((page) => byId(page.records).has(change.id));
    if (holder >= 0) {
      addToGroup(byPage, holder, change);
    } else if (change.record) {
      const length = JSON.stringify(change.record).length + 1;
      if (last.length + length > PAGE_LENGTH)
        Object.assign(last, { number: last.number + 1, length: 1 });
      last.length += length;
      addToGroup(byPage, last.number, change);
    }
  }
  return byPage;
}

// The pages that an action rewrites, as { collection, number, page, json, oldPage }.
export function rewritePages(pages, action) {
  const rewrite = (collection, number, records) => {
    const json = JSON.stringify(records);
    return {
      collection,
      number,
      json,
      page: { records, length: json.length },
      oldPage: pages[collection][number],
    };
  };
  const rewrites = [...changesByType(action)].flatMap(([type, changes]) =>
    type === 'settings'
      ? [rewrite(type, 0, [changes[0].record])]
      : [...changesByPage(pages[type], changes)].map(([number, own]) =>
          rewrite(type, number, withChanges(pages[type][number]?.records ?? [], own)),
        ),
  );
  checkRoom(pages, rewrites);
  return rewrites;
}
