import { useEffect, useState } from 'react';
import Placeholder from '../components/Placeholder';
import { useSession } from '../context/SessionContext';
import { useBooksQuery } from '../hooks/useBooks';
import { useRecoveryCopy } from '../hooks/useRecoveryCopy';
import FoundBooksScreen from '../screens/restore/FoundBooksScreen';
import { declineFound, useFoundBooks } from '../screens/restore/useFoundBooks';
import MainTabs from './MainTabs';
import { COVER_ROUTES, UNREADABLE_ROUTES } from './routes';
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

function selectStage({ error, isNew }) {
  if (error) return 'unreadable';
  return isNew ? 'new' : 'open';
}

export default function BooksGate() {
  const { data: stage } = useBooksQuery(selectStage);
  const [entered, setEntered] = useState(false);
  useRecoveryCopy();

  // Once in, she stays in, even if undoing a restore empties the books again.
  if (stage === 'open' && !entered) setEntered(true);

  if (entered) {
    return (
      <StackHost key="books" routes={COVER_ROUTES}>
        <Stack.Screen name="Tabs" component={MainTabs} />
      </StackHost>
    );
  }
  if (stage === 'new') return <EmptyBooksCheck onDone={() => setEntered(true)} />;
  return stage ? <StackHost key="unreadable" routes={UNREADABLE_ROUTES} /> : <Placeholder />;
}
