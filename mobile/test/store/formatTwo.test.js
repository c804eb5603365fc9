// The fixtures of format 2 are frozen, like those of format 1: a later version must be made to open
// them, and they must never be edited or made again to suit it.
import { mileageOf } from '@mlm/books/money/mileage';
import { wholeYear } from '@mlm/books/money/periods';
import { profitOf } from '@mlm/books/money/profit';
import { owedOn } from '@mlm/books/money/sales';
import { statementFigures, statementOf } from '@mlm/books/money/statement';
import { stockLookup } from '@mlm/books/stock/onHand';
import backup from '../../../fixtures/backup-v2.json';
import stored from '../../../fixtures/stored-books-v2.json';
import { deviceHolding, testOpening } from './support/frozenFormat';
import * as stores from './support/stores';

const { booksOnDisk, make, openStore, save } = stores;
const { format, version, ...records } = backup;

function expectFrozenBooks(books) {
  expect(books).toMatchObject(records);
  expect(profitOf(books).totals).toEqual({
    income: 7650,
    costOfGoods: 19750,
    expenses: 2350,
    tradeCash: -700,
    net: -15150,
  });
  expect(books.products.map(({ id }) => stockLookup(books)(id))).toEqual([
    { onHand: 7, onOrder: 5, lent: 0, borrowed: 2 },
    { onHand: 3, onOrder: 0, lent: 0, borrowed: 0 },
    { onHand: 3, onOrder: 0, lent: 1, borrowed: 0 },
  ]);
  expect(statementFigures(statementOf(books, wholeYear(2026)))).toEqual({
    sales: 10650,
    refunds: 6500,
    commissions: 3500,
    expensesByCategory: { Supplies: 1100, 'Removed category': 1250 },
    tradeCashReceived: 1000,
    tradeCashPaid: 1700,
    taxCollected: 180,
    taxPrepaid: 2450,
    openingStock: 0,
    stockBroughtIn: 5700,
    personalUse: 1100,
    closingStock: 17850,
    costOfGoodsSold: 6500,
    profitAfterStock: -1900,
  });
  expect(books.sales.map((sale) => owedOn(books, sale))).toEqual([2330, 0]);
  expect(mileageOf(books, 2026)).toMatchObject({ miles: 15980, deduction: 11936 });
}

describe.each(stores.PLATFORM_NAMES)('on %s', (platform) => {
  const device = () => deviceHolding(platform, stored);

  testOpening(platform, { stored, backup }, expectFrozenBooks);

  test('they take a new record on a page that is in its spare place', async () => {
    const [storage, expense] = [device(), make.expense()];
    await save(await openStore(storage), 'expenses', expense);
    expect((await booksOnDisk(storage)).expenses).toMatchObject([...records.expenses, expense]);
  });

  test('their last restore can still be undone, and that undone again', async () => {
    const storage = device();
    const { books } = await (await openStore(storage)).undoRestore();
    expect(profitOf(books).totals).toMatchObject({ income: 111, expenses: 999 });
    await (await openStore(storage)).undoRestore();
    expectFrozenBooks(await booksOnDisk(storage));
  });
});
