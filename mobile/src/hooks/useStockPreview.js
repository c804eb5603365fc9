import { saving } from '@mlm/books/books';
import { RECORD_TYPES } from '@mlm/books/recordTypes';
import { stockEffects } from '@mlm/books/stockEffects';
import { useBooks } from './useBooks';
import { usePreview } from './useTypedForm';

// The record as the form stands, and what saving it would do to on hand.
export function useStockPreview(editor) {
  const books = useBooks();
  const draft = usePreview(editor);
  const record = editor.toRecord(draft);
  const effects = stockEffects(books, saving(editor.type, record));
  // No day can be named while the date is half typed.
  if (!RECORD_TYPES[editor.type].dateOf(record)) {
    for (const effect of effects.values()) effect.shortfall = null;
  }
  return { draft, record, effects };
}
