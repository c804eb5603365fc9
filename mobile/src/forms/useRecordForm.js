import { byId } from '@mlm/books/cache/indexes';
import { saving } from '@mlm/books/records/actions';
import { labelOf } from '@mlm/books/records/recordTypes';
import { useState } from 'react';
import { useSnapshotGetter } from '../hooks/useBooks';
import { currentDay } from '../services/clock';
import { newRecordStamp } from '../services/ids';
import { sameField } from './problemFields';
import { useActionForm } from './useActionForm';
import { useTwinOffer } from './useTwinOffer';

const same = (value) => value;

// The form for one record: the saved one with `id`, or a new one from `blank` and `params`. A form
// whose shape differs from the record's gives `toDraft` and `toRecord`. With `twinOf`, a record that
// she already has is offered in place of a new one, and goes to `onExisting` if she takes it.
export function useRecordForm(
  type,
  { id, params = {}, onSaved, onExisting = onSaved },
  { blank, toDraft = same, toRecord = same, twinOf, fieldOf = sameField, ...description },
) {
  const latest = useSnapshotGetter();
  const offerTwin = useTwinOffer();
  // The id is fixed when the form opens, so a second tap on Save stores the same record again.
  const [{ saved, label, initial }] = useState(() => {
    const { books } = latest();
    const found = byId(books[type]).get(id);
    const original = found ?? {
      ...newRecordStamp(),
      ...blank({ ...params, books, today: currentDay() }),
    };
    return { saved: found, label: labelOf(type, original), initial: toDraft(original) };
  });
  const recordOf = (draft, books = latest().books) => toRecord(draft, { books, saved });
  const twinFor = (draft) => !saved && twinOf?.(latest().books, draft);

  const editor = useActionForm({
    initial,
    toAction: (draft, books) => saving(type, recordOf(draft, books)),
    fieldOf: (problem, draft) =>
      problem.field && problem.field === twinFor(draft)?.field ? null : fieldOf(problem, draft),
    instead(draft) {
      const found = twinFor(draft);
      return found && (async () => (await offerTwin(found)) && onExisting(found.twin));
    },
    done: `${label} saved`,
    onDone: (draft) => onSaved(recordOf(draft)),
    ...description,
  });
  return { ...editor, type, label, saved, recordOf };
}
