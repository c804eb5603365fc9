import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import Hint from '../Hint';
import Panel from '../Panel';
import LongList from './LongList';

// A detail page: `children` above, then one card of joined rows that may be very long.
export default function HistoryList({
  title,
  items,
  keyOf,
  renderRow,
  emptyText,
  below,
  children,
}) {
  const card = { backgroundColor: usePalette().card };
  return (
    <LongList
      data={items}
      keyExtractor={keyOf}
      renderRow={renderRow}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.stack}>
          {children}
          <Panel title={title} style={styles.top}>
            {items.length === 0 && <Hint>{emptyText}</Hint>}
          </Panel>
        </View>
      }
      ListFooterComponent={
        <View style={styles.stack}>
          <View style={[styles.bottom, card]} />
          {below}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.page },
  stack: { gap: space.gap },
  top: { marginBottom: -space.small, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  bottom: {
    height: radius.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
