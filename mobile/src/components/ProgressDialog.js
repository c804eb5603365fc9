import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import DialogFrame from './DialogFrame';

// Holds the screen while work that must not be interrupted runs. `share` goes from 0 to 1.
export default function ProgressDialog({ label, share }) {
  return (
    <DialogFrame
      title={`${label}…`}
      footer={
        <View>
          <ProgressBar aria-label={label} progress={share} />
        </View>
      }
    />
  );
}
