import { dayOf, formatDay } from '@mlm/books/days';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { findRecoveryCopies } from '../services/recoveryCopies';
import { deviceStorage } from '../storage/device';
import { findEarlierBooks } from '../storage/earlierBooks';

async function findBooks(user, storeLost) {
  const [copies, earlier] = await Promise.allSettled([
    findRecoveryCopies(user.id, { storeLost }),
    findEarlierBooks(deviceStorage, user),
  ]);
  return [
    ...(copies.value ?? []).map(({ savedAt, books }) => ({
      key: savedAt.toISOString(),
      title: `Recovery copy of ${formatDay(dayOf(savedAt))}`,
      books,
    })),
    ...(earlier.value ?? []).map(({ userId, books }) => ({
      key: userId,
      title: 'Books from your earlier account',
      books,
      earlierUserId: userId,
    })),
  ];
}

export const FOUND_BOOKS_KEY = 'found books';

// Books of hers on this device other than the ones in use, or undefined while it looks.
export function useFoundBooks({ storeLost }) {
  const { user } = useSession();
  return useQuery({
    queryKey: [FOUND_BOOKS_KEY, storeLost],
    queryFn: () => findBooks(user, storeLost),
    gcTime: 0,
  }).data;
}
