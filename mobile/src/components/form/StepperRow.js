import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layouts } from '../../theme/layouts';
import { space } from '../../theme/sizes';
import Notice from '../Notice';
import NumberReading from './NumberReading';
import Stepper from './Stepper';

// A Stepper beside what it counts, or below it if that is `long`, with its error underneath.
export default function StepperRow({ name, long, children, ...stepper }) {
  const controller = useController({ name });
  return (
    <View style={styles.field}>
      <View style={layouts.subjectAndControls}>
        <View style={[styles.subject, long && styles.long]}>{children}</View>
        <Stepper controller={controller} {...stepper} />
      </View>
      <NumberReading text={controller.field.value ?? ''} />
      <Notice message={controller.fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tiny },
  subject: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  long: { flexBasis: 220 },
});
