import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { radius, space, textStyles, TOUCH } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import { paperControl } from './paperControl';

const MODES = { primary: 'contained', outlined: 'outlined', text: 'text' };

// Paper's own spinner has no label.
const spinner = ({ color }) => <ActivityIndicator aria-label="Working" color={color} />;

// `spoken` replaces the label for screen readers, where the label alone would not say enough.
function ActionButton({
  label,
  spoken,
  kind = 'outlined',
  destructive,
  narrow,
  busy,
  icon = busy ? spinner : undefined,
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
      icon={icon}
      mode={MODES[kind]}
      accessibilityLabel={spoken ?? label}
      style={[styles.button, narrow && styles.narrow, style]}
      contentStyle={styles.content}
      labelStyle={narrow ? styles.narrowLabel : !icon && styles.label}
      {...colors}
      {...props}
    >
      {label}
    </Button>
  );
}

export default paperControl(ActionButton);

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radius.round, maxWidth: '100%' },
  narrow: { minWidth: TOUCH },
  content: { minHeight: TOUCH },
  narrowLabel: { ...textStyles.control, marginHorizontal: space.tiny },
  label: { marginHorizontal: space.gap },
});
