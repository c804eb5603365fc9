import { newestEntries, RECORD_TYPES } from '@mlm/books/records/recordTypes';
import { useMemo } from 'react';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import EntryList from './EntryList';

// The records of one type, all of them by default, newest first and with an add button.
export default function TypeList({ type, records, ...list }) {
  const all = useBooks()[type];
  const { add } = useRecordActions();
  const listed = records ?? all;
  const entries = useMemo(() => newestEntries(type, listed), [type, listed]);
  return (
    <EntryList
      entries={entries}
      add={{ label: `Add ${RECORD_TYPES[type].label.toLowerCase()}`, onPress: () => add(type) }}
      {...list}
    />
  );
}
