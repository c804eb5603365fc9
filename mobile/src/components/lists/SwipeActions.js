import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import Glyph from '../Glyph';
import Tappable from '../Tappable';

// `renderRow` is given a wrapper for its tap, since lifting a finger from a swipe is no tap, and
// a tap on an open row closes it.
export default function SwipeActions({ actions, renderRow }) {
  const palette = usePalette();
  const swipeable = useRef(null);
  const position = useRef('closed');
  const moveTo = (next) => () => {
    position.current = next;
  };

  const unlessSwiped = (onPress) => () => {
    if (position.current === 'closed') onPress();
    else if (position.current === 'open') swipeable.current.close();
  };

  // Screen readers reach the same actions through the row itself.
  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ label, icon, destructive, onPress }) => (
        <Tappable
          key={label}
          label={label}
          tabIndex={-1}
          onPress={() => {
            swipeable.current?.close();
            onPress();
          }}
          style={[styles.action, { backgroundColor: destructive ? palette.badFill : palette.band }]}
        >
          <Glyph name={icon} tone="onFill" />
          <AppText variant="badge" tone="onFill">
            {label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={moveTo('moving')}
      onSwipeableCloseStartDrag={moveTo('moving')}
      onSwipeableOpen={moveTo('open')}
      onSwipeableClose={moveTo('closed')}
    >
      {renderRow(unlessSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.tiny, paddingLeft: space.tiny },
  action: { width: 68, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
