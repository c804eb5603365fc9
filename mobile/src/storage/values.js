import { UnreadableBooks, WriteFailure } from './errors';

// iOS keeps values of up to 1,024 characters in a manifest, and deletes a value's file before
// moving it there. Longer values are replaced atomically.
const SHORTEST_VALUE = 1025;

const encode = (json) => json.padEnd(SHORTEST_VALUE);

export const storedLength = ({ length }) => Math.max(length, SHORTEST_VALUE);

// Writes one JSON text. `previousJson` gives what the key held, or undefined if it is new.
export async function writeValue(storage, key, json, previousJson = () => undefined) {
  try {
    await storage.setItem(key, encode(json));
  } catch (error) {
    // iOS would go on serving the unsaved value from memory, and would not list a retried new key
    // after a restart. Putting the key back as it was mends both.
    const previous = previousJson();
    const undo = previous ? storage.setItem(key, encode(previous)) : storage.removeItem(key);
    await undo.catch(() => {});
    throw new WriteFailure(error);
  }
}

export const readJson = async (storage, key) => JSON.parse(await storage.getItem(key));

// For small values outside the books: the signed-in user, appearance, purchases.
export async function writeJson(storage, key, value) {
  const previous = await storage.getItem(key);
  await writeValue(storage, key, JSON.stringify(value), () => previous);
}

// A key that is listed but reads as null has failed to read, and must not pass for empty.
export function parseValue(text, isValid, what) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw new UnreadableBooks(`${what} is damaged`, error);
  }
  if (!isValid(value)) throw new UnreadableBooks(`${what} could not be read`);
  return value;
}
