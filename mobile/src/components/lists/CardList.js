import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { shielded } from '../../services/taps';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import EmptyState from '../EmptyState';
import LongList from './LongList';

const FAB_CLEARANCE = 88;
// In a shorter window, an empty list's icon would push its words under the add button.
const ROOMY_HEIGHT = 640;

const NO_MATCH = {
  icon: 'magnify',
  title: 'No match',
  message: 'Check the spelling, or try fewer words.',
};

const idOf = (item) => item.record?.id ?? item.id ?? item.code;

const SpacedCell = ({ onLayout, onFocusCapture, children }) => (
  <View onLayout={onLayout} onFocusCapture={onFocusCapture} style={styles.cell}>
    {children}
  </View>
);

// A LongList of cards, with an optional floating `add` button. `empty` describes the list with
// nothing in it.
export default function CardList({
  items,
  keyOf = idOf,
  renderRow,
  view,
  searching,
  header,
  empty,
  add,
}) {
  const palette = usePalette();
  const cramped = useWindowDimensions().height < ROOMY_HEIGHT && Boolean(header);
  return (
    <View style={styles.root}>
      <LongList
        view={view}
        data={items}
        keyExtractor={keyOf}
        renderRow={renderRow}
        CellRendererComponent={SpacedCell}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={<EmptyState compact={cramped} {...(searching ? NO_MATCH : empty)} />}
        contentContainerStyle={[styles.content, add && styles.aboveFab]}
      />
      {add && (
        <FAB
          icon="plus"
          accessibilityLabel={add.label}
          onPress={shielded(add.onPress)}
          color={palette.onBand}
          style={[styles.fab, { backgroundColor: palette.band }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { paddingHorizontal: space.page, paddingTop: space.gap },
  aboveFab: { paddingBottom: FAB_CLEARANCE },
  header: { gap: space.small, marginBottom: space.gap },
  cell: { paddingBottom: space.small + 2 },
  fab: { position: 'absolute', right: space.page, bottom: space.page, borderRadius: radius.chip },
});
