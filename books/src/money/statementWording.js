import { formatMiles } from '../records/types/trip.js';
import { formatPeriod } from '../text/days.js';
import { formatAmount, formatCount, formatList } from '../text/format.js';
import { profitOf } from './profit.js';

export const COSTING =
  'Stock is valued at cost, first in, first out, with an order’s discount and shipping spread over its products.';

// The rows that are taken off within their section.
const TAKEN_OFF = ['refunds', 'personalUse', 'closingStock', 'tradeCashPaid'];

const isTakenOff = (row) => TAKEN_OFF.includes(row.key);

export const signedTotalOf = (row) => (isTakenOff(row) ? 0 - row.total : row.total);

// The statement as { title, rows, total? }, in the order in which it is shown and shared.
export function sectionsOf({ rowOf, categories }) {
  const rows = (...keys) => keys.map((key) => rowOf(key));
  return [
    { title: 'Income', rows: rows('sales', 'refunds', 'commissions'), total: rowOf('income') },
    {
      title: 'Cost of goods sold',
      rows: rows('openingStock', 'stockBroughtIn', 'costOfGoods', 'personalUse', 'closingStock'),
      total: rowOf('costOfGoodsSold'),
    },
    { title: 'Expenses', rows: categories, total: rowOf('expenses') },
    { title: 'Trade cash', rows: rows('tradeCashReceived', 'tradeCashPaid') },
    { title: 'Outside profit', rows: rows('taxCollected', 'taxPrepaid', 'miles', 'deduction') },
  ];
}

export const formatRowAmount = (books, { key }, amount) =>
  key === 'miles' ? formatMiles(amount) : formatAmount(amount, books.settings.currency);

// What she should know about a row's figure, if anything.
export function cautionOn({ key, items }) {
  if (key === 'deduction') {
    const years = items.filter(({ rate }) => !rate).map(({ year }) => year);
    return years.length > 0 && `No rate is set for ${formatList(years)}`;
  }
  const short = items.filter(({ owned }) => owned < 0).length;
  return (
    short > 0 && `${formatCount(short, 'product is', 'products are')} below zero, and valued at 0`
  );
}

// Stock that she had all along, but entered after its product's history began, reads as profit.
export const explainFound = (books, { found }) =>
  found > 0 &&
  `Counts and adjustments added ${formatAmount(found, books.settings.currency)} of stock, which lowers cost of goods sold and raises this profit. ` +
    'If you bought it, enter its order. If you had it from the start, add it with an adjustment dated before the product’s first record.';

export function explainProfit(books, { period }) {
  const net = formatAmount(profitOf(books, period).totals.net, books.settings.currency);
  return `Net profit on Home, ${net}, counts stock when it arrives, while this leaves out the stock that you still own or used yourself.`;
}

export function statementText(books, statement) {
  const line = (row) => {
    const caution = cautionOn(row);
    return `${isTakenOff(row) ? `Less ${row.label.toLowerCase()}` : row.label}: ${formatRowAmount(books, row, row.total)}${caution ? ` (${caution})` : ''}`;
  };
  return [
    `Statement, ${formatPeriod(statement.period)}\n${line(statement.rowOf('profitAfterStock'))}`,
    ...sectionsOf(statement).map(({ title, rows, total }) =>
      [total ? line(total) : `${title}:`, ...rows.map((row) => `• ${line(row)}`)].join('\n'),
    ),
    explainFound(books, statement),
    COSTING,
  ]
    .filter(Boolean)
    .join('\n\n');
}
