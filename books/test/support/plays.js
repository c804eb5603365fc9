// Random use of the books. A move is plain data, so that fast-check can shrink a failing run;
// `changeFor` reads it against the books as they then stand. Some changes are ones to refuse.
import fc from 'fast-check';
import { changingSettings, deleting, saving } from '../../src/records/actions.js';
import { receiving } from '../../src/stock/arrivals.js';
import { recentDistributors, renaming } from '../../src/trades/distributors.js';
import { settleUpChoices, settlingUp } from '../../src/trades/settleUp.js';
import { booksWith, commit } from './books.js';
import { allows, applied, hasComeIn } from './oracle.js';
import * as make from './records.js';

// Few days, so that records collide on them, and all at the edge of a month or a year.
export const DAYS = [
  '2025-12-31',
  '2026-01-01',
  '2026-01-31',
  '2026-02-01',
  '2026-02-28',
  '2026-03-01',
  '2026-12-31',
  '2027-01-01',
];
const NAMES = ['Distributor A', 'distributor  a', 'Distributor B'];

export const anyDay = fc.constantFrom(...DAYS);
export const anyPeriod = fc
  .tuple(anyDay, anyDay)
  .map((days) => ({ from: days.sort()[0], to: days[1] }));

const pick = (items, number) => items[number % items.length];
const later = (a, b) => (a > b ? a : b);

const linesOf = (books, move, lineOf) =>
  move.lines.map(({ item, qty, price, out }) =>
    (lineOf ?? (out ? make.given : make.got))(qty, pick(books.products, item), price),
  );

function exchange(books, move, kind) {
  const fields = { date: move.day, distributor: pick(NAMES, move.pick), note: move.note };
  if (kind === 'swap') {
    const cash = move.flag ? move.amount - 2500 : 0;
    return make.swap({ ...fields, cash, lines: linesOf(books, move) });
  }
  return (kind === 'lend' ? make.lend : make.borrow)({
    ...fields,
    dueDate: move.flag ? DAYS.at(-1) : undefined,
    lines: linesOf(books, move, kind === 'lend' ? make.given : make.got),
  });
}

function settle(books, move, loan) {
  const back = loan.kind === 'lend' ? make.got : make.given;
  const clears = move.lines
    .slice(0, 2)
    .map(({ item, qty, price }) =>
      make.cleared(
        Math.ceil(qty / 4),
        { id: pick(loan.lines, item).productId },
        pick(['returned', 'returned', 'replaced', 'paid', 'writtenOff'], price),
      ),
    );
  const hasLines = clears.some((ways) => ways.replaced > 0) || move.amount % 9 === 0;
  return make.settlement(loan, {
    date: move.pick % 7 ? later(move.day, loan.date) : move.day,
    clears,
    cash: move.flag ? move.amount - 1000 : 0,
    lines: hasLines ? linesOf(books, move, back) : [],
    note: move.note,
  });
}

function count(books, move, saved) {
  const lines = linesOf(books, move, (qty, item, unitCost) =>
    make.counted((qty - 1) * 2, item, {
      unitCost,
      opening:
        saved?.lines.find(({ productId }) => productId === item.id)?.opening ??
        !hasComeIn(books, item.id),
    }),
  );
  const eachOnce = [...new Map(lines.map((line) => [line.productId, line])).values()];
  return make.count({ date: move.day, note: move.note, lines: move.pick % 9 ? eachOnce : lines });
}

function giveBack(books, move, sale) {
  const fields = { amount: move.amount % 5 ? move.amount % 1500 : 0, note: move.note };
  const lines = move.lines.slice(move.pick % 5 ? 0 : 1);
  if (!sale) {
    return make.companyReturn({
      ...fields,
      date: move.day,
      tax: move.pick % 100,
      lines: linesOf(books, { lines }, make.sentBack),
    });
  }
  return make.customerReturn(sale, {
    ...fields,
    date: move.pick % 7 ? later(move.day, sale.date) : move.day,
    tax: move.amount % 60,
    lines: lines
      .slice(0, 2)
      .map(({ item, qty, price }) =>
        make.broughtBack(
          Math.ceil(qty / 4),
          { id: pick(sale.lines, item).productId },
          price % 3 > 0,
        ),
      ),
  });
}

