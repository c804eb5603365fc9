import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { createBooksStore } from '../storage/booksStore';
import { deviceStorage } from '../storage/device';

// Everything is on the device: queries run offline and never go stale by themselves. A read is
// not retried, since iOS answers a second read of a failed page with nothing.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  retry: false,
  retryOnMount: false,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
};

// A save reaches the screen in the same turn as the form that made it closes.
notifyManager.setScheduler((notify) => notify());

const StoreContext = createContext(null);

export const useStore = () => useContext(StoreContext);

// Mounted afresh for each sign-in, so that no cache passes from one account to the next.
export function StoreProvider({ user, children }) {
  const [store] = useState(() => createBooksStore(deviceStorage, user));
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <StoreContext value={store}>{children}</StoreContext>
    </QueryClientProvider>
  );
}
