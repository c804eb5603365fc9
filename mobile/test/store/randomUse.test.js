import { profitOf } from '@mlm/books/money/profit';
import fc from 'fast-check';
import { allStock, throughFile } from '../../../books/test/support/books';
import * as oracle from '../../../books/test/support/oracle';
import { anyMoves, anyPeriod, changeFor, PREMIUM } from '../../../books/test/support/plays';
import * as stores from './support/stores';

const { booksOnDisk, booksWith, createFakeAsyncStorage, openStore, storeHolding } = stores;

test.each(stores.PLATFORM_NAMES)(
  'random use on %s reopens as the records and figures of a naive reading',
  async (platform) => {
    const holds = async (sittings, period) => {
      const storage = createFakeAsyncStorage(platform);
      let expected = booksWith();
      await storeHolding(storage, expected);
      for (const moves of sittings) {
        storage.restart();
        const store = await openStore(storage);
        for (const move of moves) {
          const change = changeFor(expected, move);
          const outcome = await store
            .change(() => change, PREMIUM)
            .then(
              () => 'saved',
              (error) => error.name,
            );
          expect(outcome).toBe(oracle.allows(expected, change) ? 'saved' : 'Refusal');
          if (outcome === 'saved') expected = oracle.applied(expected, change);
          expect(allStock(store.snapshot().books)).toEqual(oracle.stock(expected));
        }
      }
      const books = await booksOnDisk(storage);
      expect(books).toEqual(expected);
      expect(allStock(books)).toEqual(oracle.stock(expected));
      expect(profitOf(books).totals).toEqual(oracle.profit(expected));
      expect(profitOf(books, period).totals).toEqual(oracle.profit(expected, period));
      expect(throughFile(books)).toEqual(expected);
    };
    const anySittings = fc.array(anyMoves, { minLength: 1, maxLength: 3 });
    await fc.assert(fc.asyncProperty(anySittings, anyPeriod, holds), {
      seed: 2026 + platform.length,
      numRuns: 40,
    });
  },
);
