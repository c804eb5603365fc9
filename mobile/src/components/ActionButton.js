import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { radius, space, textStyles, TOUCH } from '../theme/sizes';
import { usePalette } from '../theme/themes';

const MODES = { primary: 'contained', outlined: 'outlined', text: 'text' };

// `spoken` replaces the label for screen readers, where the label alone would not say enough.
export default function ActionButton({
  label,
  spoken,
  kind = 'outlined',
  destructive,
  narrow,
  onPress,
  style,
  ...props
}) {
  const palette = usePalette();
  const colors =
    kind === 'primary'
      ? { buttonColor: destructive ? palette.badFill : palette.band, textColor: palette.onFill }
      : { textColor: destructive ? palette.bad : palette.accent };
  return (
    <Button
      mode={MODES[kind]}
      accessibilityLabel={spoken ?? label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={narrow ? styles.narrowLabel : !props.icon && styles.label}
      {...colors}
      {...props}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.round, maxWidth: '100%' },
  content: { minHeight: TOUCH },
  narrowLabel: { ...textStyles.control, marginHorizontal: space.tiny },
  label: { marginHorizontal: space.gap },
});
