import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { guardUnload, markAddress } from '../services/windowGuards';
import { useIsChanged } from './useTypedForm';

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
export function DiscardGuard({ editor }) {
  const navigation = useNavigation();
  const { ask } = useFeedback();
  const isChanged = useIsChanged(editor);
  const restoreAddress = useRef(null);

  usePreventRemove(isChanged, async ({ data }) => {
    if (editor.finished.current || (await ask(DISCARD_PROMPT))) navigation.dispatch(data.action);
    else restoreAddress.current();
  });
  useEffect(() => {
    if (!isChanged) return undefined;
    restoreAddress.current = markAddress();
    return guardUnload();
  }, [isChanged]);
  return null;
}
