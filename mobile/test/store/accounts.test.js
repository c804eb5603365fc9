import { emptyBooks } from '@mlm/books/records/books';
import { findEarlierBooks } from '../../src/storage/earlierBooks';
import { pageKey } from '../../src/storage/keys';
import { writePurchase } from '../../src/storage/purchases';
import { unfinishedWipes, wipeKey, wipeUsers } from '../../src/storage/wipes';
import * as stores from './support/stores';

const { booksOnDisk, booksWith, createFakeAsyncStorage, make, openStore, restore, save } = stores;
const { SELLER_A, SELLER_B, storeHolding, succeeds } = stores;

const booksOfA = stores.booksOfPages(2);
const booksOfB = booksWith({ commissions: [make.commission()] });
const nothingElse = async () => {};

const keysOfA = (storage) => Object.keys(storage.dump()).filter((key) => key.includes(SELLER_A.id));

describe.each(stores.PLATFORM_NAMES)('with two accounts on %s', (platform) => {
  let storage, storeOfA;
  beforeEach(async () => {
    storage = createFakeAsyncStorage(platform);
    storeOfA = await storeHolding(storage, booksOfA, SELLER_A);
    await storeHolding(storage, booksOfB, SELLER_B);
  });

  test('each sees only its own books, also after the other restores', async () => {
    expect(await booksOnDisk(storage, SELLER_A)).toEqual(booksOfA);
    for (let times = 0; times < 3; times++) await restore(storeOfA, emptyBooks());
    expect(await booksOnDisk(storage, SELLER_B)).toEqual(booksOfB);
  });

  test('a save still under way at sign-out goes to its own account, and is seen there', async () => {
    const trip = make.trip();
    const resume = storage.pause();
    const saved = save(storeOfA, 'trips', trip);
    const opening = [openStore(storage, SELLER_B), openStore(storage, SELLER_A)];
    resume();
    const [storeOfB, signedInAgain] = await Promise.all([...opening, saved]);
    expect(storeOfB.snapshot().books).toEqual(booksOfB);
    expect(signedInAgain.snapshot().books).toEqual({ ...booksOfA, trips: [trip] });
    expect(await booksOnDisk(storage, SELLER_B)).toEqual(booksOfB);
  });

  describe('a wipe', () => {
    test('removes all of one account and nothing of the other', async () => {
      await restore(storeOfA, booksOfA);
      await writePurchase(storage, SELLER_A.id, { plan: 'monthly' });
      const removeElsewhere = jest.fn();
      await wipeUsers(storage, [SELLER_A.id], removeElsewhere);
      expect(keysOfA(storage)).toEqual([]);
      expect(removeElsewhere).toHaveBeenCalledTimes(1);
      expect(await booksOnDisk(storage, SELLER_B)).toEqual(booksOfB);
    });

    test('takes a save under way with it, and the closed store saves no more', async () => {
      const resume = storage.pause();
      const early = save(storeOfA, 'trips', make.trip());
      await new Promise(setImmediate);
      const wiped = wipeUsers(storage, [SELLER_A.id], nothingElse);
      const late = succeeds(save(storeOfA, 'trips', make.trip()));
      resume();
      await Promise.all([early, wiped]);
      expect(await late).toBe(false);
      expect(keysOfA(storage)).toEqual([]);
    });

    test('that is killed at any write after its first finishes at the next start', async () => {
      for (let after = 1, done = false; !done; after++) {
        const device = storage.clone();
        device.kill({ after });
        done = await succeeds(wipeUsers(device, [SELLER_A.id], nothingElse));
        device.restart();
        for (const id of await unfinishedWipes(device)) await wipeUsers(device, [id], nothingElse);
        expect([after, keysOfA(device)]).toEqual([after, []]);
        expect(await booksOnDisk(device, SELLER_B)).toEqual(booksOfB);
      }
    });

    test('works on a full disk', async () => {
      storage.fill();
      await wipeUsers(storage, [SELLER_A.id], nothingElse);
      expect(keysOfA(storage)).toEqual([]);
    });

    test.each([
      ['with room', () => {}],
      ['on a full disk', () => storage.fill()],
    ])('stays unfinished if the copies elsewhere cannot be removed, %s', async (_, prepare) => {
      prepare();
      const wiped = wipeUsers(storage, [SELLER_A.id], () => Promise.reject(new Error('Locked')));
      await expect(wiped).rejects.toThrow('Locked');
      expect(await unfinishedWipes(storage.clone())).toEqual([SELLER_A.id]);
    });
  });

  describe('earlier books', () => {
    const signedUpAgain = { ...SELLER_A, id: '20000000-0000-4000-8000-00000000000c' };

    test('are offered to a new account with the same email, and to nobody else', async () => {
      await openStore(storage, signedUpAgain);
      expect(await findEarlierBooks(storage, signedUpAgain)).toEqual([
        { userId: SELLER_A.id, books: booksOfA },
      ]);
      expect(await findEarlierBooks(storage, SELLER_B)).toEqual([]);
      expect(await findEarlierBooks(storage, SELLER_A)).toEqual([]);
    });

    test('are the ones that were in use, and can be taken over', async () => {
      await restore(storeOfA, booksOfB);
      const [{ books }] = await findEarlierBooks(storage, signedUpAgain);
      await restore(await openStore(storage, signedUpAgain), books);
      expect(await booksOnDisk(storage, signedUpAgain)).toEqual(booksOfB);
    });

    test.each([
      ['half wiped', wipeKey(SELLER_A.id), []],
      ['damaged', pageKey(SELLER_A.id, 1, 'expenses', 0), [{ userId: SELLER_A.id, books: null }]],
    ])('are not handed over if %s', async (_, key, found) => {
      await storage.setItem(key, '1');
      expect(await findEarlierBooks(storage, signedUpAgain)).toEqual(found);
    });
  });
});

test('a wipe of two accounts that is killed at any write once both are marked takes both', async () => {
  const storage = createFakeAsyncStorage('ios');
  await storeHolding(storage, booksOfA, SELLER_A);
  await storeHolding(storage, booksOfB, SELLER_B);
  for (let after = 2, done = false; !done; after++) {
    const device = storage.clone();
    device.kill({ after });
    done = await succeeds(wipeUsers(device, [SELLER_A.id, SELLER_B.id], nothingElse));
    device.restart();
    await wipeUsers(device, await unfinishedWipes(device), nothingElse);
    expect([after, device.dump()]).toEqual([after, {}]);
  }
});
