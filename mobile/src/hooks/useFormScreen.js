import { StackActions, useRoute } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';
import { useRecordForm } from './useRecordForm';

// useRecordForm for a whole screen: the route names the record, and saving steps back.
export function useFormScreen(type, description) {
  const { id, preset } = useRoute().params ?? {};
  const onExisting = (record) => finish(StackActions.replace('Product', { id: record.id }));
  const editor = useRecordForm(
    type,
    { id, preset, onSaved: () => finish(), onExisting },
    description,
  );
  const finish = useDiscardGuard(editor.form);
  return { ...editor, finish };
}
