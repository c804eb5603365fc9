import { createContext, useContext, useMemo, useState } from 'react';

const ActionsContext = createContext(null);
const ShownContext = createContext(null);

export const useFeedback = () => useContext(ActionsContext);
export const useShownFeedback = () => useContext(ShownContext);

function createActions(setPrompt, setToast) {
  let answerOpenPrompt = null;
  let toasts = 0;

  // A prompt is { title, message?, details?, warning?, confirmLabel, cancelLabel?, destructive? }.
  // Resolves to whether she confirmed.
  function ask(prompt) {
    answerOpenPrompt?.(false);
    return new Promise((resolve) => {
      const answer = (confirmed) => {
        answerOpenPrompt = null;
        setPrompt(null);
        resolve(confirmed);
      };
      answerOpenPrompt = answer;
      setPrompt({ cancelLabel: 'Cancel', ...prompt, answer });
    });
  }

  const tell = (title, message) => ask({ title, message, confirmLabel: 'OK', cancelLabel: null });

  const dismissToast = () => setToast(null);

  return {
    ask,
    dismissToast,
    tell,
    notify: (text) => setToast({ key: (toasts += 1), text, dismiss: dismissToast }),
    // Runs an action that has no form of its own. A failure stays on screen until dismissed.
    attempt: async (failureTitle, action) => {
      try {
        return await action();
      } catch (error) {
        await tell(failureTitle, error.message);
        return false;
      }
    },
    clear: () => {
      answerOpenPrompt?.(false);
      dismissToast();
    },
  };
}

export function FeedbackProvider({ children }) {
  const [prompt, setPrompt] = useState(null);
  const [toast, setToast] = useState(null);
  const [actions] = useState(() => createActions(setPrompt, setToast));
  const shown = useMemo(() => ({ prompt, toast }), [prompt, toast]);
  return (
    <ActionsContext value={actions}>
      <ShownContext value={shown}>{children}</ShownContext>
    </ActionsContext>
  );
}
