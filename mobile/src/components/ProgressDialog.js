import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { space } from '../theme/sizes';
import AppText from './AppText';
import DialogFrame from './DialogFrame';

// Holds the screen while work that must not be interrupted runs. `share` goes from 0 to 1.
export default function ProgressDialog({ label, share }) {
  return (
    <DialogFrame title={label}>
      <View style={styles.content}>
        <AppText variant="section" role="heading" aria-level={2}>{`${label}…`}</AppText>
        <View>
          <ProgressBar aria-label={label} progress={share} />
        </View>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ content: { padding: space.large, gap: space.page } });
