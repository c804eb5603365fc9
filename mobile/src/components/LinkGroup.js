import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';

export default function LinkGroup({ title, children }) {
  const palette = usePalette();
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="strong" tone="muted" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      <View style={[styles.rows, { backgroundColor: palette.card }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.small },
  rows: { borderRadius: radius.card },
});
