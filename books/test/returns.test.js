import { purchasesOf } from '../src/money/customers.js';
import { wholeYear } from '../src/money/periods.js';
import { ALL_TIME, profitOf } from '../src/money/profit.js';
import { refundOffered, returnableOf } from '../src/money/refunds.js';
import { owedOn, unpaidSales } from '../src/money/sales.js';
import { statementFigures, statementOf } from '../src/money/statement.js';
import { booksWith, refusalOf, remove, save, stockOf, throughFile } from './support/books.js';
import * as make from './support/records.js';

const { broughtBack, companyReturn, customerReturn, pink, plum, red, sale, sentBack, sold } = make;

/** What is offered for each list of lines in turn, when every offer is taken. */
function offersFor(record, ...returned) {
  let books = booksWith({ sales: [record] });
  return returned.map((lines) => {
    const offer = refundOffered(returnableOf(books, record), lines);
    books = save(books, 'returns', customerReturn(record, { ...offer, lines }));
    return offer;
  });
}

describe('the refund offered', () => {
  test('is the price less its share of the discount, with its tax and without shipping', () => {
    const lines = [sold(1, red, 600), sold(1, pink, 400)];
    const record = sale({ lines, discount: 100, taxCollected: 90, shippingCharged: 500 });
    expect(offersFor(record, [broughtBack(1, red)], [broughtBack(1, pink)])).toEqual([
      { amount: 540, tax: 54 },
      { amount: 360, tax: 36 },
    ]);
  });

  test('loses no cent when a sale comes back in thirds', () => {
    const record = sale({ lines: [sold(3, red, 1000)], discount: 100, taxCollected: 100 });
    expect(offersFor(record, ...make.many(3, () => [broughtBack(1, red)]))).toEqual([
      { amount: 967, tax: 33 },
      { amount: 967, tax: 33 },
      { amount: 966, tax: 34 },
    ]);
  });

  test('is no more than is left after money given back', () => {
    const record = sale({ lines: [sold(1, red)] });
    const books = booksWith({
      sales: [record],
      returns: [customerReturn(record, { amount: 500 })],
    });
    expect(refundOffered(returnableOf(books, record), [broughtBack(1, red)]).amount).toBe(1500);
  });

  test('leaves out the return that is being edited', () => {
    const record = sale({ lines: [sold(1, red)] });
    const saved = customerReturn(record, { amount: 1200, lines: [broughtBack(1, red)] });
    const books = booksWith({ sales: [record], returns: [saved] });
    expect(refundOffered(returnableOf(books, record, saved.id), saved.lines).amount).toBe(2000);
  });
});

const buyer = make.customer();
const unpaid = sale({
  customerId: buyer.id,
  date: '2026-12-20',
  paid: false,
  discount: 500,
  shippingCharged: 300,
  taxCollected: 400,
  lines: [sold(1, red), sold(1, pink), sold(1, red)],
});
const first = customerReturn(unpaid, {
  date: '2027-01-04',
  amount: 1800,
  tax: 100,
  lines: [broughtBack(1, red)],
});
const books = booksWith({ customers: [buyer], sales: [unpaid], returns: [first] });
const ofSale = (fields) => customerReturn(unpaid, fields);

test('a return counts on its own date, and leaves the year of its sale alone', () => {
  const incomeIn = (year) => profitOf(books, wholeYear(year)).totals.income;
  expect([2026, 2027].map(incomeIn)).toEqual([5800, -1800]);
});

test('only restocked lines go back on the shelf, and a return to the company leaves it', () => {
  const opened = save(books, 'returns', ofSale({ lines: [broughtBack(1, red, false)] }));
  const sent = save(books, 'returns', companyReturn({ amount: 900, lines: [sentBack(2, red)] }));
  expect([books, opened, sent].map((its) => stockOf(its, red).onHand)).toEqual([-1, -1, -3]);
  expect(profitOf(sent).totals).toMatchObject({ income: 4000, costOfGoods: -900 });
});

