import { StyleSheet, View } from 'react-native';
import { space } from '../theme/sizes';
import ActionButton from './ActionButton';

// Buttons that share a line, and wrap when it is too narrow. Falsy entries are left out.
export default function ButtonRow({ buttons, narrow }) {
  return (
    <View style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <ActionButton key={button.label} narrow={narrow} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  button: { flexGrow: 1 },
});
