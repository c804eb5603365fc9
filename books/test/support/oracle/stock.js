import { LAST_DAY, linesFor, qtyOf, sum, withStatus } from './sums.js';

const inWays = (clears, ways = ['returned', 'replaced', 'paid', 'writtenOff', 'setOff']) =>
  (clears ?? []).map((entry) => ({
    productId: entry.productId,
    qty: sum(ways, (way) => entry[way]),
  }));

export const loanFor = (books, settlement) =>
  books.trades.find(({ id }) => id === settlement.loanId);

const signed = (line) => (line.direction === 'in' ? line.qty : -line.qty);

// What each line does: `shelf` to on hand, and `away` to lent less borrowed.
function linesOfTrade(books, trade) {
  const isLoan = trade.kind === 'lend' || trade.kind === 'borrow';
  const back = loanFor(books, trade)?.kind === 'lend' ? 1 : -1;
  const returned = inWays(trade.clears, ['returned']);
  const kept = inWays(trade.clears, ['replaced', 'paid', 'writtenOff', 'setOff']);
  return [
    ...returned.map((line) => ({ ...line, shelf: back * line.qty, away: -back * line.qty })),
    ...kept.map((line) => ({ ...line, shelf: 0, away: -back * line.qty })),
    ...trade.lines.map((line) => ({
      ...line,
      shelf: signed(line),
      away: isLoan ? -signed(line) : 0,
    })),
  ].filter((line) => line.qty > 0);
}

const LINES = {
  orders: (order) =>
    order.status === 'received' ? order.lines.map((line) => ({ ...line, shelf: line.qty })) : [],
  trades: (trade, books) => linesOfTrade(books, trade),
  adjustments: (adjustment) => [{ ...adjustment, shelf: signed(adjustment) }],
  sales: (sale) => sale.lines.map((line) => ({ ...line, shelf: -line.qty })),
  returns: ({ kind, lines }) =>
    kind === 'company'
      ? lines.map((line) => ({ ...line, shelf: -line.qty }))
      : lines.filter((line) => line.restocked).map((line) => ({ ...line, shelf: line.qty })),
  counts: (count) => count.lines,
};

const momentOf = (record) =>
  `${record.receivedDate ?? record.date} ${record.receivedAt ?? record.createdAt}`;

function inOrder(books, productId) {
  const moves = Object.entries(LINES).flatMap(([type, linesOf]) =>
    books[type].flatMap((record) =>
      linesFor(linesOf(record, books), productId).map((line) => ({
        away: 0,
        ...line,
        type,
        record,
        date: record.receivedDate ?? record.date,
        moment: momentOf(record),
      })),
    ),
  );
  moves.sort((a, b) => (a.moment < b.moment ? -1 : a.moment > b.moment ? 1 : 0));
  let balance = 0;
  for (const move of moves) {
    if (move.type === 'counts') move.shelf = move.counted - balance;
    balance += move.shelf;
  }
  return moves;
}

/** All that happened to a product, oldest first, with any Opening stock at the head. */
export function movesOf(books, productId) {
  const moves = inOrder(books, productId);
  const earliest = moves.find((move) => move.type === 'counts');
  if (!moves.some((move) => move.opening) || earliest.shelf <= 0) return moves;
  return [
    { ...earliest, isOpeningStock: true, date: moves[0].date, moment: moves[0].date },
    ...moves.map((move) => (move === earliest ? { ...move, shelf: 0 } : move)),
  ];
}

const balanceOn = (moves, day) => sum(moves, (move) => (move.date <= day ? move.shelf : 0));

/** On hand at the end of `day`, or over all records without one. */
export const onHand = (books, productId, day = LAST_DAY) =>
  balanceOn(movesOf(books, productId), day);

/** As onHand, but with Opening stock on the shelf before its own day too. */
export const onShelf = (books, productId, day = LAST_DAY) =>
  sum(movesOf(books, productId), (move) =>
    move.isOpeningStock || move.date <= day ? move.shelf : 0,
  );

/** The balance at a count's moment, had it not been entered. */
export function expectedAt(books, productId, count) {
  const counts = books.counts.filter(({ id }) => id !== count.id);
  const moves = movesOf({ ...books, counts }, productId);
  return sum(moves, (move) =>
    move.isOpeningStock || move.moment < momentOf(count) ? move.shelf : 0,
  );
}

/** Whether a product has a count, or a movement in. */
export const hasComeIn = (books, productId) =>
  inOrder(books, productId).some((move) => move.type === 'counts' || move.shelf > 0);

const onOrder = (books, productId) =>
  sum(withStatus(books, 'ordered'), (order) => qtyOf(order.lines, productId));

export const owed = (books, loan, productId) =>
  qtyOf(loan.lines, productId) -
  sum(
    books.trades.filter((trade) => trade.loanId === loan.id),
    (settlement) => qtyOf(inWays(settlement.clears), productId),
  );

const owedOnAll = (books, kind, productId) =>
  sum(
    books.trades.filter((trade) => trade.kind === kind),
    (loan) => owed(books, loan, productId),
  );

export const stock = (books) =>
  Object.fromEntries(
    books.products.map(({ id }) => [
      id,
      {
        onHand: onHand(books, id),
        onOrder: onOrder(books, id),
        lent: owedOnAll(books, 'lend', id),
        borrowed: owedOnAll(books, 'borrow', id),
      },
    ]),
  );

/** Each product's first day that ends below zero and lower than it did before the change. */
export const shortages = (before, after) =>
  after.products.flatMap(({ id }) => {
    const [was, is] = [movesOf(before, id), movesOf(after, id)];
    const days = [...was, ...is].map((move) => move.date).sort();
    const date = days.find((day) => balanceOn(is, day) < Math.min(0, balanceOn(was, day)));
    return date ? [{ productId: id, date, balance: balanceOn(is, date) }] : [];
  });
