import { byId } from '@mlm/books/cache/indexes';
import { deleting, saving } from '@mlm/books/records/actions';
import { canDelete, canEdit, groupOf, labelOf, RECORD_TYPES } from '@mlm/books/records/recordTypes';
import { isProductUsed } from '@mlm/books/stock/movements';
import { formatDay } from '@mlm/books/text/days';
import { joinParts } from '@mlm/books/text/format';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { formRouteOf, pageRouteOf } from './recordRoutes';
import { useSnapshotGetter } from './useBooks';
import { useAction } from './useCommit';

// Applies `edit` to the record as it stands when the change reaches the queue.
export const editing = (type, id, edit) => (books) => saving(type, edit(byId(books[type]).get(id)));

function deletePrompt(books, type, record) {
  const { titleOf, dateOf, deleteNote } = RECORD_TYPES[type];
  const subject = joinParts(titleOf(books, record), dateOf && formatDay(dateOf(record)));

  return {
    title: `Delete this ${labelOf(type, record).toLowerCase()}?`,
    message: [subject, deleteNote?.(books, record)].filter(Boolean).join('\n'),
    confirmLabel: 'Delete',
    destructive: true,
  };
}

const IN_USE = 'This product cannot be deleted';

const archivePrompt = (product) => ({
  title: IN_USE,
  message: `${product.name} is part of your records. Archive it instead: it leaves the pickers, and stays in your history and totals.`,
  confirmLabel: 'Archive',
});

// Add, open, edit and delete, for any record on any screen.
export function useRecordActions() {
  const navigation = useNavigation();
  const latest = useSnapshotGetter();
  const act = useAction();
  const { tell } = useFeedback();

  return useMemo(() => {
    const setArchived = (product, archived, prompt) =>
      act(
        editing('products', product.id, (saved) => ({ ...saved, archived })),
        {
          prompt,
          done: archived ? 'Product archived' : 'Product restored',
        },
      );

    // Resolves to true if the record is gone, or has just been archived instead.
    async function remove(type, record) {
      const { books } = latest();
      if (type === 'products' && isProductUsed(books, record.id)) {
        if (!record.archived) return setArchived(record, true, archivePrompt(record));
        await tell(IN_USE, `${record.name} is part of your records, so it stays archived.`);
        return false;
      }
      return act(() => groupOf(books, type, record).map(({ id }) => deleting(type, id)), {
        prompt: deletePrompt(books, type, record),
        done: `${labelOf(type, record)} deleted`,
        failed: 'Not deleted',
      });
    }

    return {
      add: (type, params) => navigation.navigate(formRouteOf(type), params),
      // A second tap finds this screen already covered.
      open: (type, record) =>
        navigation.isFocused() && navigation.push(pageRouteOf(type), { id: record.id }),
      edit: (type, record) => navigation.navigate(formRouteOf(type, record), { id: record.id }),
      remove,
      setArchived,
    };
  }, [navigation, latest, act, tell]);
}

// Edit and Delete as buttons, where the record allows them. `actions` is useRecordActions().
export function recordActionsOf(actions, type, record) {
  return [
    canEdit(type, record) && {
      label: 'Edit',
      icon: 'pencil',
      onPress: () => actions.edit(type, record),
    },
    canDelete(type, record) && {
      label: 'Delete',
      icon: 'delete',
      destructive: true,
      onPress: () => actions.remove(type, record),
    },
  ].filter(Boolean);
}