test('what is owed is with tax, what was spent is without, and both are net of returns', () => {
  expect(purchasesOf(books, buyer.id)).toMatchObject({ total: 4000, owed: 4300 });
  expect(owedOn(books, { ...unpaid, paid: true })).toBe(0);
  expect(unpaidSales(books)).toEqual([unpaid]);
  const refunded = save(books, 'returns', ofSale({ amount: 4000, tax: 300 }));
  expect(purchasesOf(refunded, buyer.id)).toMatchObject({ total: 0, owed: 0 });
  expect(unpaidSales(refunded)).toEqual([]);
});

test('a refunded expense lowers its category, and is not income', () => {
  const expenses = [
    make.expense({ amount: 10000 }),
    make.expense({ amount: 5000, reversed: true }),
  ];
  const refunded = booksWith({ expenses });
  expect(profitOf(refunded).totals).toMatchObject({ income: 0, expenses: 5000 });
  expect(statementFigures(statementOf(refunded, ALL_TIME)).expensesByCategory).toEqual({
    Supplies: 5000,
  });
});

test.each([
  ['takes more than is unreturned', ofSale({ lines: [broughtBack(2, red)] }), /2 Red.*only 1/],
  [
    'does so over two lines',
    ofSale({ lines: [broughtBack(1, red), broughtBack(1, red, false)] }),
    /2 Red.*only 1/,
  ],
  ['takes what was not sold', ofSale({ lines: [broughtBack(1, plum)] }), /1 Plum.*only 0/],
  ['refunds more than is left', ofSale({ amount: 4001 }), /refund cannot.*\$40\.00/],
  ['refunds more tax than is left', ofSale({ amount: 1, tax: 301 }), /tax cannot.*\$3\.00/],
  ['comes before its sale', ofSale({ amount: 1, date: '2026-12-19' }), /before its sale/],
  ['has no lines and no amount', ofSale({ tax: 1 }), /what came back, or an amount/],
  ['has a negative amount', companyReturn({ amount: -1 }), /cannot be negative/],
  ['has no sale', ofSale({ amount: 1, saleId: undefined }), /needs its sale/],
  ['names an unknown sale', ofSale({ amount: 1, saleId: make.newId() }), /not in the books/],
  ['goes to the company from a sale', ofSale({ amount: 1, kind: 'company' }), /Only a customer/],
  ['does not say if it is restocked', ofSale({ lines: [sentBack(1, red)] }), /restocked/],
  ['is restocked by the company', companyReturn({ lines: [broughtBack(1, red)] }), /restocked/],
  [
    'names an unknown product',
    companyReturn({ lines: [sentBack(1, make.product())] }),
    /not in the books/,
  ],
])('a return that %s is refused, in a save and in a file', (_, record, reason) => {
  expect(refusalOf(() => save(books, 'returns', record))).toMatch(reason);
  expect(refusalOf(() => throughFile({ ...books, returns: [first, record] }))).toMatch(reason);
});

test('an edit of a return is held against the others, and not against itself', () => {
  const edit = (qty) =>
    save(books, 'returns', { ...first, amount: 5800, lines: [broughtBack(qty, red)] });
  expect(stockOf(edit(2), red).onHand).toBe(0);
  expect(refusalOf(() => edit(3))).toMatch(/only 2/);
});

test.each([
  ['drops the returned product', { lines: [sold(2, pink)] }, /More Red came back/, /only 0/],
  ['comes to less than was refunded', { discount: 4501 }, /More was refunded/, /refund cannot/],
  ['has less tax than was refunded', { taxCollected: 99 }, /More tax/, /tax cannot/],
  ['follows its return', { date: '2027-01-05' }, /cannot come after/, /before its sale/],
])('a sale that %s is refused, in an edit and in a file', (_, fields, inEdit, inFile) => {
  const edited = { ...unpaid, ...fields };
  expect(refusalOf(() => save(books, 'sales', edited))).toMatch(inEdit);
  expect(refusalOf(() => throughFile({ ...books, sales: [edited] }))).toMatch(inFile);
});

test('a sale can be deleted only after its returns', () => {
  expect(refusalOf(() => remove(books, 'sales', unpaid))).toMatch(/Delete its 1 return first/);
  expect(remove(remove(books, 'returns', first), 'sales', unpaid).sales).toEqual([]);
});
