import { useNavigation } from '@react-navigation/native';
import LinkRow from '../../components/LinkRow';
import { useSignOut } from '../../hooks/useSignOut';

export default function AccountLinks() {
  const navigation = useNavigation();
  return (
    <>
      <LinkRow icon="logout" title="Sign out" onPress={useSignOut()} />
      <LinkRow
        icon="delete-forever-outline"
        tone="bad"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
