import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { noteTouch, onShieldMoving, SHIELD_REACH } from '../services/taps';

function Shield() {
  const [spot, setSpot] = useState(null);
  useEffect(() => onShieldMoving(setSpot), []);
  return (
    spot && <View collapsable={false} style={[styles.shield, { left: spot.x, top: spot.y }]} />
  );
}

const takesTouch = ({ nativeEvent }) => noteTouch(nativeEvent.pageX, nativeEvent.pageY);

// Fills the window, and draws the shield of services/taps.js over the whole app.
export default function TapShield({ children }) {
  return (
    <View onStartShouldSetResponderCapture={takesTouch} style={styles.window}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  shield: {
    position: 'absolute',
    width: 2 * SHIELD_REACH,
    height: 2 * SHIELD_REACH,
    margin: -SHIELD_REACH,
    userSelect: 'none',
  },
});
