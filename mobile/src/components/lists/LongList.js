import { memo, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { FlatList } from 'react-native';

// The list asks for all its rows again whenever it adds a few.
const Row = memo(function Row({ item, index, renderRow }) {
  return renderRow(item, index);
});

// A list that may grow without limit: only the rows near the screen exist. A new `view` (a filter,
// a sort or a search) starts again from the top, and draws its first screenful before the rest.
export default function LongList({ data, renderRow, view, screenful = 8, ...props }) {
  const list = useRef(null);
  const isNewView = useDeferredValue(view) !== view;
  useLayoutEffect(() => {
    if (isNewView) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [isNewView]);

  return (
    <FlatList
      ref={list}
      data={isNewView ? data.slice(0, screenful) : data}
      renderItem={({ item, index }) => <Row item={item} index={index} renderRow={renderRow} />}
      initialNumToRender={screenful}
      maxToRenderPerBatch={6}
      windowSize={5}
      // Android cannot move the keypad to a row that it has clipped.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
    />
  );
}
