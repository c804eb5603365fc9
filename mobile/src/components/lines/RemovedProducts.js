import { productName } from '@mlm/books/records/names';
import { View } from 'react-native';
import { useBooks } from '../../hooks/useBooks';
import AppText from '../AppText';
import Panel from '../Panel';
import StockChange from './StockChange';

// An edit also changes the on hand of products that it takes off the record.
export default function RemovedProducts({ effects, lines }) {
  const books = useBooks();
  const kept = new Set(lines.map((line) => line.productId));
  const removed = [...effects.values()].filter(({ productId }) => !kept.has(productId));
  if (removed.length === 0) return null;
  return (
    <Panel title="Taken off">
      {removed.map((effect) => (
        <View key={effect.productId}>
          <AppText>{productName(books, effect.productId)}</AppText>
          <StockChange effect={effect} />
        </View>
      ))}
    </Panel>
  );
}
