import { checkChange } from '@mlm/books/rules';
import { useCallback } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { usePremium } from '../context/PremiumContext';
import { useStore } from '../context/StoreContext';
import { currentDay } from '../services/clock';
import { promptFor } from './stockPrompts';
import { useStoreWrite } from './useBooks';
import { useUpgradePrompt } from './useUpgradePrompt';

// The one way that a screen changes the books. `makeChange` is given the latest books. Resolves
// to true once the change is stored, or false if she backed out; throws if it cannot be saved.
export function useCommit() {
  const store = useStore();
  const write = useStoreWrite();
  const { premium } = usePremium();
  const { ask } = useFeedback();
  const offerUpgrade = useUpgradePrompt();

  return useCallback(
    async (makeChange, prompt) => {
      try {
        // A refusal comes before any question. The store checks again inside its queue.
        const { books } = store.snapshot();
        const circumstances = { premium, today: currentDay() };
        const question = promptFor(
          books,
          checkChange(books, makeChange(books), circumstances),
          prompt,
        );
        if (question && !(await ask(question))) return false;
        await write(() => store.change(makeChange, circumstances));
        return true;
      } catch (error) {
        if (error.reason !== 'cap') throw error;
        await offerUpgrade(`${error.message}. This one has not been saved.`);
        return false;
      }
    },
    [store, write, premium, ask, offerUpgrade],
  );
}

// useCommit for a button: a failure is shown in a dialog, and success as `done`.
export function useAction() {
  const commit = useCommit();
  const { attempt, notify } = useFeedback();
  return useCallback(
    async (makeChange, { prompt, done, failed = 'Not saved' }) => {
      const saved = await attempt(failed, () => commit(makeChange, prompt));
      if (saved) notify(done);
      return saved;
    },
    [commit, attempt, notify],
  );
}
