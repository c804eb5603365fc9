import { createContext, useContext, useEffect } from 'react';

// Set by the nearest ModalHost.
export const CoverContext = createContext(null);

// For a sheet or dialog: while it is mounted, the content of the nearest host is out of reach.
export function useCover() {
  const setCovers = useContext(CoverContext);
  useEffect(() => {
    setCovers((covers) => covers + 1);
    return () => setCovers((covers) => covers - 1);
  }, [setCovers]);
}
