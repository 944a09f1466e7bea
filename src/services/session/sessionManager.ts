import pLimit from 'p-limit';
import {ApiError} from '../api/apiError';
import {logIn, logOut} from '../api/endpoints/auth.api';
import {createApiClient} from '../api/httpClient';
import type {ApiClient, AuthResult, Credentials} from '../api/types';
import {createEmitter} from '../storage/emitter';
import {createSession, type SessionHandle} from './createSession';
import {createSecureStorage, RecoveryError} from './secureStorage';
import {createSessionCache, type SessionCache} from './sessionCache';
import {createSessionObserver} from './sessionObserver';
import type {SessionServices} from './sessionServices';
import {
  buildSignedOutState,
  getSignInFailure,
  type SessionState,
  type SignInResult,
} from './sessionState';

/** Create one per process. It closes one session before it opens the next. */
export interface SessionManager {
  /** Returns the same object until the state changes. */
  getState(): SessionState;
  subscribe(listener: (state: SessionState) => void): () => void;
  /**
   * Opens the cached session, with no network, and deletes the files of interrupted captures. Call
   * it at launch, and to retry from `recovery`. It does nothing while signed in.
   */
  restoreSession(): Promise<void>;
  signIn(credentials: Omit<Credentials, 'deviceName'>): Promise<SignInResult>;
  /** Signs in with any request that returns tokens, such as the exchange of an SSO code. */
  signInWith(authenticate: (api: ApiClient) => Promise<AuthResult>): Promise<SignInResult>;
  /**
   * Resolves to false, and stays signed in, if work is queued and `discardQueue` is false. With
   * `discardQueue`, queued work is deleted along with the user's database. Also leaves `recovery`.
   */
  signOut(options: {discardQueue: boolean}): Promise<boolean>;
  /** In `recovery`, deletes the database that cannot be opened and starts an empty one. */
  eraseLocalData(): Promise<void>;
  /** Restores the session if necessary and runs one sync. */
  runBackgroundSync(): Promise<void>;
  /** Closes the session without signing out, and returns to `loading`. */
  close(): Promise<void>;
}

export function createSessionManager(services: SessionServices): SessionManager {
  const secureStorage = createSecureStorage(services);
  const {subscribe, emit} = createEmitter<SessionState>();
  const limit = pLimit(1);
  let state: SessionState = {status: 'loading'};
  let handle: SessionHandle | null = null;
  let openCache: SessionCache | null = null;

  function setState(nextState: SessionState): void {
    state = nextState;
    emit(state);
  }

  /** Runs a state transition. If storage fails during it, the state becomes `recovery`. */
  function runTransition(transition: (cache: SessionCache) => Promise<void>): Promise<void> {
    return limit(async () => {
      try {
        openCache ??= createSessionCache(await secureStorage.openPreferences(), services.clock);
        await transition(openCache);
      } catch (error) {
        services.diagnostics.reportError(error);
        const reason = error instanceof RecoveryError ? error.reason : 'databaseUnreadable';
        await closeSession({
          status: 'recovery',
          reason,
          canErase: reason !== 'keychainUnavailable',
        });
      }
    });
  }

  /** Publishes `nextState` first, so that screens stop using the session before it closes. */
  async function closeSession(nextState: SessionState): Promise<void> {
    const closingHandle = handle;
    handle = null;
    setState(nextState);
    services.diagnostics.setUserId(null);
    await closingHandle?.close();
  }

  function expireSession(): void {
    const expiredHandle = handle;
    void runTransition(async cache => {
      if (handle && handle === expiredHandle) {
        cache.setStatus('expired');
        await closeSession(buildSignedOutState(cache.loadSession()));
      }
    });
  }

  async function openCachedSession(cache: SessionCache): Promise<void> {
    cache.countOfflineTime();
    const cached = cache.loadSession();
    const tokens = cached?.status === 'active' ? await secureStorage.loadTokens(cached.user) : null;
    if (!cached || !tokens) {
      return setState(buildSignedOutState(cached));
    }
    const {user, organisation} = cached;
    handle = await createSession(services, {
      account: {user, organisation},
      tokens,
      observer: createSessionObserver(cache, expireSession),
    });
    services.diagnostics.setUserId(user.id);
    handle.startSync();
    setState({status: 'signedIn', session: handle.session});
  }

  function restoreSession(): Promise<void> {
    return runTransition(async cache => {
      if (!handle) {
        await services.photoFiles
          .deleteTemporaryPhotos()
          .catch(error => services.diagnostics.reportError(error));
        await openCachedSession(cache);
      }
    });
  }

  const signInWith: SessionManager['signInWith'] = async authenticate => {
    try {
      const result = await authenticate(createApiClient(services));
      await runTransition(async cache => {
        if (handle) {
          await closeSession({status: 'loading'});
        }
        await secureStorage.saveTokens(result.user, result);
        cache.renewSession(result);
        await openCachedSession(cache);
      });
      return {isSuccess: true};
    } catch (error) {
      if (error instanceof ApiError) {
        return {isSuccess: false, failure: getSignInFailure(error), error};
      }
      throw error;
    }
  };

  async function endSession(cache: SessionCache, discardQueue: boolean): Promise<void> {
    const session = handle?.session;
    const hasQueuedWork = session !== undefined && session.sync.getSummary().queuedCases.length > 0;
    if (hasQueuedWork && !discardQueue) {
      return;
    }
    // Signing out works offline. The tokens are deleted below whether or not they were revoked.
    await Promise.allSettled([session && logOut(session.api)]);
    const cached = cache.loadSession();
    await closeSession(buildSignedOutState(cached && {...cached, status: 'signedOut'}));
    cache.setStatus('signedOut');
    if (cached) {
      await secureStorage.deleteTokens(cached.user);
    }
    if (hasQueuedWork) {
      await secureStorage.eraseUserDatabase(session.user);
    }
  }

  return {
    getState: () => state,
    subscribe,
    restoreSession,
    signInWith,
    signIn: credentials =>
      signInWith(api => logIn(api, {...credentials, deviceName: services.config.deviceName})),
    async signOut({discardQueue}) {
      await runTransition(cache => endSession(cache, discardQueue));
      return state.status !== 'signedIn';
    },
    eraseLocalData: () =>
      runTransition(async cache => {
        const cached = cache.loadSession();
        if (state.status === 'recovery' && cached) {
          await secureStorage.eraseUserDatabase(cached.user);
          await openCachedSession(cache);
        }
      }),
    async runBackgroundSync() {
      await restoreSession();
      await handle?.session.sync.syncNow();
    },
    close: () => limit(closeSession, {status: 'loading'}),
  };
}
