import { byId } from '@mlm/books/collections';
import { formatAmount } from '@mlm/books/format';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from '../context/StoreContext';

const BOOKS_KEY = ['books'];

export function useBooksQuery(select) {
  const store = useStore();
  return useQuery({ queryKey: BOOKS_KEY, queryFn: () => store.open(), select });
}

// The hooks below are for screens, which mount only once the books are open.
export const useBooks = () => useBooksQuery().data.books;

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
