import { saving } from '@mlm/books/books';
import { RECORD_TYPES } from '@mlm/books/recordTypes';
import { doubtAbout, entryProblemsOf } from '@mlm/books/rules';
import * as parts from '@mlm/books/schemaParts';
import { findTwin } from '@mlm/books/types/product';
import { useEffect, useRef, useState } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { newRecordStamp } from '../services/ids';
import { useBooks, useRecord } from './useBooks';
import { useCommit } from './useCommit';
import { labelOf } from './useRecordActions';
import { useToday } from './useToday';
import { useTwinOffer } from './useTwinOffer';
import { useTypedForm } from './useTypedForm';

const same = (value) => value;

// The form for one record: the saved one with `id`, or a new one from `blank` and `preset`.
// A form whose shape differs from the record's gives `schema`, `toDraft` and `toRecord`.
// `promptOf` may give a question to ask before a draft is saved. A product that she already has
// is offered in place of a new one, and goes to `onExisting` if she takes it.
export function useRecordForm(
  type,
  { id, preset, onSaved, onExisting = onSaved },
  { blank, toDraft = same, toRecord = same, schema, promptOf, ...typed },
) {
  const books = useBooks();
  const today = useToday();
  const commit = useCommit();
  const { notify } = useFeedback();
  const [saved] = useState(useRecord(type, id));
  // The id is fixed when the form opens, so a second tap on Save stores the same record again.
  const [original] = useState(
    () =>
      saved ?? { ...newRecordStamp(), ...blank({ today, settings: books.settings }), ...preset },
  );
  const [initial] = useState(() => toDraft(original));
  const label = labelOf(type, original);

  // A slow save can land after the form has closed, or after someone else has signed in.
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const offerTwin = useTwinOffer();
  const twinOf = (record) => type === 'products' && !saved && findTwin(books, record);

  const editor = useTypedForm({
    ...typed,
    initial,
    schema: parts.withRules(schema ?? RECORD_TYPES[type].schema(), (draft) =>
      twinOf(draft) ? {} : entryProblemsOf(books, type, toRecord(draft), today),
    ),
    currency: books.settings.currency,
    onSubmit: async (draft) => {
      const found = twinOf(draft);
      if (found) {
        if (await offerTwin(found)) onExisting(found.twin);
        return;
      }
      const record = toRecord(draft);
      const doubt = promptOf?.(draft) || doubtAbout(books, type, record);
      const stored = await commit(
        () => saving(type, record),
        doubt && { cancelLabel: 'Go back', ...doubt },
      );
      if (!stored || !isOpen.current) return;
      notify(`${label} saved`);
      onSaved(record);
    },
  });

  return { ...editor, type, label, saved, toRecord };
}
