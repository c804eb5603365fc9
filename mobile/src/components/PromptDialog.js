import AppText from './AppText';
import ButtonRow from './ButtonRow';
import DialogFrame from './DialogFrame';
import Notice from './Notice';

const Details = ({ lines }) =>
  lines?.length > 0 && <AppText variant="strong">{lines.join('\n')}</AppText>;

// Shows a prompt of the form that FeedbackContext describes. Its warning comes first, so that a
// long list cannot push it out of view.
export default function PromptDialog({ prompt }) {
  const { title, message, details, warning, confirmLabel, cancelLabel, destructive, answer } =
    prompt;
  return (
    <DialogFrame
      title={title}
      onClose={() => answer(false)}
      footer={
        <ButtonRow
          buttons={[
            cancelLabel && { label: cancelLabel, onPress: () => answer(false) },
            { label: confirmLabel, kind: 'primary', destructive, onPress: () => answer(true) },
          ]}
        />
      }
    >
      <Notice message={warning?.title} />
      <Details lines={warning?.details} />
      {message ? <AppText variant="small">{message}</AppText> : null}
      <Details lines={details} />
    </DialogFrame>
  );
}
