import { dayOf, formatDay } from '@mlm/books/text/days';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../context/SessionContext';
import { findRecoveryCopies } from '../../services/recoveryCopies';
import { eraseUsers } from '../../services/session';
import { deviceStorage } from '../../storage/device';
import { findEarlierBooks } from '../../storage/earlierBooks';
import { addNotes, readNotes } from '../../storage/notes';

async function copyOffers(user, storeLost) {
  return findRecoveryCopies(user.id, { storeLost }).map(({ savedAt, books, remove }) => ({
    key: savedAt.toISOString(),
    title: `Recovery copy of ${formatDay(dayOf(savedAt))}`,
    books,
    remove,
  }));
}

async function earlierOffers(user) {
  const copyOf = (userId) =>
    findRecoveryCopies(userId, { storeLost: true }).find((copy) => copy.books)?.books;
  const earlier = await findEarlierBooks(deviceStorage, user);
  if (earlier.length > 0 && !(await readNotes(deviceStorage, user.id)).emailProven) {
    return [
      {
        key: earlier
          .map(({ userId }) => userId)
          .sort()
          .join(),
        title: 'Books from an earlier account',
        locked: true,
      },
    ];
  }
  return earlier.map(({ userId, books }) => ({
    key: userId,
    title: 'Books from your earlier account',
    books: books ?? copyOf(userId),
    remove: () => eraseUsers([userId]),
  }));
}

async function findBooks(user, storeLost) {
  const searches = await Promise.allSettled([copyOffers(user, storeLost), earlierOffers(user)]);
  const { declined = [] } = await readNotes(deviceStorage, user.id);
  return searches
    .flatMap((search) => search.value ?? [])
    .map((offer) => ({ ...offer, declined: declined.includes(offer.key) }));
}

// She is not asked about these again, though they stay on offer under Backup and restore.
export const declineFound = (user, found) =>
  addNotes(deviceStorage, user.id, { declined: found.map(({ key }) => key) }).catch(() => {});

export const FOUND_BOOKS_KEY = ['found books'];

// Books of hers on this device other than the ones in use, or undefined while it looks. Each is
// { key, title, books, remove, declined }, with no `books` if they cannot be read, or if they are
// `locked` until she has shown that the email is hers.
export function useFoundBooks({ storeLost }) {
  const { user } = useSession();
  return useQuery({
    queryKey: [...FOUND_BOOKS_KEY, storeLost],
    queryFn: () => findBooks(user, storeLost),
    gcTime: 0,
  }).data;
}
