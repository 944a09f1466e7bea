export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. It does not queue statements: `services/storage` serialises them. */
export interface SqlConnection {
  /** Runs a single statement. BLOB columns are returned as `Uint8Array`. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  /** Opens the encrypted database `name`, and creates it if it does not exist. */
  openDatabase(options: {name: string; encryptionKey: string}): Promise<SqlConnection>;
  hasDatabase(name: string): Promise<boolean>;
  /** The connection must be closed first. */
  deleteDatabase(name: string): Promise<void>;
}

export interface KeyStore {
  /** Resolves to null when there is no such secret; rejects when the store cannot be read. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface Preferences {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
}
