// A slow, literal reading of the bookkeeping formulas. It imports nothing from the rules on
// purpose: the two agree only if both are right. Books here are plain arrays of records.

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

const qtyOf = (lines, productId) =>
  sum(
    lines.filter((line) => line.productId === productId),
    (line) => line.qty,
  );

const going = (direction, lines) => lines.filter((line) => line.direction === direction);

const withStatus = (books, status) => books.orders.filter((order) => order.status === status);

const inWays = (clears, ways = ['returned', 'replaced', 'paid', 'writtenOff', 'setOff']) =>
  (clears ?? []).map((entry) => ({
    productId: entry.productId,
    qty: sum(ways, (way) => entry[way]),
  }));

const loanFor = (books, settlement) => books.trades.find((trade) => trade.id === settlement.loanId);

const linesMovedBy = (books, trade) => [
  ...inWays(trade.clears, ['returned']).map((line) => ({
    ...line,
    direction: loanFor(books, trade).kind === 'lend' ? 'in' : 'out',
  })),
  ...trade.lines,
];

/** On hand at the end of `day`, or over all records without one. */
export function onHand(books, productId, day = '9999-12-31') {
  const upToDay = (records) => records.filter((record) => record.date <= day);
  const received = withStatus(books, 'received').filter((order) => order.receivedDate <= day);
  const tradeLines = upToDay(books.trades).flatMap((trade) => linesMovedBy(books, trade));
  const adjustments = upToDay(books.adjustments);
  return (
    sum(received, (order) => qtyOf(order.lines, productId)) +
    qtyOf(going('in', tradeLines), productId) -
    qtyOf(going('out', tradeLines), productId) +
    qtyOf(going('in', adjustments), productId) -
    qtyOf(going('out', adjustments), productId) -
    sum(upToDay(books.sales), (sale) => qtyOf(sale.lines, productId))
  );
}

export const onOrder = (books, productId) =>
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

export const saleTotal = (sale) =>
  sum(sale.lines, (line) => line.qty * line.unitPrice) - sale.discount + sale.shippingCharged;

export function profit(books, { from = '0000-01-01', to = '9999-12-31' } = {}) {
  const inPeriod = (records, field = 'date') =>
    records.filter((record) => from <= record[field] && record[field] <= to);
  const income =
    sum(inPeriod(books.sales), saleTotal) +
    sum(inPeriod(books.commissions), (commission) => commission.amount);
  const costOfGoods = sum(
    inPeriod(withStatus(books, 'received'), 'receivedDate'),
    (order) => sum(order.lines, (line) => line.qty * line.unitCost) + order.shipping,
  );
  const expenses = sum(inPeriod(books.expenses), (expense) => expense.amount);
  const tradeCash = sum(inPeriod(books.trades), (trade) => trade.cash);
  const net = income - costOfGoods - expenses + tradeCash;
  return { income, costOfGoods, expenses, tradeCash, net };
}

const daysIn = (books) => [
  ...withStatus(books, 'received').map((order) => order.receivedDate),
  ...[...books.trades, ...books.adjustments, ...books.sales].map((record) => record.date),
];

/** Each product's first day that ends below zero and lower than it did before the change. */
export function shortages(before, after) {
  const days = [...new Set([...daysIn(before), ...daysIn(after)])].sort();
  return after.products.flatMap(({ id }) => {
    const date = days.find((day) => onHand(after, id, day) < Math.min(0, onHand(before, id, day)));
    return date ? [{ productId: id, date, balance: onHand(after, id, date) }] : [];
  });
}

/** Whether every settlement has a loan that it fits: in date, direction and quantity. */
export function loansHold(books) {
  return books.trades
    .filter((trade) => trade.kind === 'settlement')
    .every((settlement) => {
      const loan = loanFor(books, settlement);
      if (loan?.kind !== 'lend' && loan?.kind !== 'borrow') return false;
      const back = loan.kind === 'lend' ? 'in' : 'out';
      return (
        settlement.date >= loan.date &&
        settlement.lines.every((line) => line.direction === back) &&
        settlement.clears.every(({ productId }) => owed(books, loan, productId) >= 0)
      );
    });
}

const lastOfEach = (action) =>
  [action]
    .flat()
    .filter((change, index, all) => index === all.findIndex(isLike(change)))
    .map((change) => [action].flat().findLast(isLike(change)));

const isLike = (change) => (other) => other.type === change.type && other.id === change.id;

export const applied = (books, action) => lastOfEach(action).reduce(withChange, books);

function withChange(books, { type, id, record }) {
  if (type === 'settings') return { ...books, settings: record };
  const isNew = !books[type].some((other) => other.id === id);
  const records = books[type].map((other) => (other.id === id ? record : other));
  return { ...books, [type]: [...records, isNew && record].filter(Boolean) };
}

function permits(books, after, { type, id, record }) {
  if (type === 'settings') return true;
  const saved = books[type].find((other) => other.id === id);
  if (type === 'orders') {
    if (saved?.status === 'received') return Boolean(record) && record.status !== 'cancelled';
    return saved?.status !== 'cancelled';
  }
  if (type === 'trades' && saved && record) {
    const settlements = after.trades.filter((trade) => trade.loanId === id);
    const person = (trade) => trade.distributor.toLowerCase().replaceAll(' ', '');
    const together = after.trades.filter(
      ({ settleUpId }) => settleUpId && settlements.some((own) => own.settleUpId === settleUpId),
    );
    return (
      (settlements.length === 0 || record.kind === saved.kind) &&
      together.every((other) => person(loanFor(after, other)) === person(record))
    );
  }
  if (type === 'products' && record) {
    return (
      record.name === saved?.name ||
      after.products.every((other) => other.id === id || other.name !== record.name)
    );
  }
  return true;
}

/** Whether the books may take an action whose records are well formed in themselves. */
export function allows(books, action) {
  const after = applied(books, action);
  const lines = [...after.orders, ...after.trades, ...after.sales].flatMap((its) => its.lines);
  return (
    [...lines, ...after.adjustments].every(({ productId }) =>
      after.products.some(({ id }) => id === productId),
    ) &&
    loansHold(after) &&
    lastOfEach(action).every((change) => permits(books, after, change))
  );
}
