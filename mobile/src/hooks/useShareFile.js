import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { shareFile } from '../services/files';
import { useOneAtATime } from './useOneAtATime';
import { useToday } from './useToday';

// Gives a function that hands `write()`'s text to the share sheet, as a file named with today.
export function useShareFile() {
  const { user } = useSession();
  const { attempt } = useFeedback();
  const today = useToday();
  const alone = useOneAtATime();
  return (name, kind, write) =>
    alone(() =>
      attempt('The file could not be shared', () =>
        shareFile(user.id, `${name}-${today}`, kind, write()),
      ),
    );
}
