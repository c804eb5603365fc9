import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';

const LatestContext = createContext(null);
export const SnapshotContext = createContext(null);
export const CurrencyContext = createContext(null);

export function BooksProvider({ snapshot, children }) {
  return <LatestContext value={snapshot}>{children}</LatestContext>;
}

// A screen that is out of sight keeps the books that it last showed, and catches up when it comes
// back. So a save redraws one screen.
export function ScreenBooks({ children }) {
  const latest = useContext(LatestContext);
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return (
    <SnapshotContext value={shown}>
      <CurrencyContext value={shown?.books?.settings.currency}>{children}</CurrencyContext>
    </SnapshotContext>
  );
}
