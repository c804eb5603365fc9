import { useFormState } from 'react-hook-form';
import ActionButton from '../ActionButton';

// Submits a form that may wait for the server, and shows it while it does.
export default function SubmitButton({ editor, ...button }) {
  const { isSubmitting } = useFormState({ control: editor.form.control });
  return <ActionButton kind="primary" busy={isSubmitting} onPress={editor.submit} {...button} />;
}
