import {queryOptions} from '@tanstack/react-query';
import {
  httpClient,
  isSignedOutError,
  queryClient,
  type RequestBody,
  SESSION_QUERY_KEY,
} from '@/api';
import type {Session} from '@/session';

async function fetchSession(): Promise<Session | null> {
  try {
    const {data} = await httpClient.GET('/auth/session');
    return data ?? null;
  } catch (error) {
    if (isSignedOutError(error)) {
      return null;
    }
    throw error;
  }
}

export const SESSION_QUERY = queryOptions({queryKey: SESSION_QUERY_KEY, queryFn: fetchSession});

export async function startSession(body: RequestBody<'createConsoleSession'>): Promise<void> {
  await httpClient.POST('/auth/session', {body});
  // After a session expires, the cache still holds the previous user's data.
  queryClient.clear();
}
