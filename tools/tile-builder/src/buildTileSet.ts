import {createHash} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {listLabelCandidates} from './labelCandidates';
import {layOutLabels} from './labels';
import {createLayerIndex} from './layerIndex';
import {readTileSets, saveTileSet} from './manifest';
import type {MapData} from './mapData';
import type {BuildOptions} from './options';
import {renderSeaTile, renderTile} from './renderTile';
import {registerFonts} from './style';
import {getRangeExtent, getTileRange, iterateTiles, TILE_SIZE_PX} from './tileGrid';

/** Half the width of the largest tablet, so a view centred on the edge of the bounds is filled. */
const BASE_MARGIN_TILE_COUNT = 3;
/** Reduces the palette until the UK fits in 15 MB, with no visible loss. */
const PALETTE_QUALITY = 93;
const CONTENT_HASH_LENGTH = 8;

function* renderTiles(options: BuildOptions, data: MapData) {
  const getShapes = createLayerIndex(data.layers, options.maxZoom);
  for (let zoom = options.minZoom; zoom <= options.maxZoom; zoom++) {
    const range = getTileRange(
      options.bounds,
      zoom,
      options.isBaseSet ? BASE_MARGIN_TILE_COUNT : 0,
    );
    const candidates = listLabelCandidates(data.places, data.layers.roads ?? [], zoom);
    const labelIndex = layOutLabels(candidates, getRangeExtent(range));
    for (const tile of iterateTiles(range, zoom)) {
      yield {key: `${tile.z}/${tile.x}/${tile.y}`, pixels: renderTile(tile, getShapes, labelIndex)};
    }
  }
}

async function writePng(filePath: string, pixels: Buffer): Promise<Buffer> {
  const png = await sharp(pixels, {raw: {width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4}})
    .removeAlpha()
    .png({palette: true, quality: PALETTE_QUALITY, dither: 0, compressionLevel: 9})
    .toBuffer();
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, png);
  return png;
}

/** Renders one tile set into `options.outputDirectory` and records it in the manifest. */
export async function buildTileSet(
  options: BuildOptions,
  data: MapData,
): Promise<{tileCount: number; byteCount: number}> {
  const {isBaseSet, bounds, minZoom, maxZoom, outputDirectory} = options;
  const previousSets = await readTileSets(outputDirectory);
  registerFonts();
  const seaPixels = renderSeaTile();
  await writePng(path.join(outputDirectory, 'sea.png'), seaPixels);

  const hash = createHash('sha256');
  const tileKeys: string[] = [];
  let byteCount = 0;
  for (const {key, pixels} of renderTiles(options, data)) {
    // A detail set keeps its open sea, which must hide the magnified base set underneath.
    if (!isBaseSet || !pixels.equals(seaPixels)) {
      const png = await writePng(path.join(outputDirectory, `${key}.png`), pixels);
      hash.update(key).update(png);
      tileKeys.push(key);
      byteCount += png.length;
    }
  }

  const contentHash = hash.digest('hex').slice(0, CONTENT_HASH_LENGTH);
  const tileSet = {bounds, minZoom, maxZoom, attribution: data.attribution, contentHash, tileKeys};
  await saveTileSet(outputDirectory, previousSets, tileSet);
  return {tileCount: tileKeys.length, byteCount};
}
