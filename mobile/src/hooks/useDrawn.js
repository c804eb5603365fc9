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

// Awaited before work that will hold the screen still, so that a word about it is shown first.
export const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));
