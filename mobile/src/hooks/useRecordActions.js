import { byId } from '@mlm/books/cache/indexes';
import { deleting, outlookOf, saving } from '@mlm/books/records/actions';
import { capProblem } from '@mlm/books/records/check';
import {
  canDelete,
  canEdit,
  describeRecord,
  groupOf,
  labelOf,
  RECORD_TYPES,
} from '@mlm/books/records/recordTypes';
import { firstUseOf } from '@mlm/books/stock/movements';
import { stockLookup } from '@mlm/books/stock/onHand';
import { formatDay } from '@mlm/books/text/days';
import { formatList, formatNumber, joinParts } from '@mlm/books/text/format';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { usePremium } from '../context/PremiumContext';
import { formRouteOf, pageRouteOf } from './recordRoutes';
import { useSnapshotGetter } from './useBooks';
import { useAction } from './useCommit';
import { useUpgradePrompt } from './useUpgradePrompt';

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

const KEPT = 'It leaves the pickers, and stays in your history and totals.';

const archivePrompt = (product, use, unsaved) => ({
  title: IN_USE,
  message: `${product.name} is on ${use}. Archive it instead? ${KEPT}`,
  warning: unsaved && { title: 'Your changes on this form will not be saved' },
  confirmLabel: 'Archive',
});

// Stock that is archived drops out of sight, so she is asked first.
function stockedPrompt(books, product) {
  const { onHand, onOrder } = stockLookup(books)(product.id);
  const held = [
    onHand !== 0 && `${formatNumber(onHand)} on hand`,
    onOrder > 0 && `${formatNumber(onOrder)} on order`,
  ].filter(Boolean);
  return (
    held.length > 0 && {
      title: `Archive ${product.name}?`,
      message: `You still have ${formatList(held)}. ${KEPT}`,
      confirmLabel: 'Archive',
    }
  );
}

// Add, open, edit and delete, for any record on any screen.
export function useRecordActions() {
  const navigation = useNavigation();
  const latest = useSnapshotGetter();
  const act = useAction();
  const { tell } = useFeedback();
  const { premium } = usePremium();
  const offerUpgrade = useUpgradePrompt();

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
    async function remove(type, record, { unsaved } = {}) {
      const { books } = latest();
      const use = type === 'products' && firstUseOf(outlookOf(books), record.id);
      if (use) {
        const described = describeRecord(books, use);
        if (!record.archived)
          return setArchived(record, true, archivePrompt(record, described, unsaved));
        await tell(IN_USE, `${record.name} is on ${described}, so it stays archived.`);
        return false;
      }
      return act(() => groupOf(books, type, record).map(({ id }) => deleting(type, id)), {
        prompt: deletePrompt(books, type, record),
        done: `${labelOf(type, record)} deleted`,
        failed: 'Not deleted',
      });
    }

    // The free plan's cap is met before a form is filled in, not after.
    function hasRoomFor(type) {
      const full = capProblem(type, latest().books[type].length + 1, premium);
      if (full) offerUpgrade(`${full}.`);
      return !full;
    }

    return {
      hasRoomFor,
      add: (type, params) => hasRoomFor(type) && navigation.navigate(formRouteOf(type), params),
      archive: (product) => setArchived(product, true, stockedPrompt(latest().books, product)),
      markPaid: (sale) =>
        act(
          editing('sales', sale.id, (saved) => ({ ...saved, paid: true })),
          { done: 'Marked paid' },
        ),
      // A second tap finds this screen already covered.
      open: (type, record) =>
        navigation.isFocused() && navigation.push(pageRouteOf(type), { id: record.id }),
      edit: (type, record) => navigation.navigate(formRouteOf(type, record), { id: record.id }),
      remove,
      setArchived,
    };
  }, [navigation, latest, act, tell, premium, offerUpgrade]);
}

// Mark paid, Edit and Delete as buttons, where the record allows them. `actions` is useRecordActions().
export function recordActionsOf(actions, type, record) {
  return [
    record.paid === false && {
      label: 'Mark paid',
      icon: 'check',
      onPress: () => actions.markPaid(record),
    },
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
