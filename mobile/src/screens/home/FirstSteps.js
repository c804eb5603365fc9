import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import Panel from '../../components/Panel';
import { useCurrency } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';

export default function FirstSteps() {
  const navigation = useNavigation();
  const { add } = useRecordActions();
  const currency = useCurrency();
  return (
    <Panel tinted title="No records yet" subtitle="Add your first, and the totals below follow.">
      <ButtonRow
        buttons={[
          { label: 'Add sale', kind: 'primary', onPress: () => add('sales') },
          { label: 'Add expense', kind: 'primary', onPress: () => add('expenses') },
          { label: 'Add product', kind: 'primary', onPress: () => add('products') },
        ]}
      />
      <ActionButton
        kind="text"
        label={`Currency: ${currency} · Change`}
        onPress={() => navigation.navigate('Currency')}
      />
    </Panel>
  );
}
