import { byId } from '@mlm/books/cache/indexes';
import { formatAmount } from '@mlm/books/text/format';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useContext } from 'react';
import { CurrencyContext, SnapshotContext } from '../context/BooksContext';
import { useStore } from '../context/StoreContext';

// The one way that the app reads the books: the store's latest snapshot is in the query cache, and
// BooksGate hands it down. So every part of a screen sees the same books.
const BOOKS_KEY = ['books'];

// Books that cannot be opened come as a snapshot with an `error`.
export function useBooksQuery() {
  const store = useStore();
  const open = () => store.open().catch((error) => ({ ...store.snapshot(), books: null, error }));
  return useQuery({ queryKey: BOOKS_KEY, queryFn: open });
}

export const useSnapshot = () => useContext(SnapshotContext);

export const useBooks = () => useSnapshot().books;

// Gives a function that reads the snapshot when it is called, for code that runs after a tap.
export function useSnapshotGetter() {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.getQueryData(BOOKS_KEY), [queryClient]);
}

export const useRecord = (type, id) => byId(useBooks()[type]).get(id);

export const useCurrency = () => useContext(CurrencyContext);

export function useAmountFormat() {
  const currency = useCurrency();
  return useCallback((amount, options) => formatAmount(amount, currency, options), [currency]);
}

// Gives a function that runs one of the store's writes and shows its result. What `onWritten`
// changes is drawn together with it.
export function useStoreWrite() {
  const store = useStore();
  const queryClient = useQueryClient();
  return useCallback(
    async (write, onWritten) => {
      queryClient.setQueryData(BOOKS_KEY, await write(store));
      await onWritten?.();
    },
    [store, queryClient],
  );
}
