import { memo, useRef, useState } from 'react';
import { shielded } from '../services/taps';

// For a control built on one of Paper's. It takes one half of a double tap, and since Paper's are
// slow to draw, a new `onPress` alone does not draw it again.
export function paperControl(Control) {
  const Kept = memo(Control);
  return function PaperControl({ onPress, ...props }) {
    const latest = useRef(null);
    latest.current = onPress;
    const [press] = useState(() => shielded(() => latest.current()));
    return <Kept onPress={press} {...props} />;
  };
}
