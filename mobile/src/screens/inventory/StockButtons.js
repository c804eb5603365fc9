import ButtonRow from '../../components/ButtonRow';
import { useRecordActions } from '../../hooks/useRecordActions';

// With a `product`, an adjustment starts with it chosen.
export default function StockButtons({ product }) {
  const { add } = useRecordActions();
  return (
    <ButtonRow
      narrow
      buttons={[
        { label: 'New purchase order', onPress: () => add('orders') },
        { label: 'New trade', onPress: () => add('trades') },
        {
          label: 'Adjust',
          onPress: () => add('adjustments', product && { productId: product.id }),
        },
      ]}
    />
  );
}
