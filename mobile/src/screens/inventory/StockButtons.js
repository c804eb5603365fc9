import { useWindowDimensions } from 'react-native';
import ButtonRow from '../../components/ButtonRow';
import { useRecordActions } from '../../hooks/useRecordActions';

// Below this width, the full labels would need a second line.
const FULL_WIDTH = 350;

// With a `product`, an adjustment starts with it chosen.
export default function StockButtons({ product }) {
  const { add } = useRecordActions();
  const isNarrow = useWindowDimensions().width < FULL_WIDTH;
  return (
    <ButtonRow
      narrow
      buttons={[
        { label: isNarrow ? 'New order' : 'New purchase order', onPress: () => add('orders') },
        { label: 'New trade', onPress: () => add('trades') },
        {
          label: 'Adjust',
          onPress: () => add('adjustments', product && { productId: product.id }),
        },
      ]}
    />
  );
}
