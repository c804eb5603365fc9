import * as parts from '@mlm/books/records/schemaParts';
import * as z from 'zod';
import DateField from '../../components/form/DateField';
import FormSheet from '../../components/form/FormSheet';
import { day } from '../../forms/formValues';
import { useTypedForm } from '../../forms/useTypedForm';

const schema = parts.withRules(z.object({ from: parts.day, to: parts.day }), ({ from, to }) => ({
  to: to < from && 'The last day cannot be before the first',
}));

export default function CustomPeriodSheet({ period, onChoose, onClose }) {
  const editor = useTypedForm({
    fields: { from: day, to: day },
    initial: period,
    schema,
    onSubmit: (days) => {
      onChoose(days);
      onClose();
    },
  });
  return (
    <FormSheet chooses editor={editor} title="Custom period" submitLabel="Show" onClose={onClose}>
      <DateField anyYear name="from" label="From" />
      <DateField anyYear name="to" label="To" />
    </FormSheet>
  );
}
