import { times } from './random.js';

const RANGES = ['Velvet', 'Dewy', 'Matte', 'Satin', 'Sheer', 'Radiant', 'Silk', 'Pure', 'Luxe'];
const SHADES = (
  'Rose Plum Coral Ivory Mocha Berry Peach Ruby Sand Honey Mauve Cocoa Amber Pearl Fig Cherry ' +
  'Almond Orchid Bronze Café Poppy Slate Vanilla Copper Lilac Olive Scarlet Toffee Jade'
).split(' ');
const USUAL_PRICES = {
  Lipstick: 18,
  'Lip Gloss': 15,
  'Lip Liner': 12,
  Foundation: 32,
  Concealer: 20,
  Blush: 19,
  Bronzer: 24,
  Eyeshadow: 11,
  Eyeliner: 14,
  Mascara: 17,
  'Brow Gel': 16,
  Powder: 23,
  Primer: 26,
  Serum: 52,
  'Night Crème': 44,
  Cleanser: 21,
  Toner: 19,
  'Body Lotion': 22,
  'Nail Polish': 9,
  Perfume: 58,
};
const KINDS = Object.keys(USUAL_PRICES);
const STREETS = ['Main Street', 'Oak Avenue', 'Mill Road', 'Park Lane', 'Lake Drive'];
const NOTES = ['Prefers texts', 'Sensitive skin', 'Hosts a party each spring', 'Likes warm shades'];

// The best sellers come first.
export function makeProducts({ random, calendar }, count) {
  const unused = KINDS.flatMap((kind) =>
    RANGES.flatMap((range) => SHADES.map((shade) => ({ kind, name: `${range} ${kind} ${shade}` }))),
  );
  return times(count, (index) => {
    const [{ kind, name }] = unused.splice(random.between(0, unused.length - 1), 1);
    const retailPrice = (USUAL_PRICES[kind] + random.between(-2, 6)) * 100 - random.pick([0, 50]);
    return {
      ...calendar.stamp(0),
      name,
      sku: random.sometimes(0.8, `${kind.slice(0, 3).toUpperCase()}-${10001 + index}`),
      retailPrice,
      defaultCost: Math.round((retailPrice * random.pick([45, 50, 50, 55])) / 100),
      lowStockAt: index < count / 10 ? 2 : random.pick([0, 0, 1]),
      archived: index > count / 2 && random.chance(0.06),
    };
  });
}

// The regulars come first. Numbers and addresses are from the ranges reserved for fiction.
export const makeCustomers = ({ random, calendar }, count) =>
  times(count, (index) => ({
    ...calendar.stamp(0),
    name: `Customer ${index + 1}`,
    phone: random.sometimes(0.85, `(${random.between(201, 989)}) 555-01${random.between(10, 99)}`),
    email: random.sometimes(0.6, `customer${index + 1}@example.com`),
    address: random.sometimes(0.4, `${random.between(1, 900)} ${random.pick(STREETS)}`),
    birthday: random.sometimes(
      0.3,
      random.between(1955, 2003) +
        calendar.dateOf(random.between(0, 364)).slice(4, 8) +
        random.between(10, 28),
    ),
    notes: random.sometimes(0.2, random.pick(NOTES)),
  }));
