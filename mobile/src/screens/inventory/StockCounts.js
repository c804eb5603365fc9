import { formatNumber } from '@mlm/books/text/format';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { space } from '../../theme/sizes';

const LABELS = { onHand: 'On hand', onOrder: 'On order', lent: 'Lent', borrowed: 'Borrowed' };

export default function StockCounts({ stock }) {
  return (
    <View style={styles.counts}>
      {Object.entries(LABELS).map(([name, label]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(stock[name])}`}
          style={styles.count}
        >
          <AppText variant="figure" tone={stock[name] < 0 ? 'bad' : 'accent'}>
            {formatNumber(stock[name])}
          </AppText>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  count: { flexGrow: 1, alignItems: 'center' },
});
