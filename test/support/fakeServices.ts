import {randomBytes, randomUUID} from 'node:crypto';
import type {
  Connectivity,
  Diagnostics,
  KeyStore,
  PhotoFiles,
  Preferences,
  TemporaryPhoto,
} from '../../src/services/platform';
import type {SessionServices} from '../../src/services/session';
import {createEmitter} from '../../src/services/storage/emitter';
import {buildJpegBytes, computeSha256, TEST_NOW} from './builders';
import {createFakeDisk} from './fakeDisk';
import {createFakeTransport, type SendRequest} from './fakeTransport';

const THUMBNAIL_BYTE_COUNT = 300;

export interface TestServer {
  baseUrl: string;
  sendRequest: SendRequest;
}

/** Stands still until it is set. */
export function createFakeClock(instant = TEST_NOW) {
  let timeMs = Date.parse(instant);
  return {
    getTimeMs: () => timeMs,
    setTime(nextInstant: string): void {
      timeMs = Date.parse(nextInstant);
    },
    /** A negative duration sets the clock back. */
    advanceTime(durationMs: number): void {
      timeMs += durationMs;
    },
  };
}

function createFakeKeyStore() {
  const secrets = new Map<string, string>();
  const getSecrets = () => {
    if (keyStore.isFailing) {
      throw new Error('The keychain is unavailable');
    }
    return secrets;
  };
  const keyStore: KeyStore & {secrets: typeof secrets; isFailing: boolean} = {
    secrets,
    isFailing: false,
    getSecret: async name => getSecrets().get(name) ?? null,
    async setSecret(name, value) {
      getSecrets().set(name, value);
    },
    async deleteSecret(name) {
      getSecrets().delete(name);
    },
  };
  return keyStore;
}

/** Values written under one encryption key are invisible under another. */
function createPreferencesOpener(): (encryptionKey: string) => Preferences {
  const values = new Map<string, string>();
  return encryptionKey => ({
    getString: key => values.get(encryptionKey + key),
    setString: (key, value) => values.set(encryptionKey + key, value),
    removeKey: key => values.delete(encryptionKey + key),
  });
}

function createFakeConnectivity(): Connectivity & {setOnline(isOnline: boolean): void} {
  const {subscribe, emit} = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return subscribe(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      emit(isOnline);
    },
  };
}

interface FakePhotoFiles extends PhotoFiles {
  files: Map<string, Uint8Array>;
  freeByteCount: number;
  createFile(bytes?: Uint8Array): TemporaryPhoto;
}

function createFakePhotoFiles(): FakePhotoFiles {
  const files = new Map<string, Uint8Array>();
  const photoFiles: FakePhotoFiles = {
    files,
    freeByteCount: 8 * 1024 ** 3,
    createFile(bytes = buildJpegBytes()) {
      const uri = `file:///cache/${randomUUID()}.jpg`;
      files.set(uri, bytes);
      return {uri, contentType: 'image/jpeg'};
    },
    async readPhoto({uri}) {
      const bytes = files.get(uri);
      if (!bytes) {
        throw new Error(`ENOENT: ${uri}`);
      }
      return {
        bytes,
        sha256: computeSha256(bytes),
        thumbnailBytes: bytes.slice(0, THUMBNAIL_BYTE_COUNT),
      };
    },
    async deletePhoto({uri}) {
      files.delete(uri);
    },
    deleteTemporaryPhotos: async () => files.clear(),
    hashBytes: async bytes => computeSha256(bytes),
    getFreeByteCount: async () => photoFiles.freeByteCount,
  };
  return photoFiles;
}

function createFakeDiagnostics(): Diagnostics & {errors: unknown[]; endedSpanNames: string[]} {
  const errors: unknown[] = [];
  const endedSpanNames: string[] = [];
  return {
    errors,
    endedSpanNames,
    setUserId() {},
    reportError: error => errors.push(error),
    startSpan: name => () => endedSpanNames.push(name),
  };
}

/** Returns the device services that a session uses, each with the controls that tests need. */
export function createFakeServices({baseUrl, sendRequest}: TestServer) {
  const disk = createFakeDisk();
  const transport = createFakeTransport(sendRequest);
  const services = {
    config: {apiBaseUrl: baseUrl, appVersion: '1.0.0', deviceName: 'Test tablet'},
    clock: createFakeClock(),
    fetch: transport.fetch,
    getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
    keyStore: createFakeKeyStore(),
    openPreferences: createPreferencesOpener(),
    openDatabase: disk.openDatabase,
    hasDatabase: disk.hasDatabase,
    deleteDatabase: disk.deleteDatabase,
    connectivity: createFakeConnectivity(),
    photoFiles: createFakePhotoFiles(),
    diagnostics: createFakeDiagnostics(),
  } satisfies SessionServices;
  return {...services, disk, transport};
}
