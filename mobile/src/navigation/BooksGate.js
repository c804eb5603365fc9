import { useEffect, useState } from 'react';
import Placeholder from '../components/Placeholder';
import { useSession } from '../context/SessionContext';
import { useBooksQuery } from '../hooks/useBooks';
import { declineFound, useFoundBooks } from '../hooks/useFoundBooks';
import { useRecoveryCopy } from '../hooks/useRecoveryCopy';
import FoundBooksScreen from '../screens/more/FoundBooksScreen';
import { BOOKS_ROUTES, UNREADABLE_ROUTES } from './routes';
import StackHost, { Stack } from './StackHost';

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

const selectIsNew = (snapshot) => snapshot.isNew;

export default function BooksGate() {
  const { data: isNew, errorUpdateCount } = useBooksQuery(selectIsNew);
  const [entered, setEntered] = useState(false);
  useRecoveryCopy();
  // Once in, she stays in, even if undoing a restore empties the books again.
  if (isNew === false && !entered) setEntered(true);

  if (entered) return <StackHost key="books" routes={BOOKS_ROUTES} />;
  if (isNew) return <EmptyBooksCheck onDone={() => setEntered(true)} />;
  return errorUpdateCount > 0 ? (
    <StackHost key="unreadable" routes={UNREADABLE_ROUTES} />
  ) : (
    <Placeholder />
  );
}
