import { recordCount } from '@mlm/books/books';
import { describeContents, lastEntered } from '@mlm/books/contents';
import { dayOf, formatDay } from '@mlm/books/days';
import { checkFileSize, readBooksFile } from '@mlm/books/file';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { useStore } from '../context/StoreContext';
import { pickFileText } from '../services/files';
import { renewRecoveryCopy } from '../services/recoveryCopies';
import { WriteFailure } from '../storage/errors';
import { letScreenDraw } from './letScreenDraw';
import { useStoreWrite } from './useBooks';
import { foundBooksKey } from './useFoundBooks';
import { useOneAtATime } from './useOneAtATime';

const PROGRESS_STEPS = 20;

const RESTORE_PROMPT = { title: 'Restore these books?', confirmLabel: 'Restore' };
const SWITCH_PROMPT = { title: 'Switch to these books?', confirmLabel: 'Switch' };
const DISCARD_PROMPT = { title: 'Delete these books?', confirmLabel: 'Delete', destructive: true };
const MAKE_ROOM_PROMPT = {
  title: 'Storage may be full',
  message:
    'Giving up Undo for your last restore may make room. It is lost even if this fails again.',
  confirmLabel: 'Make room',
  destructive: true,
};

export function summarise(books) {
  const last = lastEntered(books);
  const entered = last ? `, last entered ${formatDay(dayOf(new Date(last)))}` : '';
  return `${describeContents(books)}, in ${books.settings.currency}${entered}`;
}

// Replacing the books: from a file, from books found on the device, or by undoing the last
// restore. `progress` is { label, share } while one is under way.
export function useRestore() {
  const store = useStore();
  const { user } = useSession();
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

  function confirm(incoming, prompt) {
    const { books } = store.snapshot();
    const replaced = books ? summarise(books) : 'the books that cannot be read';
    return ask({
      ...prompt,
      message: `You get: ${summarise(incoming)}.

This replaces: ${replaced}.`,
    });
  }

  // Only one set of books is kept for Undo, so a restore is the end of the set before it.
  async function undoWarning() {
    if (!store.snapshot().replaced) return null;
    const books = await store.replacedBooks().catch(() => null);
    if (books && recordCount(books) === 0) return null;
    return {
      title: 'The books set aside by your last restore are deleted for good',
      details: books ? [`They hold ${summarise(books)}.`] : [],
    };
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

  async function restore(books) {
    const warning = await undoWarning();
    if (!(await confirm(books, { ...RESTORE_PROMPT, warning }))) return false;
    try {
      await replaceWith(books);
    } catch (error) {
      if (!(error instanceof WriteFailure) || !store.snapshot().replaced) throw error;
      if (!(await ask({ ...MAKE_ROOM_PROMPT, warning }))) return false;
      await write(() => store.forgetReplaced());
      await replaceWith(books);
    }
    notify('Books restored');
    return true;
  }

  async function removeFound(offer) {
    await offer.remove();
    await queryClient.invalidateQueries({ queryKey: foundBooksKey(false) });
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
      if (await ask({ ...DISCARD_PROMPT, message: `${offer.title}. This cannot be undone.` })) {
        await removeFound(offer);
      }
    }),
    undo: orExplain(async () => {
      if (!(await confirm(await store.replacedBooks(), SWITCH_PROMPT))) return;
      await write(() => store.undoRestore());
      notify('Books switched');
    }),
  };
}
