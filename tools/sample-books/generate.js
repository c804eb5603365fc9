import { addToGroup, compareEntered } from '../../books/src/collections.js';
import { FORMAT_VERSION } from '../../books/src/files/upgrade.js';
import { emptyBooks } from '../../books/src/records/books.js';
import { TYPE_NAMES } from '../../books/src/records/recordTypes.js';
import { day as daySchema } from '../../books/src/records/schemaParts.js';
import { createCalendar, TODAY } from './calendar.js';
import { makeCustomers, makeProducts } from './catalogue.js';
import { makeCounts } from './counts.js';
import { inFormatOne } from './formatOne.js';
import { makeAdjustment, makeOrder, makeSale } from './goods.js';
import { makeCommission, makeExpense, makeMileageRates, makeTrip } from './money.js';
import { createRandom, times } from './random.js';
import { makeReturn } from './returns.js';
import { createShelf } from './shelf.js';
import { makeTrade } from './trades.js';

// A fixed day, so that a seed alone always gives the same books.
export const DEFAULT_TODAY = '2026-09-25';

const USUAL = {
  products: 500,
  customers: 300,
  distributors: 12,
  orders: 200,
  sales: 2000,
  returns: 60,
  trades: 300,
  adjustments: 200,
  commissions: 40,
  expenses: 400,
  trips: 360,
};

export const SIZES = {
  usual: USUAL,
  large: Object.fromEntries(Object.entries(USUAL).map(([name, count]) => [name, count * 10])),
  manyProducts: { ...USUAL, products: 5000 },
};

const MAKERS = {
  orders: makeOrder,
  sales: makeSale,
  returns: makeReturn,
  trades: makeTrade,
  adjustments: makeAdjustment,
  commissions: makeCommission,
  expenses: makeExpense,
  trips: makeTrip,
};

// Day → the types of its records. Each type is spread evenly, with some jitter.
function planDays(random, counts) {
  const days = new Map([[0, times(counts.orders / 20, () => 'orders')]]);
  for (const type of Object.keys(MAKERS)) {
    const count = counts[type] - (type === 'orders' ? days.get(0).length : 0);
    for (let index = 1; index <= count; index++) {
      const day = Math.round((index * TODAY) / count) - random.few(0, 10);
      addToGroup(days, Math.max(day, 1), type);
    }
  }
  return days;
}

function checkOptions({ seed, size, today, format }) {
  if (!Number.isInteger(seed)) throw new Error('The seed needs to be a whole number');
  if (!Object.hasOwn(SIZES, size)) throw new Error(`There is no size called ${size}`);
  if (!daySchema.safeParse(today).success) throw new Error(`${today} is not a real date`);
  if (![1, FORMAT_VERSION].includes(format))
    throw new Error(`The format needs to be 1 or ${FORMAT_VERSION}`);
}

// Three years of a seller's books, up to `today`. `writeBooksFile` turns them into a books file.
// In `format` 1 they hold only what the first release knew, in the form in which it wrote them.
export function generateBooks({
  seed = 1,
  size = 'usual',
  today = DEFAULT_TODAY,
  format = FORMAT_VERSION,
} = {}) {
  checkOptions({ seed, size, today, format });
  const counts = { ...SIZES[size], ...(format === 1 && { returns: 0 }) };
  const random = createRandom(seed);
  const basics = { random, calendar: createCalendar(random, today) };
  const products = makeProducts(basics, counts.products);
  const customers = makeCustomers(basics, counts.customers);
  const books = { ...emptyBooks(), products, customers, mileageRates: makeMileageRates(basics) };
  const world = {
    ...basics,
    format,
    books,
    products,
    customers,
    shelf: createShelf(random, products),
    distributors: times(counts.distributors, (index) => `Distributor ${index + 1}`),
    loansToSettle: [],
  };
  const days = planDays(random, counts);
  for (let day = 0; day <= TODAY; day++) {
    for (const type of days.get(day) ?? []) books[type].push(...[MAKERS[type](world, day)].flat());
    world.shelf.endDay(day);
    if (format > 1) books.counts.push(...makeCounts(world, day));
  }
  for (const type of TYPE_NAMES) books[type].sort(compareEntered);
  return format === 1 ? inFormatOne(books, random) : books;
}
