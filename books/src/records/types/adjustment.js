import { once } from '../../cache/cached.js';
import { byId } from '../../cache/indexes.js';
import { joinParts } from '../../text/format.js';
import { describeLines } from '../names.js';
import * as parts from '../schemaParts.js';

export const ADJUSTMENT_REASONS = {
  damaged: 'Damaged',
  personal_use: 'Personal use',
  sample: 'Sample',
  count_correction: 'Count correction',
  other: 'Other',
};

const TAKING_REASONS = ['damaged', 'personal_use', 'sample'];

// The other reasons can go either way.
export const directionFor = (reason) => (TAKING_REASONS.includes(reason) ? 'out' : undefined);

// Its cost is the product's when it is entered, and after that only she changes it.
export function withCostCopied(books, adjustment, saved) {
  const { productId } = adjustment;
  const unitCost =
    saved?.productId === productId
      ? adjustment.unitCost
      : byId(books.products).get(productId)?.defaultCost;
  return { ...adjustment, unitCost: unitCost ?? 0 };
}

const addsAgainstReason = (adjustment) =>
  adjustment?.direction === 'in' && directionFor(adjustment.reason) === 'out';

const doubtOf = (adjustment, { saved }) =>
  addsAgainstReason(adjustment) &&
  !addsAgainstReason(saved) && {
    title: 'Add this to your stock?',
    message: `${ADJUSTMENT_REASONS[adjustment.reason]} usually takes from stock.`,
    confirmLabel: 'Add to stock',
  };

export const adjustmentType = {
  label: 'Adjustment',
  schema: once(() =>
    parts.record({
      productId: parts.productId,
      date: parts.day,
      direction: parts.direction,
      qty: parts.quantity,
      reason: parts.choice(ADJUSTMENT_REASONS, 'Choose a reason'),
      unitCost: parts.amount,
      note: parts.note,
    }),
  ),
  doubtOf,
  dateOf: (adjustment) => adjustment.date,
  productLinesOf: (adjustment) => [adjustment],
  stockChange: ({ direction, qty }) => ({ in: qty, out: 0 - qty })[direction] ?? 0,
  holdsAmounts: (adjustment) => adjustment.unitCost > 0,
  titleOf: (books, { reason }) => `Adjustment: ${ADJUSTMENT_REASONS[reason].toLowerCase()}`,
  detailOf: (books, adjustment) =>
    joinParts(`${describeLines(books, [adjustment])} ${adjustment.direction}`, adjustment.note),
  csv: ({ text, amount, product }) => ({
    Date: (adjustment) => adjustment.date,
    Product: (adjustment) => product(adjustment.productId),
    Direction: (adjustment) => adjustment.direction,
    Quantity: (adjustment) => adjustment.qty,
    Reason: (adjustment) => ADJUSTMENT_REASONS[adjustment.reason],
    Note: (adjustment) => text(adjustment.note),
    'Unit cost': (adjustment) => amount(adjustment.unitCost),
  }),
};
