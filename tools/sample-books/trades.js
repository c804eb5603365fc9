import { sumOf } from '../../books/src/collections.js';
import { clearing } from '../../books/src/trades/settlements.js';
import { evenCash } from '../../books/src/trades/value.js';
import { TODAY } from './calendar.js';
import { times } from './random.js';

const lineOf = ({ random }, direction, { product, qty }) => ({
  id: random.id(),
  productId: product.id,
  qty,
  direction,
  unitCost: product.defaultCost,
  unitRetail: product.retailPrice,
});

const moveAny = ({ shelf }, direction, qty) =>
  direction === 'in' ? shelf.receiveAny(qty) : shelf.take(qty);

const someMoves = (world, direction) =>
  times(world.random.few(1, 4), () => moveAny(world, direction, world.random.few(1, 4)));

function swap(world) {
  const lines = ['out', 'in'].flatMap((direction) =>
    someMoves(world, direction).map((move) => lineOf(world, direction, move)),
  );
  return { kind: 'swap', cash: world.random.chance(0.4) ? evenCash(lines) : 0, lines };
}

function loan(world, day, id, distributor) {
  const { random, calendar, loansToSettle } = world;
  const kind = random.pick(['lend', 'borrow']);
  const direction = kind === 'lend' ? 'out' : 'in';
  const owed = someMoves(world, direction);
  // A few are forgotten, and stay open for good.
  if (!random.chance(0.08)) loansToSettle.push({ id, kind, owed, day, distributor });
  return {
    kind,
    dueDate: random.sometimes(0.7, calendar.dateOf(day + random.pick([14, 30, 30, 60]))),
    cash: 0,
    lines: owed.map((move) => lineOf(world, direction, move)),
  };
}

function settlement(world, { id, kind, owed }) {
  const { random, shelf } = world;
  const direction = kind === 'lend' ? 'in' : 'out';
  const sign = kind === 'lend' ? 1 : -1;
  const record = { kind: 'settlement', loanId: id, clears: [], cash: 0, lines: [] };
  const whole = random.chance(0.7);
  for (const item of owed.filter(({ qty }) => qty > 0).slice(0, whole ? undefined : 1)) {
    const { product } = item;
    const qty = whole ? item.qty : random.between(1, item.qty);
    item.qty -= qty;
    const clear = (way) => record.clears.push(...clearing([{ productId: product.id, qty }], way));
    const canReturn = kind === 'lend' || shelf.countOf(product) >= qty;
    if (canReturn && random.chance(0.6)) {
      shelf.add(product, sign * qty);
      clear('returned');
    } else if (random.chance(0.45)) {
      record.lines.push(lineOf(world, direction, moveAny(world, direction, qty)));
      clear('replaced');
    } else if (random.chance(0.85)) {
      record.cash += sign * qty * product.defaultCost;
      clear('paid');
    } else {
      clear('writtenOff');
    }
  }
  return record;
}

// A settlement for each loan. Where they all run one way, their units are paid for.
function settlingUp({ random, calendar }, day, loans) {
  const way = loans.some(({ kind }) => kind !== loans[0].kind) ? 'setOff' : 'paid';
  const cash = sumOf(loans, ({ kind, owed }) =>
    sumOf(owed, ({ product, qty }) => (kind === 'lend' ? qty : -qty) * product.defaultCost),
  );
  const carrier = loans.find(({ kind }) => (kind === 'lend') === cash > 0);
  const shared = { ...calendar.stamp(day), date: calendar.dateOf(day), settleUpId: random.id() };
  return loans.map((open) => {
    const owed = open.owed.splice(0).filter(({ qty }) => qty > 0);
    return {
      ...shared,
      id: random.id(),
      kind: 'settlement',
      loanId: open.id,
      clears: clearing(
        owed.map(({ product, qty }) => ({ productId: product.id, qty })),
        way,
      ),
      cash: open === carrier ? cash : 0,
      lines: [],
    };
  });
}

// One trade, or the several of a settling up.
export function makeTrade(world, day) {
  const { random, calendar, distributors, loansToSettle, format } = world;
  const dated = { ...calendar.stamp(day), date: calendar.dateOf(day) };
  const due = loansToSettle.filter(
    (open) => open.day + 7 < day && open.owed.some(({ qty }) => qty > 0),
  );
  // Settling slows in the last month, so that any seed ends with loans under way.
  if (due.length > 0 && random.chance(day > TODAY - 30 ? 0.2 : 0.5)) {
    const chosen = random.favourite(due);
    const theirs = due.filter(({ distributor }) => distributor === chosen.distributor);
    if (format > 1 && theirs.length > 1 && random.chance(0.5))
      return settlingUp(world, day, theirs);
    return { ...dated, ...settlement(world, chosen) };
  }
  const isSwap = random.chance(0.45);
  const stamp = isSwap ? calendar.stampMaybeLate(day) : {};
  const distributor = random.favourite(distributors);
  return {
    ...dated,
    ...stamp,
    distributor,
    note: random.sometimes(0.15, random.pick(['At the team meeting', 'For a party', 'By post'])),
    ...(isSwap ? swap(world) : loan(world, day, dated.id, distributor)),
  };
}
