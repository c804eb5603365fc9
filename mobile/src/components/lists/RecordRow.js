import { recordActionsOf } from '../../hooks/useRecordActions';
import { memoByValue } from '../memoByValue';
import ListRow from './ListRow';
import SwipeActions from './SwipeActions';
import { useSettled } from './useSettled';

// A record in a list: a tap opens it, and a swipe offers Edit and Delete. The swipe costs more
// than the row, so it is added after the row has been drawn.
function RecordRow({ type, record, actions, ...row }) {
  const [settled, usageHandlers] = useSettled();
  const offered = recordActionsOf(actions, type, record);

  const renderRow = (wrapTap) => (
    <ListRow
      {...row}
      {...usageHandlers}
      onPress={wrapTap(() => actions.open(type, record))}
      accessibilityActions={offered.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        offered.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
    />
  );

  if (!settled || offered.length === 0) return renderRow((onPress) => onPress);
  return <SwipeActions actions={offered} renderRow={renderRow} />;
}

export default memoByValue(RecordRow, 'badge');
