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
import { currentDay } from '../../services/clock';
import { newId } from '../../services/ids';
import {
  createTypedCounts,
  isOutdated,
  reviewPrompt,
  textsOfCount,
  timesOfDraft,
} from './countDraft';

const FIELDS = { date: day, note: text };

// The form of a count: the `saved` one, or a new one. All that she types into a new one goes to the
// `keeper` too, and the form starts from its `draft` if there is one.
export function useCountForm({ saved, draft, keeper, onDone }) {
  const today = useToday();
  const [{ id, typed, lineIdOf }] = useState(() => ({
    id: saved?.id ?? draft?.id ?? newId(),
    typed: draft
      ? createTypedCounts(draft.counts, timesOfDraft(draft))
      : createTypedCounts(textsOfCount(saved)),
    lineIdOf: cached(newId),
  }));
  const [keepFailed, setKeepFailed] = useState(false);

  // A new count takes its place in its day when it is saved.
  const momentOn = useCallback(
    (date) => ({ id, date, createdAt: saved?.createdAt ?? new Date().toISOString() }),
    [id, saved],
  );

  const rowsIn = (books) =>
    Object.entries(typed.toJSON())
      .filter(([productId]) => byId(books.products).has(productId))
      .map(([productId, typedText]) => ({
        id: lineIdOf(productId),
        productId,
        counted: whole.fromText(typedText),
        recost: typed.isRecosted(productId),
      }));

  const countOf = ({ date, note }, books) => ({
    ...momentOn(date),
    note,
    lines: countLines(books, id, rowsIn(books)),
  });

  const editor = useActionForm({
    fields: FIELDS,
    initial: { date: draft?.date ?? saved?.date ?? today, note: draft ? draft.note : saved?.note },
    toAction: (values, books) => saving('counts', countOf(values, books)),
    // A row may be far out of view, so its message names it.
    fieldOf: ({ field = '' }) => (field.startsWith('lines.') ? null : field),
    problemsOf({ date }, books) {
      const rows = rowsIn(books);
      const wrong = rows.find(({ counted }) => !parts.count.safeParse(counted).success);
      if (wrong) return { rows: `Check the number for ${productName(books, wrong.productId)}` };
      const old = rows.find(({ productId }) =>
        isOutdated(books, productId, typed.typedAt[productId], date),
      );
      return {
        rows: old && `Count ${productName(books, old.productId)} again, as it has moved since`,
      };
    },
    promptOf: (values, books) => reviewPrompt(books, countOf(values, books)),
    done: 'Count saved',
    onDone,
  });

  const { form, preview, subscribe, changed } = editor;
  // The rows are no fields of the form, so this one stands for them.
  useEffect(
    () =>
      typed.subscribe(() => {
        form.setValue('rowsChanged', true);
        changed();
      }),
    [typed, form, changed],
  );

  const isBlank = useCallback(() => typed.size() === 0 && !preview().note, [typed, preview]);
  useEffect(() => {
    function keep() {
      const { date, note } = preview();
      const kept = {
        typedAt: typed.typedAt,
        keptOn: currentDay(),
        keptAt: new Date().toISOString(),
      };
      keeper.write(isBlank() ? null : { id, date, note, counts: typed, ...kept }).then(
        () => setKeepFailed(false),
        () => setKeepFailed(true),
      );
    }
    return keeper && subscribe(keep);
  }, [id, typed, keeper, preview, subscribe, isBlank]);

  return { ...editor, typed, momentOn, isBlank, keepFailed };
}
