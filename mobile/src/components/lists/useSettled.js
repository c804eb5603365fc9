import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useRef, useState } from 'react';

const SETTLE_MS = 400;

// Turns true once a row has stayed on screen for a moment with no finger or focus on it. Gives
// the props that tell it so. Settling replaces the row, which would lose a tap that is under way.
export function useSettled() {
  const [settled, setSettled] = useState(false);
  const inUse = useRef({ press: false, focus: false });

  useFocusEffect(
    useCallback(() => {
      if (settled) return undefined;
      const timer = setInterval(() => {
        if (!inUse.current.press && !inUse.current.focus) startTransition(() => setSettled(true));
      }, SETTLE_MS);
      return () => clearInterval(timer);
    }, [settled]),
  );

  const mark = (use, active) => () => {
    inUse.current[use] = active;
    // Calls off a settling that has begun, but is not yet drawn.
    setSettled(settled);
  };
  return [
    settled,
    {
      delayPressIn: 0,
      onPressIn: mark('press', true),
      onPressOut: mark('press', false),
      onFocus: mark('focus', true),
      onBlur: mark('focus', false),
    },
  ];
}
