import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// The second half of a double tap would land on whatever the first has put there: a dialog's
// backdrop, the Save button behind a sheet, the next row's bin. So the spot that was tapped is
// covered for a moment. The rest of the screen answers as usual.
const DOUBLE_TAP_MS = 350;
const REACH = 32;

let lastTouch = null;
let shield = null;
let timer;
let redraw;

function moveShield(spot) {
  shield = spot;
  redraw?.(spot);
}

// For a control that has just been pressed. A key leaves no spot to cover.
export function shieldLastTap() {
  if (!lastTouch) return;
  moveShield(lastTouch);
  lastTouch = null;
  clearTimeout(timer);
  timer = setTimeout(moveShield, DOUBLE_TAP_MS, null);
}

// Also takes a touch that a busy phone aimed before the shield was drawn.
function noteTouch({ nativeEvent: { pageX: x, pageY: y } }) {
  const isShielded = shield && Math.abs(x - shield.x) < REACH && Math.abs(y - shield.y) < REACH;
  lastTouch = isShielded ? null : { x, y };
  return Boolean(isShielded);
}

function Shield() {
  const [spot, setSpot] = useState(null);
  useEffect(() => {
    redraw = setSpot;
    return () => {
      clearTimeout(timer);
      lastTouch = shield = redraw = null;
    };
  }, []);
  return (
    spot && (
      <View
        collapsable={false}
        style={[styles.shield, { left: spot.x - REACH, top: spot.y - REACH }]}
      />
    )
  );
}

// Fills the window, around the whole app.
export default function TapShield({ children }) {
  return (
    <View onStartShouldSetResponderCapture={noteTouch} style={styles.window}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
