import { CommonActions, useRoute } from '@react-navigation/native';
import { useDiscardGuard } from './useDiscardGuard';
import { useRecordForm } from './useRecordForm';

// Only a product is offered in place of a new record.
const openingProduct = ({ id }) =>
  CommonActions.navigate(
    'Tabs',
    { screen: 'Inventory', params: { screen: 'Product', params: { id }, initial: false } },
    { pop: true },
  );

// useRecordForm for a whole screen: the route names the record, and saving steps back.
export function useFormScreen(type, description) {
  const { params } = useRoute();
  const editor = useRecordForm(
    type,
    {
      id: params?.id,
      params,
      onSaved: () => finish(),
      onExisting: (twin) => finish(openingProduct(twin)),
    },
    description,
  );
  const finish = useDiscardGuard(editor.form);
  return { ...editor, finish };
}
