import { formatDay } from '@mlm/books/days';
import { formatNumber } from '@mlm/books/format';
import { productName } from '@mlm/books/names';
import { stockEffects } from '@mlm/books/stockEffects';

const GOES_NEGATIVE = 'Stock would go negative';

export const describeShortfall = ({ date, balance }) =>
  `${formatNumber(balance)} on ${formatDay(date)}`;

// What to ask before a change, if anything. An action's own `prompt` gains the effect on on hand,
// and the negative-stock warning joins it, so that she is asked once.
export function promptFor(books, change, prompt) {
  const effects = [...stockEffects(books, change).values()];
  const named = (effect, text) => `${productName(books, effect.productId)}: ${text}`;
  const shortfalls = effects
    .filter((effect) => effect.shortfall)
    .map((effect) => named(effect, describeShortfall(effect.shortfall)));
  if (prompt) {
    const moved = effects.filter(({ before, after }) => before !== after);
    return {
      ...prompt,
      details: moved.map((effect) =>
        named(effect, `on hand ${formatNumber(effect.before)} → ${formatNumber(effect.after)}`),
      ),
      warning: shortfalls.length > 0 && { title: GOES_NEGATIVE, details: shortfalls },
    };
  }
  return (
    shortfalls.length > 0 && {
      title: GOES_NEGATIVE,
      message: 'An order or trade may be missing from your books. You can still save this.',
      details: shortfalls,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Go back',
    }
  );
}
