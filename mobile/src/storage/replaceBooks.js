import { tidyPages, writeGeneration } from './generations';
import { newHead } from './head';
import { headKey, listPages } from './keys';
import { writeValue } from './values';

const isUnusedBy =
  (head) =>
  ({ generation }) =>
    generation !== head.generation && generation !== head.replaced?.generation;

// Fills a new generation, then flips the head to it, so that the books are replaced whole or not
// at all. `replaced` is what the new head sets aside. `head` is null if it could not be read;
// nothing old is removed then. Gives the new { head, pages }.
export async function replaceBooks(storage, user, head, books, { replaced, onProgress }) {
  const tidy = (shouldRemove) => tidyPages(storage, user.id, shouldRemove);
  if (head) await tidy(isUnusedBy(head));

  const used = listPages(await storage.getAllKeys(), user.id).map((page) => page.generation);
  const generation =
    Math.max(head?.generation ?? 0, head?.replaced?.generation ?? 0, ...used.filter(Boolean)) + 1;
  const next = { ...newHead(user, generation), replaced };

  let pages;
  try {
    pages = await writeGeneration(storage, user.id, generation, books, onProgress);
  } catch (error) {
    await tidy((page) => page.generation === generation);
    throw error;
  }

  // A head that could not be read is put back as a damaged one, never as a missing one.
  const key = headKey(user.id);
  const previous = head ? JSON.stringify(head) : await storage.getItem(key).catch(() => null);
  await writeValue(storage, key, JSON.stringify(next), () => previous || '{}');

  if (head) await tidy(isUnusedBy(next));
  return { head: next, pages };
}
