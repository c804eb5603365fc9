import { cached } from '@mlm/books/cache/cached';
import { byId } from '@mlm/books/cache/indexes';
import { productSearchFields } from '@mlm/books/records/types/product';
import { expectedAt } from '@mlm/books/stock/counts';
import { formatCount } from '@mlm/books/text/format';
import { sortedByName } from '@mlm/books/text/search';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import ButtonRow from '../../components/ButtonRow';
import DateField from '../../components/form/DateField';
import FormStatus from '../../components/form/FormStatus';
import NoteField from '../../components/form/NoteField';
import Hint from '../../components/Hint';
import CardList from '../../components/lists/CardList';
import SearchField from '../../components/lists/SearchField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useFeedback } from '../../context/FeedbackContext';
import { DiscardGuard, useLeaving } from '../../forms/DiscardGuard';
import Form from '../../forms/Form';
import { usePreview } from '../../forms/useTypedForm';
import { useBooks } from '../../hooks/useBooks';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useSearch } from '../../hooks/useSearch';
import { useToday } from '../../hooks/useToday';
import CountRow from './CountRow';
import { useCountForm } from './useCountForm';

const EMPTY = {
  icon: 'package-variant',
  title: 'No products yet',
  message: 'Add your products first, each with what you have on hand.',
};

function Progress({ typed }) {
  const counted = useSyncExternalStore(typed.subscribe, typed.size);
  return (
    <Hint variant="caption">{`${formatCount(counted, 'product')} counted. Rows left blank are not counted.`}</Hint>
  );
}

const DISCARD_PROMPT = {
  title: 'Discard this count?',
  message:
    'All that you have typed into it goes. To keep it for later, use the Back arrow instead.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep counting',
  destructive: true,
};

// Back keeps a new count for later, and only Cancel drops it.
export default function CountForm({ id, productId, draft, keeper }) {
  const books = useBooks();
  const navigation = useNavigation();
  const today = useToday();
  const { ask, attempt, notify } = useFeedback();
  const { remove } = useRecordActions();
  const { finish, finished } = useLeaving();
  const [saved] = useState(() => byId(books.counts).get(id));
  const [savedCosts] = useState(
    () => new Map(saved?.lines.map((line) => [line.productId, line.unitCost])),
  );

  async function dropDraft() {
    await attempt('What you typed could not be cleared', () => keeper?.write(null));
    finish();
  }
  const editor = useCountForm({ saved, draft, keeper, onDone: dropDraft });
  const { typed, momentOn, isBlank, keepFailed } = editor;
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (keeper && !keepFailed && !finished.current && !isBlank())
          notify('Count kept for later, not saved');
      }),
    [navigation, keeper, keepFailed, finished, isBlank, notify],
  );
  const date = usePreview(editor, (values) => values.date) ?? today;
  const expectedOf = useMemo(
    () => cached((product) => expectedAt(books, product.id, momentOn(date))),
    [books, date, momentOn],
  );

  // An archived product with no stock is found by a search, and stays listed once it is counted.
  const { query, setQuery, matches, searching } = useSearch(
    sortedByName(books.products),
    productSearchFields,
    byId(books.products).get(productId)?.name,
  );
  const products = useMemo(
    () =>
      searching
        ? matches
        : matches.filter(
            (product) => !product.archived || typed.get(product.id) || expectedOf(product) !== 0,
          ),
    [matches, searching, typed, expectedOf],
  );

  const [inputs] = useState(() => new Map());
  const focusNext = useCallback(
    (after) => {
      const next = inputs.get(
        products[products.findIndex((product) => product.id === after) + 1]?.id,
      );
      if (next) next.focus();
      else Keyboard.dismiss();
    },
    [inputs, products],
  );

  async function cancel() {
    if (saved) navigation.goBack();
    else if (isBlank() || (await ask(DISCARD_PROMPT))) await dropDraft();
  }

  return (
    <Form editor={editor}>
      {saved && <DiscardGuard editor={{ ...editor, finished }} />}
      <Screen
        title={saved ? 'Edit count' : 'Count'}
        actions={[
          saved && {
            icon: 'delete',
            label: 'Delete',
            onPress: async () => (await remove('counts', saved)) && finish(),
          },
        ]}
        footer={
          <>
            <FormStatus editor={editor} />
            <Notice
              tone="warn"
              message={
                keepFailed && 'Storage is full, so this will be lost if you leave before saving.'
              }
            />
            <Progress typed={typed} />
            <ButtonRow
              buttons={[
                { label: 'Cancel', onPress: cancel },
                { label: 'Save count', kind: 'primary', onPress: editor.submit },
              ]}
            />
          </>
        }
      >
        <SearchField label="Search name or SKU" value={query} onChange={setQuery} />
        <CardList
          items={products}
          view={query}
          searching={searching}
          empty={EMPTY}
          renderRow={(product) => (
            <CountRow
              product={product}
              date={date}
              expected={expectedOf(product)}
              savedCost={savedCosts.get(product.id)}
              typed={typed}
              inputs={inputs}
              onNext={focusNext}
            />
          )}
          header={
            <>
              <Notice
                tone="accent"
                message={draft && 'This is where you left off. It is not saved yet.'}
              />
              <DateField hint="Count what is on your shelf, without what you have lent." />
              <NoteField />
            </>
          }
        />
      </Screen>
    </Form>
  );
}
