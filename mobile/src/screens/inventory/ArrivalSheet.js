import { cached } from '@mlm/books/cache/cached';
import { describeLines, productName } from '@mlm/books/records/names';
import { arrivalProblems, receiving, stillToCome } from '@mlm/books/stock/arrivals';
import { formatNumber } from '@mlm/books/text/format';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import AppText from '../../components/AppText';
import DateField from '../../components/form/DateField';
import FieldError from '../../components/form/FieldError';
import FoldedRows from '../../components/form/FoldedRows';
import FormSheet from '../../components/form/FormSheet';
import StepperRow from '../../components/form/StepperRow';
import Hint from '../../components/Hint';
import StockChange from '../../components/lines/StockChange';
import Notice from '../../components/Notice';
import { day, draftOf, optionalWhole } from '../../forms/formValues';
import { rowOfLine } from '../../forms/problemFields';
import { useActionForm } from '../../forms/useActionForm';
import { useBooks } from '../../hooks/useBooks';
import { useToday } from '../../hooks/useToday';
import { newRecordStamp } from '../../services/ids';

const FIELDS = { receivedDate: day, lines: [{ qty: optionalWhole }] };

const arrivedIn = (draft) => draft.lines.map(({ qty }) => qty);

// Nothing is said of a quantity that cannot be read, which a preview would take for 0.
function StillToCome({ order }) {
  const books = useBooks();
  const draft = draftOf(FIELDS, { lines: useWatch({ name: 'lines' }) });
  const rest = stillToCome(order, arrivedIn(draft));
  return (
    <Notice
      tone="accent"
      message={
        rest.length > 0 &&
        `${describeLines(books, rest)} will stay on order, as an order of its own.`
      }
    />
  );
}

// Marks an order received. Every line has arrived, unless she lowers it.
export default function ArrivalSheet({ order: current, onClose }) {
  const books = useBooks();
  const today = useToday();
  const [{ order, stampOf }] = useState(() => ({
    order: current,
    stampOf: cached(newRecordStamp),
  }));
  const form = useActionForm({
    fields: FIELDS,
    initial: { receivedDate: today, lines: order.lines },
    toAction: (draft) =>
      receiving(
        order,
        { date: draft.receivedDate, at: new Date().toISOString(), arrived: arrivedIn(draft) },
        stampOf,
      ),
    fieldOf({ field = '' }, { lines }) {
      const [name, index] = field.split('.');
      if (name !== 'lines') return field;
      return index ? `lines.${rowOfLine(lines, index, ({ qty }) => qty !== 0)}.qty` : null;
    },
    problemsOf: (draft) => arrivalProblems(order, arrivedIn(draft)),
    done: 'Order received',
    onDone: onClose,
  });
  const editor = { ...form, type: 'orders', recordOf: (draft) => form.toAction(draft)[0].record };

  return (
    <FormSheet
      editor={editor}
      title="What arrived, and when?"
      submitLabel="Confirm receipt"
      summary={<StillToCome order={order} />}
      onClose={onClose}
    >
      <DateField
        name="receivedDate"
        label="Received date"
        hint="Its products and its cost count from this day."
      />
      <FoldedRows
        rows={order.lines}
        noun="line"
        renderRow={({ id, productId, qty }, index) => (
          <StepperRow
            key={id}
            name={`lines.${index}.qty`}
            label={`arrived: ${productName(books, productId)}`}
            least={0}
            most={qty}
          >
            <AppText>{productName(books, productId)}</AppText>
            <Hint variant="caption">{`${formatNumber(qty)} ordered`}</Hint>
            <StockChange productId={productId} />
          </StepperRow>
        )}
      />
      <FieldError name="lines" />
    </FormSheet>
  );
}
