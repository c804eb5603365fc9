import {
  entriesOf,
  entrySearchFields,
  newestFirst,
  RECORD_TYPES,
} from '@mlm/books/records/recordTypes';
import { useCallback, useMemo } from 'react';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useSearch } from '../../hooks/useSearch';
import EntryList from './EntryList';
import SearchField from './SearchField';

const NONE = [];

// The records of one type, all of them by default, newest first and with an add button. `others`
// are entries of another type that are listed among them. With a `searchLabel` it has a search.
export default function TypeList({ type, records, others = NONE, searchLabel, view, ...list }) {
  const books = useBooks();
  const { add } = useRecordActions();
  const listed = records ?? books[type];
  const entries = useMemo(
    () => newestFirst([...entriesOf(type, listed), ...others]),
    [type, listed, others],
  );
  const fieldsOf = useCallback((entry) => entrySearchFields(books, entry), [books]);
  const { query, setQuery, matches, searching } = useSearch(entries, fieldsOf);
  return (
    <>
      {searchLabel && <SearchField label={searchLabel} value={query} onChange={setQuery} />}
      <EntryList
        entries={matches}
        view={`${view} ${query}`}
        searching={searching}
        add={{ label: `Add ${RECORD_TYPES[type].label.toLowerCase()}`, onPress: () => add(type) }}
        {...list}
      />
    </>
  );
}
