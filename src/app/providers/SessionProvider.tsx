import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useMemo, type ReactNode} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import type {Session} from '../../services/session';
import {SessionContext, useOnForeground} from '../../shared/hooks';
import {connectQueryClient, createQueryClient} from '../store/queryClient';
import {connectStore, createAppStore} from '../store/store';

/** Each session has its own Redux store and query cache, so nothing passes between users. */
export function SessionProvider({session, children}: {session: Session; children: ReactNode}) {
  const {store, queryClient} = useMemo(
    () => ({store: createAppStore(session), queryClient: createQueryClient()}),
    [session],
  );

  useEffect(() => connectStore(store, session), [store, session]);
  useEffect(() => connectQueryClient(queryClient, session), [queryClient, session]);
  useOnForeground(session.sync.syncNow);

  return (
    <SessionContext value={session}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </SessionContext>
  );
}
