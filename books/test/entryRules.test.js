import { profitOf } from '../src/money/profit.js';
import { MAX_AMOUNT } from '../src/records/limits.js';
import { booksWith, refusalOf, save, throughFile } from './support/books.js';
import * as make from './support/records.js';

const { red } = make;
const TODAY = { today: '2026-03-15' };
const refusal = (books, type, record) => refusalOf(() => save(books, type, record, TODAY));

describe('a twin of a product', () => {
  const gloss = make.product({ name: 'Lip-Gloss 1.5', sku: 'LP-002', archived: true });
  const books = booksWith({ products: [red, gloss] });

  test.each([
    [{ name: ' red' }, 'You already have Red'],
    [{ name: 'lipgloss 1,5' }, 'You already have Lip-Gloss 1.5, which is archived'],
    [{ name: 'Other', sku: 'lp 002' }, 'This SKU belongs to Lip-Gloss 1.5, which is archived'],
    [{ name: 'Lip-Gloss 15' }, null],
  ])('%j gives %j', (fields, message) => {
    expect(refusal(books, 'products', make.product(fields))).toBe(message);
  });

  test('cannot be made by renaming', () => {
    expect(refusal(books, 'products', { ...gloss, name: 'RED' })).toBe('You already have Red');
  });

  test('that the books already hold is still valid, and can be edited', () => {
    const twin = make.product({ name: 'red' });
    const held = throughFile(booksWith({ products: [red, twin] }));
    expect(refusal(held, 'products', { ...twin, retailPrice: 1, archived: true })).toBeNull();
  });
});

describe('a day still to come', () => {
  const early = make.received('2026-03-16', [make.bought(1, red)], { orderDate: '2026-03-01' });

  test('is no received date, and no birthday', () => {
    expect(refusal(booksWith(), 'orders', early)).toMatch(/still to come/);
    expect(refusal(booksWith(), 'orders', { ...early, receivedDate: '2026-03-15' })).toBeNull();
    expect(refusal(booksWith(), 'customers', make.customer({ birthday: '2085-01-01' }))).toMatch(
      /still to come/,
    );
  });

  test('in books that she already has does not stop an edit', () => {
    const books = throughFile(booksWith({ orders: [early] }));
    expect(refusal(books, 'orders', { ...early, shipping: 5 })).toBeNull();
  });
});

test('amounts too large to add up exactly are refused, in a save and in a file', () => {
  const largest = () => make.commission({ amount: MAX_AMOUNT });
  const books = booksWith({ commissions: make.many(10_000, largest) });
  expect(profitOf(throughFile(books)).totals.income).toBe(999_999_999_990_000);
  expect(refusal(books, 'expenses', make.expense({ amount: 10_000 }))).toMatch(/15 digits/);
  expect(refusal(books, 'commissions', { ...books.commissions[0], amount: 1 })).toBeNull();
  const over = booksWith({ commissions: [...books.commissions, largest()] });
  expect(refusalOf(() => throughFile(over))).toMatch(/15 digits/);
});
