import { cached } from '@mlm/books/cache/cached';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { GROWING_INPUT, NEXT_KEY } from '../../services/keyboard';
import { paint } from '../../theme/paint';
import { space, TOUCH } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import IconAction from '../IconAction';
import Notice from '../Notice';
import NumberReading from './NumberReading';

// A form's inputs by name. The library's own setFocus waits a moment, and a quick key would go astray.
const inputsOf = cached(() => new Map());

const NUMBER_PADS = ['decimal', 'numeric'];

// An outlined input with its error, or else its hint, underneath. `action` is an icon button
// inside it, and `spoken` a fuller label for screen readers. The keyboard's Next goes to the field
// that is named `next`.
export default function TextField({ name, label, spoken, hint, action, next, style, ...input }) {
  const inputs = inputsOf(useFormContext().control);
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ name });
  return (
    <View style={[styles.field, style]}>
      <View>
        {/* Paper's own label measures itself, and so draws each field three times. */}
        <AppText
          aria-hidden
          variant="tiny"
          tone={error ? 'bad' : 'muted'}
          style={[styles.label, paint('backgroundColor', palette.field)]}
        >
          {label}
        </AppText>
        <TextInput
          ref={(node) => {
            inputs.set(name, node);
            ref(node);
          }}
          mode="outlined"
          dense
          aria-label={spoken ?? label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          style={{ backgroundColor: palette.field }}
          contentStyle={[
            styles.input,
            action && styles.besideAction,
            input.multiline && GROWING_INPUT,
          ]}
          {...(next && { ...NEXT_KEY, onSubmitEditing: () => inputs.get(next).focus() })}
          {...input}
        />
        {action && (
          <View style={styles.action}>
            <IconAction tone="muted" {...action} />
          </View>
        )}
      </View>
      <Notice message={error?.message} />
      {isDirty && !error && NUMBER_PADS.includes(input.inputMode) && <NumberReading text={value} />}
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
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: space.gap,
    marginBottom: -space.small,
    paddingHorizontal: space.tiny,
    borderRadius: space.tiny,
    pointerEvents: 'none',
  },
  input: { width: '100%', minHeight: TOUCH + 4 },
  besideAction: { paddingRight: TOUCH + space.tiny },
  action: { position: 'absolute', right: space.tiny, bottom: 2 },
});
