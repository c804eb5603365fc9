import { cached } from '../cache/cached.js';
import { addToGroup, groupBy, sumOf } from '../collections.js';
import { entryOf, newestFirst } from '../records/recordTypes.js';
import { tripMiles } from '../records/types/trip.js';
import { valuationOf } from '../stock/valuation.js';
import { yearOf } from '../text/days.js';
import { sortedByName } from '../text/search.js';
import { mileageOf } from './mileage.js';
import { eachCounted } from './profit.js';

// A statement is rows, and each row is the sum of the `items` behind it, so the two always agree.
// An item has an `amount`, and is one of:
//   a record        { type, record, date, productId? }
//   stock           { productId, owned }
//   another row     { row }
//   a year's miles  { year, miles, rate }

const LABELS = {
  sales: 'Sales',
  refunds: 'Refunds',
  commissions: 'Commissions',
  income: 'Income',
  expenses: 'Expenses',
  tradeCashReceived: 'Trade cash received',
  tradeCashPaid: 'Trade cash paid',
  openingStock: 'Opening stock',
  stockBroughtIn: 'Stock brought in',
  costOfGoods: 'Cost of goods received',
  personalUse: 'Personal use',
  closingStock: 'Closing stock',
  costOfGoodsSold: 'Cost of goods sold',
  profitAfterStock: 'Profit after stock',
  taxCollected: 'Sales tax collected',
  taxPrepaid: 'Sales tax prepaid',
  miles: 'Miles',
  deduction: 'Estimated deduction',
};

// The rows that are sums of others, each with its sign.
const SUMS = {
  income: { sales: 1, refunds: -1, commissions: 1 },
  costOfGoodsSold: {
    openingStock: 1,
    stockBroughtIn: 1,
    costOfGoods: 1,
    personalUse: -1,
    closingStock: -1,
  },
  profitAfterStock: {
    income: 1,
    costOfGoodsSold: -1,
    expenses: -1,
    tradeCashReceived: 1,
    tradeCashPaid: -1,
  },
};

const CATEGORY = 'category:';

// Row → amount, for a record that counts toward profit with `amount`.
const ROWS_OF = {
  sales: (sale, amount) => ({ sales: amount, taxCollected: sale.taxCollected || undefined }),
  commissions: (commission, amount) => ({ commissions: amount }),
  expenses: ({ category }, amount) => ({ expenses: amount, [CATEGORY + category]: amount }),
  trades: (trade, cash) => (cash > 0 ? { tradeCashReceived: cash } : { tradeCashPaid: -cash }),
  orders: (order, amount) => ({ costOfGoods: amount, taxPrepaid: order.tax || undefined }),
  returns: ({ kind, amount, tax }) =>
    kind === 'customer'
      ? { refunds: amount, taxCollected: -tax || undefined }
      : { costOfGoods: 0 - amount, taxPrepaid: -tax || undefined },
};

function fileStock(books, period, file) {
  for (const { id: productId } of sortedByName(books.products)) {
    const { opening, closing, broughtIn, personalUse, found } = valuationOf(
      books,
      productId,
      period,
    );
    for (const [key, { owned, value }] of [
      ['openingStock', opening],
      ['closingStock', closing],
    ]) {
      if (owned !== 0) file(key, { productId, owned, amount: value });
    }
    for (const movement of broughtIn) file('stockBroughtIn', movement);
    for (const movement of personalUse) file('personalUse', movement);
    for (const movement of found) file('found', movement);
  }
}

function fileMileage(books, { from, to }, file) {
  const trips = books.trips.filter(({ date }) => date >= from && date <= to);
  for (const trip of trips) file('miles', { ...entryOf('trips', trip), amount: tripMiles(trip) });
  for (const [year, own] of [...groupBy(trips, ({ date }) => yearOf(date))].sort(
    ([a], [b]) => a - b,
  )) {
    const { miles, rate, deduction = 0 } = mileageOf(books, year, own);
    file('deduction', { year, miles, rate, amount: deduction });
  }
}

function build(books, [from, to]) {
  const period = { from, to };
  const items = new Map(Object.keys(LABELS).map((key) => [key, []]));
  const file = (key, item) => addToGroup(items, key, item);
  eachCounted(books, period, (figure, counted, date, type, record) => {
    const amounts = ROWS_OF[type](record, counted);
    for (const key in amounts)
      if (amounts[key] !== undefined) file(key, { type, record, date, amount: amounts[key] });
  });
  fileStock(books, period, file);
  fileMileage(books, period, file);

  const rowOf = cached((key) => {
    const behind = SUMS[key]
      ? Object.entries(SUMS[key]).map(([part, sign]) => ({
          row: rowOf(part),
          amount: 0 + sign * rowOf(part).total,
        }))
      : (items.get(key) ?? []);
    return {
      key,
      label: LABELS[key] ?? key.slice(CATEGORY.length),
      items: behind,
      total: sumOf(behind, (item) => item.amount),
    };
  });
  const categories = [...items.keys()]
    .filter((key) => key.startsWith(CATEGORY))
    .map((key) => rowOf(key));
  return {
    period,
    rowOf,
    found: sumOf(items.get('found') ?? [], (item) => item.amount),
    categories: categories.sort((a, b) => b.total - a.total),
  };
}

const keptStatement = cached(build);

// { period, rowOf(key), categories, found }, where a row is { key, label, total, items }, and `found`
// is the cost of stock that turned up without an order or a trade.
export const statementOf = (books, { from, to }) => keptStatement(books, [from, to]);

export const isStatementRow = (key) =>
  Object.hasOwn(LABELS, key) || Boolean(key?.startsWith(CATEGORY));

// A row's items as she reads them: records newest first, and stock with any below zero first.
export function itemsInOrder({ items }) {
  if (items[0]?.record) return newestFirst([...items]);
  return [...items.filter((item) => item.owned < 0), ...items.filter((item) => !(item.owned < 0))];
}

// The figures that tools/report.js prints.
export function statementFigures(statement) {
  const totals = (...keys) =>
    Object.fromEntries(keys.map((key) => [key, statement.rowOf(key).total]));
  return {
    ...totals('sales', 'refunds', 'commissions'),
    expensesByCategory: Object.fromEntries(
      statement.categories.map(({ label, total }) => [label, total]),
    ),
    ...totals(
      'tradeCashReceived',
      'tradeCashPaid',
      'taxCollected',
      'taxPrepaid',
      'openingStock',
      'stockBroughtIn',
      'personalUse',
      'closingStock',
      'costOfGoodsSold',
      'profitAfterStock',
    ),
  };
}
