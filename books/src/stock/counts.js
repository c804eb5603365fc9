import { byId } from '../cache/indexes.js';
import { groupBy } from '../collections.js';
import { isCount, isEarlier, productMovements } from './movements.js';
import { openingStockIn, timelineOf, wholeTimeline } from './timeline.js';

const timelineWithout = (books, productId, countId) =>
  byId(books.counts).has(countId)
    ? wholeTimeline(
        productMovements(books, productId).filter(({ record }) => record.id !== countId),
      )
    : timelineOf(books, productId);

const momentOf = (count) => ({ date: count.date, time: count.createdAt, record: count });

// What the books expect a `count` ({ id, date, createdAt }) to find of a product.
export function expectedAt(books, productId, count) {
  const timeline = timelineWithout(books, productId, count.id);
  return (
    timeline.findLast((movement) => isEarlier(movement, momentOf(count)))?.balance ??
    openingStockIn(timeline)
  );
}

// Whether the product moves after the moment of a `count`, and by the day `until` if there is one.
export const hasMovedSince = (books, productId, count, until) =>
  timelineOf(books, productId).some(
    (movement) => isEarlier(momentOf(count), movement) && !(movement.date > until),
  );

// The lines of the count with `countId`, from { id, productId, counted, recost }. A line that is
// saved keeps its mark, and its cost unless `recost` is set. A new one takes the product's cost, and
// is opening stock if nothing of the product has been counted or has come in.
export function countLines(books, countId, entered) {
  const saved = groupBy(byId(books.counts).get(countId)?.lines ?? [], (line) => line.productId);
  return entered.map(({ id, productId, counted, recost }) => {
    const unitCost = byId(books.products).get(productId).defaultCost;
    if (saved.has(productId))
      return { ...saved.get(productId)[0], counted, ...(recost && { unitCost }) };
    const opening = !timelineOf(books, productId).some(
      (movement) => isCount(movement) || movement.qty > 0,
    );
    return { id, productId, counted, unitCost, opening };
  });
}

// The count that says what she already has of a new product.
export const openingCount = (product, counted, { id, createdAt, date, lineId }) => ({
  id,
  createdAt,
  date,
  lines: [
    { id: lineId, productId: product.id, counted, unitCost: product.defaultCost, opening: true },
  ],
});

// The lines of a count that differ from what is expected, as { productId, expected, counted }.
export const differencesIn = (books, count) =>
  count.lines
    .map(({ productId, counted }) => ({
      productId,
      counted,
      expected: expectedAt(books, productId, count),
    }))
    .filter(({ counted, expected }) => counted !== expected);
