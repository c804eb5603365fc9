import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

// The props that make a view a dialog. It takes the focus, so that typing and screen readers
// leave the screen behind it.
export function useModalFocus(title) {
  const ref = useRef(null);
  useEffect(() => {
    Keyboard.dismiss();
    ref.current?.focus();
  }, []);
  return { ref, role: 'dialog', 'aria-modal': true, 'aria-label': title, tabIndex: -1 };
}
