import {unlink} from '@dr.pogodin/react-native-fs';
import {isSQLCipher, open} from '@op-engineering/op-sqlite';
import {databaseFiles} from '../../../src/services/platform/native/database';

const mockExecute = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/cache',
  exists: async (path: string) => !path.endsWith('-journal'),
  unlink: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(() => true),
  open: jest.fn(() => ({execute: mockExecute})),
}));

const OPTIONS = {name: 'user.db', encryptionKey: 'abc'};

test('refuses to open a database when the build has no SQLCipher', async () => {
  jest.mocked(isSQLCipher).mockReturnValueOnce(false);

  await expect(databaseFiles.openDatabase(OPTIONS)).rejects.toThrow('built without SQLCipher');
});

test('passes the SHA-256 of encryptionKey as a raw SQLCipher key', async () => {
  await databaseFiles.openDatabase(OPTIONS);

  expect(open).toHaveBeenLastCalledWith({
    name: 'user.db',
    location: '/documents/databases',
    encryptionKey: "x'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'",
  });
});

test('returns a BLOB column as a Uint8Array', async () => {
  mockExecute.mockResolvedValue({rows: [{id: 7, note: null, bytes: Uint8Array.of(1, 2).buffer}]});
  const connection = await databaseFiles.openDatabase(OPTIONS);

  const rows = await connection.execute('SELECT * FROM photos');

  expect(rows).toStrictEqual([{id: 7, note: null, bytes: Uint8Array.of(1, 2)}]);
});

test('deletes the journal files that exist before the main file', async () => {
  await databaseFiles.deleteDatabase('user.db');

  expect(jest.mocked(unlink).mock.calls.flat()).toEqual([
    '/documents/databases/user.db-wal',
    '/documents/databases/user.db-shm',
    '/documents/databases/user.db',
  ]);
});
