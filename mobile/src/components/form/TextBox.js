import { cached } from '@mlm/books/cache/cached';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useEditor } from '../../forms/Form';
import { GROWING_INPUT, NEXT_KEY } from '../../services/keyboard';
import { paint } from '../../theme/paint';
import { space, textStyles, TOUCH } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import AppText from '../AppText';
import Hint from '../Hint';
import IconAction from '../IconAction';
import Notice from '../Notice';
import NumberReading from './NumberReading';

// A form's inputs by name. The library's own setFocus waits a moment, and a quick key would go astray.
const inputsOf = cached(() => new Map());

const NUMBER_PADS = ['decimal', 'numeric'];

// An outlined input with its error, or else its hint, underneath, for a `controller` from
// useController. `action` is an icon button inside it, and `spoken` a fuller label for screen
// readers. The keyboard's Next goes to the field that is named `next`.
export default function TextBox({
  controller,
  label,
  spoken,
  hint,
  action,
  next,
  style,
  ...input
}) {
  const inputs = inputsOf(useEditor());
  const palette = usePalette();
  const {
    field: { name, ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = controller;
  const box = (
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
      contentStyle={[styles.input, action && styles.besideAction, input.multiline && GROWING_INPUT]}
      {...(next && { ...NEXT_KEY, onSubmitEditing: () => inputs.get(next).focus() })}
      {...input}
    />
  );
  return (
    <View style={[styles.field, style]}>
      {/* Paper's own label measures itself, and so draws each field three times. */}
      <AppText
        aria-hidden
        variant="tiny"
        tone={error ? 'bad' : 'muted'}
        style={[styles.label, paint('backgroundColor', palette.field)]}
      >
        {label}
      </AppText>
      {action ? (
        <View>
          {box}
          <IconAction tone="muted" style={styles.action} {...action} />
        </View>
      ) : (
        box
      )}
      {error && <Notice message={error.message} />}
      {isDirty && !error && NUMBER_PADS.includes(input.inputMode) && <NumberReading text={value} />}
      {hint && !error ? <Hint variant="caption">{hint}</Hint> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tiny },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: space.gap,
    marginBottom: -(space.tiny + textStyles.tiny.lineHeight / 2),
    paddingHorizontal: space.tiny,
    borderRadius: space.tiny,
    pointerEvents: 'none',
  },
  input: { width: '100%', minHeight: TOUCH + 4 },
  besideAction: { paddingRight: TOUCH + space.tiny },
  action: { position: 'absolute', right: space.tiny, bottom: 2 },
});
