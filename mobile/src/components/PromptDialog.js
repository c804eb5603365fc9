import { StyleSheet, View } from 'react-native';
import { space } from '../theme/sizes';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import DialogFrame from './DialogFrame';
import Notice from './Notice';
import Scroll from './Scroll';

const Details = ({ lines }) =>
  lines?.length > 0 && <AppText variant="strong">{lines.join('\n')}</AppText>;

// Shows a prompt of the form that FeedbackContext describes. Its warning comes first, so that a
// long list cannot push it out of view.
export default function PromptDialog({ prompt }) {
  const { title, message, details, warning, confirmLabel, cancelLabel, destructive, answer } =
    prompt;
  return (
    <DialogFrame title={title} onClose={() => answer(false)}>
      <Scroll contentStyle={styles.content}>
        <AppText variant="section" role="heading" aria-level={2}>
          {title}
        </AppText>
        <Notice message={warning?.title} />
        <Details lines={warning?.details} />
        {message ? <AppText variant="small">{message}</AppText> : null}
        <Details lines={details} />
      </Scroll>
      <View style={styles.buttons}>
        <ButtonRow
          buttons={[
            cancelLabel && { label: cancelLabel, onPress: () => answer(false) },
            { label: confirmLabel, kind: 'primary', destructive, onPress: () => answer(true) },
          ]}
        />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.large, paddingBottom: space.gap },
  buttons: { padding: space.large, paddingTop: space.small },
});
