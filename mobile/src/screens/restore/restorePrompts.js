import { describeContents, lastEntered, recordCount } from '@mlm/books/records/books';
import { dayOf, formatDay } from '@mlm/books/text/days';
import { formatCount } from '@mlm/books/text/format';

function whenEntered(books) {
  const last = lastEntered(books);
  return last ? `, last entered ${formatDay(dayOf(new Date(last)))}` : '';
}

export const summarise = (books) =>
  `${describeContents(books)}, in ${books.settings.currency}${whenEntered(books)}`;

// `books` is null if they cannot be read.
const briefly = (books) =>
  books
    ? `${formatCount(recordCount(books), 'record')}${whenEntered(books)}`
    : 'books that cannot be read';

const exchange = (incoming, current) =>
  `You get: ${briefly(incoming)}.\nSet aside: ${briefly(current)}.`;

// Only one set of books is kept for Undo, so a restore is the end of the set before it.
export const undoWarning = (setAside) =>
  (!setAside || recordCount(setAside) > 0) && {
    title: `This deletes for good what was set aside before: ${briefly(setAside)}.`,
  };

export const restorePrompt = (incoming, current, warning) => ({
  title: 'Restore these books?',
  message: exchange(incoming, current),
  warning,
  confirmLabel: 'Restore',
  destructive: Boolean(warning),
});

export const switchPrompt = (incoming, current) => ({
  title: 'Switch to these books?',
  message: exchange(incoming, current),
  confirmLabel: 'Switch',
});

export const makeRoomPrompt = (warning) => ({
  title: 'Make room for this restore?',
  message: 'It does not fit yet. Your current books are unchanged.',
  warning,
  confirmLabel: 'Make room',
  destructive: true,
});

export const discardPrompt = (subject) => ({
  title: 'Delete these books?',
  message: `${subject}. This cannot be undone.`,
  confirmLabel: 'Delete',
  destructive: true,
});

export const forgetUndoPrompt = (setAside) => discardPrompt(`Set aside: ${briefly(setAside)}`);
