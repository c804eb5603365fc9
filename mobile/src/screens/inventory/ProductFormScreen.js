import { saving } from '@mlm/books/records/actions';
import { openingCount } from '@mlm/books/stock/counts';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import ActionButton from '../../components/ActionButton';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import ProductFields, { PRODUCT_FORM } from '../../components/lines/ProductFields';
import Panel from '../../components/Panel';
import { optionalWhole } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';
import { newId, newRecordStamp } from '../../services/ids';
import { NEXT_KEY } from '../../services/keyboard';

// A new product may come with the stock that she already has, which is saved as an opening count.
const NEW_PRODUCT_FORM = {
  ...PRODUCT_FORM,
  fields: { ...PRODUCT_FORM.fields, onHand: optionalWhole },
  blank: (start) => ({
    ...PRODUCT_FORM.blank(start),
    count: { ...newRecordStamp(), lineId: newId(), date: start.today },
  }),
  toAction: ({ onHand, count, ...product }) => [
    saving('products', product),
    ...(onHand === 0 ? [] : [saving('counts', openingCount(product, onHand, count))]),
  ],
  // The count repeats the product's cost, and any fault in it.
  fieldOf: ({ type, field }) =>
    type === 'counts' ? (field?.endsWith('counted') ? 'onHand' : null) : field,
};

function ProductForm({ isAnother, onAnother }) {
  const isNew = !useRoute().params?.id;
  const editor = useFormScreen('products', isNew ? NEW_PRODUCT_FORM : PRODUCT_FORM);
  const saveAndAdd = () => editor.submitAnd(onAnother);
  return (
    <FormScreen
      editor={editor}
      summary={
        isNew && <ActionButton kind="text" label="Save and add another" onPress={saveAndAdd} />
      }
    >
      <Panel>
        <ProductFields autoFocus={isAnother} next={isNew && 'onHand'} />
        {isNew && (
          <TextField
            name="onHand"
            label="On hand now"
            inputMode="numeric"
            hint="What you already have, valued at its cost. Leave it empty for stock that you enter as an order."
            {...NEXT_KEY}
            onSubmitEditing={saveAndAdd}
          />
        )}
      </Panel>
    </FormScreen>
  );
}

export default function ProductFormScreen() {
  const [saved, setSaved] = useState(0);
  return <ProductForm key={saved} isAnother={saved > 0} onAnother={() => setSaved(saved + 1)} />;
}
