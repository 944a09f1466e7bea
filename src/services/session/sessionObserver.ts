import {getProblem} from '../api/apiError';
import type {SyncObserver} from '../sync/syncEngine';
import type {SessionCache} from './sessionCache';

/** Keeps the cached session in step with what each sync run learns about the account. */
export function createSessionObserver(cache: SessionCache, onExpired: () => void): SyncObserver {
  return {
    canSync() {
      cache.countOfflineTime();
      const isExpired = cache.loadSession()?.status === 'expired';
      if (isExpired) {
        onExpired();
      }
      return !isExpired;
    },
    onAuthenticated: cache.renewSession,
    onRunFailed(error) {
      const problem = getProblem(error);
      if (problem?.code === 'disabled') {
        // The open session only pauses, so no work is interrupted. It cannot be opened again.
        cache.setStatus('disabled');
      } else if (problem?.status === 401) {
        onExpired();
      }
    },
  };
}
