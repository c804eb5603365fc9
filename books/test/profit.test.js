import { sumOf } from '../src/collections.js';
import { purchasesOf } from '../src/money/customers.js';
import { wholeYear } from '../src/money/periods.js';
import { entriesBehind, FIGURES, netByMonth, profitOf } from '../src/money/profit.js';
import { emptyBooks } from '../src/records/books.js';
import { customerName } from '../src/records/names.js';
import { booksWith, remove, stockOf } from './support/books.js';
import { fixtureBooks } from './support/fixtures.js';
import { always, anyBooks, anyPeriod } from './support/plays.js';
import * as make from './support/records.js';

const { commission, given, red, sale, sold, swap } = make;
const incomeOf = (parts, period) => profitOf(booksWith(parts), period).totals.income;

test('new books have nothing but zeros', () => {
  expect(profitOf(emptyBooks())).toEqual({
    totals: { income: 0, costOfGoods: 0, expenses: 0, tradeCash: 0, net: 0 },
    hasTradeCash: false,
  });
});

test('a sale counts its lines less discount plus shipping, paid or not, and never its tax', () => {
  const fields = { discount: 150, shippingCharged: 400, taxCollected: 60, paid: false };
  expect(incomeOf({ sales: [sale({ ...fields, lines: [sold(3, red, 800)] })] })).toBe(2650);
});

test('a period includes its first and last day, and no other', () => {
  const amounts = { '02-28': 500, '03-01': 1000, '03-31': 2000, '04-01': 4000 };
  const commissions = Object.entries(amounts).map(([day, amount]) =>
    commission({ date: `2026-${day}`, amount }),
  );
  expect(incomeOf({ commissions }, { from: '2026-03-01', to: '2026-03-31' })).toBe(3000);
});

test('goods alone never change profit or show the trade cash line', () => {
  const books = booksWith({ trades: [swap({ lines: [given(3, red)] })] });
  expect(profitOf(books)).toEqual(profitOf(emptyBooks()));
});

test('the trade cash line shows even when cash paid and received cancel out', () => {
  const trades = [500, -500].map((cash) => swap({ cash, lines: [given(1, red)] }));
  expect(profitOf(booksWith({ trades }))).toMatchObject({ totals: { net: 0 }, hasTradeCash: true });
});

test('the records behind each figure add up to it, newest first and within the period', () => {
  always([anyBooks, anyPeriod], (books, period) => {
    const { totals } = profitOf(books, period);
    for (const figure of Object.keys(FIGURES)) {
      const entries = entriesBehind(books, figure, period);
      const dates = entries.map(({ date }) => date);
      expect(sumOf(entries, ({ amount }) => amount)).toBe(totals[figure]);
      expect([period.to, ...dates, period.from]).toEqual(
        [period.to, ...dates, period.from].sort().reverse(),
      );
    }
  });
});

test('each month of the chart is the net of that month', () => {
  always([anyBooks], (books) => {
    const nets = netByMonth(books, wholeYear(2026));
    for (const [month, net] of nets) {
      expect(profitOf(books, { from: `${month}-01`, to: `${month}-31` }).totals.net).toBe(net);
    }
    expect(sumOf(nets.values(), (net) => net)).toBe(profitOf(books, wholeYear(2026)).totals.net);
  });
});

test('the example of IRS Publication 334 ends with its published stock', () => {
  const books = fixtureBooks('pub-334');
  expect(stockOf(books, books.products[0]).onHand).toBe(32955);
  expect(profitOf(books, wholeYear(2026)).totals.net).toBe(9916000);
});

describe('a customer', () => {
  const customer = make.customer();
  const buying = (date) => sale({ customerId: customer.id, date, lines: [sold(1, red)] });
  const sales = [buying('2026-05-01'), buying('2026-02-01'), sale({ lines: [sold(1, red)] })];
  const books = booksWith({ customers: [customer], sales });

  test('has a total spent and a last purchase from their own sales', () => {
    expect(purchasesOf(books, customer.id)).toMatchObject({ total: 4000, lastDate: '2026-05-01' });
  });

  test('who is deleted leaves their sales in income, as "Deleted customer"', () => {
    const after = remove(books, 'customers', customer);
    expect(profitOf(after).totals.income).toBe(6000);
    expect(customerName(after, customer.id)).toBe('Deleted customer');
  });
});
