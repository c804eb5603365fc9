import { dayOf, formatDay } from '@mlm/books/days';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { findRecoveryCopies } from '../services/recoveryCopies';
import { eraseUser } from '../services/session';
import { deviceStorage } from '../storage/device';
import { findEarlierBooks } from '../storage/earlierBooks';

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
  return (await findEarlierBooks(deviceStorage, user)).map(({ userId, books }) => ({
    key: userId,
    title: 'Books from your earlier account',
    books: books ?? copyOf(userId),
    remove: () => eraseUser(userId),
  }));
}

async function findBooks(user, storeLost) {
  const searches = await Promise.allSettled([copyOffers(user, storeLost), earlierOffers(user)]);
  return searches.flatMap((search) => search.value ?? []);
}

export const foundBooksKey = (storeLost) => ['found books', storeLost];

// Books of hers on this device other than the ones in use, or undefined while it looks. Each is
// { key, title, books, remove }, with no `books` if they cannot be read.
export function useFoundBooks({ storeLost }) {
  const { user } = useSession();
  return useQuery({
    queryKey: foundBooksKey(storeLost),
    queryFn: () => findBooks(user, storeLost),
    gcTime: 0,
  }).data;
}
