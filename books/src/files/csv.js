import Papa from 'papaparse';
import { byId } from '../cache/indexes.js';
import { compareDated } from '../collections.js';
import { cautionOn, sectionsOf, signedTotalOf } from '../money/statementWording.js';
import { productName } from '../records/names.js';
import { newestEntries, RECORD_TYPES } from '../records/recordTypes.js';
import { TRADE_KINDS } from '../records/types/trade.js';
import { MILE_DECIMALS } from '../records/types/trip.js';
import { stockLookup } from '../stock/onHand.js';
import { movementTitle, wholeHistory } from '../stock/timeline.js';
import { decimalsOf } from '../text/currency.js';
import { decimalText } from '../text/numbers.js';
import { sortedByName } from '../text/search.js';
import { distributorOf } from '../trades/distributors.js';
import { openLoans } from '../trades/loans.js';

// Text that a spreadsheet would run as a formula, or spoil by reading it as a number: a leading
// zero, a long run of digits, an exponent. Papa's own escaping would also hit negative amounts.
const NEEDS_APOSTROPHE = /^\s*[=+\-@＝＋－＠]|^(0\d+|\d{12,}|\d+e[+-]?\d+)$/i;

// What a list's columns use to fill their cells.
function cellsFor(books) {
  const text = (value) => (value && NEEDS_APOSTROPHE.test(value) ? `'${value}` : value);
  const decimal = (units, decimals) => (units === undefined ? '' : decimalText(units, decimals));
  return {
    books,
    text,
    decimal,
    amount: (units) => decimal(units, decimalsOf(books.settings.currency)),
    yesNo: (flag) => (flag ? 'Yes' : 'No'),
    product: (productId) => text(productName(books, productId)),
    stockOf: (productId) => stockLookup(books)(productId),
    // A record's own amounts stand on its first line only, so that a column sums to the total.
    firstLine: (cell) => (record, line, place) => (place.first ? cell(record) : ''),
  };
}

const recordList = (label, type) => ({
  label,
  columns: RECORD_TYPES[type].csv,
  items: (books) =>
    RECORD_TYPES[type].dateOf
      ? newestEntries(type, books[type])
          .map(({ record }) => record)
          .reverse()
      : sortedByName(books[type]),
  rowsOf: RECORD_TYPES[type].csvRowsOf ?? ((books, record) => record.lines),
});

export const CSV_LISTS = {
  products: recordList('Products with stock', 'products'),
  movements: {
    label: 'Stock movements',
    items: wholeHistory,
    columns: ({ text, product, books }) => ({
      Date: (move) => move.date,
      Product: (move) => product(move.productId),
      Type: (move) => RECORD_TYPES[move.type].label,
      Description: (move) => text(movementTitle(books, move)),
      Change: (move) => move.qty,
      Balance: (move) => move.balance,
    }),
  },
  orders: recordList('Purchase orders', 'orders'),
  trades: recordList('Trades', 'trades'),
  loans: {
    label: 'Open loans',
    items: (books) => [...openLoans(books)].sort((a, b) => compareDated(a.trade, b.trade)),
    rowsOf: (books, loan) => loan.owing,
    columns: ({ text, amount, product, books }) => ({
      Date: ({ trade }) => trade.date,
      Kind: ({ trade }) => TRADE_KINDS[trade.kind],
      Distributor: ({ trade }) => text(distributorOf(books, trade).name),
      'Due date': ({ trade }) => trade.dueDate,
      Product: (loan, item) => product(item.productId),
      Quantity: (loan, item) => item.qty,
      Settled: (loan, item) => item.settled,
      'Still owed': (loan, item) => item.owed,
      'Owed at cost': (loan, item) => amount(item.owedCost),
      'Owed at retail': (loan, item) => amount(item.owedRetail),
    }),
  },
  adjustments: recordList('Adjustments', 'adjustments'),
  counts: recordList('Counts', 'counts'),
  sales: recordList('Sales', 'sales'),
  returns: recordList('Returns', 'returns'),
  commissions: recordList('Commissions', 'commissions'),
  expenses: recordList('Expenses', 'expenses'),
  trips: recordList('Trips', 'trips'),
  customers: recordList('Customers', 'customers'),
};

export const writeCsv = (books, listName) => writeList(books, CSV_LISTS[listName]);

export const writeStatementCsv = (books, statement) =>
  writeList(books, {
    items: () => [
      ...sectionsOf(statement),
      { title: 'Profit', rows: [], total: statement.rowOf('profitAfterStock') },
    ],
    rowsOf: (_, { rows, total }) => [...rows, total].filter(Boolean),
    columns: ({ text, amount, decimal }) => ({
      From: () => statement.period.from,
      To: () => statement.period.to,
      Section: (section) => section.title,
      Row: (section, row) => (row === section.total ? `Total: ${row.label}` : text(row.label)),
      Amount: (section, row) =>
        row.key === 'miles' ? decimal(row.total, MILE_DECIMALS) : amount(signedTotalOf(row)),
      Note: (section, row) => cautionOn(row) || '',
    }),
  });

// `items` are those of a statement's opening or closing stock, which stands at the end of `day`.
export const writeStockCsv = (books, day, items) =>
  writeList(books, {
    items: () => items,
    columns: ({ text, amount, product }) => ({
      Date: () => day,
      Product: (item) => product(item.productId),
      SKU: (item) => text(byId(books.products).get(item.productId).sku),
      Owned: (item) => item.owned,
      'Value at cost': (item) => amount(item.amount),
    }),
  });

function writeList(books, { items, rowsOf, columns }) {
  const cells = columns(cellsFor(books));
  const fill = Object.values(cells);
  const rows = items(books).flatMap((item, index) => {
    const lines = rowsOf?.(books, item);
    return (lines?.length > 0 ? lines : [undefined]).map((line, position) => {
      const place = { number: index + 1, first: position === 0 };
      return fill.map((cell) => cell(item, line, place));
    });
  });
  // Semicolons and tabs are quoted too, since some spreadsheets split on them. Excel needs the
  // byte-order mark to read accents.
  const quotes = (cell) => typeof cell === 'string' && /[;\t]/.test(cell);
  return `\ufeff${Papa.unparse([Object.keys(cells), ...rows], { quotes })}\r\n`;
}
