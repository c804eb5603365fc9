import { cached } from '@mlm/books/cache/cached';
import { byId } from '@mlm/books/cache/indexes';
import { saving } from '@mlm/books/records/actions';
import { productName } from '@mlm/books/records/names';
import * as parts from '@mlm/books/records/schemaParts';
import { countLines } from '@mlm/books/stock/counts';
import { useCallback, useEffect, useState } from 'react';
import { day, text, whole } from '../../forms/formValues';
import { useActionForm } from '../../forms/useActionForm';
import { useToday } from '../../hooks/useToday';
import { newId } from '../../services/ids';
import { createTypedCounts, reviewPrompt, textsOfCount } from './countDraft';

const FIELDS = { date: day, note: text };

// The form of a count: the `saved` one, or a new one. All that she types goes to the `keeper` too,
// and the form starts from its `draft` if there is one.
export function useCountForm({ saved, draft, keeper, onDone }) {
  const today = useToday();
  const [{ id, typed, lineIdOf }] = useState(() => ({
    id: saved?.id ?? draft?.id ?? newId(),
    typed: createTypedCounts(draft?.counts ?? textsOfCount(saved)),
    lineIdOf: cached(newId),
  }));
  const [keepFailed, setKeepFailed] = useState(false);

  // A new count takes its place in its day when it is saved.
  const momentOn = useCallback(
    (date) => ({ id, date, createdAt: saved?.createdAt ?? new Date().toISOString() }),
    [id, saved],
  );

  function countOf({ date, note }, books) {
    const entered = Object.entries(typed.toJSON())
      .filter(([productId]) => byId(books.products).has(productId))
      .map(([productId, typedText]) => ({
        id: lineIdOf(productId),
        productId,
        counted: whole.fromText(typedText),
      }));
    return { ...momentOn(date), note, lines: countLines(books, id, entered) };
  }

  const editor = useActionForm({
    fields: FIELDS,
    initial: { date: draft?.date ?? saved?.date ?? today, note: draft ? draft.note : saved?.note },
    toAction: (values, books) => saving('counts', countOf(values, books)),
    // A row may be far out of view, so its message names it.
    fieldOf: ({ field = '' }) => (field.startsWith('lines.') ? null : field),
    problemsOf(values, books) {
      const wrong = countOf(values, books).lines.find(
        ({ counted }) => !parts.count.safeParse(counted).success,
      );
      return { rows: wrong && `Check the number for ${productName(books, wrong.productId)}` };
    },
    promptOf: (values, books) => reviewPrompt(books, countOf(values, books)),
    done: 'Count saved',
    onDone,
  });

  const { preview, subscribe, changed } = editor;
  useEffect(() => {
    function keep() {
      const { date, note } = preview();
      keeper.write({ id, date, note, counts: typed }).then(
        () => setKeepFailed(false),
        () => setKeepFailed(true),
      );
    }
    const stops = [typed.subscribe(changed), subscribe(keep)];
    return () => stops.forEach((stop) => stop());
  }, [id, typed, keeper, preview, subscribe, changed]);

  return { ...editor, typed, momentOn, keepFailed };
}
