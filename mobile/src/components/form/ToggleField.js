import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/sizes';
import AppText from '../AppText';
import Glyph from '../Glyph';
import Tappable from '../Tappable';

// The whole row is the target.
export default function ToggleField({ name, label, spoken, hint }) {
  const { value, onChange } = useController({ name }).field;
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      label={spoken ?? label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Glyph
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={value ? 'accent' : 'muted'}
      />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, borderRadius: radius.control },
  texts: { flex: 1 },
});
