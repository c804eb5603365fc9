import TextField from '../../components/form/TextField';
import PasswordField from './PasswordField';

export default function CodeFields({ email, passwordLabel, passwordHint, onSubmit }) {
  return (
    <>
      <TextField
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        hint={`Mailed to ${email}`}
      />
      <PasswordField
        isNew
        name="newPassword"
        label={passwordLabel}
        hint={passwordHint}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
