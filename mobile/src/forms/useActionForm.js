import { examineAction } from '@mlm/books/records/check';
import * as parts from '@mlm/books/records/schemaParts';
import { useEffect, useRef } from 'react';
import * as z from 'zod';
import { useFeedback } from '../context/FeedbackContext';
import { useCurrency, useSnapshotGetter } from '../hooks/useBooks';
import { asDoubt, useCommit } from '../hooks/useCommit';
import { currentDay } from '../services/clock';
import { sameField } from './problemFields';
import { useTypedForm } from './useTypedForm';

// A form whose draft `toAction` turns into an action on the books. The books' own rules check it:
// `fieldOf` says under which field a problem of theirs stands, or gives null to leave it out.
// `problemsOf` adds those that only a draft can have, and `promptOf` a question. `instead` may give
// something to do in place of saving.
export function useActionForm({
  toAction,
  fieldOf = sameField,
  problemsOf,
  promptOf,
  instead,
  done,
  onDone,
  ...typed
}) {
  const latest = useSnapshotGetter();
  const commit = useCommit();
  const { notify } = useFeedback();

  // A slow save can land after the form has closed, or after someone else has signed in.
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  function messagesFor(draft) {
    const { books } = latest();
    // The free plan's caps are not hers to correct, so they wait for the save.
    const { problems } = examineAction(books, toAction(draft, books), {
      premium: true,
      today: currentDay(),
    });
    const messages = {};
    for (const problem of problems) {
      const field = fieldOf(problem, draft);
      if (field !== null) messages[field || 'form'] ??= problem.message;
    }
    for (const [field, message] of Object.entries(problemsOf?.(draft, books) || {}))
      messages[field] ||= message;
    return messages;
  }

  const editor = useTypedForm({
    ...typed,
    schemaOf: () => parts.withRules(z.any(), messagesFor),
    currency: useCurrency(),
    direct: true,
    onSubmit: (draft) => {
      const other = instead?.(draft);
      if (other) return other();
      return commit(
        (books) => toAction(draft, books),
        asDoubt(promptOf?.(draft, latest().books)),
        () => {
          if (!isOpen.current) return undefined;
          notify(done);
          return onDone(draft);
        },
      );
    },
  });
  return { ...editor, toAction };
}
