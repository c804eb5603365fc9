import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { shareFile } from '../services/files';
import { letScreenDraw } from './useDrawn';
import { useOneAtATime } from './useOneAtATime';
import { useToday } from './useToday';

// Gives a function that hands `write()`'s text to the share sheet, as a file named with today.
export function useShareFile() {
  const { user } = useSession();
  const { attempt, notify, dismissToast } = useFeedback();
  const today = useToday();
  const alone = useOneAtATime();

  async function share(name, kind, write) {
    notify('Preparing the file…');
    await letScreenDraw();
    const text = write();
    dismissToast();
    await shareFile(user.id, `${name}-${today}`, kind, text);
  }

  return (...args) => alone(() => attempt('The file could not be shared', () => share(...args)));
}
