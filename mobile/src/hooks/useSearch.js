import { createSearch } from '@mlm/books/text/search';
import { useMemo, useState } from 'react';

// `fieldsOf` gives what an item is searched by, and must keep its identity between renders.
export function useSearch(items, fieldsOf, firstQuery = '') {
  const [query, setQuery] = useState(firstQuery);
  const search = useMemo(() => createSearch(items, fieldsOf), [items, fieldsOf]);
  const matches = useMemo(() => search(query), [search, query]);
  return { query, setQuery, matches, searching: query.trim() !== '' };
}
