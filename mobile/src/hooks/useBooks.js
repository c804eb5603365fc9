import { byId } from '@mlm/books/cache/indexes';
import { formatAmount } from '@mlm/books/text/format';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from '../context/StoreContext';

// The one way that the app reads the books: the store's latest snapshot, in the query cache.
const BOOKS_KEY = ['books'];

// Books that cannot be opened come as a snapshot with an `error`.
export function useBooksQuery(select) {
  const store = useStore();
  const open = () => store.open().catch((error) => ({ ...store.snapshot(), books: null, error }));
  return useQuery({ queryKey: BOOKS_KEY, queryFn: open, select });
}

// The hooks below are for screens, which mount only once there is a snapshot.
export const useSnapshot = () => useBooksQuery().data;

export const useBooks = () => useSnapshot().books;

// Gives a function that reads the snapshot when it is called, for code that runs after a tap.
export function useSnapshotGetter() {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.getQueryData(BOOKS_KEY), [queryClient]);
}

export const useRecord = (type, id) => byId(useBooks()[type]).get(id);

const selectCurrency = (snapshot) => snapshot.books.settings.currency;

export const useCurrency = () => useBooksQuery(selectCurrency).data;

export function useAmountFormat() {
  const currency = useCurrency();
  return useCallback((amount, options) => formatAmount(amount, currency, options), [currency]);
}

// Gives a function that runs one of the store's writes and shows its result on every screen.
export function useStoreWrite() {
  const store = useStore();
  const queryClient = useQueryClient();
  return useCallback(
    async (write) => {
      queryClient.setQueryData(BOOKS_KEY, await write(store));
    },
    [store, queryClient],
  );
}
