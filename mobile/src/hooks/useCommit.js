import { checkAction, doubtAbout } from '@mlm/books/records/check';
import { useCallback } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { usePremium } from '../context/PremiumContext';
import { currentDay } from '../services/clock';
import { promptFor } from './stockPrompts';
import { useSnapshotGetter, useStoreWrite } from './useBooks';
import { useUpgradePrompt } from './useUpgradePrompt';

// The one way that a screen changes the books. `makeAction` is given the latest books. Resolves
// to true once the action is stored, or false if she backed out; throws if it cannot be saved.
// A form that `onStored` closes is not drawn again with the new books.
export function useCommit() {
  const latest = useSnapshotGetter();
  const write = useStoreWrite();
  const { premium } = usePremium();
  const { ask } = useFeedback();
  const offerUpgrade = useUpgradePrompt();

  return useCallback(
    async (makeAction, prompt, onStored) => {
      try {
        // A refusal comes before any question. The store checks again inside its queue.
        const { books } = latest();
        const circumstances = { premium, today: currentDay() };
        const changes = checkAction(books, makeAction(books), circumstances);
        const question = promptFor(books, changes, prompt || asDoubt(doubtAbout(books, changes)));
        if (question && !(await ask(question))) return false;
        await write((store) => store.change(makeAction, circumstances), onStored);
        return true;
      } catch (error) {
        if (error.reason !== 'cap') throw error;
        await offerUpgrade(`${error.message}. This one has not been saved.`);
        return false;
      }
    },
    [latest, write, premium, ask, offerUpgrade],
  );
}

export const asDoubt = (doubt) => doubt && { cancelLabel: 'Go back', ...doubt };

// useCommit for a button: a failure is shown in a dialog, and success as `done`.
export function useAction() {
  const commit = useCommit();
  const { attempt, notify } = useFeedback();
  return useCallback(
    (makeAction, { prompt, done, failed = 'Not saved' }) =>
      attempt(failed, () => commit(makeAction, prompt, () => notify(done))),
    [commit, attempt, notify],
  );
}
