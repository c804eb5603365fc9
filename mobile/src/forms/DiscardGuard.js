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

// Gives { finish, finished }: a function that leaves a form without asking, and a ref that says so.
export function useLeaving() {
  const navigation = useNavigation();
  const finished = useRef(false);
  function finish(leaving = CommonActions.goBack()) {
    if (finished.current) return;
    finished.current = true;
    navigation.dispatch(leaving);
  }
  return { finish, finished };
}

// Asks before a changed form is left, by any way out but its editor's `finish`.
export function DiscardGuard({ editor: { form, finished } }) {
  const navigation = useNavigation();
  const { ask } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty, async ({ data }) => {
    if (finished.current || (await ask(DISCARD_PROMPT))) navigation.dispatch(data.action);
  });
  useEffect(() => (isDirty ? guardUnload() : undefined), [isDirty]);
  return null;
}
