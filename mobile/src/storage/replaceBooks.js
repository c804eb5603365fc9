import { removeGenerations, STORE_VERSION, writeGeneration } from './generations';
import { headKey, listPages } from './keys';
import { writeValue } from './values';

export const firstHead = (user) => ({ version: STORE_VERSION, email: user.email, generation: 1 });

const isUnusedBy = (head) => (generation) =>
  generation !== head.generation && generation !== head.replaced?.generation;

// Fills a new generation, then flips the head to it, so that the books are replaced whole or not
// at all. `head` is null if it could not be read; nothing old is removed then. Gives the new
// { head, pages }.
export async function replaceBooks(storage, user, head, books, { at, onProgress }) {
  const tidy = (shouldRemove) => removeGenerations(storage, user.id, shouldRemove).catch(() => {});

  if (head) await tidy(isUnusedBy(head));
  const used = listPages(await storage.getAllKeys(), user.id).map((page) => page.generation);
  const generation =
    Math.max(head?.generation ?? 0, head?.replaced?.generation ?? 0, ...used.filter(Boolean)) + 1;
  const replaced = head ? { generation: head.generation, at, undone: false } : undefined;
  const next = { ...firstHead(user), generation, replaced };
  let pages;
  try {
    pages = await writeGeneration(storage, user.id, generation, books, onProgress);
  } catch (error) {
    await tidy((candidate) => candidate === generation);
    throw error;
  }
  // A head that could not be read is put back as a damaged one, never as a missing one.
  const key = headKey(user.id);
  const previous = head ? JSON.stringify(head) : await storage.getItem(key).catch(() => null);
  await writeValue(storage, key, JSON.stringify(next), () => previous || '{}');
  if (head) await tidy(isUnusedBy(next));
  return { head: next, pages };
}
