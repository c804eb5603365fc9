import { cached } from '../cache/cached.js';
import { byId, recordIndex } from '../cache/indexes.js';
import { compareText, groupBy } from '../collections.js';
import { RECORD_TYPES, typesWith } from '../records/recordTypes.js';

export const STOCK_TYPES = typesWith('stockChange');

// A record whose date is still half typed stands after all others.
const UNDATED = '9999-12-31';

// The one place where a record, or some of its `lines`, becomes dated stock movements. Everything
// else here reads it. `findTrade` gives a trade by its id, since a settlement moves against its
// loan. A count's movements have no `qty` yet.
export function movementsOf(
  type,
  record,
  findTrade,
  lines = RECORD_TYPES[type].productLinesOf(record),
) {
  const { stockChange, dateOf, timeOf } = RECORD_TYPES[type];
  const date = dateOf(record) ?? UNDATED;
  const time = timeOf?.(record) ?? record.createdAt;
  const movements = [];
  for (const line of lines) {
    const qty = stockChange(record, line, findTrade);
    if (qty !== 0)
      movements.push({ type, record, date, time, line, productId: line.productId, qty });
  }
  return movements;
}

// By day, and within a day in the order of entry.
export const compareMoments = (a, b) =>
  compareText(a.date, b.date) ||
  compareText(a.time, b.time) ||
  compareText(a.record.id, b.record.id);

export const isCount = (movement) => movement.type === 'counts';

export const tradeFinder = (books) => (id) => byId(books.trades).get(id);

export const movementsIn = (books, type, record) => movementsOf(type, record, tradeFinder(books));

const recordsNaming = STOCK_TYPES.map((type) => ({
  type,
  index: recordIndex((record) =>
    RECORD_TYPES[type].productLinesOf(record).map((line) => line.productId),
  ),
}));

// A record that names the product, as { type, record }, if there is one.
export function firstUseOf(outlook, productId) {
  for (const { type, index } of recordsNaming) {
    const [record] = outlook.filed(type, index, productId);
    if (record) return { type, record };
  }
  return undefined;
}

// The records that name a product: a list for each of STOCK_TYPES.
export const recordsOfProduct = (books, productId) =>
  recordsNaming.map(({ type, index }) => index(books[type], productId));

export const tradesAmong = (groups) => groups[STOCK_TYPES.indexOf('trades')];

const FEW_LINES = 16;

const linesByProduct = cached((lines) => groupBy(lines, (line) => line.productId));

// A long record is not walked again for each of its products.
function linesFor(type, record, productId) {
  const lines = RECORD_TYPES[type].productLinesOf(record);
  return lines.length > FEW_LINES
    ? linesByProduct(lines).get(productId)
    : lines.filter((line) => line.productId === productId);
}

// One product's movements, from its recordsOfProduct. A loan is among them if any of the product
// came back on it.
export function movementsOfProduct(productId, groups) {
  const findTrade = (id) => byId(tradesAmong(groups)).get(id);
  const movements = [];
  STOCK_TYPES.forEach((type, index) => {
    for (const record of groups[index]) {
      movements.push(...movementsOf(type, record, findTrade, linesFor(type, record, productId)));
    }
  });
  return movements;
}

export const productMovements = (books, productId) =>
  movementsOfProduct(productId, recordsOfProduct(books, productId));
