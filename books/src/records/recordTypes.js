import { compareEntered, compareText } from '../collections.js';
import { decimalsOf } from '../text/currency.js';
import { formatDay } from '../text/days.js';
import { decimalText } from '../text/numbers.js';
import { productName } from './names.js';
import { adjustmentType } from './types/adjustment.js';
import { commissionType } from './types/commission.js';
import { countType } from './types/count.js';
import { customerType } from './types/customer.js';
import { expenseType } from './types/expense.js';
import { mileageRateType } from './types/mileageRate.js';
import { orderType } from './types/order.js';
import { productType } from './types/product.js';
import { returnType } from './types/return.js';
import { saleType } from './types/sale.js';
import { tradeType } from './types/trade.js';
import { tripType } from './types/trip.js';

// Each collection of the books, described once. docs/architecture.md lists what a type may have.
export const RECORD_TYPES = {
  products: productType,
  orders: orderType,
  trades: tradeType,
  adjustments: adjustmentType,
  counts: countType,
  customers: customerType,
  sales: saleType,
  returns: returnType,
  commissions: commissionType,
  expenses: expenseType,
  trips: tripType,
  mileageRates: mileageRateType,
};

export const TYPE_NAMES = Object.keys(RECORD_TYPES);

export const typesWith = (part) => TYPE_NAMES.filter((type) => RECORD_TYPES[type][part]);

// An entry is a record with its type and date, as lists that mix types need it.
export const entryOf = (type, record) => ({
  type,
  record,
  date: RECORD_TYPES[type].dateOf(record),
});

export const oldestFirst = (a, b) =>
  compareText(a.date, b.date) || compareEntered(a.record, b.record);

// Records are mostly entered in date order, which the sort is quick to confirm.
export const newestFirst = (entries) => entries.sort(oldestFirst).reverse();

export const entriesOf = (type, records) => records.map((record) => entryOf(type, record));

export const newestEntries = (type, records) => newestFirst(entriesOf(type, records));

// What an entry is searched by: whatever its row says, and every product that it names.
export function entrySearchFields(books, { type, record, date }) {
  const { titleOf, detailOf, productLinesOf, amountOf } = RECORD_TYPES[type];
  const products = productLinesOf?.(record).map((line) => productName(books, line.productId));
  const amount = amountOf && decimalText(amountOf(record), decimalsOf(books.settings.currency));
  return [
    titleOf(books, record),
    formatDay(date),
    amount,
    ...(products ? [...products, record.note, record.reference] : [detailOf(books, record)]),
  ];
}

// Some types hold kinds of record that she knows by names of their own.
export const labelOf = (type, record) =>
  RECORD_TYPES[type].labelOf?.(record) ?? RECORD_TYPES[type].label;

// "“Order 1001” of Mar 1, 2026 (cancelled)": enough to find a dated record by.
export function describeRecord(books, { type, record }) {
  const { titleOf, dateOf } = RECORD_TYPES[type];
  return `“${titleOf(books, record)}” of ${formatDay(dateOf(record))}${record.status === 'cancelled' ? ' (cancelled)' : ''}`;
}

export const canEdit = (type, record) => !RECORD_TYPES[type].editBar?.(record);
export const canDelete = (type, record) => !RECORD_TYPES[type].deleteBar?.(record);

// The records that are shown, edited and deleted as one with this one. The first stands for all.
export const groupOf = (books, type, record) =>
  RECORD_TYPES[type].groupOf?.(books, record) ?? [record];
