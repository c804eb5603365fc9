import { FORMAT_VERSION } from '@mlm/books/files/upgrade';
import { UnreadableBooks } from './errors';
import { headKey, listPages } from './keys';
import { parseValue, writeValue } from './values';

// The head is the one value whose writing commits a change of several pages. It describes the
// generation in use, and the one that the last restore set aside:
//   { version, email, generation, format, spares, replaced?: { generation, format, spares, at, undone } }
// `spares` names the pages that are in their spare place. `version` is the format of the app that
// wrote the head, so that an older app leaves the books alone.

// Heads of version 1 name no format and no spares.
export const generationIn = ({ generation, format = 1, spares = [] }) => ({
  generation,
  format,
  spares,
});

export const newHead = (user, generation = 1) => ({
  version: FORMAT_VERSION,
  email: user.email,
  generation,
  format: FORMAT_VERSION,
  spares: [],
});

const isHead = (head) => Number.isInteger(head?.version) && Number.isInteger(head.generation);

// Gives null only for a user who has nothing stored.
export async function readHead(storage, userId, keys) {
  if (!keys.includes(headKey(userId))) {
    if (listPages(keys, userId).length === 0) return null;
    throw new UnreadableBooks('The first page of the books is missing');
  }
  const head = parseValue(await storage.getItem(headKey(userId)), isHead, 'The first page');
  if (head.version > FORMAT_VERSION) {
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