const amountOf = ({ day, amount, note, flag }) => ({ date: day, amount, note, reversed: flag });

// Each gives a fresh record of its type. `saved` is the record that it will replace, if any.
const RECORDS = {
  products: (books, move) =>
    make.product({ name: `Product ${move.pick}`, defaultCost: move.amount, archived: move.flag }),
  orders(books, move, saved) {
    const isFree = move.pick % 11 === 1;
    const lines = linesOf(books, move, (qty, item, cost) =>
      make.bought(qty, item, isFree ? 0 : cost),
    );
    const discount = move.pick % 2 || isFree ? 0 : move.amount % 2000;
    const fields = { shipping: move.amount, discount, tax: move.pick % 400, note: move.note };
    return (saved ? saved.status === 'received' : move.flag)
      ? make.received(move.day, lines, {
          ...fields,
          orderDate: DAYS[0],
          receivedAt: saved?.receivedAt,
        })
      : make.order({ ...fields, orderDate: move.day, lines });
  },
  trades: (books, move, saved) =>
    saved?.kind === 'settlement'
      ? settle(
          books,
          move,
          books.trades.find(({ id }) => id === saved.loanId),
        )
      : exchange(
          books,
          move,
          saved && move.flag ? saved.kind : pick(['swap', 'lend', 'borrow'], move.amount),
        ),
  adjustments: (books, { lines: [{ item, qty, price, out }], day, note, amount }) =>
    make.adjustment({
      ...make.units(qty, pick(books.products, item)),
      direction: out ? 'out' : 'in',
      reason: amount % 3 ? 'personal_use' : 'other',
      unitCost: price,
      date: day,
      note,
    }),
  counts: count,
  returns: (books, move, saved) =>
    giveBack(
      books,
      move,
      saved
        ? books.sales.find(({ id }) => id === saved.saleId)
        : move.flag && pick(books.sales, move.pick),
    ),
  customers: (books, move) => make.customer({ name: `Customer ${move.pick}`, notes: move.note }),
  sales: (books, move) =>
    make.sale({
      customerId: pick([...books.customers, undefined], move.pick)?.id,
      date: move.day,
      discount: Math.min(move.amount, move.lines[0].price),
      taxCollected: move.pick,
      shippingCharged: move.amount % 700,
      paid: move.flag,
      lines: linesOf(books, move, make.sold),
    }),
  commissions: (books, move) => make.commission(amountOf(move)),
  expenses: (books, move) =>
    make.expense({ ...amountOf(move), category: pick(['Supplies', 'Postage'], move.pick) }),
  trips: (books, move) => make.trip({ date: move.day, miles: move.amount, roundTrip: move.flag }),
};

const onSaved = (changeOf) => (books, move) => {
  const saved = pick(books[move.type], move.pick);
  return saved && changeOf(saved, books, move);
};

const onOrder = (fieldsOf) => (books, move) => {
  const saved = pick(books.orders, move.pick);
  return saved && saving('orders', { ...saved, ...fieldsOf(saved, move) });
};

/** Receives at least one unit of an order, and perhaps all of it. */
export function receivingPart(order, move) {
  const arrived = order.lines.map(({ qty }, index) =>
    Math.min(qty, pick(move.lines, index).qty - (index === 0 ? 0 : 1)),
  );
  const date = later(order.orderDate, move.day);
  return receiving(order, { date, at: make.stamp().createdAt, arrived }, make.stamp);
}

