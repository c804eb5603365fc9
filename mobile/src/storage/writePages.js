import { isLeftOver, tidyPages } from './generations';
import { writeHead } from './head';
import { pageKey, pageName } from './keys';
import { writeValue } from './values';

// Stores an action's rewritten pages, whole or not at all, and gives the head as it then stands.
export async function writePages(storage, userId, head, rewrites) {
  const { generation, spares } = head;
  const nameOf = ({ collection, number }) => pageName(collection, number);
  const keyOf = (rewrite, inSpares) =>
    pageKey(
      userId,
      generation,
      rewrite.collection,
      rewrite.number,
      inSpares.includes(nameOf(rewrite)),
    );

  if (rewrites.length === 1) {
    const [{ json, oldPage }] = rewrites;
    await writeValue(storage, keyOf(rewrites[0], spares), json, () =>
      JSON.stringify(oldPage?.records),
    );
    return head;
  }

  // Several pages each go to their other place, where they count once the head says so.
  const names = rewrites.map(nameOf);
  const next = {
    ...head,
    spares: [
      ...spares.filter((name) => !names.includes(name)),
      ...names.filter((name) => !spares.includes(name)),
    ],
  };
  const tidyFor = (current) =>
    tidyPages(
      storage,
      userId,
      (page) => page.generation === generation && isLeftOver(page, current.spares),
    );
  try {
    for (const rewrite of rewrites)
      await writeValue(storage, keyOf(rewrite, next.spares), rewrite.json);
  } catch (error) {
    await tidyFor(head);
    throw error;
  }
  await writeHead(storage, userId, next, head);
  await tidyFor(next);
  return next;
}
