import { resetConfirmSchema } from '@mlm/books/account/credentials';
import { useState } from 'react';
import { Portal } from 'react-native-paper';
import ActionButton from '../../components/ActionButton';
import FormSheet from '../../components/form/FormSheet';
import Hint from '../../components/Hint';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useTypedForm } from '../../forms/useTypedForm';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import CodeFields from './CodeFields';

function CodeSheet({ onProven, onClose }) {
  const { user, confirmReset } = useSession();
  const editor = useTypedForm({
    initial: { email: user.email, code: '', newPassword: '' },
    schema: resetConfirmSchema,
    onSubmit: async (entered) => {
      await confirmReset(entered);
      await onProven();
      onClose();
    },
  });
  return (
    <FormSheet editor={editor} title="Enter your code" submitLabel="Confirm" onClose={onClose}>
      <CodeFields
        email={user.email}
        passwordLabel="Password"
        passwordHint="Your own, or a new one. You sign in with it from now on."
        onSubmit={editor.submit}
      />
    </FormSheet>
  );
}

// Anyone can sign up with any email, so only a mailed code shows that it is hers. The password
// reset serves for that.
export default function EmailProof({ onProven }) {
  const { user, requestReset } = useSession();
  const { attempt } = useFeedback();
  const alone = useOneAtATime();
  const [stage, setStage] = useState('idle');

  async function sendCode() {
    setStage('sending');
    const sent = await attempt('No code was sent', () => requestReset({ email: user.email }));
    setStage(sent ? 'entering' : 'idle');
  }

  return (
    <>
      <Hint>{`To open them, show that ${user.email} is yours. We mail you a code.`}</Hint>
      <ActionButton
        kind="primary"
        label="Send code"
        busy={stage === 'sending'}
        onPress={() => alone(sendCode)}
      />
      <ActionButton kind="text" label="I have a code" onPress={() => setStage('entering')} />
      {stage === 'entering' && (
        <Portal>
          <CodeSheet onProven={onProven} onClose={() => setStage('idle')} />
        </Portal>
      )}
    </>
  );
}
