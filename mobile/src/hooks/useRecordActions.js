import { deleting, saving } from '@mlm/books/books';
import { byId } from '@mlm/books/collections';
import { formatDay } from '@mlm/books/days';
import { joinParts } from '@mlm/books/format';
import { RECORD_TYPES } from '@mlm/books/recordTypes';
import { isProductUsed } from '@mlm/books/stock';
import { describeCash } from '@mlm/books/tradeText';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { useStore } from '../context/StoreContext';
import { useAction } from './useCommit';

const FORM_ROUTES = {
  products: 'ProductForm',
  orders: 'OrderForm',
  trades: 'TradeForm',
  adjustments: 'AdjustmentForm',
  customers: 'CustomerForm',
  sales: 'SaleForm',
  commissions: 'CommissionForm',
  expenses: 'ExpenseForm',
  trips: 'TripForm',
  mileageRates: 'RateForm',
};

// The other types have nothing to show beyond their form.
const PAGE_ROUTES = {
  products: 'Product',
  orders: 'Order',
  trades: 'Trade',
  customers: 'Customer',
};

const formRoute = (type, record) =>
  record.kind === 'settlement' ? 'SettlementForm' : FORM_ROUTES[type];

export const labelOf = (type, record) =>
  record?.kind === 'settlement' ? 'Settlement' : RECORD_TYPES[type].label;

// Applies `edit` to the record as it stands when the change reaches the queue.
export const editing = (type, id, edit) => (books) => saving(type, edit(byId(books[type]).get(id)));

function deletePrompt(books, type, record) {
  const { titleOf, dateOf } = RECORD_TYPES[type];
  const subject = joinParts(titleOf(books, record), dateOf && formatDay(dateOf(record)));
  const consequence =
    (type === 'customers' && 'Their sales stay, under “Deleted customer”.') ||
    (record.cash && `The ${describeCash(books, record.cash)} comes out of your profit figures.`);
  return {
    title: `Delete this ${labelOf(type, record).toLowerCase()}?`,
    message: [subject, consequence].filter(Boolean).join('\n'),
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
  const store = useStore();
  const act = useAction();
  const { tell } = useFeedback();

  return useMemo(() => {
    const setArchived = (product, archived, prompt) =>
      act(
        editing('products', product.id, (latest) => ({ ...latest, archived })),
        {
          prompt,
          done: archived ? 'Product archived' : 'Product restored',
        },
      );

    // Resolves to true if the record is gone, or has just been archived instead.
    async function remove(type, record) {
      const { books } = store.snapshot();
      if (type === 'products' && isProductUsed(books, record.id)) {
        if (!record.archived) return setArchived(record, true, archivePrompt(record));
        await tell(IN_USE, `${record.name} is part of your records, so it stays archived.`);
        return false;
      }
      return act(() => deleting(type, record.id), {
        prompt: deletePrompt(books, type, record),
        done: `${labelOf(type, record)} deleted`,
        failed: 'Not deleted',
      });
    }

    return {
      add: (type, preset) => navigation.navigate(FORM_ROUTES[type], { preset }),
      // A second tap finds this screen already covered.
      open: (type, record) =>
        navigation.isFocused() &&
        navigation.push(PAGE_ROUTES[type] ?? FORM_ROUTES[type], { id: record.id }),
      edit: (type, record) => navigation.navigate(formRoute(type, record), { id: record.id }),
      remove,
      setArchived,
    };
  }, [navigation, store, act, tell]);
}

// Edit and Delete as buttons, where the record allows them. `actions` is useRecordActions().
export function recordActionsOf(actions, type, record) {
  const { canEdit = () => true, canDelete = () => true } = RECORD_TYPES[type];
  return [
    canEdit(record) && { label: 'Edit', icon: 'pencil', onPress: () => actions.edit(type, record) },
    canDelete(record) && {
      label: 'Delete',
      icon: 'delete',
      destructive: true,
      onPress: () => actions.remove(type, record),
    },
  ].filter(Boolean);
}
