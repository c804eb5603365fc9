import { describeRate } from '@mlm/books/records/types/mileageRate';
import CardList from '../../components/lists/CardList';
import RecordRow from '../../components/lists/RecordRow';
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
      <CardList
        items={[...mileageRates].sort((a, b) => b.year - a.year)}
        renderRow={(rate) => (
          <RecordRow
            type="mileageRates"
            record={rate}
            actions={actions}
            title={String(rate.year)}
            subtitle={describeRate(rate)}
          />
        )}
        empty={EMPTY}
        add={{ label: 'Add mileage rate', onPress: () => actions.add('mileageRates') }}
      />
    </Screen>
  );
}
