import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useModal } from '../hooks/useModal';
import { radius, space } from '../theme/sizes';
import AppText from './AppText';
import Scroll from './Scroll';

// On iOS, Paper would take a percentage as a share of the dialog's own height.
const MOST_OF_WINDOW = 0.85;

// A box in the middle of the screen, whose title and `children` scroll above its `footer`. Without
// `onClose`, nothing that she does dismisses it.
export default function DialogFrame({ title, onClose, footer, children }) {
  const { dialog, heading } = useModal(title, () => onClose?.());
  const maxHeight = MOST_OF_WINDOW * useWindowDimensions().height;
  return (
    <Dialog
      visible
      dismissable={Boolean(onClose)}
      onDismiss={onClose}
      style={[styles.dialog, { maxHeight }]}
    >
      <View {...dialog} style={styles.body}>
        <Scroll contentStyle={styles.content}>
          <AppText {...heading} />
          {children}
        </Scroll>
        <View style={styles.footer}>{footer}</View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet, marginHorizontal: space.page },
  content: { padding: space.large, paddingBottom: space.gap },
  footer: { padding: space.large, paddingTop: space.small },
  body: { flexShrink: 1, marginTop: 0, outlineWidth: 0 },
});
