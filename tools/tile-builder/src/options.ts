import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {Command} from 'commander';
import {InputError} from './inputError';
import {countTiles, UK_BOUNDS, type Bounds} from './tileGrid';

const LAYER_KINDS = ['roads', 'railways', 'water', 'built-up', 'parks', 'buildings'] as const;
export type LayerKind = (typeof LAYER_KINDS)[number];

const MIN_ZOOM = 5;
const MAX_ZOOM = 18;
const BASE_ZOOM_RANGE = '5-10';
const DETAIL_ZOOM_RANGE = '11-14';
/** An APK holds at most 65,535 files. */
const MAX_TILE_COUNT = 40_000;
const DEFAULT_OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../src/assets/tiles', import.meta.url),
);

export interface LayerFile {
  kind: LayerKind;
  filePath: string;
}

export interface BuildOptions {
  /** True for the whole UK, false for a detail set inside `--bounds`. */
  isBaseSet: boolean;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  layerFiles: LayerFile[];
  /** Credit for the data in `layerFiles`. */
  attribution?: string;
  outputDirectory: string;
}

function parseBounds(text: string): Bounds {
  const values = text.split(',').map(part => (part.trim() === '' ? NaN : Number(part)));
  const [west = NaN, south = NaN, east = NaN, north = NaN] = values;
  if (values.length !== 4 || !values.every(Number.isFinite)) {
    throw new InputError(`--bounds must be west,south,east,north in degrees, received "${text}"`);
  }
  if (west >= east || south >= north) {
    throw new InputError(`--bounds must have west < east and south < north, received "${text}"`);
  }
  if (
    west < UK_BOUNDS.west ||
    south < UK_BOUNDS.south ||
    east > UK_BOUNDS.east ||
    north > UK_BOUNDS.north
  ) {
    const limits = Object.values(UK_BOUNDS).join(',');
    throw new InputError(`--bounds must be inside the UK (${limits}), received "${text}"`);
  }
  return {west, south, east, north};
}

function parseZoomRange(text: string): {minZoom: number; maxZoom: number} {
  const match = /^(\d+)-(\d+)$/.exec(text);
  const minZoom = Number(match?.[1]);
  const maxZoom = Number(match?.[2]);
  if (!match || minZoom < MIN_ZOOM || minZoom > maxZoom || maxZoom > MAX_ZOOM) {
    throw new InputError(
      `--zoom must be min-max with ${MIN_ZOOM} <= min <= max <= ${MAX_ZOOM}, received "${text}"`,
    );
  }
  return {minZoom, maxZoom};
}

function parseLayerFile(text: string, workingDirectory: string): LayerFile {
  const [, kindName, fileName] = /^([^=]+)=(.+)$/.exec(text) ?? [];
  const kind = LAYER_KINDS.find(candidate => candidate === kindName);
  if (!kind || !fileName) {
    throw new InputError(
      `--layer must be kind=file with a kind of ${LAYER_KINDS.join(', ')}, received "${text}"`,
    );
  }
  return {kind, filePath: path.resolve(workingDirectory, fileName)};
}

export function parseOptions(args: string[], workingDirectory: string): BuildOptions {
  const values = new Command('tile-builder')
    .description('Renders the offline map tiles that the app bundles.')
    .option('--bounds <west,south,east,north>', 'area of a detail set (default: the UK base set)')
    .option(
      '--zoom <min-max>',
      `default: ${BASE_ZOOM_RANGE}, or ${DETAIL_ZOOM_RANGE} with --bounds`,
    )
    .option('--layer <kind=file...>', `GeoJSON to draw as ${LAYER_KINDS.join(', ')}`)
    .option('--attribution <text>', 'credit for the --layer data, shown on the map')
    .option('--output <directory>', 'tile directory', DEFAULT_OUTPUT_DIRECTORY)
    .parse(args, {from: 'user'})
    .opts<{
      bounds?: string;
      zoom?: string;
      layer?: string[];
      attribution?: string;
      output: string;
    }>();

  const isBaseSet = values.bounds === undefined;
  const bounds = values.bounds === undefined ? UK_BOUNDS : parseBounds(values.bounds);
  const {minZoom, maxZoom} = parseZoomRange(
    values.zoom ?? (isBaseSet ? BASE_ZOOM_RANGE : DETAIL_ZOOM_RANGE),
  );
  const layerFiles = (values.layer ?? []).map(text => parseLayerFile(text, workingDirectory));
  const attribution = values.attribution?.trim();
  if (layerFiles.length > 0 && !attribution) {
    throw new InputError('--attribution is required with --layer, to credit its data on the map');
  }
  const tileCount = countTiles(bounds, minZoom, maxZoom);
  if (tileCount > MAX_TILE_COUNT) {
    throw new InputError(
      `--bounds and --zoom cover ${tileCount} tiles, but the limit is ${MAX_TILE_COUNT}`,
    );
  }
  const outputDirectory = path.resolve(workingDirectory, values.output);
  return {isBaseSet, bounds, minZoom, maxZoom, layerFiles, attribution, outputDirectory};
}
