import { formatNumber } from '@mlm/books/text/format';
import { describeShortfall } from '../../hooks/stockPrompts';
import AppText from '../AppText';
import Notice from '../Notice';

// "On hand 3 → 2", for one of the effects that stockEffects gives.
export default function StockChange({ effect }) {
  if (!effect) return null;
  const { before, after, shortfall } = effect;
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
      <Notice message={shortfall && `Goes negative: ${describeShortfall(shortfall)}`} />
    </>
  );
}
