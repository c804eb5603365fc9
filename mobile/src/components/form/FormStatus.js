import { useFormState } from 'react-hook-form';
import Notice from '../Notice';

// Errors nest as the form's values do.
const messagesIn = (errors) =>
  typeof errors?.message === 'string'
    ? [errors.message]
    : Object.values(errors ?? {}).flatMap(messagesIn);

function describe([first, ...others]) {
  if (!first) return null;
  return `Not saved yet. ${first}${others.length > 0 ? ` (and ${others.length} more)` : ''}`;
}

// Stands by the Save button, since the field at fault may be off screen.
export default function FormStatus({ editor }) {
  const { errors } = useFormState({ control: editor.form.control });
  return <Notice message={editor.failure ?? describe(messagesIn(errors))} />;
}
