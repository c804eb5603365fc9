import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useFeedback } from '../context/FeedbackContext';
import { onBackButton } from '../services/backButton';
import { rememberFocus } from '../services/focus';
import { useCover } from './ModalHost';

// The props that make a view a dialog. It takes the focus, so that typing and screen readers
// leave the screen behind it, and while `active` the back button closes it.
export function useModal(title, onClose, active = true) {
  const ref = useRef(null);
  const { dismissToast } = useFeedback();
  const close = useEffectEvent(onClose);
  useCover();

  useEffect(() => {
    const restoreFocus = rememberFocus();
    dismissToast();
    Keyboard.dismiss();
    ref.current?.focus();
    return restoreFocus;
  }, [dismissToast]);
  useEffect(() => (active ? onBackButton(() => close()) : undefined), [active]);

  return { ref, role: 'dialog', 'aria-modal': true, 'aria-label': title, tabIndex: -1 };
}
