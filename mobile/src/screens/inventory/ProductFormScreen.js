import FormScreen from '../../components/form/FormScreen';
import ProductFields, { PRODUCT_FORM } from '../../components/lines/ProductFields';
import Panel from '../../components/Panel';
import { useFormScreen } from '../../forms/useFormScreen';

export default function ProductFormScreen() {
  return (
    <FormScreen editor={useFormScreen('products', PRODUCT_FORM)}>
      <Panel>
        <ProductFields />
      </Panel>
    </FormScreen>
  );
}
