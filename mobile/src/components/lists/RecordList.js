import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useRecordActions } from '../../hooks/useRecordActions';
import CardList from './CardList';
import RecordRow from './RecordRow';
import { createSwipe } from './swipe';

// A CardList of records: a tap opens one, and a swipe offers Edit and Delete. `rowOf` gives an
// item's `type` and `record`, and what its ListRow shows.
export default function RecordList({ rowOf, ...list }) {
  const actions = useRecordActions();
  const [swipe] = useState(createSwipe);
  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <CardList
        cellStyle={styles.cell}
        renderRow={(item) => <RecordRow actions={actions} swipe={swipe} {...rowOf(item)} />}
        onStartShouldSetResponderCapture={() => swipe.touch(null)}
        {...list}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', justifyContent: 'flex-end', overflow: 'hidden' },
});
