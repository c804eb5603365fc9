import { useBooks } from '../../hooks/useBooks';
import { entryRow } from './entryRow';
import RecordList from './RecordList';

// A RecordList of dated records. `rowOf` may change how one reads.
export default function EntryList({ entries, rowOf, ...list }) {
  const books = useBooks();
  return (
    <RecordList
      items={entries}
      screenful={7}
      rowOf={(entry) => ({
        type: entry.type,
        record: entry.record,
        ...entryRow(books, entry),
        ...rowOf?.(entry),
      })}
      {...list}
    />
  );
}
