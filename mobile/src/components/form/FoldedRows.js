import { formatCount } from '@mlm/books/text/format';
import { useState } from 'react';
import ActionButton from '../ActionButton';

const FIRST_ROWS = 20;
const MORE_ROWS = 50;

// A long form opens with its first `rows`, which each have an `id`. The others wait behind a button,
// apart from those that are added later and those that she `mustSee`.
export default function FoldedRows({ rows, noun, renderRow, mustSee }) {
  const [waiting, setWaiting] = useState(() => new Set(rows.slice(FIRST_ROWS).map(({ id }) => id)));
  const isHidden = (row, index) => waiting.has(row.id) && !mustSee?.(row, index);
  const hidden = rows.filter(isHidden).map(({ id }) => id);
  // A row that has been seen stays, even once its error is mended.
  if (hidden.length < waiting.size) setWaiting(new Set(hidden));
  return (
    <>
      {rows.map((row, index) => !isHidden(row, index) && renderRow(row, index))}
      {hidden.length > 0 && (
        <ActionButton
          label={`Show more of ${formatCount(hidden.length, `other ${noun}`)}`}
          onPress={() => setWaiting(new Set(hidden.slice(MORE_ROWS)))}
        />
      )}
    </>
  );
}
