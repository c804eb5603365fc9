import { useWindowDimensions } from 'react-native';
import ButtonRow from '../../components/ButtonRow';
import { useRecordActions } from '../../hooks/useRecordActions';

// Below this width, the full labels would need a second line.
const FULL_WIDTH = 375;

// With a `product`, each record starts with it. Without one, there is the count as well.
export default function StockButtons({ product }) {
  const { add } = useRecordActions();
  const isNarrow = useWindowDimensions().width < FULL_WIDTH;
  const adding = (type) => () => add(type, product && { productId: product.id });
  return (
    <ButtonRow
      narrow
      buttons={[
        { label: isNarrow ? 'New order' : 'New purchase order', onPress: adding('orders') },
        { label: 'New trade', onPress: adding('trades') },
        { label: 'Adjust', onPress: adding('adjustments') },
        !product && { label: 'Count', onPress: adding('counts') },
      ]}
    />
  );
}
