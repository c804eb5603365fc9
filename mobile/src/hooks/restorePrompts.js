import { recordCount } from '@mlm/books/books';
import { describeContents, lastEntered } from '@mlm/books/contents';
import { dayOf, formatDay } from '@mlm/books/days';

export function summarise(books) {
  const last = lastEntered(books);
  const entered = last ? `, last entered ${formatDay(dayOf(new Date(last)))}` : '';
  return `${describeContents(books)}, in ${books.settings.currency}${entered}`;
}

function exchange(incoming, current) {
  const replaced = current ? summarise(current) : 'the books that cannot be read';
  return `You get: ${summarise(incoming)}.\n\nThis replaces: ${replaced}.`;
}

// Only one set of books is kept for Undo, so a restore is the end of the set before it.
// `setAside` is null if those books cannot be read.
export const undoWarning = (setAside) =>
  (!setAside || recordCount(setAside) > 0) && {
    title: 'The books set aside by your last restore will be deleted for good',
    details: setAside ? [`They hold ${summarise(setAside)}.`] : [],
  };

export const restorePrompt = (incoming, current, warning) => ({
  title: 'Restore these books?',
  message: exchange(incoming, current),
  warning,
  confirmLabel: 'Restore',
});

export const switchPrompt = (incoming, current) => ({
  title: 'Switch to these books?',
  message: exchange(incoming, current),
  confirmLabel: 'Switch',
});

export const makeRoomPrompt = (warning) => ({
  title: 'Storage may be full',
  message:
    'Your current books are unchanged. Deleting the set-aside ones now may make room. They stay deleted even if the restore still does not fit.',
  warning,
  confirmLabel: 'Make room',
  destructive: true,
});

export const discardPrompt = ({ title }) => ({
  title: 'Delete these books?',
  message: `${title}. This cannot be undone.`,
  confirmLabel: 'Delete',
  destructive: true,
});
