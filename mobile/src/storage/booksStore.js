import { FORMAT_VERSION } from '@mlm/books/files/upgrade';
import { applyAction } from '@mlm/books/records/actions';
import { emptyBooks, recordCount } from '@mlm/books/records/books';
import { checkAction } from '@mlm/books/records/check';
import { UnreadableBooks } from './errors';
import { readGeneration, tidyPages } from './generations';
import { generationIn, newHead, readHead, writeHead } from './head';
import { lengthOfPages, rewritePages } from './pages';
import { enqueue } from './queue';
import { replaceBooks } from './replaceBooks';
import { watchForWipe } from './wipes';
import { writePages } from './writePages';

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

  const isOld = () => Boolean(stored.head) && generationIn(stored.head).format < FORMAT_VERSION;

  // `isNew` is true until something is saved: deleting every record still leaves pages behind.
  // While they `needRoom` to be upgraded, the books can be read and backed up.
  const snapshot = () => ({
    books,
    isNew: stored.readable && Object.values(pages).every((collection) => collection.length === 0),
    needRoom: stored.readable && isOld(),
    replaced: stored.head?.replaced,
  });

  function adopt(generation) {
    ({ books, pages } = generation);
    stored.readable = true;
  }

  async function setHead(head) {
    await writeHead(storage, user.id, head, stored.head);
    stored.head = head;
  }

  async function replace(next, options) {
    const written = await replaceBooks(storage, user, stored.head, next, options);
    stored.head = written.head;
    adopt({ books: next, pages: written.pages });
  }

  // The head goes in before any page, so pages without one always mean damage. Books of an earlier
  // format move to a new generation, and the old one goes only once that is in use.
  async function makeWritable() {
    const replaced = stored.head?.replaced;
    if (!stored.head) await setHead(newHead(user));
    else if (isOld() && snapshot().isNew)
      await setHead({ ...newHead(user, stored.head.generation), replaced });
    else if (isOld()) await replace(books, { replaced });
  }

  // A full disk must not keep the books from opening. The first save tries again.
  const tryToMakeWritable = () => makeWritable().then(snapshot, snapshot);

  async function open() {
    Object.assign(stored, { head: null, readable: false });
    try {
      const keys = await storage.getAllKeys();
      stored.head = await readHead(storage, user.id, keys);
      adopt(await readGeneration(storage, user.id, stored.head ?? newHead(user), keys));
    } catch (error) {
      throw error instanceof UnreadableBooks
        ? error
        : new UnreadableBooks('The storage on this device did not answer', error);
    }
    opened = books;
    return tryToMakeWritable();
  }

  // `makeAction` gets the latest books, inside the queue.
  async function change(makeAction, circumstances) {
    if (!stored.readable) throw new UnreadableBooks('Nothing can be saved until the books open');
    const changes = checkAction(books, makeAction(books), circumstances);
    await makeWritable();
    const rewrites = rewritePages(pages, changes);
    if (rewrites.length === 0) return snapshot();

    stored.head = await writePages(storage, user.id, stored.head, rewrites);
    for (const { collection, number, page } of rewrites) pages[collection][number] = page;
    books = applyAction(books, changes);
    return snapshot();
  }

  // `restored` has come through readBooksFile, or from another store.
  async function restore(restored, { at, onProgress }) {
    if (stored.readable && !stored.head) await makeWritable();
    const replaced = stored.head ? { ...generationIn(stored.head), at, undone: false } : undefined;
    await replace(restored, { replaced, onProgress });
    return snapshot();
  }

  async function readReplaced() {
    const replaced = stored.head?.replaced;
    if (!replaced) throw new Error('There is no restore to undo');
    return readGeneration(storage, user.id, replaced, await storage.getAllKeys());
  }

  // The two generations trade places, so an undo loses nothing and can itself be undone.
  async function undoRestore() {
    const earlier = await readReplaced();
    const { replaced } = stored.head;
    await setHead({
      ...stored.head,
      ...generationIn(replaced),
      replaced: { ...replaced, ...generationIn(stored.head), undone: !replaced.undone },
    });
    adopt(earlier);
    return tryToMakeWritable();
  }

  // Gives up the undo, which may be what makes room for an upgrade.
  async function forgetReplaced() {
    const { generation } = stored.head.replaced;
    await setHead({ ...stored.head, replaced: undefined });
    await tidyPages(storage, user.id, (page) => page.generation === generation);
    return tryToMakeWritable();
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
