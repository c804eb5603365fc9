import { productName } from '@mlm/books/records/names';
import { View } from 'react-native';
import { useStockPreview } from '../../forms/useStockPreview';
import { useBooks } from '../../hooks/useBooks';
import AppText from '../AppText';
import Panel from '../Panel';
import StockChange from './StockChange';

// An edit also changes the on hand of products that it takes off the record. Those in `shown` have
// a row on the form anyway.
export default function RemovedProducts({ shown = [] }) {
  const books = useBooks();
  const removed = useStockPreview(({ record, effects }) => {
    const kept = new Set([...shown, ...(record.lines ?? [record])].map((line) => line.productId));
    return [...effects.keys()].filter((productId) => !kept.has(productId));
  });
  if (removed.length === 0) return null;
  return (
    <Panel title="Taken off">
      {removed.map((productId) => (
        <View key={productId}>
          <AppText>{productName(books, productId)}</AppText>
          <StockChange productId={productId} />
        </View>
      ))}
    </Panel>
  );
}
