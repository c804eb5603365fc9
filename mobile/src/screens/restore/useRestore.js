import { checkFileSize, readBooksFile } from '@mlm/books/files/backup';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useStore } from '../../context/StoreContext';
import { useSnapshotGetter, useStoreWrite } from '../../hooks/useBooks';
import { letScreenDraw } from '../../hooks/useDrawn';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { pickFileText } from '../../services/files';
import { renewRecoveryCopy } from '../../services/recoveryCopies';
import * as prompts from './restorePrompts';
import { FOUND_BOOKS_KEY } from './useFoundBooks';

const PROGRESS_STEPS = 20;

// Replacing the books: from a file, from books found on the device, or by undoing the last
// restore. `progress` is { label, share } while one is under way.
export function useRestore() {
  const store = useStore();
  const { user } = useSession();
  const latest = useSnapshotGetter();
  const write = useStoreWrite();
  const queryClient = useQueryClient();
  const { ask, attempt, notify } = useFeedback();
  const alone = useOneAtATime();
  const [progress, setProgress] = useState(null);

  async function showing(label, work) {
    setProgress({ label, share: 0 });
    try {
      await letScreenDraw();
      return await work();
    } finally {
      setProgress(null);
    }
  }

  function replaceWith(books) {
    let shown = 0;
    const onProgress = async (share) => {
      if (share - shown < 1 / PROGRESS_STEPS) return;
      shown = share;
      setProgress({ label: 'Restoring', share });
      await letScreenDraw();
    };
    return showing('Restoring', () =>
      write(() => store.restore(books, { at: new Date().toISOString(), onProgress })),
    );
  }

  const readSetAside = () => store.replacedBooks().catch(() => null);

  async function restore(books) {
    const { books: current, replaced } = latest();
    const warning = replaced && prompts.undoWarning(await readSetAside());
    if (!(await ask(prompts.restorePrompt(books, current, warning)))) return false;
    try {
      await replaceWith(books);
    } catch (error) {
      // Beside books that cannot be read, those set aside may be the only whole ones.
      const freed = replaced && current ? await store.replacedLength().catch(() => 0) : 0;
      if (!(error.short <= freed)) throw error;
      if (!(await ask(prompts.makeRoomPrompt(warning)))) return false;
      await write(() => store.forgetReplaced());
      await replaceWith(books);
    }
    notify('Books restored');
    return true;
  }

  const searchAgain = () => queryClient.invalidateQueries({ queryKey: FOUND_BOOKS_KEY });

  async function removeFound(offer) {
    await offer.remove();
    await queryClient.invalidateQueries({ queryKey: [...FOUND_BOOKS_KEY, false] });
  }

  const orExplain =
    (action) =>
    (...args) =>
      alone(() => attempt('Your books were not changed', () => action(...args)));

  return {
    progress,
    fromFile: orExplain(async () => {
      const text = await pickFileText(checkFileSize);
      if (text !== null)
        await restore(await showing('Checking the file', () => readBooksFile(text)));
    }),
    fromFound: orExplain(async (offer) => {
      if (!(await restore(offer.books))) return;
      try {
        renewRecoveryCopy(user.id, offer.books);
        await removeFound(offer);
      } catch {
        // The books have moved. Their old place stays on offer, where she can delete it.
      }
    }),
    discardFound: orExplain(async (offer) => {
      if (await ask(prompts.discardPrompt(offer.title))) await removeFound(offer);
    }),
    searchAgain,
    forgetUndo: orExplain(async () => {
      if (!(await ask(prompts.forgetUndoPrompt(await readSetAside())))) return;
      await write(() => store.forgetReplaced());
      notify('Set-aside books deleted');
    }),
    undo: orExplain(async () => {
      const earlier = await store.replacedBooks();
      if (!(await ask(prompts.switchPrompt(earlier, latest().books)))) return;
      await write(() => store.undoRestore());
      notify('Books switched');
    }),
  };
}
