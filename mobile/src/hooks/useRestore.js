import { describeContents, lastEntered } from '@mlm/books/contents';
import { dayOf, formatDay } from '@mlm/books/days';
import { checkFileSize, readBooksFile } from '@mlm/books/file';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { useStore } from '../context/StoreContext';
import { pickFileText } from '../services/files';
import { eraseUser } from '../services/session';
import { useStoreWrite } from './useBooks';
import { FOUND_BOOKS_KEY } from './useFoundBooks';
import { useOneAtATime } from './useOneAtATime';

const PROGRESS_STEPS = 20;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

export function summarise(books) {
  const last = lastEntered(books);
  const entered = last ? `, last entered ${formatDay(dayOf(new Date(last)))}` : '';
  return `${describeContents(books)}, in ${books.settings.currency}${entered}`;
}

// Replacing the books: from a file, from books found on the device, or by undoing the last
// restore. `progress` is { label, share } while one is under way.
export function useRestore() {
  const store = useStore();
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

  function confirm(title, incoming, confirmLabel) {
    const { books } = store.snapshot();
    const replaced = books ? summarise(books) : 'the books that cannot be read';
    return ask({
      title,
      message: `You get: ${summarise(incoming)}.\n\nThis replaces: ${replaced}.`,
      confirmLabel,
    });
  }

  async function restore(books) {
    if (!(await confirm('Restore these books?', books, 'Restore'))) return false;
    let shown = 0;
    const onProgress = async (share) => {
      if (share - shown < 1 / PROGRESS_STEPS) return;
      shown = share;
      setProgress({ label: 'Restoring', share });
      await letScreenDraw();
    };
    await showing('Restoring', () =>
      write(() => store.restore(books, { at: new Date().toISOString(), onProgress })),
    );
    notify('Books restored');
    return true;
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
    fromFound: orExplain(async ({ books, earlierUserId }) => {
      if (!(await restore(books)) || !earlierUserId) return;
      // The books have moved. If their old place cannot be cleared now, the next start does it.
      await eraseUser(earlierUserId).catch(() => {});
      queryClient.invalidateQueries({ queryKey: [FOUND_BOOKS_KEY] });
    }),
    undo: orExplain(async () => {
      if (!(await confirm('Switch to these books?', await store.replacedBooks(), 'Switch'))) return;
      await write(() => store.undoRestore());
      notify('Books switched');
    }),
  };
}
