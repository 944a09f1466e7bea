import {randomUUID} from 'node:crypto';
import {mkdir, open, readdir, readFile, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {countBytes, type ObjectStorage} from './objectStorage';

const TEMPORARY_SUFFIX = '.tmp';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

async function writeAndSyncFile(filePath: string, chunks: Buffer[]): Promise<void> {
  const handle = await open(filePath, 'w');
  try {
    // When the disk fills part way, `writev` returns a short count and no error.
    const {bytesWritten} = await handle.writev(chunks);
    if (bytesWritten !== countBytes(chunks)) {
      throw new Error(`Wrote ${bytesWritten} of ${countBytes(chunks)} bytes to ${filePath}`);
    }
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Makes a rename within `directory` survive a power failure. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot sync a directory handle.
  if (process.platform !== 'win32') {
    const handle = await open(directory);
    await handle.sync().finally(() => handle.close());
  }
}

export function createDirectoryStorage(rootDirectory: string): ObjectStorage {
  return {
    async putObject(key, bytes) {
      const filePath = path.join(rootDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}${TEMPORARY_SUFFIX}`;
      await mkdir(path.dirname(filePath), {recursive: true});
      try {
        await writeAndSyncFile(temporaryPath, [bytes].flat());
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, {force: true});
        throw error;
      }
      await syncDirectory(path.dirname(filePath));
    },

    getObject: key => readFile(path.join(rootDirectory, key)).catch(ignoreMissingFile),

    async listKeys(directoryKey) {
      const directory = path.join(rootDirectory, directoryKey);
      const entries = await readdir(directory, {withFileTypes: true}).catch(ignoreMissingFile);
      return (entries ?? [])
        .filter(entry => entry.isFile() && !entry.name.endsWith(TEMPORARY_SUFFIX))
        .map(entry => `${directoryKey}/${entry.name}`);
    },
  };
}
