import { useRef } from 'react';

// Gives a runner that ignores a second tap while the first is still being served.
export function useOneAtATime() {
  const running = useRef(false);
  return async (action) => {
    if (running.current) return;
    running.current = true;
    try {
      await action();
    } finally {
      running.current = false;
    }
  };
}
