import { resetRequestSchema } from '@mlm/books/account/credentials';
import EmailField from '../../components/form/EmailField';
import { useSession } from '../../context/SessionContext';
import { useTypedForm } from '../../forms/useTypedForm';
import AccountForm from './AccountForm';

export default function ResetRequestScreen({ navigation, route }) {
  const { requestReset } = useSession();
  const editor = useTypedForm({
    initial: { email: route.params.email },
    schema: resetRequestSchema,
    onSubmit: async ({ email }) => {
      const { message } = await requestReset({ email });
      if (navigation.isFocused()) navigation.navigate('ResetCode', { email, message });
    },
  });
  const enterCode = editor.form.handleSubmit(({ email }) =>
    navigation.navigate('ResetCode', { email }),
  );
  return (
    <AccountForm
      editor={editor}
      title="Reset your password"
      submitLabel="Send code"
      links={[
        { label: 'I have a code', onPress: enterCode },
        { label: 'Back to sign in', onPress: navigation.popToTop },
      ]}
    >
      <EmailField
        autoComplete="email"
        hint="We mail you a code. Your books are not affected."
        onSubmitEditing={editor.submit}
      />
    </AccountForm>
  );
}
