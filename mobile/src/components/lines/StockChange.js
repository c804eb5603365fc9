import { formatDay } from '@mlm/books/text/days';
import { formatNumber } from '@mlm/books/text/format';
import { describeShortfall } from '../../hooks/stockPrompts';
import AppText from '../AppText';
import Hint from '../Hint';
import Notice from '../Notice';

// "On hand 3 → 2", for one of the effects that stockEffects gives.
export default function StockChange({ effect }) {
  if (!effect) return null;
  const { before, after, onDay, countedOn, shortfall } = effect;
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
      <Notice message={shortfall && `Goes negative: ${describeShortfall(shortfall)}`} />
    </>
  );
}
