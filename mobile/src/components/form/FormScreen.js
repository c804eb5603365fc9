import { canDelete } from '@mlm/books/records/recordTypes';
import { useNavigation } from '@react-navigation/native';
import { DiscardGuard } from '../../forms/DiscardGuard';
import Form from '../../forms/Form';
import { useRecordActions } from '../../hooks/useRecordActions';
import ButtonRow from '../ButtonRow';
import Screen from '../Screen';
import Scroll from '../Scroll';
import FormStatus from './FormStatus';

// The frame of a record's form, for an `editor` from useFormScreen. `summary` stays in view above
// the buttons, and `otherSave` is a second way to save.
export default function FormScreen({ editor, title, saveLabel, summary, otherSave, children }) {
  const navigation = useNavigation();
  const actions = useRecordActions();
  const { type, saved } = editor;
  const noun = editor.label?.toLowerCase();

  const remove = async () =>
    (await actions.remove(type, saved, { unsaved: editor.isChanged() })) && editor.finish();
  return (
    <Form editor={editor}>
      <DiscardGuard editor={editor} />
      <Screen
        title={title ?? `${saved ? 'Edit' : 'New'} ${noun}`}
        actions={[
          saved && canDelete(type, saved) && { icon: 'delete', label: 'Delete', onPress: remove },
        ]}
        footer={
          <>
            <FormStatus editor={editor} />
            {summary}
            <ButtonRow
              buttons={[
                { label: 'Cancel', onPress: () => navigation.goBack() },
                otherSave,
                {
                  label: saveLabel ?? `Save ${noun.split(' ').at(-1)}`,
                  kind: 'primary',
                  onPress: editor.submit,
                },
              ]}
            />
          </>
        }
      >
        <Scroll>{children}</Scroll>
      </Screen>
    </Form>
  );
}
