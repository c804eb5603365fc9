import { saving } from '@mlm/books/records/actions';
import { RECORD_TYPES } from '@mlm/books/records/recordTypes';
import { stockEffects } from '@mlm/books/stock/effects';
import { useBooks } from '../hooks/useBooks';
import { usePreview } from './useTypedForm';

// The record as the form stands, and what saving it would do to on hand.
export function useStockPreview(editor) {
  const books = useBooks();
  const draft = usePreview(editor);
  const record = editor.recordOf(draft, books);
  const effects = stockEffects(books, saving(editor.type, record));
  // No day can be named while the date is half typed.
  if (!RECORD_TYPES[editor.type].dateOf(record)) {
    for (const effect of effects.values()) Object.assign(effect, { shortfall: null, onDay: null });
  }
  return { draft, record, effects };
}
