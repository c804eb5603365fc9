import { StyleSheet, View } from 'react-native';
import { layouts } from '../theme/layouts';
import AppText from './AppText';

// A label and its value on one line. It shows nothing without a value.
export default function Fact({ label, value, strong, tone }) {
  if (!value) return null;
  return (
    <View style={layouts.labelAndValue} accessible aria-label={`${label}: ${value}`} role="group">
      <AppText
        variant={strong ? 'title' : 'small'}
        tone={strong ? 'text' : 'muted'}
        style={styles.part}
      >
        {label}
      </AppText>
      <AppText variant={strong ? 'section' : 'strong'} tone={tone} style={styles.part}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ part: { flexShrink: 1, minWidth: 0 } });
