import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import Glyph from '../Glyph';
import IconAction from '../IconAction';
import Notice from '../Notice';
import Tappable from '../Tappable';

// A field that holds a record's id, chosen in `Picker`. With `clearLabel` it may be emptied.
export default function PickerField({ name, label, placeholder, nameOf, Picker, clearLabel }) {
  const palette = usePalette();
  const { field, fieldState } = useController({ name });
  const [picking, setPicking] = useState(false);
  const shown = field.value ? nameOf(field.value) : placeholder;
  const borderColor = fieldState.error ? palette.bad : palette.outline;

  return (
    <View style={styles.field}>
      <View style={[styles.box, { backgroundColor: palette.field, borderColor }]}>
        <Tappable
          label={`${label}: ${shown}`}
          onPress={() => setPicking(true)}
          style={styles.opener}
        >
          <View style={styles.texts}>
            <AppText variant="tiny" tone="muted">
              {label}
            </AppText>
            <AppText tone={field.value ? 'text' : 'muted'}>{shown}</AppText>
          </View>
          <Glyph name="menu-down" />
        </Tappable>
        {clearLabel && field.value ? (
          <IconAction
            icon="close"
            label={clearLabel}
            tone="muted"
            onPress={() => field.onChange('')}
          />
        ) : null}
      </View>
      <Notice message={fieldState.error?.message} />
      {picking && (
        <Portal>
          <Picker
            onPick={(record) => field.onChange(record.id)}
            onClose={() => setPicking(false)}
          />
        </Portal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tiny },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.page,
    paddingRight: space.gap,
    paddingVertical: space.tiny + 2,
  },
  texts: { flex: 1 },
});
