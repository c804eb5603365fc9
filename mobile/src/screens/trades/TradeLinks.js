import { distributorOf } from '@mlm/books/trades/distributors';
import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../components/ActionButton';
import LinkRow from '../../components/LinkRow';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';

// What stands at the foot of every trade's page.
export default function TradeLinks({ trade, noun }) {
  const navigation = useNavigation();
  const { remove } = useRecordActions();
  const { key, name } = distributorOf(useBooks(), trade);
  return (
    <>
      <LinkRow
        icon="account-outline"
        title={`All trades with ${name}`}
        onPress={() => navigation.isFocused() && navigation.push('Distributor', { person: key })}
      />
      <ActionButton
        kind="text"
        destructive
        label={`Delete ${noun}`}
        onPress={() => remove('trades', trade)}
      />
    </>
  );
}
