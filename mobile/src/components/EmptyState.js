import { StyleSheet, View } from 'react-native';
import { iconSize, space } from '../theme/sizes';
import AppText from './AppText';
import Glyph from './Glyph';
import Hint from './Hint';

export default function EmptyState({ icon, title, message, compact }) {
  return (
    <View style={[styles.empty, compact && styles.compact]}>
      {icon && !compact && <Glyph name={icon} size={iconSize.empty} tone="accent" />}
      <AppText variant="section" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </AppText>
      <Hint style={styles.centred}>{message}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.small, padding: space.large },
  compact: { paddingTop: space.small },
  centred: { textAlign: 'center', maxWidth: '100%' },
});
