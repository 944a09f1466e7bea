import {createContext, use} from 'react';
import type {Schemas} from '@/api';

export type Session = Schemas['Session'];

export const SessionContext = createContext<Session | null>(null);

/** Returns the signed-in lead or administrator, and their organisation. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession must be called inside RequireSession');
  }
  return session;
}
