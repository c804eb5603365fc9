import { memo, useDeferredValue, useLayoutEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCellLayout } from '../../services/cellLayout';

// The list asks for all its rows again whenever it adds a few.
const Row = memo(function Row({ item, index, renderRow }) {
  return renderRow(item, index);
});

const cellOf = (list, style) =>
  function Cell({ index, onLayout, onFocusCapture, children }) {
    return (
      <View {...useCellLayout(list, index, onLayout)} onFocusCapture={onFocusCapture} style={style}>
        {children}
      </View>
    );
  };

// A list that may grow without limit: only the rows near the screen exist. A new `view` (a filter,
// a sort or a search) starts again from the top, and draws its first screenful before the rest.
// `cellStyle` is for the box around each row, and must keep its identity.
export default function LongList({ data, renderRow, view, screenful = 8, cellStyle, ...props }) {
  const list = useRef(null);
  const Cell = useMemo(() => cellOf(list, cellStyle), [cellStyle]);
  const isNewView = useDeferredValue(view) !== view;
  useLayoutEffect(() => {
    if (isNewView) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [isNewView]);

  return (
    <FlatList
      ref={list}
      data={isNewView ? data.slice(0, screenful) : data}
      renderItem={({ item, index }) => <Row item={item} index={index} renderRow={renderRow} />}
      CellRendererComponent={Cell}
      initialNumToRender={screenful}
      maxToRenderPerBatch={6}
      windowSize={5}
      // Android cannot move the keypad to a row that it has clipped.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={styles.list}
      {...props}
    />
  );
}

// A browser would scroll after a row that an edit has moved.
const styles = StyleSheet.create({ list: { overflowAnchor: 'none' } });
