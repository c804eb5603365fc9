import { useNavigation } from '@react-navigation/native';
import LinkRow from '../../components/LinkRow';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';

const SIGN_OUT_PROMPT = {
  title: 'Sign out?',
  message: 'Your books stay on this device. Signing back in needs a connection.',
  confirmLabel: 'Sign out',
};

export default function AccountLinks() {
  const navigation = useNavigation();
  const { signOut } = useSession();
  const { ask, attempt } = useFeedback();
  const leave = async () =>
    (await ask(SIGN_OUT_PROMPT)) && attempt('Not signed out', () => signOut());
  return (
    <>
      <LinkRow icon="logout" title="Sign out" onPress={leave} />
      <LinkRow
        icon="delete-forever-outline"
        tone="bad"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
