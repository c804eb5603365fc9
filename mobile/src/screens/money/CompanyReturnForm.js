import { costOfLines } from '@mlm/books/money/refunds';
import ActionButton from '../../components/ActionButton';
import AmountField from '../../components/form/AmountField';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import NoteField from '../../components/form/NoteField';
import LineEditor from '../../components/lines/LineEditor';
import RemovedProducts from '../../components/lines/RemovedProducts';
import Panel from '../../components/Panel';
import { amount, day, optionalAmount, text, whole } from '../../forms/formValues';
import { useFollowedOffer } from '../../forms/useFollowedOffer';
import { useFormScreen } from '../../forms/useFormScreen';
import { usePreview } from '../../forms/useTypedForm';
import { useAmountFormat, useBooks } from '../../hooks/useBooks';

const FORM = {
  fields: {
    date: day,
    amount: optionalAmount,
    tax: optionalAmount,
    note: text,
    lines: [{ qty: whole }],
  },
  blank: ({ today }) => ({ kind: 'company', date: today }),
};

const NO_PRICES = [];

// What the products cost her, as one tap for the credit. Once taken, it follows them.
function CreditOffer({ editor }) {
  const books = useBooks();
  const format = useAmountFormat();
  const draft = usePreview(editor);
  const cost = costOfLines(books, draft.lines);
  const take = () =>
    editor.form.setValue('amount', amount.toText(cost, books.settings.currency), {
      shouldDirty: true,
    });
  useFollowedOffer(draft.amount, cost, take, draft.amount > 0);
  return (
    cost > 0 &&
    cost !== draft.amount && (
      <ActionButton label={`Credit ${format(cost)} at cost`} onPress={take} />
    )
  );
}

export default function CompanyReturnForm() {
  const editor = useFormScreen('returns', FORM);
  return (
    <FormScreen editor={editor} title="Return to company">
      <Panel>
        <DateField />
      </Panel>
      <LineEditor prices={NO_PRICES} />
      <RemovedProducts />
      <Panel tinted>
        <AmountField
          name="amount"
          label="Credit"
          hint="Without tax. It comes off your cost of goods."
        />
        <CreditOffer editor={editor} />
        <AmountField name="tax" label="Sales tax credited" />
      </Panel>
      <Panel>
        <NoteField />
      </Panel>
    </FormScreen>
  );
}
