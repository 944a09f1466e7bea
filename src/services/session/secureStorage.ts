import {bytesToHex} from '@noble/hashes/utils.js';
import {fromByteArray} from 'base64-js';
import type {Tokens} from '../api/httpClient';
import type {User} from '../api/types';
import type {Preferences} from '../platform';
import {createDatabase, type Database} from '../storage/database';
import {migrateDatabase} from '../storage/migrations';
import type {SessionServices} from './sessionServices';

const PREFERENCES_KEY_NAME = 'preferencesKey';
/** Gives the 32 base64 characters that the preferences store takes. */
const PREFERENCES_KEY_BYTE_COUNT = 24;
const DATABASE_KEY_BYTE_COUNT = 32;

export type RecoveryReason = 'keychainUnavailable' | 'keyMissing' | 'databaseUnreadable';

export class RecoveryError extends Error {
  readonly reason: RecoveryReason;

  constructor(reason: RecoveryReason, detail: unknown) {
    super(`Cannot open secure storage (${reason}): ${detail}`);
    this.name = 'RecoveryError';
    this.reason = reason;
  }
}

function throwKeychainError(error: unknown): never {
  throw new RecoveryError('keychainUnavailable', error);
}

function getDatabaseName({orgId, id}: User): string {
  return `dewmark-${orgId}-${id}`;
}

/** Named by user, so that no failure can pair one user's outbox with another's tokens. */
function getTokensName(user: User): string {
  return `tokens-${user.id}`;
}

/** The keychain and the stores that its keys encrypt. Failures reject with `RecoveryError`. */
export function createSecureStorage(services: SessionServices) {
  const {keyStore} = services;
  const getSecret = (name: string) => keyStore.getSecret(name).catch(throwKeychainError);

  async function saveSecret(name: string, value: string): Promise<string> {
    await keyStore.setSecret(name, value).catch(throwKeychainError);
    return value;
  }

  async function getDatabaseKey(name: string): Promise<string> {
    const storedKey = await getSecret(name);
    // A new key would make the existing database, and any unsent work in it, unreadable for ever.
    if (storedKey === null && (await services.hasDatabase(name))) {
      throw new RecoveryError('keyMissing', 'the database exists and the keychain has no key');
    }
    return (
      storedKey ?? saveSecret(name, bytesToHex(services.getRandomBytes(DATABASE_KEY_BYTE_COUNT)))
    );
  }

  return {
    async openPreferences(): Promise<Preferences> {
      const encryptionKey =
        (await getSecret(PREFERENCES_KEY_NAME)) ??
        (await saveSecret(
          PREFERENCES_KEY_NAME,
          fromByteArray(services.getRandomBytes(PREFERENCES_KEY_BYTE_COUNT)),
        ));
      return services.openPreferences(encryptionKey);
    },

    async loadTokens(user: User): Promise<Tokens | null> {
      return JSON.parse((await getSecret(getTokensName(user))) ?? 'null');
    },

    async saveTokens(user: User, {accessToken, refreshToken}: Tokens): Promise<void> {
      await saveSecret(getTokensName(user), JSON.stringify({accessToken, refreshToken}));
    },

    deleteTokens: (user: User) =>
      keyStore.deleteSecret(getTokensName(user)).catch(throwKeychainError),

    /** Opens the user's database, creating it if necessary, and runs its migrations. */
    async openUserDatabase(user: User): Promise<Database> {
      const name = getDatabaseName(user);
      const encryptionKey = await getDatabaseKey(name);
      const database = createDatabase(await services.openDatabase({name, encryptionKey}));
      try {
        await migrateDatabase(database);
        return database;
      } catch (error) {
        await database.close();
        throw error;
      }
    },

    async eraseUserDatabase(user: User): Promise<void> {
      const name = getDatabaseName(user);
      await services.deleteDatabase(name);
      await keyStore.deleteSecret(name).catch(throwKeychainError);
    },
  };
}
