import { productName } from '@mlm/books/records/names';
import {
  ADJUSTMENT_REASONS,
  directionFor,
  withCostCopied,
} from '@mlm/books/records/types/adjustment';
import { StackActions } from '@react-navigation/native';
import AppText from '../../components/AppText';
import AmountField from '../../components/form/AmountField';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import PickerField from '../../components/form/PickerField';
import StepperRow from '../../components/form/StepperRow';
import ProductPicker from '../../components/lines/ProductPicker';
import RemovedProducts from '../../components/lines/RemovedProducts';
import StockChange from '../../components/lines/StockChange';
import LinkRow from '../../components/LinkRow';
import Panel from '../../components/Panel';
import { day, optionalAmount, text, whole } from '../../forms/formValues';
import { useFormScreen } from '../../forms/useFormScreen';
import { usePreview } from '../../forms/useTypedForm';
import { useBooks } from '../../hooks/useBooks';

const FORM = {
  fields: { date: day, qty: whole, unitCost: optionalAmount, note: text },
  blank: ({ today, productId }) => ({ productId, date: today, qty: 1, unitCost: 0 }),
  prepare: (draft) => ({ ...draft, direction: draft.direction ?? directionFor(draft.reason) }),
  toRecord: (draft, { books, saved }) => withCostCopied(books, draft, saved),
};

export default function AdjustmentFormScreen() {
  const editor = useFormScreen('adjustments', FORM);
  const books = useBooks();
  const record = usePreview(editor, ({ productId, reason, direction }) => ({
    productId,
    reason,
    direction,
  }));
  return (
    <FormScreen editor={editor}>
      <Panel>
        <PickerField
          name="productId"
          label="Product"
          placeholder="Choose"
          nameOf={(id) => productName(books, id)}
          Picker={ProductPicker}
        />
        <ChoiceField name="reason" label="Reason" options={ADJUSTMENT_REASONS} />
        {record.reason === 'count_correction' && !editor.saved && (
          <LinkRow
            icon="clipboard-check-outline"
            title="Count the shelf instead"
            detail="It works out the difference, and stays right if you enter a sale late."
            onPress={() =>
              editor.finish(StackActions.replace('CountForm', { productId: record.productId }))
            }
          />
        )}
        <ChoiceField
          segmented
          name="direction"
          implied={record.direction}
          label="Direction"
          options={{ in: 'Add to stock', out: 'Take from stock' }}
        />
        <StepperRow name="qty" label="quantity">
          <AppText>Quantity</AppText>
          {record.productId && <StockChange productId={record.productId} />}
        </StepperRow>
        {record.direction === 'in' &&
          editor.saved &&
          editor.saved.productId === record.productId && (
            <AmountField
              name="unitCost"
              label="Unit cost"
              hint="What each is worth in your stock."
            />
          )}
      </Panel>
      <RemovedProducts />
      <Panel>
        <DateField />
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
