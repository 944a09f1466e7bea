import {existsSync} from 'node:fs';
import {rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {z} from 'zod';
import {readJsonFile} from './jsonFile';
import {COLORS} from './style';
import {TILE_SIZE_PX} from './tileGrid';

const MANIFEST_FILE_NAME = 'manifest.json';

const tileSetSchema = z.object({
  bounds: z.object({west: z.number(), south: z.number(), east: z.number(), north: z.number()}),
  minZoom: z.int(),
  maxZoom: z.int(),
  attribution: z.string(),
  contentHash: z.string(),
  tileKeys: z.array(z.string().regex(/^\d+\/\d+\/\d+$/)),
});

export type TileSet = z.infer<typeof tileSetSchema>;

export async function readTileSets(outputDirectory: string): Promise<TileSet[]> {
  const manifestPath = path.join(outputDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) {
    return [];
  }
  const manifest = await readJsonFile(manifestPath, z.object({tileSets: z.array(tileSetSchema)}));
  return manifest.tileSets;
}

/** Records `tileSet` in place of any set with the same bounds, and deletes unreferenced images. */
export async function saveTileSet(
  outputDirectory: string,
  previousSets: TileSet[],
  tileSet: TileSet,
): Promise<void> {
  const otherSets = previousSets.filter(({bounds}) => !isDeepStrictEqual(bounds, tileSet.bounds));
  // The app draws the sets in this order, so the base set, which is the widest, comes first.
  const tileSets = [...otherSets, tileSet].sort(
    (first, second) => getWidth(second) - getWidth(first),
  );
  const manifest = {tileSizePx: TILE_SIZE_PX, seaColor: COLORS.sea, tileSets};
  await writeFile(
    path.join(outputDirectory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );

  const currentKeys = new Set(tileSets.flatMap(({tileKeys}) => tileKeys));
  const staleKeys = previousSets
    .flatMap(({tileKeys}) => tileKeys)
    .filter(key => !currentKeys.has(key));
  for (const key of staleKeys) {
    await rm(path.join(outputDirectory, `${key}.png`), {force: true});
  }
}

function getWidth({bounds}: TileSet): number {
  return bounds.east - bounds.west;
}
