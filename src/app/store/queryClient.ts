import {QueryClient} from '@tanstack/react-query';
import type {Session} from '../../services/session';
import {ANY_CASE_QUERY_KEY, getCaseQueryKey} from '../../shared/hooks';

/** Queries read the device's database, so they run offline and stay fresh until it changes. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', staleTime: Infinity, retry: false},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

async function refreshQueries(queryClient: QueryClient, queryKey: readonly string[]) {
  // A first read that is still running predates the change, and invalidation alone would keep it.
  await queryClient.cancelQueries({queryKey});
  await queryClient.invalidateQueries({queryKey});
}

/** Refreshes the queries that each change affects. Returns the function that stops doing so. */
export function connectQueryClient(queryClient: QueryClient, session: Session): () => void {
  const unsubscribe = session.subscribe(({caseIds}) => {
    if (caseIds.length > 0) {
      for (const queryKey of [ANY_CASE_QUERY_KEY, ...caseIds.map(getCaseQueryKey)]) {
        void refreshQueries(queryClient, queryKey);
      }
    }
  });
  return () => {
    unsubscribe();
    queryClient.clear();
  };
}
