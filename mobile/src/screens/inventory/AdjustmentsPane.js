import { movementsOf } from '@mlm/books/stock/movements';
import { formatNumber } from '@mlm/books/text/format';
import TypeList from '../../components/lists/TypeList';

const EMPTY = {
  icon: 'plus-minus-variant',
  title: 'No adjustments yet',
  message:
    'Tap + for stock that you already had, used yourself, gave as a sample or found damaged.',
};

const rowOf = ({ type, record }) => ({
  figure: formatNumber(movementsOf(type, record)[0].qty, { signed: true }),
});

export default function AdjustmentsPane() {
  return <TypeList type="adjustments" empty={EMPTY} rowOf={rowOf} />;
}
