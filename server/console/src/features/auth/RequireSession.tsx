import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {Navigate, Outlet, useLocation} from 'react-router';
import {SessionContext} from '@/session';
import {QueryResult} from '@/ui';
import {SessionEndedDialog} from './SessionEndedDialog';
import {SESSION_QUERY} from './sessionQuery';

export interface SignInLocationState {
  /** Kept in the history entry instead of the URL, so that a crafted link cannot set it. */
  returnPath: string;
}

export function RequireSession() {
  const {pathname, search} = useLocation();
  const query = useQuery(SESSION_QUERY);
  // Outlives the sign-in, so that an open form keeps its values. It never changes to another user.
  const [session, setSession] = useState(query.data);
  const isSameUser = query.data?.user.id === session?.user.id;
  if (query.data && query.data !== session && (isSameUser || !session)) {
    setSession(query.data);
  }

  if (!session) {
    const state: SignInLocationState = {returnPath: pathname + search};
    return (
      <QueryResult query={query}>
        {() => <Navigate to="/sign-in" state={state} replace />}
      </QueryResult>
    );
  }
  return (
    <SessionContext value={session}>
      <Outlet />
      {!isSameUser && <SessionEndedDialog />}
    </SessionContext>
  );
}
