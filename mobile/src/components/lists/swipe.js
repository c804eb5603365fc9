import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { space } from '../../theme/sizes';

const SLOP = 12;

// One gesture serves a whole list, since a handler for each row is slow to set up. A row is
// { width, show }: a swipe uncovers `width` points, and `show` is given how many are in view, as an
// animated value, or null once none are.
export function createSwipe() {
  let touched = null;
  // Only one row is open at a time, so that there is no doubt which one Delete is for.
  let open = null;

  function settle(row, toValue) {
    row.rest = toValue;
    Animated.timing(row.uncovered, { toValue, duration: 150, useNativeDriver: false }).start(
      ({ finished }) => {
        if (!finished) return;
        row.moving = false;
        if (toValue !== 0) return;
        row.show((shown) => (shown === row.uncovered ? null : shown));
        if (open === row) open = null;
      },
    );
  }
  const close = () => open && settle(open, 0);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    // The edge is left to the phone's own swipe back.
    .hitSlop({ left: -space.page })
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => {
      if (open?.show !== touched?.show) {
        close();
        open = touched && { rest: 0, uncovered: new Animated.Value(0) };
      }
      if (!open) return;
      Object.assign(open, touched, { moving: true });
      open.show(open.uncovered);
    })
    .onUpdate(({ translationX }) =>
      open?.uncovered.setValue(Math.max(Math.min(open.rest - translationX, open.width), 0)),
    )
    .onEnd(({ translationX }) => {
      if (!open) return;
      const opens = translationX < 0 && open.rest - translationX > open.width / 3;
      settle(open, opens ? open.width : 0);
    });

  return {
    gesture,
    // Notes the row under a finger, if any, and leaves the touch to others.
    touch(row) {
      touched = row;
      return false;
    },
    // Lifting a finger from a swipe is no tap, and neither is the touch that closes an open row.
    tap(show, onPress) {
      if (open?.show !== show) onPress();
      else if (!open.moving) close();
    },
    // Nor does a drag that closes a row press the action on which it began.
    choose(onPress) {
      if (!open?.rest) return;
      close();
      onPress();
    },
  };
}
