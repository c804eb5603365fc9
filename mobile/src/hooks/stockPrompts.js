import { outlookOf } from '@mlm/books/records/actions';
import { stockEffects } from '@mlm/books/stock/effects';
import { formatDay } from '@mlm/books/text/days';
import { formatNumber } from '@mlm/books/text/format';

const GOES_NEGATIVE = 'Stock would go negative';

// A count can move thousands of products.
export const MOST_DETAILS = 500;

export const describeShortfall = ({ date, balance }) =>
  `${formatNumber(balance)} on ${formatDay(date)}`;

// What to ask before an action, if anything. Its own `prompt` gains the effect on on hand,
// and the negative-stock warning joins it, so that she is asked once.
export function promptFor(books, action, prompt) {
  const effects = [...stockEffects(books, action).values()];
  // The action may be what adds the product.
  const outlook = outlookOf(books, action);
  const named = (effect, text) => `${outlook.find('products', effect.productId).name}: ${text}`;
  const shortfalls = effects
    .filter((effect) => effect.shortfall)
    .map((effect) => named(effect, describeShortfall(effect.shortfall)));
  if (prompt) {
    const moved = effects.filter(({ before, after }) => before !== after);
    return {
      ...prompt,
      details:
        prompt.details ??
        moved
          .slice(0, MOST_DETAILS)
          .map((effect) =>
            named(effect, `on hand ${formatNumber(effect.before)} → ${formatNumber(effect.after)}`),
          ),
      warning:
        shortfalls.length > 0 ? { title: GOES_NEGATIVE, details: shortfalls } : prompt.warning,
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
