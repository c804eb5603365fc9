import { StyleSheet } from 'react-native';
import { paint } from '../theme/paint';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AppText from './AppText';

// `tone` is good, warn, bad, info or neutral.
export default function Badge({ label, tone }) {
  const fill = paint('backgroundColor', usePalette()[`${tone}Fill`]);
  return (
    <AppText variant="badge" tone="onFill" style={[styles.badge, fill]}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.chip, paddingHorizontal: space.small, paddingVertical: 2 },
});
