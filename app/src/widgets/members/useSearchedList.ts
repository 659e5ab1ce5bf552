import {tidyLine} from '@group-fitness/domain/text';
import {
  keepPreviousData,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {usePagedRead} from '../../hooks/useRead';
import {itemsOf, type PagedRead} from '../../services/reads';

const TYPING_PAUSE = 250;

interface SearchedList<Page extends {items: unknown[]}> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  items: Page['items'][number][] | undefined;
  /** What was typed when the typing last paused. */
  search: string;
  /** Spread it into a `SearchField`. */
  field: {value: string; onChange: (text: string) => void};
}

/** A long list that the server narrows as a name is typed. */
export function useSearchedList<
  Page extends {items: unknown[]; nextCursor: string | null},
>(readFor: (search: string) => PagedRead<Page>): SearchedList<Page> {
  const [value, onChange] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(tidyLine(value)), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  const query = usePagedRead({
    ...readFor(search),
    // Otherwise the list would collapse under the search field at each letter.
    placeholderData: keepPreviousData,
  });

  return {
    query,
    items: itemsOf(query.data),
    search,
    field: {value, onChange},
  };
}
