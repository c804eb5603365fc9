import { stockLookup } from '@mlm/books/stock/onHand';
import { formatDay } from '@mlm/books/text/days';
import { formatNumber } from '@mlm/books/text/format';
import { useStockPreview } from '../../forms/useStockPreview';
import { describeShortfall } from '../../hooks/stockPrompts';
import { useBooks } from '../../hooks/useBooks';
import { currentDay } from '../../services/clock';
import AppText from '../AppText';
import Hint from '../Hint';
import Notice from '../Notice';

// "On hand 3 → 2": what saving the form would do to a product. With `always` it also shows for a
// product that does not move.
export default function StockChange({ productId, always }) {
  const books = useBooks();
  const moved = useStockPreview(({ effects }) => effects.get(productId));
  if (!moved && !always) return null;
  const onHand = moved?.before ?? stockLookup(books)(productId).onHand;
  const effect = moved ?? { before: onHand, after: onHand };
  const { before, after, onDay, countedOn, followsCount, shortfall } = effect;
  const dayDiffers = onDay && (onDay.before !== before || onDay.after !== after);
  const tone =
    (after < 0 && 'bad') || (after < before && 'warn') || (after > before ? 'good' : 'text');
  return (
    <>
      <AppText variant="caption" tone="muted">
        {`On hand ${formatNumber(before)} → `}
        <AppText variant="control" tone={tone}>
          {formatNumber(after)}
        </AppText>
      </AppText>
      {dayDiffers && (
        <Hint variant="caption">{`On ${formatDay(onDay.date)}: ${formatNumber(onDay.before)} → ${formatNumber(onDay.after)}`}</Hint>
      )}
      {countedOn && (
        <Hint variant="caption">{`Your count of ${formatDay(countedOn)} came later, so on hand stays`}</Hint>
      )}
      {followsCount && !countedOn && onDay && onDay.date < currentDay() && (
        <Hint variant="caption">This is taken as after your count of that day</Hint>
      )}
      <Notice message={shortfall && `Goes negative: ${describeShortfall(shortfall)}`} />
    </>
  );
}
