import { resetConfirmSchema } from '@mlm/books/account/credentials';
import { useSession } from '../../context/SessionContext';
import { useTypedForm } from '../../forms/useTypedForm';
import AccountForm from './AccountForm';
import CodeFields from './CodeFields';

export default function ResetCodeScreen({ navigation, route }) {
  const { email, message } = route.params;
  const { confirmReset } = useSession();
  const editor = useTypedForm({
    initial: { email, code: '', newPassword: '' },
    schema: resetConfirmSchema,
    onSubmit: confirmReset,
  });
  return (
    <AccountForm
      editor={editor}
      title="Enter your code"
      submitLabel="Set password"
      notice={message}
      links={[
        { label: 'Ask for a new code', onPress: navigation.goBack },
        { label: 'Back to sign in', onPress: navigation.popToTop },
      ]}
    >
      <CodeFields email={email} passwordLabel="New password" onSubmit={editor.submit} />
    </AccountForm>
  );
}
