import {
  copyFileAssets,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {TILE_MANIFEST} from '../../../../shared/components/map';

export function getIosTileDirectory(): string {
  return `${MainBundlePath}/tiles`;
}

/** Copies the tiles out of the APK, which `UrlTile` cannot read, and returns their directory. */
export async function copyAndroidTiles(): Promise<string> {
  const rootDirectory = `${DocumentDirectoryPath}/tiles`;
  const version = TILE_MANIFEST.tileSets.map(tileSet => tileSet.contentHash).join('-');
  const tileDirectory = `${rootDirectory}/${version}`;
  if (await exists(tileDirectory)) {
    return tileDirectory;
  }

  // rootDirectory can hold an earlier release's tiles or an interrupted copy.
  if (await exists(rootDirectory)) {
    await unlink(rootDirectory);
  }
  const temporaryDirectory = `${rootDirectory}/partial`;
  await mkdir(temporaryDirectory);
  await copyFileAssets('tiles', temporaryDirectory);
  await moveFile(temporaryDirectory, tileDirectory);
  return tileDirectory;
}
