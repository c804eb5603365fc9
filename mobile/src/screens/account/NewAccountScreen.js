import { signUpSchema } from '@mlm/books/account/credentials';
import EmailField from '../../components/form/EmailField';
import { useSession } from '../../context/SessionContext';
import { useTypedForm } from '../../forms/useTypedForm';
import AccountForm from './AccountForm';
import PasswordField from './PasswordField';

export default function NewAccountScreen({ navigation, route }) {
  const { signUp } = useSession();
  const editor = useTypedForm({
    initial: { email: route.params.email, password: '' },
    schema: signUpSchema,
    onSubmit: signUp,
  });
  return (
    <AccountForm
      editor={editor}
      title="Create your account"
      submitLabel="Sign up"
      links={[{ label: 'Back to sign in', onPress: navigation.popToTop }]}
    >
      <EmailField
        autoComplete="email"
        hint="Check the spelling: a forgotten password is reset by mail."
        onSubmitEditing={() => editor.form.setFocus('password')}
      />
      <PasswordField isNew onSubmitEditing={editor.submit} />
    </AccountForm>
  );
}
