import { describeTwin } from '@mlm/books/records/types/product';
import { useFeedback } from '../context/FeedbackContext';
import { useRecordActions } from '../hooks/useRecordActions';

// Gives a function that offers the product that findTwin found, restoring it if it is archived.
// It resolves to whether she took it.
export function useTwinOffer() {
  const { ask } = useFeedback();
  const { setArchived } = useRecordActions();
  return (found) => {
    const prompt = {
      title: describeTwin(found),
      message: `A second one would split its stock in two, so nothing that you typed here will be saved. If this is a different product, go back and change its ${found.field === 'sku' ? 'SKU' : 'name'}.`,
      confirmLabel: found.twin.archived ? 'Restore it' : 'Use that one',
      cancelLabel: 'Go back',
    };
    return found.twin.archived ? setArchived(found.twin, false, prompt) : ask(prompt);
  };
}
