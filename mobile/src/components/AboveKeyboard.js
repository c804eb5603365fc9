import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';

// Fills the screen down to the keyboard. That hides the home indicator, so a Footer's room for it
// goes behind the keyboard too.
export default function AboveKeyboard({ hasFooter, style, children }) {
  const bottom = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasFooter ? -bottom : 0}
      style={[styles.fill, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
