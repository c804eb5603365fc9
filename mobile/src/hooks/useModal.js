import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useCover } from '../context/CoverContext';
import { useFeedback } from '../context/FeedbackContext';
import { onBackButton } from '../services/backButton';
import { focusOn, rememberFocus } from '../services/focus';
import { shieldLastTap } from '../services/taps';

// The props that make a view a `dialog`, and those of its `heading`. It takes the focus, so that typing and screen readers
// leave the screen behind it, and while `active` the back button closes it.
export function useModal(title, onClose, active = true) {
  const ref = useRef(null);
  const heading = useRef(null);
  const { dismissToast } = useFeedback();
  const close = useEffectEvent(onClose);
  useCover();

  useEffect(() => {
    const restoreFocus = rememberFocus();
    dismissToast();
    Keyboard.dismiss();
    focusOn(ref.current, heading.current);
    return () => {
      restoreFocus();
      // Some ways out, such as the calendar's days, are not the kit's own buttons.
      shieldLastTap();
    };
  }, [dismissToast]);
  useEffect(() => (active ? onBackButton(() => close()) : undefined), [active]);

  return {
    dialog: { ref, role: 'dialog', 'aria-modal': true, 'aria-label': title, tabIndex: -1 },
    heading: {
      ref: heading,
      variant: 'section',
      role: 'heading',
      'aria-level': 2,
      children: title,
    },
  };
}
