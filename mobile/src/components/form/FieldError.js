import { get, useFormState } from 'react-hook-form';
import Notice from '../Notice';

// The message of a field that has no input of its own, such as a list of lines.
export default function FieldError({ name }) {
  const error = get(useFormState({ name }).errors, name);
  return <Notice message={error?.message ?? error?.root?.message} />;
}
