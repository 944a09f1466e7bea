import {DocumentDirectoryPath, exists} from '@dr.pogodin/react-native-fs';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {isSQLCipher, open, type Scalar} from '@op-engineering/op-sqlite';
import type {DatabaseFiles, SqlRow, SqlValue} from '../storage';
import {deleteIfExists} from './files';

// AppDelegate.swift and AndroidManifest.xml exclude the document directory from backups.
const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/databases`;

// The main file is last, so an interrupted deletion leaves no journal for a new database to replay.
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

/**
 * Returns the key in SQLCipher's raw format. A passphrase would cost 256,000 PBKDF2 iterations on
 * every launch, which adds no strength to a key that is already random.
 */
function formatRawKey(encryptionKey: string): string {
  return `x'${bytesToHex(sha256(utf8ToBytes(encryptionKey)))}'`;
}

function convertRow(row: Record<string, Scalar>): SqlRow {
  const sqlRow: SqlRow = {};
  for (const [column, value] of Object.entries(row)) {
    // `Scalar` also covers parameters: SQLite returns no booleans or typed arrays.
    sqlRow[column] = value instanceof ArrayBuffer ? new Uint8Array(value) : (value as SqlValue);
  }
  return sqlRow;
}

export const databaseFiles: DatabaseFiles = {
  async openDatabase({name, encryptionKey}) {
    // Without SQLCipher, op-sqlite ignores the key and writes plain text.
    if (!isSQLCipher()) {
      throw new Error(
        'op-sqlite was built without SQLCipher: set op-sqlite.sqlcipher in package.json',
      );
    }
    const database = open({
      name,
      location: DATABASE_DIRECTORY,
      encryptionKey: formatRawKey(encryptionKey),
    });
    return {
      async execute(sql, parameters = []) {
        const {rows} = await database.execute(sql, [...parameters]);
        return rows.map(convertRow);
      },
      close: () => database.closeAsync(),
    };
  },

  hasDatabase: name => exists(`${DATABASE_DIRECTORY}/${name}`),

  async deleteDatabase(name) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      await deleteIfExists(`${DATABASE_DIRECTORY}/${name}${suffix}`);
    }
  },
};
