import { useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import Glyph from '../Glyph';
import Tappable from '../Tappable';

const ACTION_WIDTH = 68;
const SLOP = 12;

// Only one row is open at a time, so that there is no doubt which one Delete is for.
let closeOpenRow = null;

// The swipe of one row, which uncovers `width` points. `show` is told whether any of them are in view.
function createSwipe(width, show) {
  const uncovered = new Animated.Value(0);
  let rest = 0;
  let moving = false;
  function settle(toValue) {
    rest = toValue;
    Animated.timing(uncovered, { toValue, duration: 150, useNativeDriver: false }).start(
      ({ finished }) => {
        if (!finished) return;
        moving = false;
        show(toValue !== 0);
      },
    );
  }
  const close = () => settle(0);
  const gesture = Gesture.Pan()
    .enabled(width > 0)
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => {
      if (closeOpenRow !== close) closeOpenRow?.();
      closeOpenRow = close;
      moving = true;
      show(true);
    })
    .onUpdate(({ translationX }) =>
      uncovered.setValue(Math.max(Math.min(rest - translationX, width), 0)),
    )
    .onEnd(({ translationX }) =>
      settle(rest - translationX > width / 3 && translationX < 0 ? width : 0),
    );
  const unlessSwiped = (onPress) => () => moving || (rest === 0 ? onPress() : close());
  return { uncovered, gesture, close, unlessSwiped };
}

// `renderRow` is given its style and a wrapper for its tap, since lifting a finger from a swipe is
// no tap, and neither is the touch that closes an open row. The actions push the row aside as they
// widen, so nothing is animated or drawn for them until a swipe begins.
export default function SwipeActions({ actions, renderRow }) {
  const palette = usePalette();
  const [shown, setShown] = useState(false);
  const width = actions.length * (ACTION_WIDTH + space.tiny);
  const { uncovered, gesture, close, unlessSwiped } = useMemo(
    () => createSwipe(width, setShown),
    [width],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {renderRow(styles.front, unlessSwiped)}
        {shown && (
          // Screen readers reach the same actions through the row itself.
          <Animated.View aria-hidden style={[styles.row, { width: uncovered }]}>
            {actions.map(({ label, icon, destructive, onPress }) => (
              <Tappable
                key={label}
                label={label}
                tabIndex={-1}
                onPress={() => {
                  close();
                  onPress();
                }}
                style={[
                  styles.action,
                  { backgroundColor: destructive ? palette.badFill : palette.band },
                ]}
              >
                <Glyph name={icon} tone="onFill" />
                <AppText variant="badge" tone="onFill">
                  {label}
                </AppText>
              </Tappable>
            ))}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', overflow: 'hidden' },
  front: { width: '100%' },
  action: {
    marginLeft: space.tiny,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
