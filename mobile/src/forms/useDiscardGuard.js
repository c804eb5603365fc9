import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useFeedback } from '../context/FeedbackContext';
import { guardUnload } from '../services/windowGuards';

export const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

// Asks before a changed form is left, by any way out. Gives a function that leaves without asking.
export function useDiscardGuard(form) {
  const navigation = useNavigation();
  const { ask } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const finished = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (finished.current || (await ask(DISCARD_PROMPT))) navigation.dispatch(data.action);
  });
  useEffect(() => (isDirty ? guardUnload() : undefined), [isDirty]);

  return (leaving = CommonActions.goBack()) => {
    if (finished.current) return;
    finished.current = true;

    navigation.dispatch(leaving);
  };
}
