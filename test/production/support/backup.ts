import path from 'node:path';
import {createDatabase, runRclone, type Settings} from './deployment';
import {createTemporaryDirectory, runProgram, waitUntil} from './resources';

const PENDING_COPIES_SQL =
  "SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = 'storeSignedCopy'";

export function waitForSignedCopies({DATABASE_URL}: Settings): Promise<void> {
  const args = ['--no-psqlrc', '--tuples-only', '--command', PENDING_COPIES_SQL, DATABASE_URL];
  return waitUntil(
    'signed copies are stored',
    async () => (await runProgram('psql', args)) === '0',
  );
}

/** Runs the commands under "Back up" and "Restore" in docs/operations.md. */
export async function createBackup({DATABASE_URL, S3_BUCKET}: Settings) {
  const directory = await createTemporaryDirectory();
  const dumpPath = path.join(directory, 'database.dump');
  const objectDirectory = path.join(directory, 'objects');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, DATABASE_URL]);
  await runRclone(['copy', `store:${S3_BUCKET}`, objectDirectory]);

  return {
    /** Returns the URL of the restored database. */
    async restoreDatabase(): Promise<string> {
      const databaseUrl = await createDatabase();
      const options = ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`];
      await runProgram('pg_restore', [...options, dumpPath]);
      return databaseUrl;
    },

    /** Returns the name of the restored bucket. */
    async restoreBucket(): Promise<string> {
      const bucket = `${S3_BUCKET}-restored`;
      await runRclone(['copy', objectDirectory, `store:${bucket}`]);
      return bucket;
    },
  };
}

export type Backup = Awaited<ReturnType<typeof createBackup>>;
