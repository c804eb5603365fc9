import * as z from 'zod';
import AppText from '../../components/AppText';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import Hint from '../../components/Hint';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import { useSession } from '../../context/SessionContext';
import Form from '../../forms/Form';
import { useTypedForm } from '../../forms/useTypedForm';

const schema = z.object({
  word: z
    .string()
    .trim()
    .regex(/^delete$/i, 'Type DELETE to confirm'),
});

export default function DeleteAccountScreen() {
  const { user, deleteAccount } = useSession();

  const editor = useTypedForm({
    initial: { word: '' },
    schema,
    onSubmit: deleteAccount,
  });
  return (
    <Screen
      title="Delete account"
      footer={
        <>
          <Notice message={editor.failure} />
          <SubmitButton editor={editor} destructive label="Delete account and books" />
        </>
      }
    >
      <Scroll>
        <Panel title="This cannot be undone">
          <AppText variant="small">{`It deletes the account ${user.email}, and all the books on this device that were kept under that email, by this account or an earlier one.`}</AppText>
          <Hint>
            You may need these records for your taxes, so back them up first. Deleting needs a
            connection.
          </Hint>
          <Form editor={editor}>
            <TextField
              name="word"
              label="Type DELETE"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Form>
        </Panel>
      </Scroll>
    </Screen>
  );
}
