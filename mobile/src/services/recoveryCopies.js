import { recordCount } from '@mlm/books/books';
import { readBooksFile, writeBooksFile } from '@mlm/books/file';
import { Directory, File, Paths } from 'expo-file-system';

// Android deletes a damaged AsyncStorage without a word, so the books are also kept as a file.
// Files are named <time>.<state>: "part" while being written, "json" when whole, and "kept" once
// the store has been found without them. A kept copy is never replaced.
const folderOf = (userId) => new Directory(Paths.document, 'recovery', userId);

function filesOf(userId) {
  const folder = folderOf(userId);
  return (folder.exists ? folder.list() : []).map((file) => {
    const [time, state] = file.name.split('.');
    return { file, time: Number(time), state };
  });
}

// File writes are not atomic, so the old copy goes only after the new one reads back whole.
export function renewRecoveryCopy(userId, books) {
  if (recordCount(books) === 0) return;
  const existing = filesOf(userId);
  const time = Math.max(Date.now(), ...existing.map((copy) => copy.time + 1).filter(Boolean));
  const text = writeBooksFile(books);
  if (existing.some(({ file, state }) => state === 'json' && file.textSync() === text)) return;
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
  for (const { file, state } of existing) if (state !== 'kept') file.delete();
}

// Whole copies, newest first, as { savedAt, books }. With `storeLost`, the latest copy is among
// them, and is set aside so that whatever she enters next cannot replace it.
export async function findRecoveryCopies(userId, { storeLost }) {
  const copies = [];
  for (const { file, time, state } of filesOf(userId).sort((a, b) => b.time - a.time)) {
    if (state !== 'kept' && !(storeLost && state === 'json')) continue;
    try {
      copies.push({ savedAt: new Date(time), books: readBooksFile(await file.text()) });
      if (state === 'json') file.rename(`${time}.kept`);
    } catch {
      // A damaged copy is passed over for the next.
    }
  }
  return copies;
}

export function removeRecoveryCopies(userId) {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
}
