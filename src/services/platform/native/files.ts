import {
  exists,
  mkdir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

/** Holds every unencrypted file that the app creates, so that one deletion removes them all. */
export const APP_TEMPORARY_DIRECTORY = `${TemporaryDirectoryPath.replace(/\/$/, '')}/dewmark`;

export async function createTemporaryPath(fileName: string): Promise<string> {
  await mkdir(APP_TEMPORARY_DIRECTORY);
  return `${APP_TEMPORARY_DIRECTORY}/${fileName}`;
}

/** Returns the path of the new file. */
export async function writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string> {
  const path = await createTemporaryPath(fileName);
  await writeFile(path, fromByteArray(bytes), 'base64');
  return path;
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, 'base64'));
}

/** Deletes a file, or a directory with its contents. `unlink` alone rejects for a missing path. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
