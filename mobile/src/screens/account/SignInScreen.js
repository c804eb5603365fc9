import { logInSchema } from '@mlm/books/account/credentials';
import EmailField from '../../components/form/EmailField';
import { useSession } from '../../context/SessionContext';
import { useTypedForm } from '../../forms/useTypedForm';
import AccountForm from './AccountForm';
import PasswordField from './PasswordField';

export default function SignInScreen({ navigation }) {
  const { signIn, notice, lastEmail = '' } = useSession();
  const editor = useTypedForm({
    initial: { email: lastEmail, password: '' },
    schema: logInSchema,
    onSubmit: signIn,
  });
  const to = (route) => () => navigation.navigate(route, { email: editor.form.getValues('email') });
  return (
    <AccountForm
      editor={editor}
      title="Welcome"
      submitLabel="Sign in"
      notice={notice}
      links={[
        { label: 'New here? Sign up', onPress: to('NewAccount') },
        { label: 'Forgot your password?', onPress: to('ResetRequest') },
      ]}
    >
      <EmailField autoComplete="email" onSubmitEditing={() => editor.form.setFocus('password')} />
      <PasswordField onSubmitEditing={editor.submit} />
    </AccountForm>
  );
}
