import { nameKey } from '@mlm/books/text/characters';
import { createSearch } from '@mlm/books/text/search';
import { recentDistributors } from '@mlm/books/trades/distributors';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import TextBox from '../../components/form/TextBox';
import Pills from '../../components/Pills';
import { useBooks } from '../../hooks/useBooks';

const MOST_SUGGESTIONS = 4;

// The recent distributors are one tap away. Typing narrows them down from all of them.
export default function DistributorField() {
  const books = useBooks();
  const controller = useController({ name: 'distributor' });
  const { field } = controller;
  const search = useMemo(
    () => createSearch(recentDistributors(books), ({ name }) => [name]),
    [books],
  );
  const typedKey = nameKey(field.value);
  const recent = search('').slice(0, MOST_SUGGESTIONS);
  const suggested = recent.some(({ key }) => key === typedKey)
    ? recent
    : search(field.value).slice(0, MOST_SUGGESTIONS);
  const names = new Map(suggested.map(({ key, name }) => [key, name]));

  return (
    <>
      <TextBox
        controller={controller}
        label="Distributor"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {names.size > 0 && (
        <Pills
          label="Recent distributors"
          options={names}
          value={typedKey}
          onChange={(key) => {
            Keyboard.dismiss();
            field.onChange(names.get(key));
          }}
        />
      )}
    </>
  );
}
