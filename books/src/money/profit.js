import { entryOf, newestFirst, RECORD_TYPES, typesWith } from '../records/recordTypes.js';

export const ALL_TIME = { from: '0000-01-01', to: '9999-12-31' };

// `sign` is how each figure enters net profit.
export const FIGURES = {
  income: { label: 'Income', sign: 1 },
  costOfGoods: { label: 'Cost of goods received', sign: -1 },
  expenses: { label: 'Expenses', sign: -1 },
  tradeCash: { label: 'Trade cash', sign: 1 },
  net: { label: 'Net profit' },
};

const PROFIT_TYPES = typesWith('figureOf');

// Totals, drill-downs and the chart all walk the records through here, so they always agree.
export function eachCounted(books, { from, to }, visit) {
  for (const type of PROFIT_TYPES) {
    const { dateOf, amountOf, figureOf } = RECORD_TYPES[type];
    for (const record of books[type]) {
      const date = dateOf(record);
      const figure = date >= from && date <= to && figureOf(record);
      if (figure) visit(figure, amountOf(record), date, type, record);
    }
  }
}

const towardNet = (figure, amount) => 0 + FIGURES[figure].sign * amount;

// `hasTradeCash` is true even when cash paid and received cancel out.
export function profitOf(books, period = ALL_TIME) {
  const totals = { income: 0, costOfGoods: 0, expenses: 0, tradeCash: 0, net: 0 };
  let hasTradeCash = false;
  eachCounted(books, period, (figure, amount) => {
    totals[figure] += amount;
    totals.net += towardNet(figure, amount);
    hasTradeCash ||= figure === 'tradeCash';
  });
  return { totals, hasTradeCash };
}

// The records behind one figure, newest first. Their amounts add up to it.
export function entriesBehind(books, wanted, period) {
  const entries = [];
  eachCounted(books, period, (figure, amount, date, type, record) => {
    if (wanted !== figure && wanted !== 'net') return;
    const entry = entryOf(type, record);
    entry.amount = wanted === 'net' ? towardNet(figure, amount) : amount;
    entries.push(entry);
  });
  return newestFirst(entries);
}

// "YYYY-MM" → net, for the months of the period that have records.
export function netByMonth(books, period) {
  const nets = new Map();
  eachCounted(books, period, (figure, amount, date) => {
    const month = date.slice(0, 7);
    nets.set(month, (nets.get(month) ?? 0) + towardNet(figure, amount));
  });
  return nets;
}
