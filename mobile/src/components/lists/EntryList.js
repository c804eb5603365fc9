import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import CardList from './CardList';
import { entryRow } from './entryRow';
import RecordRow from './RecordRow';

// A CardList of dated records. `rowOf` may change how one reads.
export default function EntryList({ entries, rowOf, ...list }) {
  const books = useBooks();
  const actions = useRecordActions();
  return (
    <CardList
      items={entries}
      renderRow={(entry) => (
        <RecordRow
          type={entry.type}
          record={entry.record}
          actions={actions}
          {...entryRow(books, entry)}
          {...rowOf?.(entry)}
        />
      )}
      {...list}
    />
  );
}
