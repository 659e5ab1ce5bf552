import {useNavigation} from '@react-navigation/native';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {queryClient} from '../core/queryClient';
import {stopAll} from '../core/stopAll';
import type {PagedRead} from '../services/reads';

/** It listens, since drawing each covered screen again would slow the tap that uncovers it. */
function useRereadOnReturn(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const hash = hashKey(queryKey);
  useEffect(() => {
    let wasAway = false;
    return stopAll([
      navigation.addListener('blur', () => void (wasAway = true)),
      navigation.addListener('focus', () => {
        if (wasAway)
          void queryClient.refetchQueries(
            {predicate: ({queryHash}) => queryHash === hash},
            {cancelRefetch: false},
          );
      }),
    ]);
  }, [navigation, hash]);
}

/** How a screen reads: again whenever it returns to view. */
export function useRead<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
): UseQueryResult<Data> {
  useRereadOnReturn(options.queryKey);
  return useQuery(options);
}

/** The same, for a list that loads as it scrolls. */
export function usePagedRead<Data>(
  options: PagedRead<Data>,
): UseInfiniteQueryResult<InfiniteData<Data>> {
  useRereadOnReturn(options.queryKey);
  return useInfiniteQuery(options);
}
