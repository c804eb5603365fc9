import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { paint } from '../theme/paint';
import { space } from '../theme/sizes';
import { usePalette } from '../theme/themes';

// Pinned below the content, and clear of the home indicator even when it is empty.
export default function Footer({ children }) {
  const edge = paint('borderColor', usePalette().border);
  const marginBottom = useBottomInset();
  return (
    <View style={[children ? styles.footer : null, edge, { marginBottom }]}>
      {children || null}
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
