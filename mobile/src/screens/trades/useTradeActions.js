import { tradeReceipt } from '@mlm/books/receipts';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useShareReceipt } from '../../hooks/useShareReceipt';

// Share and Edit, for the header of a trade's page.
export function useTradeActions(trade) {
  const books = useBooks();
  const { edit } = useRecordActions();
  return [
    useShareReceipt('Share receipt', () => tradeReceipt(books, trade)),
    { icon: 'pencil', label: 'Edit', onPress: () => edit('trades', trade) },
  ];
}
