import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import Glyph from '../Glyph';
import Tappable from '../Tappable';

// Only one row is open at a time, so that there is no doubt which one Delete is for.
let lastOpened = null;

// `renderRow` is given a wrapper for its tap, since lifting a finger from a swipe is no tap, and
// neither is the touch that closes an open row.
export default function SwipeActions({ actions, renderRow }) {
  const palette = usePalette();
  const swipeable = useRef(null);
  const closed = useRef(true);

  function startOpening() {
    if (lastOpened !== swipeable) lastOpened?.current?.close();
    lastOpened = swipeable;
    closed.current = false;
  }

  const unlessSwiped = (onPress) => () => closed.current && onPress();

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
      onSwipeableOpenStartDrag={startOpening}
      onSwipeableClose={() => {
        closed.current = true;
      }}
    >
      {renderRow(unlessSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.tiny, paddingLeft: space.tiny },
  action: { width: 68, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
});
