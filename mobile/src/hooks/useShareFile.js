import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { shareFile } from '../services/files';
import { useToday } from './useToday';

// Gives a function that hands `write()`'s text to the share sheet, as a file named with today.
export function useShareFile() {
  const { user } = useSession();
  const { attempt } = useFeedback();
  const today = useToday();
  return (name, kind, write) =>
    attempt('The file could not be shared', () =>
      shareFile(user.id, `${name}-${today}`, kind, write()),
    );
}