const ACTIONS = {
  add: (books, move) => saving(move.type, RECORDS[move.type](books, move)),
  edit: onSaved((saved, books, move) => {
    const { id, createdAt } = saved;
    return saving(move.type, { ...RECORDS[move.type](books, move, saved), id, createdAt });
  }),
  // The last product stays, since most moves need one.
  delete: onSaved(({ id }, books, { type }) =>
    type === 'products' && books.products.length === 1 ? undefined : deleting(type, id),
  ),
  receive: onOrder((saved, move) => ({
    status: 'received',
    receivedDate: later(saved.orderDate, move.day),
    receivedAt: make.stamp().createdAt,
  })),
  receiveShort(books, move) {
    const order = pick(
      books.orders.filter(({ status }) => status === 'ordered'),
      move.pick,
    );
    return order && receivingPart(order, move);
  },
  takeBack(books, move) {
    const sale = pick(books.sales, move.pick);
    return sale && saving('returns', giveBack(books, move, sale));
  },
  undoReceipt: onOrder(() => ({
    status: 'ordered',
    receivedDate: undefined,
    receivedAt: undefined,
  })),
  cancel: onOrder(() => ({ status: 'cancelled', receivedDate: undefined, receivedAt: undefined })),
  settle(books, move) {
    const loans = books.trades.filter(({ kind }) => kind === 'lend' || kind === 'borrow');
    return loans.length > 0 && saving('trades', settle(books, move, pick(loans, move.pick)));
  },
  settleUp(books, move) {
    const distributor = pick(recentDistributors(books), move.pick);
    const chosen = distributor ? settleUpChoices(books, distributor) : [];
    const entered = { settleUpId: make.newId(), date: DAYS.at(-1), cash: move.amount - 2500 };
    return chosen.length > 0 && settlingUp(entered, chosen, [], make.stamp);
  },
  rename(books, move) {
    const distributor = pick(recentDistributors(books), move.pick);
    return (
      distributor && renaming(books, distributor, pick([...NAMES, 'Distributor C'], move.amount))
    );
  },
  // Several changes of several types, each made from the books as the one before leaves them.
  several(books, move) {
    const changes = [];
    for (const [index, type] of ['products', move.type, 'trades', 'expenses'].entries()) {
      const before = applied(books, changes);
      const action = pick(
        ['add', 'add', 'edit', 'delete', 'settle'],
        move.pick + index * move.amount,
      );
      const change = changeFor(before, { ...move, type, action });
      changes.push(change);
      if (!allows(before, change)) break;
    }
    return changes;
  },
  settings: (books, move) => changingSettings(books, { lowStockDefault: move.pick }),
};

export const changeFor = (books, move) =>
  ACTIONS[move.action](books, move) || ACTIONS.add(books, move);

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );

export const anyMove = fc.record({
  action: weighted({
    add: 18,
    edit: 6,
    delete: 4,
    settle: 5,
    takeBack: 2,
    receive: 2,
    receiveShort: 2,
    undoReceipt: 2,
    cancel: 1,
    settleUp: 1,
    rename: 1,
    several: 3,
    settings: 1,
  }),
  type: weighted({
    trades: 8,
    sales: 4,
    orders: 4,
    adjustments: 3,
    counts: 4,
    returns: 2,
    products: 1,
    customers: 1,
    commissions: 1,
    expenses: 1,
    trips: 1,
  }),
  pick: fc.nat(999),
  day: anyDay,
  amount: fc.integer({ min: 1, max: 5000 }),
  flag: fc.boolean(),
  note: fc.constantFrom(undefined, 'Crème, "brûlée"\n💄'),
  lines: fc.array(
    fc.record({
      item: fc.nat(9),
      qty: fc.integer({ min: 1, max: 6 }),
      price: fc.nat(3000),
      out: fc.boolean(),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

export const anyMoves = fc.array(anyMove, { minLength: 1, maxLength: 60, size: 'max' });

export const PREMIUM = { premium: true };

/** Plays moves through the rules. `visit` sees each allowed change with the books around it. */
export function play(moves, visit) {
  let books = booksWith();
  for (const move of moves) {
    const change = changeFor(books, move);
    if (!allows(books, change)) continue;
    const before = books;
    books = commit(before, change, PREMIUM);
    visit?.({ before, change, after: books });
  }
  return books;
}

export const anyBooks = anyMoves.map((moves) => play(moves));

/** Asserts a property, with a fixed seed so that a failure can be repeated. */
export const always = (arbitraries, holds, numRuns = 100) =>
  fc.assert(
    fc.property(...arbitraries, (...values) => void holds(...values)),
    { seed: 2026, numRuns },
  );
