import {queryRow, type Database} from './database';

const MAX_IDLE_WAL_BYTES = 8 * 1024 * 1024;

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // SQLCipher overwrites deleted pages, so an eviction grows the log by as much as it frees.
  `PRAGMA journal_size_limit = ${MAX_IDLE_WAL_BYTES}`,
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
];

// Large columns come last, so that SQLite can read the others without loading overflow pages.
const INITIAL_SCHEMA = [
  'CREATE TABLE settings (key TEXT PRIMARY KEY, value_json TEXT NOT NULL)',
  `CREATE TABLE case_copies (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    copy_json TEXT NOT NULL
  )`,
  'CREATE INDEX case_copies_state ON case_copies (state)',
  `CREATE TABLE case_index (
    id TEXT PRIMARY KEY,
    sort_key TEXT NOT NULL,
    uprn TEXT NOT NULL,
    status TEXT NOT NULL,
    assignee_id TEXT,
    appointment_date TEXT,
    next_due_at TEXT,
    is_emergency INTEGER NOT NULL,
    is_on_server INTEGER NOT NULL,
    reported_at TEXT NOT NULL,
    closed_at TEXT,
    hazard_types_json TEXT NOT NULL,
    search_text TEXT NOT NULL,
    row_json TEXT NOT NULL
  )`,
  'CREATE INDEX case_index_sort_key ON case_index (sort_key, reported_at DESC, id)',
  'CREATE INDEX case_index_uprn ON case_index (uprn)',
  'CREATE INDEX case_index_closed_at ON case_index (closed_at)',
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    case_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    op TEXT NOT NULL,
    survey_id TEXT,
    state TEXT NOT NULL DEFAULT 'open',
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_try_at_ms INTEGER,
    last_error TEXT,
    item_json TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_case_id ON outbox (case_id)',
  'CREATE INDEX outbox_entity_id ON outbox (entity_id)',
  `CREATE TABLE held_seals (
    uprn TEXT NOT NULL,
    chain_index INTEGER NOT NULL,
    case_id TEXT NOT NULL,
    survey_id TEXT NOT NULL,
    seal_hash TEXT NOT NULL,
    has_content INTEGER NOT NULL,
    is_lost INTEGER NOT NULL DEFAULT 0,
    entry_json TEXT NOT NULL
  )`,
  'CREATE UNIQUE INDEX held_seals_position ON held_seals (uprn, chain_index) WHERE NOT is_lost',
  'CREATE INDEX held_seals_uprn ON held_seals (uprn)',
  'CREATE INDEX held_seals_case_id ON held_seals (case_id)',
  `CREATE TABLE survey_states (
    id TEXT PRIMARY KEY,
    case_id TEXT NOT NULL,
    step TEXT NOT NULL DEFAULT 'property',
    notice_json TEXT NOT NULL DEFAULT 'null'
  )`,
  'CREATE INDEX survey_states_case_id ON survey_states (case_id)',
  'CREATE TABLE photos (id TEXT PRIMARY KEY, case_id TEXT NOT NULL, state TEXT NOT NULL)',
  'CREATE INDEX photos_case_id ON photos (case_id)',
  `CREATE TABLE photo_blobs (
    sequence INTEGER PRIMARY KEY,
    photo_id TEXT NOT NULL REFERENCES photos ON DELETE CASCADE,
    size TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    bytes BLOB NOT NULL,
    UNIQUE (photo_id, size)
  )`,
  `CREATE TABLE properties (
    uprn TEXT PRIMARY KEY,
    search_text TEXT NOT NULL,
    address TEXT NOT NULL,
    lat REAL,
    lng REAL
  )`,
];

/** Append only: `PRAGMA user_version` holds the number of migrations that a database has had. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

/** An up-to-date database is not written to, so it also opens when the disk is full. */
export async function migrateDatabase(database: Database): Promise<void> {
  const {version} = await database.runExclusive(sql =>
    queryRow<{version: number}>(sql, 'SELECT user_version AS version FROM pragma_user_version'),
  );
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  // Setting auto_vacuum is a write, and takes effect only as the first one.
  const pragmas = version === 0 ? ['PRAGMA auto_vacuum = INCREMENTAL', ...PRAGMAS] : PRAGMAS;
  for (const pragma of pragmas) {
    await database.runExclusive(sql => sql.query(pragma));
  }
  await database.runTransaction(async sql => {
    for (const [index, statements] of MIGRATIONS.slice(version).entries()) {
      for (const statement of statements) {
        await sql.query(statement);
      }
      await sql.query(`PRAGMA user_version = ${version + index + 1}`);
    }
  });
}
