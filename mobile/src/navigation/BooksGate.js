import { useEffect, useState } from 'react';
import Placeholder from '../components/Placeholder';
import { BooksProvider } from '../context/BooksContext';
import { useSession } from '../context/SessionContext';
import { useBooksQuery } from '../hooks/useBooks';
import { useRecoveryCopy } from '../hooks/useRecoveryCopy';
import FoundBooksScreen from '../screens/restore/FoundBooksScreen';
import { declineFound, useFoundBooks } from '../screens/restore/useFoundBooks';
import MainTabs from './MainTabs';
import { COVER_ROUTES, UNREADABLE_ROUTES } from './routes';
import { Stack } from './Stack';
import StackHost from './StackHost';

// Empty books may be lost books, so the device is searched before she is shown an empty account.
function EmptyBooksCheck({ onDone }) {
  const found = useFoundBooks({ storeLost: true });
  const { user } = useSession();
  const noneFound = found?.every((offer) => offer.declined);
  useEffect(() => {
    if (noneFound) onDone();
  }, [noneFound, onDone]);
  if (!found || noneFound) return <Placeholder />;
  return (
    <StackHost>
      <Stack.Screen name="Found">
        {() => (
          <FoundBooksScreen
            found={found}
            onDecline={() => declineFound(user, found).then(onDone)}
          />
        )}
      </Stack.Screen>
    </StackHost>
  );
}

const BOOKS = (
  <StackHost key="books" routes={COVER_ROUTES}>
    <Stack.Screen name="Tabs" getComponent={() => MainTabs} />
  </StackHost>
);

export default function BooksGate() {
  const { data: snapshot } = useBooksQuery();
  const [entered, setEntered] = useState(false);
  useRecoveryCopy();
  if (!snapshot) return <Placeholder />;

  // Once in, she stays in, even if undoing a restore empties the books again.
  if (snapshot.books && !snapshot.isNew && !entered) setEntered(true);

  const beforeBooks = snapshot.error ? (
    <StackHost key="unreadable" routes={UNREADABLE_ROUTES} />
  ) : (
    <EmptyBooksCheck onDone={() => setEntered(true)} />
  );
  return <BooksProvider snapshot={snapshot}>{entered ? BOOKS : beforeBooks}</BooksProvider>;
}
