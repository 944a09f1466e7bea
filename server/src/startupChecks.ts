import type {Config} from './config';
import {checkConnection} from './db/connection';
import type {Context} from './dependencies';
import {describeError} from './runCommand';

const CHECK_DIRECTORY_KEY = 'startup-check';

export async function checkDatabase({pool}: Context): Promise<void> {
  try {
    await checkConnection(pool);
  } catch (cause) {
    throw new Error(`DATABASE_URL: cannot connect (${describeError(cause)})`, {cause});
  }
}

/** Without permission to list, S3 also reports a missing object as a refusal. */
export async function checkStorage(
  {objectStorage}: Context,
  storage: Config['storage'],
): Promise<void> {
  try {
    await objectStorage.listKeys(CHECK_DIRECTORY_KEY);
    await objectStorage.putObject(`${CHECK_DIRECTORY_KEY}/write`, Buffer.from('ok'));
  } catch (cause) {
    const name = storage.bucket ? 'S3_BUCKET' : 'PHOTO_DIRECTORY';
    throw new Error(`${name}: cannot list and write objects (${describeError(cause)})`, {cause});
  }
}

/** The oldest organisation is the one most likely to need a key that has been dropped. */
export async function checkMasterKeys({database, keyring}: Context): Promise<void> {
  const organisation = await database
    .selectFrom('organisations')
    .select('id')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!organisation) {
    return;
  }
  try {
    await keyring.getCipher(organisation.id);
  } catch (cause) {
    throw new Error(`MASTER_KEY: cannot decrypt this database (${describeError(cause)})`, {cause});
  }
}
