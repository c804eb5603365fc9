import { customerSearchFields } from '@mlm/books/records/types/customer';
import { joinParts } from '@mlm/books/text/format';
import { sortedByName } from '@mlm/books/text/search';
import RecordPicker from '../../components/form/RecordPicker';
import { useBooks } from '../../hooks/useBooks';
import CustomerFields, { CUSTOMER_FORM } from './CustomerFields';

const KIND = {
  type: 'customers',
  noun: 'customer',
  searchLabel: 'Search customers',
  fieldsOf: customerSearchFields,
  form: CUSTOMER_FORM,
  Fields: CustomerFields,
};

const rowOf = ({ phone, email }) => ({ subtitle: joinParts(phone, email) });

export default function CustomerPicker(props) {
  return (
    <RecordPicker
      kind={KIND}
      records={sortedByName(useBooks().customers)}
      rowOf={rowOf}
      {...props}
    />
  );
}
