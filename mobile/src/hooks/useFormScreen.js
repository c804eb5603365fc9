import { useRoute } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';
import { useRecordForm } from './useRecordForm';

// useRecordForm for a whole screen: the route names the record, and saving steps back.
export function useFormScreen(type, description) {
  const { id, preset } = useRoute().params ?? {};
  const editor = useRecordForm(type, { id, preset, onSaved: () => finish() }, description);
  const finish = useDiscardGuard(editor.form);
  return { ...editor, finish };
}
