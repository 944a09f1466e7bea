import {KEY_BYTES} from '../src/crypto/cipher';
import {createSigner} from '../src/crypto/signer';
import {createPool} from '../src/db/connection';
import type {Dependencies} from '../src/dependencies';
import {createLogger} from '../src/logger';
import {createDirectoryStorage} from '../src/storage/directoryStorage';
import {createDevelopmentConsoleHandler} from './console';

// Public and fixed, so that a development database stays readable between runs.
const MASTER_KEY = Buffer.alloc(KEY_BYTES, 'development master key');
const SIGNING_KEY = Buffer.alloc(KEY_BYTES, 'development signing key');

export function createDevelopmentDependencies(
  databaseUrl: URL,
  photoDirectory: string,
): Dependencies {
  const logger = createLogger('warn');
  return {
    pool: createPool(databaseUrl.href, logger),
    objectStorage: createDirectoryStorage(photoDirectory),
    masterKeys: [MASTER_KEY],
    signer: createSigner(SIGNING_KEY),
    logger,
    getCurrentTime: () => new Date().toISOString(),
    signupCode: null,
    trustedProxyCount: 0,
    publicOrigin: null,
    consoleHandler: createDevelopmentConsoleHandler(),
    outboundPolicy: {
      allowedProtocols: ['https:', 'http:'],
      allowedAddressRanges: ['unicast', 'loopback'],
    },
  };
}
