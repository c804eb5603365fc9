import { recordActionsOf } from '../../hooks/useRecordActions';
import { memoByValue } from '../memoByValue';
import ListRow from './ListRow';
import SwipeActions from './SwipeActions';

// A record in a list: a tap opens it, and a swipe offers Edit and Delete.
function RecordRow({ type, record, actions, ...row }) {
  const offered = recordActionsOf(actions, type, record);
  const renderRow = (style, wrapTap) => (
    <ListRow
      {...row}
      style={style}
      onPress={wrapTap(() => actions.open(type, record))}
      accessibilityActions={offered.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        offered.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
    />
  );
  return <SwipeActions actions={offered} renderRow={renderRow} />;
}

export default memoByValue(RecordRow, 'badge');
