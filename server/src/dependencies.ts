import type {RequestHandler} from 'express';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {createKeyring, type Keyring} from './crypto/keyring';
import type {Signer} from './crypto/signer';
import {createDatabase, type Database} from './db/connection';
import {createOutboundClient, type OutboundClient, type OutboundPolicy} from './http/outbound';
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
  /** The HTTPS origin of the console. Null accepts plain HTTP at the request's own host. */
  publicOrigin: string | null;
  /** Serves the console's files. */
  consoleHandler: RequestHandler;
  outboundPolicy: OutboundPolicy;
}

/** The first parameter of every service function. */
export interface Context extends Dependencies {
  database: Database;
  keyring: Keyring;
  loginLimiter: LoginLimiter;
  outbound: OutboundClient;
}

export function createContext(dependencies: Dependencies): Context {
  const database = createDatabase(dependencies.pool);
  return {
    ...dependencies,
    database,
    keyring: createKeyring(database, dependencies.masterKeys),
    loginLimiter: createLoginLimiter(dependencies.pool),
    outbound: createOutboundClient(dependencies.outboundPolicy),
  };
}
