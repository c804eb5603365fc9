import { cached } from '@mlm/books/cache/cached';
import { saving } from '@mlm/books/records/actions';
import { RECORD_TYPES } from '@mlm/books/records/recordTypes';
import { stockEffects } from '@mlm/books/stock/effects';
import { useBooks } from '../hooks/useBooks';
import { useEditor } from './Form';
import { usePreview } from './useTypedForm';

const keptPreview = cached((draft, [books, type, recordOf]) => {
  const record = recordOf(draft, books);
  const effects = stockEffects(books, saving(type, record));
  // No day can be named while the date is half typed.
  if (!RECORD_TYPES[type].dateOf(record)) {
    for (const effect of effects.values()) Object.assign(effect, { shortfall: null, onDay: null });
  }
  return { draft, record, effects };
});

// What `select` takes from { draft, record, effects }: the record as its form stands, and what
// saving it would do to on hand. That is worked out once for all who ask.
export function useStockPreview(select) {
  const books = useBooks();
  const editor = useEditor();
  return usePreview(editor, (draft) =>
    select(keptPreview(draft, [books, editor.type, editor.recordOf])),
  );
}
