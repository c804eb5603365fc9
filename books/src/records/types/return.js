import { once } from '../../cache/cached.js';
import { byId } from '../../cache/indexes.js';
import { sumOf } from '../../collections.js';
import { returnConflicts } from '../../money/returnRules.js';
import { joinParts } from '../../text/format.js';
import { customerName, describeLines } from '../names.js';
import * as parts from '../schemaParts.js';

const RETURN_KINDS = { customer: 'Customer return', company: 'Return to company' };

const isCustomers = ({ kind }) => kind === 'customer';

const problemsOf = (given) => ({
  saleId: isCustomers(given)
    ? !given.saleId && 'A customer’s return needs its sale'
    : given.saleId && 'Only a customer’s return belongs to a sale',
  lines:
    (given.lines.length === 0 && given.amount === 0 && 'Enter what came back, or an amount') ||
    (given.lines.some((line) => (line.restocked === undefined) === isCustomers(given)) &&
      'Each line of a customer’s return, and of no other, says whether it is restocked'),
});

function titleOf(books, given) {
  if (!isCustomers(given)) return RETURN_KINDS.company;
  const { customerId } = byId(books.sales).get(given.saleId);
  return customerId ? `Return from ${customerName(books, customerId)}` : 'Return';
}

const unitsIn = ({ lines }) => sumOf(lines, (line) => line.qty);

function doubtOf(given, { saved }) {
  if (given.amount > 0 && given.amount === saved?.amount && unitsIn(given) !== unitsIn(saved)) {
    return {
      title: `Keep the same ${isCustomers(given) ? 'refund' : 'credit'}?`,
      message: 'You have changed the quantity, but not the amount.',
      confirmLabel: 'Save anyway',
    };
  }
  return (
    !isCustomers(given) &&
    given.amount === 0 &&
    saved?.amount !== 0 && {
      title: 'Save with no credit?',
      message: 'The products leave your stock, and your cost of goods stays as it is.',
      confirmLabel: 'Save anyway',
    }
  );
}

export const returnType = {
  label: 'Return',
  schema: once(() =>
    parts.record(
      {
        kind: parts.choice(RETURN_KINDS, 'This needs to be customer or company'),
        saleId: parts.id().optional(),
        date: parts.day,
        amount: parts.amount,
        tax: parts.amount,
        note: parts.note,
        lines: parts.lineList({ restocked: parts.flag.optional() }),
      },
      problemsOf,
    ),
  ),
  conflictsOf: returnConflicts,
  doubtOf,
  dateOf: (given) => given.date,
  productLinesOf: (given) => given.lines,
  stockChange: (given, line) =>
    isCustomers(given) ? (line.restocked ? line.qty : 0) : 0 - line.qty,
  amountOf: (given) => 0 - given.amount,
  otherAmountsOf: (given) => given.tax,
  figureOf: (given) => (isCustomers(given) ? 'income' : 'costOfGoods'),
  holdsAmounts: () => true,
  titleOf,
  detailOf: (books, { lines, note }) =>
    joinParts(describeLines(books, lines) || 'Money only', note),
  csv: ({ text, amount, yesNo, product, firstLine, books }) => {
    const saleOf = ({ saleId }) => byId(books.sales).get(saleId);
    return {
      'Return no.': (given, line, { number }) => number,
      Date: (given) => given.date,
      Kind: (given) => RETURN_KINDS[given.kind],
      'Sale date': (given) => saleOf(given)?.date,
      Customer: (given) => text(customerName(books, saleOf(given)?.customerId)),
      Product: (given, line) => line && product(line.productId),
      Quantity: (given, line) => line?.qty,
      'Back on the shelf': (given, line) =>
        line && isCustomers(given) ? yesNo(line.restocked) : '',
      Refund: firstLine((given) => amount(isCustomers(given) ? given.amount : 0)),
      Credit: firstLine((given) => amount(isCustomers(given) ? 0 : given.amount)),
      'Tax refunded': firstLine((given) => amount(isCustomers(given) ? given.tax : 0)),
      'Tax credited': firstLine((given) => amount(isCustomers(given) ? 0 : given.tax)),
      Note: firstLine((given) => text(given.note)),
    };
  },
};
