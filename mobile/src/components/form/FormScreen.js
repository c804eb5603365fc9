import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { recordActionsOf, useRecordActions } from '../../hooks/useRecordActions';
import ButtonRow from '../ButtonRow';
import Screen from '../Screen';
import Scroll from '../Scroll';
import FormStatus from './FormStatus';

// The frame of a record's form, for an `editor` from useFormScreen.
export default function FormScreen({ editor, title, saveLabel, children }) {
  const navigation = useNavigation();
  const actions = useRecordActions();
  const { type, saved } = editor;
  const noun = editor.label?.toLowerCase();
  const deletion =
    saved && recordActionsOf(actions, type, saved).find((action) => action.destructive);

  return (
    <FormProvider {...editor.form}>
      <Screen
        title={title ?? `${saved ? 'Edit' : 'New'} ${noun}`}
        actions={[
          deletion && {
            icon: deletion.icon,
            label: deletion.label,
            onPress: async () => (await deletion.onPress()) && editor.finish(),
          },
        ]}
        footer={
          <>
            <FormStatus editor={editor} />
            <ButtonRow
              buttons={[
                { label: 'Cancel', onPress: () => navigation.goBack() },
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
    </FormProvider>
  );
}
