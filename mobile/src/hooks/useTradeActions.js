import { tradeReceipt } from '@mlm/books/trades/receipts';
import { useBooks } from './useBooks';
import { useRecordActions } from './useRecordActions';
import { useShareReceipt } from './useShareReceipt';

// Share and Edit, for the header of a trade's page.
export function useTradeActions(trade) {
  const books = useBooks();
  const { edit } = useRecordActions();
  return [
    useShareReceipt('Share receipt', () => tradeReceipt(books, trade)),
    { icon: 'pencil', label: 'Edit', onPress: () => edit('trades', trade) },
  ];
}
