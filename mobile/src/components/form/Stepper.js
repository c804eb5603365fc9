import { MAX_QUANTITY } from '@mlm/books/records/limits';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { whole } from '../../forms/formValues';
import { SELECT_ON_FOCUS } from '../../services/keyboard';
import { paint } from '../../theme/paint';
import { radius, textStyles, TOUCH } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import IconAction from '../IconAction';

const DIGIT_WIDTH = 11;

// A quantity that can be stepped or typed. At its least, minus becomes `remove`, if given.
export default function Stepper({ controller, label, least = 1, most = MAX_QUANTITY, remove }) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value = '', onChange, onBlur },
    fieldState: { error },
  } = controller;
  const typed = whole.fromText(value);
  const count = typeof typed === 'number' ? typed : 0;
  const width = Math.max(TOUCH, (Math.min(value.length, 7) + 1) * DIGIT_WIDTH * fontScale);

  return (
    <View
      style={[
        styles.stepper,
        paint('backgroundColor', palette.field),
        paint('borderColor', error ? palette.bad : palette.outline),
      ]}
    >
      {remove && count <= least ? (
        <IconAction icon="trash-can-outline" tone="muted" {...remove} />
      ) : (
        <IconAction
          icon="minus"
          // The tap that turns it into the bin must not go on to remove the line.
          repeats={!remove || count - 1 > least}
          label={`Decrease ${label}`}
          disabled={count <= least}
          onPress={() => onChange(String(count - 1))}
        />
      )}
      <TextInput
        ref={ref}
        aria-label={label[0].toUpperCase() + label.slice(1)}
        aria-invalid={Boolean(error)}
        inputMode="numeric"
        {...SELECT_ON_FOCUS}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={[styles.input, paint('color', palette.text), { width }]}
      />
      <IconAction
        icon="plus"
        repeats
        label={`Increase ${label}`}
        disabled={count >= most}
        onPress={() => onChange(String(count + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
  input: {
    ...textStyles.title,
    lineHeight: undefined,
    minHeight: TOUCH,
    padding: 0,
    textAlign: 'center',
  },
});
