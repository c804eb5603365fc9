import { Pressable, StyleSheet, View } from 'react-native';
import { shielded } from '../services/taps';
import { TOUCH } from '../theme/sizes';
import { usePalette } from '../theme/themes';

// A browser presses a button with Space by itself, but not a radio or a checkbox.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  onPress();
};

// Any surface that can be tapped: large enough for a thumb, and shaded while pressed. It takes
// one half of a double tap, unless it `repeats`.
export default function Tappable({ label, repeats, onPress, style, children, ...props }) {
  const palette = usePalette();

  return (
    <Pressable
      onPress={repeats ? onPress : shielded(onPress)}
      onKeyDown={props.role && pressOnSpace(onPress)}
      role="button"
      aria-label={label}
      style={[styles.target, style]}
      {...props}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.shade, { backgroundColor: palette.pressed }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, overflow: 'hidden', userSelect: 'none' },
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
