import { useEffect, useState } from 'react';

// Turns true `ms` after the component's first frame has reached the screen.
export function useDrawn(ms = 0) {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setDrawn(true), ms);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [ms]);
  return drawn;
}
