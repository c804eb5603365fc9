import { CommonActions, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useLeaving } from './DiscardGuard';
import { useRecordForm } from './useRecordForm';

// Only a product is offered in place of a new record.
const openingProduct = ({ id }) =>
  CommonActions.navigate(
    'Tabs',
    { screen: 'Inventory', params: { screen: 'Product', params: { id }, initial: false } },
    { pop: true },
  );

// useRecordForm for a whole screen: the route names the record, and saving steps back, unless
// `submitAnd` is given something else to do.
export function useFormScreen(type, description) {
  const { params } = useRoute();
  const afterSave = useRef(null);
  const editor = useRecordForm(
    type,
    {
      id: params?.id,
      params,
      onSaved: () => afterSave.current(),
      onExisting: (twin) => finish(openingProduct(twin)),
    },
    description,
  );
  const { finish, finished } = useLeaving();
  function submitAnd(then) {
    afterSave.current = then;
    return editor.submit();
  }
  return { ...editor, finish, finished, submitAnd, submit: () => submitAnd(() => finish()) };
}
