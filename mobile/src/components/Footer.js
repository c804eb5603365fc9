import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { space } from '../theme/sizes';
import { usePalette } from '../theme/themes';

// Pinned below the content, and clear of the home indicator even when it is empty.
export default function Footer({ children }) {
  const palette = usePalette();
  const bottom = useBottomInset();
  return (
    <View style={{ paddingBottom: bottom }}>
      {children ? (
        <View style={[styles.footer, { borderColor: palette.border }]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: space.page,
    paddingVertical: space.gap,
    gap: space.small,
  },
});
