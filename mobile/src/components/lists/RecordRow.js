import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { recordActionsOf } from '../../hooks/useRecordActions';
import { memoByValue } from '../memoByValue';
import ListRow from './ListRow';
import SwipeActions, { widthOfActions } from './SwipeActions';

// A row of a RecordList.
function RecordRow({ type, record, actions, swipe, ...row }) {
  const [uncovered, show] = useState(null);
  const offered = recordActionsOf(actions, type, record);
  const width = widthOfActions(offered);
  return (
    <>
      <ListRow
        {...row}
        style={styles.front}
        onStartShouldSetResponderCapture={() => swipe.touch({ width, show })}
        onPress={() => swipe.tap(show, () => actions.open(type, record))}
        accessibilityActions={offered.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          offered.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
      />
      {uncovered && <SwipeActions actions={offered} width={uncovered} onChoose={swipe.choose} />}
    </>
  );
}

export default memoByValue(RecordRow, 'badge');

// A browser would otherwise keep a sideways drag for itself.
const styles = StyleSheet.create({ front: { width: '100%', touchAction: 'pan-y' } });
