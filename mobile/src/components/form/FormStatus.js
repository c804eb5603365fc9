import { useFormState } from 'react-hook-form';
import Notice from '../Notice';

// Stands by the Save button, since the field at fault may be off screen.
export default function FormStatus({ editor }) {
  const { errors } = useFormState({ control: editor.form.control });
  const invalid = Object.keys(errors).length > 0;
  return (
    <Notice message={editor.failure ?? (invalid && 'Not saved yet: see the messages above')} />
  );
}
