import type {Clock, Preferences} from '../platform';
import type {Account} from '../storage/store';

const PREFERENCE_KEY = 'cachedSession';
const MAX_OFFLINE_MS = 14 * 24 * 60 * 60_000;

/** Why the user has to sign in again, when they did not sign out themselves. */
export type SignedOutReason = 'expired' | 'disabled';

/** The last user to sign in on this device. */
export interface CachedSession extends Account {
  status: 'active' | 'signedOut' | SignedOutReason;
  /** The time counted since the server last accepted the user's token. */
  offlineMs: number;
  /** The device clock when `offlineMs` was last updated. */
  countedAtMs: number;
}

export function createSessionCache(preferences: Preferences, clock: Clock) {
  function loadSession(): CachedSession | null {
    return JSON.parse(preferences.getString(PREFERENCE_KEY) ?? 'null');
  }

  function saveSession(session: CachedSession): void {
    preferences.setString(PREFERENCE_KEY, JSON.stringify(session));
  }

  return {
    loadSession,

    /** Starts the 14 offline days again. */
    renewSession({user, organisation}: Account): void {
      saveSession({
        user,
        organisation,
        status: 'active',
        offlineMs: 0,
        countedAtMs: clock.getTimeMs(),
      });
    },

    setStatus(status: CachedSession['status']): void {
      const session = loadSession();
      if (session) {
        saveSession({...session, status});
      }
    },

    /**
     * Adds the time since the last call to `offlineMs`, and expires the session after 14 days.
     * Only forward movement counts, so setting the clock back returns none of the time used.
     */
    countOfflineTime(): void {
      const session = loadSession();
      if (session && session.status !== 'signedOut') {
        const countedAtMs = clock.getTimeMs();
        const offlineMs = session.offlineMs + Math.max(0, countedAtMs - session.countedAtMs);
        const status = offlineMs > MAX_OFFLINE_MS ? 'expired' : session.status;
        saveSession({...session, status, offlineMs, countedAtMs});
      }
    },
  };
}

export type SessionCache = ReturnType<typeof createSessionCache>;
