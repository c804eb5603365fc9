import { memo } from 'react';

// As memo, for a component whose `prop` is a small object that is made afresh at each render.
export const memoByValue = (Component, prop) =>
  memo(Component, (a, b) =>
    Object.keys({ ...a, ...b }).every((key) =>
      key === prop ? JSON.stringify(a[key]) === JSON.stringify(b[key]) : a[key] === b[key],
    ),
  );
