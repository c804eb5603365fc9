import { applyChange, emptyBooks, recordCount } from '@mlm/books/books';
import { checkChange } from '@mlm/books/rules';
import { UnreadableBooks } from './errors';
import { readGeneration, readHead, removeGenerations, writeHead } from './generations';
import { pageKey } from './keys';
import { checkRoom, lengthOfPages, rewritePage } from './pages';
import { enqueue } from './queue';
import { firstHead, replaceBooks } from './replaceBooks';
import { writeValue } from './values';
import { watchForWipe } from './wipes';

// One user's books in `storage` (AsyncStorage). Memory changes only after a write has succeeded.
// Each method that changes the books resolves with the new snapshot.
export function createBooksStore(storage, user) {
  const stored = { head: null, readable: false };
  let books = null;
  let pages = null;
  let opened = emptyBooks();
  let copied = null;
  const isWiped = watchForWipe(user.id);

  const queued =
    (task) =>
    (...args) =>
      enqueue(storage, () => {
        if (isWiped()) throw new Error('This account has been deleted');
        return task(...args);
      });

  // `isNew` is true until something is saved: deleting every record still leaves pages behind.
  const snapshot = () => ({
    books,
    isNew: stored.readable && Object.values(pages).every((collection) => collection.length === 0),
    replaced: stored.head?.replaced,
  });

  function adopt(generation) {
    ({ books, pages } = generation);
    stored.readable = true;
    return snapshot();
  }

  async function setHead(head) {
    await writeHead(storage, user.id, head, stored.head);
    stored.head = head;
  }

  // The head goes in before any page, so pages without one always mean damage.
  async function ensureHead() {
    if (!stored.head) await setHead(firstHead(user));
  }

  async function open() {
    Object.assign(stored, { head: null, readable: false });
    try {
      const keys = await storage.getAllKeys();
      stored.head = await readHead(storage, user.id, keys);
      const { generation } = stored.head ?? firstHead(user);
      const read = await readGeneration(storage, user.id, generation, keys);
      // A full disk must not keep new books from opening. The first save tries again.
      await ensureHead().catch(() => {});
      opened = read.books;
      return adopt(read);
    } catch (error) {
      throw error instanceof UnreadableBooks
        ? error
        : new UnreadableBooks('The storage on this device did not answer', error);
    }
  }

  // `makeChange` gets the latest books, inside the queue.
  async function change(makeChange, plan) {
    if (!stored.readable) throw new UnreadableBooks('Nothing can be saved until the books open');
    const checked = checkChange(books, makeChange(books), plan);
    const collection = pages[checked.type];
    const rewrite = rewritePage(collection, checked);
    if (!rewrite) return snapshot();
    checkRoom(pages, rewrite.page, collection[rewrite.number]);
    await ensureHead();
    const key = pageKey(user.id, stored.head.generation, checked.type, rewrite.number);
    await writeValue(storage, key, rewrite.json, () =>
      JSON.stringify(collection[rewrite.number]?.records),
    );
    collection[rewrite.number] = rewrite.page;
    books = applyChange(books, checked);
    return snapshot();
  }

  // `restored` has come through readBooksFile, or from another store.
  async function restore(restored, options) {
    if (stored.readable) await ensureHead();
    const written = await replaceBooks(storage, user, stored.head, restored, options);
    stored.head = written.head;
    return adopt({ books: restored, pages: written.pages });
  }

  async function readReplaced() {
    const replaced = stored.head?.replaced;
    if (!replaced) throw new Error('There is no restore to undo');
    return readGeneration(storage, user.id, replaced.generation, await storage.getAllKeys());
  }

  // The two generations trade places, so an undo loses nothing and can itself be undone.
  async function undoRestore() {
    const earlier = await readReplaced();
    const { generation, replaced } = stored.head;
    await setHead({
      ...stored.head,
      generation: replaced.generation,
      replaced: { ...replaced, generation, undone: !replaced.undone },
    });
    return adopt(earlier);
  }

  // Gives up the undo. Pages that a kill leaves behind are cleared by the next restore.
  async function forgetReplaced() {
    const { generation } = stored.head.replaced;
    await setHead({ ...stored.head, replaced: undefined });
    await removeGenerations(storage, user.id, (candidate) => candidate === generation).catch(
      () => {},
    );
    return snapshot();
  }

  // Hands the books to `copy`, unless it has had them or they are empty. The first time, it also
  // gets the books as they opened, to hold against what an earlier run copied.
  function copyIfChanged(copy) {
    if (isWiped() || !stored.readable || books === copied || recordCount(books) === 0) return;
    copy(books, copied ? null : opened);
    copied = books;
  }

  return {
    snapshot,
    copyIfChanged,
    open: queued(open),
    change: queued(change),
    restore: queued(restore),
    undoRestore: queued(undoRestore),
    forgetReplaced: queued(forgetReplaced),
    replacedBooks: queued(async () => (await readReplaced()).books),
    replacedLength: queued(async () => lengthOfPages((await readReplaced()).pages)),
  };
}
