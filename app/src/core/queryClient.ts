import {QueryCache, QueryClient} from '@tanstack/react-query';
import {codeOf, isWithdrawn} from '../utils/apiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Kept on disk, so that it opens offline. */
      saved?: boolean;
      /** How to read it again when no screen has asked for it yet. */
      shape?: 'one' | 'allPages';
    };
  }
}

// The HTTP client does the retrying, and a request is always tried: offline
// it fails at once and leaves the cached data in place.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (isWithdrawn(codeOf(error))) query.setState({data: undefined});
    },
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 30_000,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
    },
    mutations: {networkMode: 'always', gcTime: 0},
  },
});
