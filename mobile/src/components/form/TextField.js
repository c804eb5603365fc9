import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { space, TOUCH } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import IconAction from '../IconAction';
import Notice from '../Notice';

// An outlined input with its error, or else its hint, underneath. `action` is an icon button
// inside it, and `spoken` a fuller label for screen readers.
export default function TextField({ name, label, spoken, hint, action, style, ...input }) {
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  return (
    <View style={[styles.field, style]}>
      <View>
        <TextInput
          ref={ref}
          mode="outlined"
          label={label}
          aria-label={spoken ?? label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          style={{ backgroundColor: palette.field }}
          contentStyle={[styles.input, action && styles.besideAction]}
          {...input}
        />
        {action && (
          <View style={styles.action}>
            <IconAction tone="muted" {...action} />
          </View>
        )}
      </View>
      <Notice message={error?.message} />
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tiny },
  input: { width: '100%' },
  besideAction: { paddingRight: TOUCH + space.tiny },
  action: { position: 'absolute', right: space.tiny, bottom: 2 },
});
