import { View } from 'react-native';
import { usePreview } from '../../forms/useTypedForm';
import { useAmountFormat } from '../../hooks/useBooks';
import Fact from '../Fact';

// An order's or a sale's total as the form stands, and with its tax if it has any.
export default function LiveTotal({ editor, totalOf, totalWithTaxOf }) {
  const format = useAmountFormat();
  const [total, withTax] = usePreview(editor, (record) => [
    totalOf(record),
    totalWithTaxOf(record),
  ]);
  return (
    <View>
      <Fact strong label="Total" value={format(total)} />
      <Fact label="With tax" value={withTax !== total && format(withTax)} />
    </View>
  );
}
