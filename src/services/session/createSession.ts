import {changePassword} from '../api/endpoints/auth.api';
import {createAuthenticatedClient, type Tokens} from '../api/httpClient';
import type {ApiClient, Organisation, PasswordChange, User} from '../api/types';
import {getSetting, saveSetting} from '../storage/settings';
import {createStore, type Account, type StoreChange} from '../storage/store';
import {createSyncEngine, type SyncObserver, type SyncService} from '../sync/syncEngine';
import {createCaseService, type CaseService} from './caseService';
import {createChainService, type ChainService} from './chainService';
import {createPhotoService, type PhotoService} from './photoService';
import {createSecureStorage} from './secureStorage';
import type {SessionServices} from './sessionServices';
import {createSurveyService, type SurveyService} from './surveyService';

const USER_SETTING_PREFIX = 'user.';

/** Small JSON values of this user on this device, such as remembered instruments. Never synced. */
export interface SettingsService {
  getSetting<Value>(key: string): Promise<Value | null>;
  saveSetting(key: string, value: unknown): Promise<void>;
}

/** One signed-in user's database, tokens and sync engine. */
export interface Session {
  /** Kept current by pulls. A change is announced with `isOrganisationChanged`. */
  readonly user: User;
  readonly organisation: Organisation;
  /** Sends the bearer token and refreshes it. Use it through `callApi`, as `api/endpoints` does. */
  api: ApiClient;
  cases: CaseService;
  surveys: SurveyService;
  photos: PhotoService;
  chain: ChainService;
  sync: SyncService;
  settings: SettingsService;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the device's time as an ISO instant. */
  getNow(): string;
  /** Calls `listener` after each committed change. Returns the unsubscribe function. */
  subscribe(listener: (change: StoreChange) => void): () => void;
  /** Rejects with `ApiError`, whose `problem.errors` names the field at fault. */
  changePassword(passwords: PasswordChange): Promise<void>;
}

export interface SessionHandle {
  session: Session;
  startSync(): void;
  /** Aborts the session's requests, stops its timers and closes its database. */
  close(): Promise<void>;
}

interface SessionOptions {
  account: Account;
  tokens: Tokens;
  observer: SyncObserver;
}

export async function createSession(
  services: SessionServices,
  {account, tokens, observer}: SessionOptions,
): Promise<SessionHandle> {
  const secureStorage = createSecureStorage(services);
  const database = await secureStorage.openUserDatabase(account.user);
  const store = await createStore(database, account, services);
  const closeController = new AbortController();
  const api = createAuthenticatedClient(services, {
    initialTokens: tokens,
    saveTokens: rotatedTokens => secureStorage.saveTokens(account.user, rotatedTokens),
    closeSignal: closeController.signal,
  });
  const context = {store, api, services};
  const syncEngine = await createSyncEngine(context, observer);

  const session: Session = {
    get user() {
      return store.getAccount().user;
    },
    get organisation() {
      return store.getAccount().organisation;
    },
    api,
    cases: createCaseService(context),
    surveys: createSurveyService(context),
    photos: createPhotoService(context),
    chain: createChainService(context),
    sync: syncEngine,
    settings: {
      getSetting: key => store.read(reader => getSetting(reader, USER_SETTING_PREFIX + key)),
      saveSetting: (key, value) =>
        store.write('local', transaction =>
          saveSetting(transaction, USER_SETTING_PREFIX + key, value),
        ),
    },
    createId: store.createId,
    getNow: store.getNow,
    subscribe: store.subscribe,
    changePassword: passwords => changePassword(api, passwords),
  };

  async function close(): Promise<void> {
    closeController.abort();
    await syncEngine.stop();
    await database.close();
  }

  return {session, startSync: syncEngine.start, close};
}
