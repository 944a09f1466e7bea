import {createHash} from 'node:crypto';
import {existsSync, mkdtempSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';

const removeScheme = (uri: string) => uri.replace('file://', '');

/** Implements the parts of react-native-fs that the adapters use, on a real directory. */
export function createFakeFileSystem() {
  const readBytes = (uri: string) => fs.readFile(removeScheme(uri));
  return {
    TemporaryDirectoryPath: mkdtempSync(`${tmpdir()}/dewmark-files-`),
    exists: async (uri: string) => existsSync(removeScheme(uri)),
    mkdir: (path: string) => fs.mkdir(path, {recursive: true}),
    unlink: (uri: string) => fs.rm(removeScheme(uri), {recursive: true}),
    moveFile: (uri: string, path: string) => fs.rename(removeScheme(uri), path),
    writeFile: (path: string, content: string) => fs.writeFile(path, content, 'base64'),
    readFile: async (uri: string) => (await readBytes(uri)).toString('base64'),
    read: async (uri: string, length: number) =>
      (await readBytes(uri)).toString('base64', 0, length),
    hash: async (uri: string, algorithm: string) =>
      createHash(algorithm)
        .update(await readBytes(uri))
        .digest('hex'),
    async readDir(path: string) {
      const entries = await fs.readdir(path, {withFileTypes: true});
      return entries.map(entry => ({
        name: entry.name,
        path: `${path}/${entry.name}`,
        isFile: () => entry.isFile(),
      }));
    },
  };
}
