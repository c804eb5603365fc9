import { refundOffered, taxOffered } from '@mlm/books/money/refunds';
import { productName } from '@mlm/books/records/names';
import { saleType } from '@mlm/books/records/types/sale';
import { formatDay } from '@mlm/books/text/days';
import { formatNumber } from '@mlm/books/text/format';
import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Fact from '../../components/Fact';
import AmountField from '../../components/form/AmountField';
import DateField from '../../components/form/DateField';
import FieldError from '../../components/form/FieldError';
import FoldedRows from '../../components/form/FoldedRows';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import StepperRow from '../../components/form/StepperRow';
import ToggleField from '../../components/form/ToggleField';
import Hint from '../../components/Hint';
import StockChange from '../../components/lines/StockChange';
import Panel from '../../components/Panel';
import { optionalAmount } from '../../forms/formValues';
import { useFollowedOffer } from '../../forms/useFollowedOffer';
import { useFormScreen } from '../../forms/useFormScreen';
import { usePreview } from '../../forms/useTypedForm';
import { useAmountFormat, useBooks, useCurrency } from '../../hooks/useBooks';
import { customerReturnForm } from './customerReturnDraft';

function ReturnedRow({ index, row, unreturned }) {
  const name = productName(useBooks(), row.productId);
  return (
    <>
      <StepperRow
        name={`rows.${index}.qty`}
        label={`returned: ${name}`}
        least={0}
        most={unreturned}
      >
        <AppText>{name}</AppText>
        <Hint variant="caption">{`${formatNumber(unreturned)} unreturned`}</Hint>
        <StockChange productId={row.productId} />
      </StepperRow>
      <FieldError name={`unreturned.${row.productId}`} />
      {row.qty > 0 && (
        <ToggleField
          name={`rows.${index}.restocked`}
          label="Back on the shelf"
          spoken={`Back on the shelf: ${name}`}
          hint="Untick it if it cannot be sold again."
        />
      )}
    </>
  );
}

function GoodsAndRefund({ editor, returnable }) {
  const currency = useCurrency();
  const format = useAmountFormat();
  const draft = usePreview(editor);
  const offer = refundOffered(returnable, editor.recordOf(draft).lines);
  const tax = taxOffered(offer, draft.amount);
  const take = (name, value = offer[name]) =>
    editor.form.setValue(name, optionalAmount.toText(value, currency), { shouldDirty: true });
  useFollowedOffer(draft.amount, offer.amount, () => take('amount'));
  useFollowedOffer(draft.tax, tax, () => take('tax', tax));
  const unreturned = new Map(returnable.items.map((item) => [item.productId, item.unreturned]));

  return (
    <>
      <Panel
        title="What came back"
        subtitle={
          draft.rows.length > 0
            ? 'Leave these at 0 to refund only money.'
            : 'Everything already has. You can still refund money.'
        }
      >
        <FoldedRows
          rows={draft.rows}
          noun="product"
          mustSee={(row) => row.qty > 0}
          renderRow={(row, index) => (
            <ReturnedRow
              key={row.id}
              index={index}
              row={row}
              unreturned={unreturned.get(row.productId)}
            />
          )}
        />
        <FieldError name="lines" />
      </Panel>
      <Panel tinted>
        <AmountField name="amount" label="Refund" hint="Without tax" />
        <AmountField name="tax" label="Tax refunded" />
        {offer.amount > 0 && (offer.amount !== draft.amount || offer.tax !== draft.tax) && (
          <ActionButton
            label={`Refund the price, ${format(offer.amount)}`}
            onPress={() => ['amount', 'tax'].forEach((name) => take(name))}
          />
        )}
      </Panel>
    </>
  );
}

function RefundTotal({ editor, sale }) {
  const format = useAmountFormat();
  const total = usePreview(editor, ({ amount, tax }) => amount + tax);
  return (
    <Fact
      strong
      label={sale.paid ? 'To give back' : 'Comes off what is owed'}
      value={format(total)}
    />
  );
}

export default function CustomerReturnForm({ returnable }) {
  const books = useBooks();
  const { sale } = returnable;
  const [form] = useState(() => customerReturnForm(returnable));
  const editor = useFormScreen('returns', form);

  const exchange = () =>
    editor.submitAnd(() =>
      editor.finish(StackActions.replace('SaleForm', { returnId: editor.preview().id })),
    );

  return (
    <FormScreen
      editor={editor}
      summary={<RefundTotal editor={editor} sale={sale} />}
      otherSave={!editor.saved && { label: 'Exchange', onPress: exchange }}
    >
      <Panel title={saleType.titleOf(books, sale)} subtitle={formatDay(sale.date)}>
        <DateField label="Return date" />
      </Panel>
      <GoodsAndRefund editor={editor} returnable={returnable} />
      <Panel>
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
