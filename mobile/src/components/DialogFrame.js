import { StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radius, space } from '../theme/sizes';
import { useModal } from './useModal';

// A box in the middle of the screen. Without `onClose`, nothing that she does dismisses it.
export default function DialogFrame({ title, onClose, children }) {
  return (
    <Dialog visible dismissable={Boolean(onClose)} onDismiss={onClose} style={styles.dialog}>
      <View {...useModal(title, () => onClose?.())} style={styles.body}>
        {children}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet, marginHorizontal: space.page, maxHeight: '85%' },
  body: { flexShrink: 1, marginTop: 0, outlineWidth: 0 },
});
