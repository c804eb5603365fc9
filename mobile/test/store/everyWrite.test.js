import { saving } from '@mlm/books/records/actions';
import { emptyBooks } from '@mlm/books/records/books';
import fc from 'fast-check';
import { allows, applied } from '../../../books/test/support/oracle';
import { anyMove, changeFor, PREMIUM } from '../../../books/test/support/plays';
import { listPages } from '../../src/storage/keys';
import * as stores from './support/stores';

const { booksOnDisk, booksWith, createFakeAsyncStorage, make, openStore, succeeds } = stores;

// A step is { act, books, replaced }: an action, and what it must leave in use and put aside.
function longRun() {
  const steps = [{ books: emptyBooks() }];
  const add = (act, state) => steps.push({ ...steps.at(-1), act, ...state });
  const change = (made) => {
    const { books } = steps.at(-1);
    if (!allows(books, made)) return;
    add((store) => store.change(() => made, PREMIUM), { books: applied(books, made) });
  };
  const restore = (books) =>
    add((store) => stores.restore(store, books), { books, replaced: steps.at(-1).books });
  const undo = () => {
    const { books, replaced } = steps.at(-1);
    add((store) => store.undoRestore(), { books: replaced, replaced: books });
  };
  const backup = () => ({ ...stores.booksOfPages(2), commissions: [make.commission()] });
  const events = {
    150: () => restore(backup()),
    200: undo,
    330: () => restore(backup()),
    360: undo,
  };

  booksWith().products.forEach((product) => change(saving('products', product)));
  fc.sample(anyMove, { seed: 2026, numRuns: 400 }).forEach((move, index) => {
    events[index]?.();
    // Long notes make the run turn pages.
    change(changeFor(steps.at(-1).books, { ...move, note: 'x'.repeat(2000) }));
  });
  return steps;
}

const steps = longRun();

// As toEqual, which at thousands of points would take minutes.
function same(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object') return false;
  for (const key in a) if (!same(a[key], b[key])) return false;
  for (const key in b) if (a[key] === undefined && b[key] !== undefined) return false;
  return true;
}

/** Which of the steps the app would find on the disk if it started now. */
async function expectOneOf(storage, candidates, point) {
  const store = await openStore(storage.clone());
  const { books, replaced } = store.snapshot();
  const found = { books, replaced: replaced && (await store.replacedBooks()) };
  const stateOf = (step) => ({ books: step.books, replaced: step.replaced });
  const match = candidates.find((step) => same(stateOf(step), found));
  if (!match) expect({ point, ...found }).toEqual({ point, ...stateOf(candidates[0]) });
  return match;
}

const FAULTS = {
  'is killed': (storage, after) => storage.kill({ after }),
  'fails once': (storage, after) => storage.fail({ after }),
  'keeps failing': (storage, after) => storage.fail({ after, times: Infinity }),
};

async function breakAt(disk, index, fault, after) {
  const [before, step, next] = steps.slice(index - 1, index + 2);
  const point = `step ${index} ${fault} after ${after} writes`;
  let storage = disk.clone();
  let store = await openStore(storage);
  FAULTS[fault](storage, after);
  const confirmed = await succeeds(step.act(store));
  // After a failure she was told that nothing was saved. After a kill she was told nothing.
  const killed = fault === 'is killed';
  const possible = confirmed ? [step] : killed ? [before, step] : [before];
  const reached = await expectOneOf(storage, possible, point);

  storage.heal();
  if (killed) {
    storage = storage.clone();
    store = await openStore(storage);
  }
  // She tries again and carries on, and nothing left by the fault may spoil that.
  if (reached !== step) await step.act(store);
  await next?.act(store);
  await expectOneOf(storage, [next ?? step], `${point}, then carries on`);
}

test('the run turns pages, writes several at once, and restores and undoes twice', async () => {
  const storage = createFakeAsyncStorage('web');
  const store = await openStore(storage);
  const pagesIn = (dump) => listPages(Object.keys(dump), stores.SELLER_A.id);
  const seen = { turned: 0, several: 0, replaced: 0 };
  for (let index = 1; index < steps.length; index++) {
    const before = storage.dump();
    await steps[index].act(store);
    const after = storage.dump();
    const written = pagesIn(after).filter(({ key }) => after[key] !== before[key]);
    const isNew = ({ generation, collection, number }) =>
      !pagesIn(before).some(
        (old) =>
          old.generation === generation && old.collection === collection && old.number === number,
      );
    if (steps[index].replaced !== steps[index - 1].replaced) {
      seen.replaced += 1;
    } else {
      if (written.some((page) => page.number > 0 && isNew(page))) seen.turned += 1;
      if (written.length > 1) seen.several += 1;
    }
  }
  expect(await booksOnDisk(storage)).toEqual(steps.at(-1).books);
  expect(store.snapshot().replaced.undone).toBe(true);
  expect(seen.replaced).toBe(4);
  expect(seen.turned).toBeGreaterThan(0);
  expect(seen.several).toBeGreaterThan(5);
  expect(Object.keys(storage.dump())).toContainEqual(
    expect.stringMatching(/(trades|orders|adjustments)\/1(\/spare)?$/),
  );
  expect(Object.keys(storage.dump())).toContainEqual(expect.stringMatching(/\/spare$/));
});

test.each(stores.PLATFORM_NAMES)(
  'on %s, a kill or a failure at any write keeps every confirmed save, and the last whole or absent',
  async (platform) => {
    const storage = createFakeAsyncStorage(platform);
    const store = await openStore(storage);
    let points = 0;
    for (let index = 1; index < steps.length; index++) {
      const [disk, writesBefore] = [storage.clone(), storage.writes()];
      await steps[index].act(store);
      const writes = storage.writes() - writesBefore;
      for (const fault of Object.keys(FAULTS)) {
        // A kill can also come between the last write and its confirmation.
        const places = fault === 'is killed' ? writes + 1 : writes;
        for (let after = 0; after < places; after++) await breakAt(disk, index, fault, after);
        points += places;
      }
    }
    expect(points).toBeGreaterThanOrEqual(1000);
  },
);
