import { once } from '../../cache/cached.js';
import { sumOf } from '../../collections.js';
import { formatCount, formatNumber, joinParts } from '../../text/format.js';
import { MAX_COUNT_LINES } from '../limits.js';
import { describeLines } from '../names.js';
import * as parts from '../schemaParts.js';

function repeatProblem(lines) {
  const products = new Set(lines.map((line) => line.productId));
  return products.size < lines.length && 'A product can stand only once on a count';
}

const TOO_MANY = `A count holds at most ${formatNumber(MAX_COUNT_LINES)} products. Put the rest in another`;

export const isUnvalued = ({ opening, counted, unitCost }) =>
  opening && counted > 0 && unitCost === 0;

export const UNVALUED = 'Opening stock with no cost will read as pure profit when it sells';

export const countType = {
  label: 'Count',
  schema: once(() =>
    parts.record(
      {
        date: parts.day,
        note: parts.note,
        lines: parts
          .listOf(
            {
              id: parts.id(),
              productId: parts.productId,
              counted: parts.count,
              unitCost: parts.amount,
              opening: parts.flag,
            },
            MAX_COUNT_LINES,
            TOO_MANY,
          )
          .min(1, 'Count at least one product'),
      },
      ({ lines }) => ({ lines: repeatProblem(lines) }),
    ),
  ),
  entryProblems: ({ date }, { saved, today }) => ({
    date: date > today && date !== saved?.date && 'A count cannot be dated after today',
  }),
  doubtOf: ({ lines }, { saved }) =>
    !saved &&
    lines.some(isUnvalued) && {
      title: 'Save it with no cost?',
      message: `${UNVALUED}.`,
      confirmLabel: 'Save anyway',
    },
  dateOf: (count) => count.date,
  productLinesOf: (count) => count.lines,
  // What a count moves depends on the balance before it, so the product's timeline works that out.
  stockChange: () => undefined,
  otherAmountsOf: (count) => sumOf(count.lines, (line) => line.counted * line.unitCost),
  holdsAmounts: (count) => count.lines.some((line) => line.unitCost > 0),
  titleOf: (books, { lines }) => (lines.every((line) => line.opening) ? 'Opening stock' : 'Count'),
  detailOf: (books, { lines, note }) =>
    joinParts(
      lines.length > 3
        ? formatCount(lines.length, 'product')
        : describeLines(
            books,
            lines.map(({ productId, counted }) => ({ productId, qty: counted })),
          ),
      note,
    ),
  csv: ({ text, amount, yesNo, product, firstLine }) => ({
    'Count no.': (count, line, { number }) => number,
    Date: (count) => count.date,
    Product: (count, line) => product(line.productId),
    Counted: (count, line) => line.counted,
    'Unit cost': (count, line) => amount(line.unitCost),
    Opening: (count, line) => yesNo(line.opening),
    Note: firstLine((count) => text(count.note)),
  }),
};
