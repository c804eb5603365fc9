import { joinParts } from '../format.js';
import { once } from '../memo.js';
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
      note: parts.note,
    }),
  ),
  doubtOf,
  dateOf: (adjustment) => adjustment.date,
  linesOf: (adjustment) => [adjustment],
  stockSign: ({ direction }) => ({ in: 1, out: -1 })[direction] ?? 0,
  titleOf: (books, { reason }) => `Adjustment: ${ADJUSTMENT_REASONS[reason].toLowerCase()}`,
  detailOf: (books, adjustment) =>
    joinParts(`${describeLines(books, [adjustment])} ${adjustment.direction}`, adjustment.note),
  csv: ({ text, product }) => ({
    Date: (adjustment) => adjustment.date,
    Product: (adjustment) => product(adjustment.productId),
    Direction: (adjustment) => adjustment.direction,
    Quantity: (adjustment) => adjustment.qty,
    Reason: (adjustment) => ADJUSTMENT_REASONS[adjustment.reason],
    Note: (adjustment) => text(adjustment.note),
  }),
};
