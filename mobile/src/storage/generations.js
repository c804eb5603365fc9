import { emptyBooks } from '@mlm/books/books';
import { sumOf } from '@mlm/books/collections';
import { TYPE_NAMES } from '@mlm/books/recordTypes';
import { UnreadableBooks } from './errors';
import { headKey, listPages, pageKey } from './keys';
import { paginate } from './pages';
import { storedLength, writeValue } from './values';

// A generation is one whole set of a user's pages. The head says which is in use:
// { version, email, generation, replaced?: { generation, at, undone } }
export const STORE_VERSION = 1;

const COLLECTIONS = ['settings', ...TYPE_NAMES];

// A key that is listed but reads as null has failed to read, and must not pass for empty.
function parseValue(text, isValid, what) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw new UnreadableBooks(`${what} is damaged`, error);
  }
  if (!isValid(value)) throw new UnreadableBooks(`${what} could not be read`);
  return value;
}

const isHead = (head) => Number.isInteger(head?.version) && Number.isInteger(head.generation);

// Gives null only for a user who has nothing stored.
export async function readHead(storage, userId, keys) {
  if (!keys.includes(headKey(userId))) {
    if (listPages(keys, userId).length === 0) return null;
    throw new UnreadableBooks('The first page of the books is missing');
  }
  const head = parseValue(await storage.getItem(headKey(userId)), isHead, 'The first page');
  if (head.version > STORE_VERSION) {
    throw new UnreadableBooks('They were saved by a newer version of the app. Update the app');
  }
  return head;
}

export const writeHead = (storage, userId, head, previous) =>
  writeValue(
    storage,
    headKey(userId),
    JSON.stringify(head),
    () => previous && JSON.stringify(previous),
  );

const isPage = (collection) => (records) =>
  Array.isArray(records) &&
  (collection === 'settings'
    ? typeof records[0]?.currency === 'string'
    : records.every((record) => typeof record?.id === 'string'));

function booksOf(pages) {
  const books = emptyBooks();
  for (const type of TYPE_NAMES)
    books[type] = [].concat(...pages[type].map((page) => page.records));
  return { ...books, settings: pages.settings[0]?.records[0] ?? books.settings };
}

// iOS stops listing a key that fails to read, and a lost last page leaves no gap. A generation
// never loses pages, so their number is noted before any is read, and may not fall.
async function countedPages(storage, userId, generation, keys) {
  const countKey = pageKey(userId, generation, 'count', 0);
  const listed = listPages(keys, userId).filter(
    (page) => page.generation === generation && page.key !== countKey,
  );
  const counted = keys.includes(countKey) ? Number(await storage.getItem(countKey)) : 0;
  if (listed.length < counted) throw new UnreadableBooks('A page of the books is missing');
  if (listed.length > counted) await storage.setItem(countKey, `${listed.length}`).catch(() => {});
  return listed;
}

// Gives { books, pages }. Records were checked when saved, so only their outline is checked here.
export async function readGeneration(storage, userId, generation, keys) {
  const listed = await countedPages(storage, userId, generation, keys);
  const texts = new Map(
    listed.length > 0 ? await storage.multiGet(listed.map(({ key }) => key)) : [],
  );
  const pages = Object.fromEntries(COLLECTIONS.map((collection) => [collection, []]));
  for (const { key, collection, number } of listed.sort((a, b) => a.number - b.number)) {
    if (number !== pages[collection]?.length) {
      throw new UnreadableBooks(`A page of ${collection} is missing`);
    }
    const text = texts.get(key);
    const records = parseValue(text, isPage(collection), `Page ${number + 1} of ${collection}`);
    pages[collection].push({ records, length: text.length });
  }
  return { books: booksOf(pages), pages };
}

// iOS writes a whole new head, and its own list of keys, before it drops the old ones.
const ROOM_FOR_HEAD = 4096;

// A failure says by how many characters the room fell `short`.
export async function writeGeneration(storage, userId, generation, books, onProgress) {
  const pages = {};
  for (const collection of COLLECTIONS) {
    pages[collection] = paginate(collection === 'settings' ? [books.settings] : books[collection]);
  }
  const writes = COLLECTIONS.flatMap((collection) =>
    pages[collection].map((page, number) => ({ collection, number, ...page })),
  );
  for (const [index, { collection, number, records }] of writes.entries()) {
    await writeValue(
      storage,
      pageKey(userId, generation, collection, number),
      JSON.stringify(records),
    ).catch((error) => {
      throw Object.assign(error, {
        short: sumOf(writes.slice(index), storedLength) + ROOM_FOR_HEAD,
      });
    });
    await onProgress?.((index + 1) / writes.length);
  }
  return pages;
}

export async function removeGenerations(storage, userId, shouldRemove) {
  const pages = listPages(await storage.getAllKeys(), userId);
  const keys = pages.filter((page) => shouldRemove(page.generation)).map((page) => page.key);
  if (keys.length > 0) await storage.multiRemove(keys);
}
