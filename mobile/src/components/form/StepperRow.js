import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layouts } from '../../theme/layouts';
import { space } from '../../theme/sizes';
import FieldError from './FieldError';
import NumberReading from './NumberReading';
import Stepper from './Stepper';

// A Stepper beside what it counts, or below it if that is `long`, with its error underneath.
export default function StepperRow({ long, children, ...stepper }) {
  return (
    <View style={styles.field}>
      <View style={layouts.subjectAndControls}>
        <View style={[styles.subject, long && styles.long]}>{children}</View>
        <Stepper {...stepper} />
      </View>
      <NumberReading text={useWatch({ name: stepper.name }) ?? ''} />
      <FieldError name={stepper.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tiny },
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  long: { flexBasis: 220 },
});
