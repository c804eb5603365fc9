import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';

// `tone` is good, warn, bad, info or neutral.
export default function Badge({ label, tone }) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${tone}Fill`] }]}>
      <AppText variant="badge" tone="onFill">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.chip, paddingHorizontal: space.small, paddingVertical: 2 },
});
