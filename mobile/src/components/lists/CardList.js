import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { radius, space } from '../../theme/sizes';
import { usePalette } from '../../theme/themes';
import EmptyState from '../EmptyState';
import { paperControl } from '../paperControl';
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

const AddButton = paperControl(function AddButton({ label, onPress }) {
  const palette = usePalette();
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      onPress={onPress}
      color={palette.onBand}
      style={[styles.fab, { backgroundColor: palette.band }]}
    />
  );
});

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
  screenful,
  cellStyle,
  ...props
}) {
  const cramped = useWindowDimensions().height < ROOMY_HEIGHT && Boolean(header);
  return (
    <View style={styles.root} {...props}>
      <LongList
        view={view}
        data={items}
        keyExtractor={keyOf}
        renderRow={renderRow}
        screenful={screenful}
        cellStyle={useMemo(() => [styles.cell, cellStyle], [cellStyle])}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={<EmptyState compact={cramped} {...(searching ? NO_MATCH : empty)} />}
        contentContainerStyle={[styles.content, add && styles.aboveFab]}
      />
      {add && <AddButton {...add} />}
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
