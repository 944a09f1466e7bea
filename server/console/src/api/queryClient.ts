import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import {ApiError, hasErrorCode} from './ApiError';

const MAX_RETRY_COUNT = 1;

/** Holds the signed-in user and their organisation, or null when signed out. */
export const SESSION_QUERY_KEY = ['session'];

export function isSignedOutError(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_token', 'disabled');
}

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  return failureCount < MAX_RETRY_COUNT && error instanceof ApiError && error.status >= 500;
}

function clearEndedSession(error: unknown): void {
  if (isSignedOutError(error)) {
    queryClient.setQueryData(SESSION_QUERY_KEY, null);
  }
}

export const queryClient: QueryClient = new QueryClient({
  // With the default network mode, a request made offline waits silently instead of failing.
  defaultOptions: {
    queries: {retry: shouldRetryQuery, networkMode: 'always', refetchOnReconnect: true},
    mutations: {networkMode: 'always'},
  },
  queryCache: new QueryCache({onError: clearEndedSession}),
  mutationCache: new MutationCache({
    onError: clearEndedSession,
    // A mutation settles after the visible queries have refetched, so no page shows stale data.
    onSuccess: () => queryClient.invalidateQueries(),
  }),
});
