import { sumOf } from '@mlm/books/collections';
import { upgradeBooks } from '@mlm/books/files/upgrade';
import { emptyBooks } from '@mlm/books/records/books';
import { TYPE_NAMES } from '@mlm/books/records/recordTypes';
import { UnreadableBooks } from './errors';
import { generationIn } from './head';
import { listPages, pageKey, pageName } from './keys';
import { paginate } from './pages';
import { parseValue, storedLength, writeValue } from './values';

// A generation is one whole set of a user's pages, all in one format.
const COLLECTIONS = ['settings', ...TYPE_NAMES];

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

// Of a page's two places, the head says which one counts.
export const isLeftOver = ({ collection, number, isSpare }, spares) =>
  isSpare !== spares.includes(pageName(collection, number));

// iOS stops listing a key that fails to read, and a lost last page leaves no gap. A generation
// never loses pages, so their number is noted before any is read, and may not fall.
async function countedPages(storage, userId, { generation, spares }, keys) {
  const countKey = pageKey(userId, generation, 'count', 0);
  const listed = listPages(keys, userId).filter(
    (page) => page.generation === generation && page.key !== countKey && !isLeftOver(page, spares),
  );
  const counted = keys.includes(countKey) ? Number(await storage.getItem(countKey)) : 0;
  if (listed.length < counted || listed.filter((page) => page.isSpare).length < spares.length)
    throw new UnreadableBooks('A page of the books is missing');
  if (listed.length > counted) await storage.setItem(countKey, `${listed.length}`).catch(() => {});
  return listed;
}

// Reads the generation that a head describes, as { books, pages }. The books are brought to the
// current format, and the pages are as stored. Records were checked when saved, so only their
// outline is checked here.
export async function readGeneration(storage, userId, described, keys) {
  const generation = generationIn(described);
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
  return { books: upgradeBooks(booksOf(pages), generation.format), pages };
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

// Whatever stays behind is never read, and goes at the next tidying.
export async function tidyPages(storage, userId, shouldRemove) {
  try {
    const keys = listPages(await storage.getAllKeys(), userId)
      .filter(shouldRemove)
      .map((page) => page.key);
    if (keys.length > 0) await storage.multiRemove(keys);
  } catch {
    // It only takes up room until then.
  }
}
