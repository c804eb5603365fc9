import { receivedOn } from '@mlm/books/records/types/order';
import DateField from '../../components/form/DateField';
import FormSheet from '../../components/form/FormSheet';
import { day } from '../../forms/formValues';
import { useRecordForm } from '../../forms/useRecordForm';
import { useToday } from '../../hooks/useToday';

export default function ArrivalSheet({ order, onClose }) {
  const today = useToday();
  const editor = useRecordForm(
    'orders',
    { id: order.id, onSaved: onClose },
    { fields: { receivedDate: day }, toDraft: (saved) => receivedOn(saved, today) },
  );
  return (
    <FormSheet
      editor={editor}
      title="When did it arrive?"
      submitLabel="Confirm receipt"
      onClose={onClose}
    >
      <DateField
        name="receivedDate"
        label="Received date"
        hint="Its products and its cost count from this day."
      />
    </FormSheet>
  );
}
