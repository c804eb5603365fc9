import { memo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/sizes';
import AppText from '../AppText';
import Notice from '../Notice';
import Pills from '../Pills';
import Segments from '../Segments';

// Pills under their label, or with `segmented` one bar whose choices speak for themselves.
// `implied` stands chosen until she chooses for herself.
function ChoiceField({ name, label, options, segmented, implied, onChosen }) {
  const { field, fieldState } = useController({ name });
  const Choices = segmented ? Segments : Pills;
  return (
    <View style={styles.field}>
      {!segmented && (
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      )}
      <Choices
        label={label}
        options={options}
        value={field.value ?? implied}
        onChange={(option) => {
          field.onChange(option);
          onChosen?.(option);
        }}
      />
      <Notice message={fieldState.error?.message} />
    </View>
  );
}

export default memo(ChoiceField);

const styles = StyleSheet.create({ field: { gap: space.tiny } });
