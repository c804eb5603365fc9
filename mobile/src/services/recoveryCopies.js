import { byId } from '@mlm/books/cache/indexes';
import { parseBooksFile, readBooksFile, writeBooksFile } from '@mlm/books/files/backup';
import { TYPE_NAMES } from '@mlm/books/records/recordTypes';
import { Directory, File, Paths } from 'expo-file-system';

// Android deletes a damaged AsyncStorage without a word, so the books are also kept as a file.
// Files are named <time>.<state>: "part" while being written, "json" when whole, and "kept" once
// the store has been found without some of its records. Only she removes a kept copy.
const folderOf = (userId) => new Directory(Paths.document, 'recovery', userId);

function filesOf(userId) {
  const folder = folderOf(userId);
  return (folder.exists ? folder.list() : []).map((file) => {
    const [time, state] = file.name.split('.');
    return { file, time: Number(time), state };
  });
}

const keep = ({ file, time }) => file.rename(`${time}.kept`);

function orElse(fallback, attempt) {
  try {
    return attempt();
  } catch {
    return fallback;
  }
}

// What cannot be read today may be all that is left of her books, so it counts as more. Only ids
// are compared: checking each record would hold a phone still for seconds as she leaves the app.
const holdsMoreThan = (books, file) =>
  orElse(true, () => {
    const copy = parseBooksFile(file.textSync());
    return TYPE_NAMES.some((type) => copy[type].some(({ id }) => !byId(books[type]).has(id)));
  });

// File writes are not atomic, so the old copy goes only after the new one reads back whole. With
// `opened`, it stays if it has records that those books lacked.
export function renewRecoveryCopy(userId, books, opened) {
  const existing = filesOf(userId);
  const time = Math.max(Date.now(), ...existing.map((copy) => copy.time + 1).filter(Boolean));
  const text = writeBooksFile(books);
  const isSame = ({ file, state }) =>
    state === 'json' && orElse('', () => file.textSync()) === text;
  if (existing.some(isSame)) return;
  const draft = new File(folderOf(userId), `${time}.part`);
  try {
    draft.create({ intermediates: true });
    draft.write(text);
    if (draft.textSync() !== text) throw new Error('The recovery copy was cut short');
    draft.rename(`${time}.json`);
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  }
  for (const copy of existing.filter(({ state }) => state !== 'kept')) {
    if (copy.state === 'json' && opened && holdsMoreThan(opened, copy.file)) keep(copy);
    else copy.file.delete();
  }
}

// Kept copies, newest first, as { savedAt, books, remove }, where `books` is null if it cannot be
// read. With `storeLost` the latest copy joins them, so that nothing she enters can replace it.
export function findRecoveryCopies(userId, { storeLost }) {
  return filesOf(userId)
    .filter(({ state }) => state === 'kept' || (storeLost && state === 'json'))
    .sort((a, b) => b.time - a.time)
    .map((copy) => {
      // A copy that cannot be renamed is still offered, and the next renewal keeps it.
      if (copy.state === 'json') orElse(null, () => keep(copy));
      return {
        savedAt: new Date(copy.time),
        books: orElse(null, () => readBooksFile(copy.file.textSync())),
        remove: () => copy.file.delete(),
      };
    });
}

export function removeRecoveryCopies(userId) {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
}
