import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRecordForm } from '../../forms/useRecordForm';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useSearch } from '../../hooks/useSearch';
import { space } from '../../theme/sizes';
import ButtonRow from '../ButtonRow';
import CardList from '../lists/CardList';
import ListRow from '../lists/ListRow';
import SearchField from '../lists/SearchField';
import Sheet from '../Sheet';
import FormSheet from './FormSheet';

function NewRecordSheet({ kind, name, onSaved, onClose }) {
  const editor = useRecordForm(kind.type, { params: { name }, onSaved }, kind.form);
  return (
    <FormSheet
      editor={editor}
      title={`New ${kind.noun}`}
      submitLabel={`Save ${kind.noun}`}
      onClose={onClose}
    >
      <kind.Fields />
    </FormSheet>
  );
}

// Chooses one of `records`, or makes a new one without leaving the form behind it. `kind` is
// { type, noun, searchLabel, fieldsOf, form, Fields }. `besideRow` may add a control to each row.
// An archived record shows only in a search, and is picked once `restore` has brought it back.
export default function RecordPicker({
  kind,
  records,
  rowOf,
  besideRow,
  doneLabel,
  restore,
  onPick,
  onClose,
}) {
  const { query, setQuery, matches, searching } = useSearch(records, kind.fieldsOf);
  const { hasRoomFor } = useRecordActions();
  const [creating, setCreating] = useState(false);
  const listed = useMemo(
    () => (searching ? matches : matches.filter((record) => !record.archived)),
    [matches, searching],
  );

  function pick(record) {
    onPick(record);
    onClose();
  }

  if (creating) {
    return (
      <NewRecordSheet
        kind={kind}
        name={query.trim()}
        onSaved={pick}
        onClose={() => setCreating(false)}
      />
    );
  }

  return (
    <Sheet
      tall
      title={`Choose a ${kind.noun}`}
      onClose={onClose}
      footer={
        <ButtonRow
          buttons={[
            {
              label: `New ${kind.noun}`,
              icon: 'plus',
              onPress: () => setCreating(hasRoomFor(kind.type)),
            },
            doneLabel && { label: doneLabel, kind: 'primary', onPress: onClose },
          ]}
        />
      }
    >
      <SearchField label={kind.searchLabel} value={query} onChange={setQuery} />
      <CardList
        items={listed}
        cellStyle={styles.row}
        view={query}
        empty={{
          title: searching ? 'No match' : `No ${kind.noun}s yet`,
          message: `Tap New ${kind.noun} to add ${searching ? `“${query.trim()}”` : 'one'} without leaving this form.`,
        }}
        renderRow={(record) => (
          <>
            <ListRow
              title={record.name}
              {...rowOf(record)}
              onPress={async () => (!record.archived || (await restore(record))) && pick(record)}
              style={styles.choice}
            />
            {!record.archived && besideRow?.(record)}
          </>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
  choice: { flex: 1 },
});
