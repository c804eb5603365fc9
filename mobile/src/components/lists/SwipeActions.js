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
  const shift = new Animated.Value(0);
  let rest = 0;
  let moving = false;
  function settle(toValue) {
    rest = toValue;
    Animated.timing(shift, { toValue, duration: 150, useNativeDriver: false }).start(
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
      shift.setValue(Math.min(Math.max(rest + translationX, -width), 0)),
    )
    .onEnd(({ translationX }) =>
      settle(rest + translationX < -width / 3 && translationX < 0 ? -width : 0),
    );
  const unlessSwiped = (onPress) => () => moving || (rest === 0 ? onPress() : close());
  return { shift, gesture, close, unlessSwiped };
}

// `renderRow` is given a wrapper for its tap, since lifting a finger from a swipe is no tap, and
// neither is the touch that closes an open row. The actions are drawn only once a swipe begins.
export default function SwipeActions({ actions, renderRow }) {
  const palette = usePalette();
  const [shown, setShown] = useState(false);
  const width = actions.length * (ACTION_WIDTH + space.tiny);
  const { shift, gesture, close, unlessSwiped } = useMemo(
    () => createSwipe(width, setShown),
    [width],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {shown && (
          // Screen readers reach the same actions through the row itself.
          <View aria-hidden style={styles.actions}>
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
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: shift }] }}>
          {renderRow(unlessSwiped)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: space.tiny,
  },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
