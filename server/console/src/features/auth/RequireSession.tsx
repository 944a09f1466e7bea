import {useQuery} from '@tanstack/react-query';
import {Navigate, Outlet, useLocation} from 'react-router';
import {SessionContext} from '@/session';
import {QueryResult} from '@/ui';
import {SESSION_QUERY} from './sessionQuery';

export interface SignInLocationState {
  /** Kept in the history entry instead of the URL, so that a crafted link cannot set it. */
  returnPath: string;
}

export function RequireSession() {
  const {pathname, search} = useLocation();
  const query = useQuery(SESSION_QUERY);
  const state: SignInLocationState = {returnPath: pathname + search};

  return (
    <QueryResult query={query}>
      {session =>
        session ? (
          <SessionContext value={session}>
            <Outlet />
          </SessionContext>
        ) : (
          <Navigate to="/sign-in" state={state} replace />
        )
      }
    </QueryResult>
  );
}
