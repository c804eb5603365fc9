import { describeRate } from '@mlm/books/records/types/mileageRate';
import RecordList from '../../components/lists/RecordList';
import Screen from '../../components/Screen';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';

const EMPTY = {
  icon: 'car-outline',
  title: 'No rates yet',
  message: 'Tap + to enter the rate that your tax office sets for each year.',
};

export default function RatesScreen() {
  const { mileageRates } = useBooks();
  const actions = useRecordActions();
  return (
    <Screen title="Mileage rates">
      <RecordList
        items={[...mileageRates].sort((a, b) => b.year - a.year)}
        rowOf={(rate) => ({
          type: 'mileageRates',
          record: rate,
          title: String(rate.year),
          subtitle: describeRate(rate),
        })}
        empty={EMPTY}
        add={{ label: 'Add mileage rate', onPress: () => actions.add('mileageRates') }}
      />
    </Screen>
  );
}
