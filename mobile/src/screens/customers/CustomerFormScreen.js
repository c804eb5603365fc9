import FormScreen from '../../components/form/FormScreen';
import Panel from '../../components/Panel';
import { useFormScreen } from '../../forms/useFormScreen';
import CustomerFields, { CUSTOMER_FORM } from './CustomerFields';

export default function CustomerFormScreen() {
  return (
    <FormScreen editor={useFormScreen('customers', CUSTOMER_FORM)}>
      <Panel>
        <CustomerFields />
      </Panel>
    </FormScreen>
  );
}
