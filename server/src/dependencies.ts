import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {createKeyring, type Keyring} from './crypto/keyring';
import type {Signer} from './crypto/signer';
import {createDatabase, type Database} from './db/connection';
import {createLoginLimiter, type LoginLimiter} from './modules/auth/loginLimiter';
import type {ObjectStorage} from './storage/objectStorage';

/** What an entry point hands to the server. */
export interface Dependencies {
  pool: Pool;
  objectStorage: ObjectStorage;
  /** The first key wraps new data keys; every key can unwrap. */
  masterKeys: [Buffer, ...Buffer[]];
  signer: Signer;
  logger: Logger;
  /** Returns an ISO instant. */
  getCurrentTime: () => string;
  /** Null lets anyone create an organisation. */
  signupCode: string | null;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

/** The first parameter of every service function. */
export interface Context extends Dependencies {
  database: Database;
  keyring: Keyring;
  loginLimiter: LoginLimiter;
}

export function createContext(dependencies: Dependencies): Context {
  const database = createDatabase(dependencies.pool);
  return {
    ...dependencies,
    database,
    keyring: createKeyring(database, dependencies.masterKeys),
    loginLimiter: createLoginLimiter(dependencies.pool),
  };
}
