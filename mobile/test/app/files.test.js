import { readBooksFile, writeBooksFile } from '@mlm/books/files/backup';
import tradeYear from '../../../fixtures/trade-year.json';
import {
  doubleTap,
  expectShown,
  openApp,
  relaunch,
  shown,
  signIn,
  signOut,
  tap,
  title,
  wait,
} from '../support/driver';
import { namesHolding, phone } from '../support/phone';
import { booksOf, make, SELLER_B, storedBooks } from '../support/sellers';

const YEAR = JSON.stringify(tradeYear);
const records = { expenses: [make.expense({ amount: 1500, payee: 'Café A' })] };
const longExpenses = make.many(5, () => make.expense({ note: 'x'.repeat(2000) }));

const openBackup = () => tap('More', /^Backup and restore/);

async function pick(file) {
  phone.disk.picked = file;
  await tap('Restore from a file');
}

// A restore pauses to draw its progress.
async function confirmRestore(label = 'Restore') {
  await tap(label);
  await wait(100);
}

describe('backup and restore', () => {
  beforeEach(async () => {
    await openApp(records);
    await openBackup();
  });

  test('a backup is one shared file, which gives another account the same books', async () => {
    await tap('Back up now');
    expect(phone.disk.shared).toEqual([
      {
        uri: expect.stringMatching(/^file:\/\/\/cache\/.*\/books-2026-03-15\.json$/),
        text: expect.any(String),
        mimeType: 'application/json',
        UTI: 'public.json',
      },
    ]);

    await tap('Back');
    await signOut();
    phone.server.register(SELLER_B);
    await signIn(SELLER_B);
    await openBackup();
    await pick(phone.disk.shared[0]);
    await confirmRestore();
    expect(await storedBooks(SELLER_B)).toEqual(await storedBooks());
  });

  test('a second backup on one day replaces the first file', async () => {
    await tap('Back up now', 'Back up now');
    expect(phone.disk.shared).toHaveLength(2);
    expect(namesHolding('/exports/')).toHaveLength(1);
  });

  test('a double tap opens one share sheet, and no error', async () => {
    phone.disk.sheetClosed = new Promise(() => {});
    await doubleTap('Back up now');
    expect(phone.disk.shared).toHaveLength(1);
    expect(title()).toBe('Backup and restore');
  });

  test('a backup that does not fit on the disk is not shared', async () => {
    phone.disk.writeFault = 'fail';
    await tap('Back up now');
    expect(title()).toBe('The file could not be shared');
    expect(phone.disk.shared).toEqual([]);
  });

  test('a restore says what it holds and replaces, lasts, and can be undone', async () => {
    await pick({ text: `\ufeff${JSON.stringify(tradeYear, null, 1).replaceAll('\n', '\r\n')}` });
    expect(shown()).toContainEqual(
      expect.stringMatching(/You get: 21 records.*Set aside: 1 record/s),
    );
    await confirmRestore();
    expect(namesHolding('DocumentPicker')).toEqual([]);

    await relaunch();
    await tap('This year');
    expectShown('Income, $350.00', 'Cost of goods received, $388.00', 'Net profit, −$52.00');
    await openBackup();
    await tap('Undo last restore', 'Switch');
    expect(await storedBooks()).toEqual(booksOf(records));
  });

  test('cancelling the picker or the question changes nothing', async () => {
    await pick(null);
    expect(title()).toBe('Backup and restore');
    await pick({ text: YEAR });
    await tap('Cancel');
    expect(await storedBooks()).toEqual(booksOf(records));
  });

  test.each([
    ['damaged', { text: YEAR.slice(0, 500) }, /damaged or cut short/],
    ['foreign', { text: 'Date,Amount' }, /not a backup from this app/],
    ['newer', { text: JSON.stringify({ ...tradeYear, version: 3 }) }, /newer version/],
    ['too large', { text: YEAR, size: 65 * 1024 * 1024 }, /over 64 MB/],
  ])('a file that is %s is refused with the cause', async (_, file, cause) => {
    await pick(file);
    expect(title()).toBe('Your books were not changed');
    expect(shown()).toContainEqual(expect.stringMatching(cause));
    expect(await storedBooks()).toEqual(booksOf(records));
    expect(namesHolding('DocumentPicker')).toEqual([]);
  });

  test('a restore that runs out of room leaves the books as they were', async () => {
    await pick({ text: YEAR });
    phone.storage.fill(3000);
    await confirmRestore();
    expect(title()).toBe('Your books were not changed');
    expect(await storedBooks()).toEqual(booksOf(records));
  });

  describe('a second restore', () => {
    const LARGE = writeBooksFile(booksOf({ expenses: longExpenses }));
    const LITTLE = writeBooksFile(booksOf({ commissions: [make.commission()] }));

    beforeEach(async () => {
      await pick({ text: YEAR });
      await confirmRestore();
    });

    test('names the books that Undo would have brought back', async () => {
      await pick({ text: YEAR });
      expectShown(
        'This deletes for good what was set aside before: 1 record, last entered Jan 1, 2026.',
      );
    });

    test('keeps them if giving them up would not make enough room', async () => {
      await pick({ text: YEAR });
      phone.storage.fill(3000);
      await confirmRestore();
      expect(title()).toBe('Your books were not changed');
      await tap('OK', 'Undo last restore', 'Switch');
      expect(await storedBooks()).toEqual(booksOf(records));
    });

    describe('that fits only without them', () => {
      beforeEach(async () => {
        for (const text of [LARGE, YEAR]) {
          await pick({ text });
          await confirmRestore();
        }
        await pick({ text: LITTLE });
        phone.storage.fill(2000);
        await confirmRestore();
      });

      test('asks before it gives them up', async () => {
        expect(title()).toBe('Make room for this restore?');
        await tap('Cancel');
        phone.storage.heal();
        await tap('Undo last restore', 'Switch');
        expect(await storedBooks()).toEqual(readBooksFile(LARGE));
      });

      test('goes ahead once she has made room', async () => {
        await confirmRestore('Make room');
        expect(await storedBooks()).toEqual(readBooksFile(LITTLE));
        await tap('Undo last restore', 'Switch');
        expect(await storedBooks()).toEqual(readBooksFile(YEAR));
      });
    });

    test('has nothing to delete once she has deleted them herself', async () => {
      await tap('Delete the set-aside books', 'Delete');
      expect(shown()).not.toContain('Undo last restore');
      expect(JSON.stringify(phone.storage.dump())).not.toContain('Café A');
      expect(await storedBooks()).toEqual(readBooksFile(YEAR));
    });
  });

  test('records over the free caps are kept', async () => {
    const text = writeBooksFile(booksOf({ customers: make.many(30, () => make.customer()) }));
    await pick({ text });
    await confirmRestore();
    expect(await storedBooks()).toEqual(readBooksFile(text));
  });
});

describe('CSV export', () => {
  test('shares a list as a file that a spreadsheet reads', async () => {
    await openApp(records, { plan: 'monthly' });
    await tap('More', 'CSV export', 'Expenses');
    expect(phone.disk.shared).toEqual([
      {
        uri: expect.stringMatching(/\/expenses-2026-03-15\.csv$/),
        text: '\ufeffDate,Category,Amount,Payee,Note\r\n2026-03-01,Supplies,15.00,Café A,\r\n',
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      },
    ]);
  });

  test('offers an upgrade on the free plan, and writes nothing', async () => {
    await openApp(records);
    await tap('More', /^CSV export/, 'Expenses');
    expect(title()).toBe('Upgrade to Premium');
    expect(namesHolding('/exports/')).toEqual([]);
  });
});
