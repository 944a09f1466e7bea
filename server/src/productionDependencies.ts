import path from 'node:path';
import type {Config} from './config';
import {createSigner} from './crypto/signer';
import {createPool} from './db/connection';
import type {Dependencies} from './dependencies';
import {createStaticConsoleHandler} from './http/console';
import {PUBLIC_HTTPS_POLICY} from './http/outbound';
import {createLogger} from './logger';
import {SERVER_DIRECTORY} from './paths';
import {createDirectoryStorage} from './storage/directoryStorage';
import type {ObjectStorage} from './storage/objectStorage';

async function createObjectStorage(storage: Config['storage']): Promise<ObjectStorage> {
  if (storage.directory !== undefined) {
    return createDirectoryStorage(storage.directory);
  }
  // Imported on demand, so that a server with no bucket does not hold the AWS SDK in memory.
  const {createS3Storage} = await import('./storage/s3Storage');
  return createS3Storage(storage);
}

export async function createProductionDependencies(config: Config): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    pool: createPool(config.DATABASE_URL, logger),
    objectStorage: await createObjectStorage(config.storage),
    masterKeys: [config.MASTER_KEY, ...config.RETIRED_MASTER_KEYS],
    signer: createSigner(config.SIGNING_KEY, config.RETIRED_PUBLIC_KEYS),
    logger,
    getCurrentTime: () => new Date().toISOString(),
    signupCode: config.SIGNUP_CODE,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    publicOrigin: new URL(config.PUBLIC_URL).origin,
    consoleHandler: createStaticConsoleHandler(path.join(SERVER_DIRECTORY, 'dist/console')),
    outboundPolicy: PUBLIC_HTTPS_POLICY,
  };
}
