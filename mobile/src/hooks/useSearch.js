import { createSearch } from '@mlm/books/search';
import { useMemo, useState } from 'react';

// `textOf` gives what an item is searched by, and must keep its identity between renders.
export function useSearch(items, textOf) {
  const [query, setQuery] = useState('');
  const search = useMemo(() => createSearch(items, textOf), [items, textOf]);
  const matches = useMemo(() => search(query), [search, query]);
  return { query, setQuery, matches, searching: query.trim() !== '' };
}
