import { byId } from '../cache/indexes.js';
import { lineIndex } from '../cache/lineIndex.js';
import { compareText } from '../collections.js';
import { RECORD_TYPES, typesWith } from '../records/recordTypes.js';

export const STOCK_TYPES = typesWith('stockChange');

// A record whose date is still half typed stands after all others.
const UNDATED = '9999-12-31';

const moves = ({ qty }) => qty !== 0;

// The one place where a record, or some of its `lines`, becomes dated stock movements. Everything
// else here reads it. `findTrade` gives a trade by its id, since a settlement moves against its
// loan. A timeline fills in each `balance`, and a count's `qty`.
export function movementsOf(
  type,
  record,
  findTrade,
  lines = RECORD_TYPES[type].productLinesOf(record),
) {
  const { stockChange, dateOf, timeOf } = RECORD_TYPES[type];
  const date = dateOf(record) ?? UNDATED;
  const time = timeOf?.(record) ?? record.createdAt;
  const movements = lines.map((line) => {
    const qty = stockChange(record, line, findTrade);
    return { type, record, date, time, line, productId: line.productId, qty, balance: undefined };
  });
  return movements.every(moves) ? movements : movements.filter(moves);
}

// By day, and within a day in the order of entry.
export const compareMoments = (a, b) =>
  compareText(a.date, b.date) ||
  compareText(a.time, b.time) ||
  compareText(a.record.id, b.record.id);

export const isEarlier = (a, b) => compareMoments(a, b) < 0;

export const isCount = (movement) => movement.type === 'counts';

export const movementsIn = (books, type, record) =>
  movementsOf(type, record, (id) => byId(books.trades).get(id));

const linesByType = STOCK_TYPES.map((type) => ({
  type,
  index: lineIndex(RECORD_TYPES[type].productLinesOf),
}));

// A record that names the product, as { type, record }, if there is one.
export function firstUseOf(outlook, productId) {
  for (const { type, index } of linesByType) {
    const [first] = outlook.filed(type, index, productId);
    if (first) return { type, record: first.record };
  }
  return undefined;
}

// The lines that name a product, as { record, line }: a list for each of STOCK_TYPES.
export const linesOfProduct = (books, productId) =>
  linesByType.map(({ type, index }) => index(books[type], productId));

export const tradeLinesAmong = (groups) => groups[STOCK_TYPES.indexOf('trades')];

// One product's movements, from its linesOfProduct. A loan is among them if any of the product came
// back on it.
export function movementsOfLines(groups) {
  const findTrade = (id) => byId(tradeLinesAmong(groups)).get(id).record;
  const movements = [];
  STOCK_TYPES.forEach((type, index) => {
    for (const { record, line } of groups[index]) {
      const [movement] = movementsOf(type, record, findTrade, [line]);
      if (movement) movements.push(movement);
    }
  });
  return movements;
}

export const productMovements = (books, productId) =>
  movementsOfLines(linesOfProduct(books, productId));
