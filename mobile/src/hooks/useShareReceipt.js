import { useFeedback } from '../context/FeedbackContext';
import { textSharing } from '../services/shareText';

// Gives a header action that shows a receipt or some other text, then shares it.
export function useShareReceipt(label, writeReceipt, title = 'Receipt') {
  const { ask, attempt, notify } = useFeedback();
  const share = async () => {
    const receipt = writeReceipt();
    if (!(await ask({ title, message: receipt, confirmLabel: textSharing.label }))) return;
    await textSharing.share(receipt);
    if (textSharing.done) notify(textSharing.done);
  };
  return { icon: 'share-variant', label, onPress: () => attempt('Not shared', share) };
}
