import { useIsFocused } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModal } from '../hooks/useModal';
import { shielded } from '../services/taps';
import { radius, space } from '../theme/sizes';
import { usePalette } from '../theme/themes';
import AboveKeyboard from './AboveKeyboard';
import AppText from './AppText';
import Footer from './Footer';
import IconAction from './IconAction';

// A panel that rises over the screen. Render it inside a Portal, together with any state that
// its fields hold: a field fed from outside the Portal lags a render behind the typing.
export default function Sheet({ title, onClose, tall, raised, footer, children }) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { dialog, heading } = useModal(title, onClose, useIsFocused());

  return (
    <AboveKeyboard hasFooter style={[styles.cover, { backgroundColor: palette.backdrop }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={shielded(onClose)}
        style={[styles.backdrop, { minHeight: top + space.large }]}
      />
      <View
        {...dialog}
        style={[
          styles.sheet,
          tall && styles.tall,
          {
            backgroundColor: raised ? palette.sheet : palette.background,
            borderColor: palette.border,
          },
        ]}
      >
        <View style={styles.heading}>
          <AppText {...heading} style={styles.title} />
          <IconAction icon="close" label="Close" tone="muted" onPress={() => onClose()} />
        </View>
        {children}
        <Footer>{footer}</Footer>
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    outlineWidth: 0,
  },
  tall: { height: '100%' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.page,
    paddingRight: space.small,
    paddingTop: space.small,
  },
  title: { flex: 1 },
});
