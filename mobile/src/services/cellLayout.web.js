import { cached } from '@mlm/books/cache/cached';
import { useLayoutEffect, useRef } from 'react';

// In a browser, onLayout tells of a change in size, but not of a move. A list that holds an old
// position can lose its place, and then goes on to draw every one of its rows. So all the cells
// report whenever one of them, or the box that holds them, changes.
const watchOf = cached(() => {
  const cells = new Map();
  const observer = new ResizeObserver(() => {
    for (const [cell, onLayout] of cells) {
      const { offsetLeft: x, offsetTop: y, offsetWidth: width, offsetHeight: height } = cell;
      onLayout({ nativeEvent: { layout: { x, y, width, height } } });
    }
  });
  return (cell, onLayout) => {
    cells.set(cell, onLayout);
    observer.observe(cell);
    observer.observe(cell.parentElement);
    return () => {
      cells.delete(cell);
      observer.unobserve(cell);
      if (cells.size === 0) observer.disconnect();
    };
  };
});

export function useCellLayout(list, index, onLayout) {
  const ref = useRef(null);
  useLayoutEffect(() => watchOf(list)(ref.current, onLayout), [list, index, onLayout]);
  return { ref };
}
