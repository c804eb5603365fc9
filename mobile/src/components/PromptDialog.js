import { StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radius, space } from '../theme/sizes';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Notice from './Notice';
import Scroll from './Scroll';
import { useModal } from './useModal';

const Details = ({ lines }) =>
  lines?.length > 0 && <AppText variant="strong">{lines.join('\n')}</AppText>;

// Shows a prompt of the form that FeedbackContext describes. Its warning comes first, so that a
// long list cannot push it out of view.
export default function PromptDialog({ prompt }) {
  const { title, message, details, warning, confirmLabel, cancelLabel, destructive, answer } =
    prompt;
  return (
    <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
      <View {...useModal(title, () => answer(false))} style={styles.body}>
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
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet, marginHorizontal: space.page, maxHeight: '85%' },
  body: { flexShrink: 1, marginTop: 0, outlineWidth: 0 },
  content: { padding: space.large, paddingBottom: space.gap },
  buttons: { padding: space.large, paddingTop: space.small },
});
