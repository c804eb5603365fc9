import { useState } from 'react';
import TextField from '../../components/form/TextField';

export default function PasswordField({
  isNew,
  hint = isNew && 'At least 8 characters',
  ...props
}) {
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={hint}
      action={{
        icon: revealed ? 'eye-off' : 'eye',
        label: revealed ? 'Hide what you typed' : 'Show what you typed',
        onPress: () => setRevealed(!revealed),
      }}
      {...props}
    />
  );
}
