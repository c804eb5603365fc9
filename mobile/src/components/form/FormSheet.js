import { usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '../../context/FeedbackContext';
import { DISCARD_PROMPT } from '../../forms/DiscardGuard';
import Form from '../../forms/Form';
import { useIsChanged } from '../../forms/useTypedForm';
import ButtonRow from '../ButtonRow';
import Notice from '../Notice';
import Scroll from '../Scroll';
import Sheet from '../Sheet';

// A short form in a Sheet, for an `editor` from useTypedForm or useRecordForm. It asks before what
// she typed is lost, unless it only `chooses` what to show. `summary` stays above the buttons.
export default function FormSheet({
  editor,
  title,
  submitLabel,
  chooses,
  summary,
  onClose,
  children,
}) {
  const { ask } = useFeedback();
  const isChanged = useIsChanged(editor) && !chooses;
  const close = async () => (!isChanged || (await ask(DISCARD_PROMPT))) && onClose();
  // iOS's swipe back would take the screen, and this sheet with it.
  usePreventRemove(isChanged, close);
  return (
    <Form editor={editor}>
      <Sheet
        title={title}
        onClose={close}
        footer={
          <>
            <Notice message={editor.failure} />
            {summary}
            <ButtonRow
              buttons={[
                { label: 'Cancel', onPress: close },
                { label: submitLabel, kind: 'primary', onPress: editor.submit },
              ]}
            />
          </>
        }
      >
        <Scroll>{children}</Scroll>
      </Sheet>
    </Form>
  );
}
