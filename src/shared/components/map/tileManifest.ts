import type {Position} from '@dewmark/domain';
import manifest from '../../../assets/tiles/manifest.json';
import {containsPosition, getEnclosingBounds, type MapBounds} from './mercator';

/** The output of one run of tools/tile-builder. */
export interface TileSet {
  bounds: MapBounds;
  minZoom: number;
  maxZoom: number;
  attribution: string;
  contentHash: string;
  /** `z/x/y` of every image. The base set has none for open sea. */
  tileKeys: readonly string[];
}

interface TileManifest {
  tileSizePx: number;
  seaColor: string;
  /** In drawing order: the base set, then detail sets. */
  tileSets: readonly TileSet[];
}

/** How many levels the deepest tiles are magnified by before they become too blurred. */
const OVER_ZOOM_LEVEL_COUNT = 2;
const CREDIT_SEPARATOR = ' · ';

export const TILE_MANIFEST: TileManifest = manifest;

const TILE_SETS = TILE_MANIFEST.tileSets;

export const MIN_ZOOM = Math.min(...TILE_SETS.map(tileSet => tileSet.minZoom));

export const MAX_ZOOM =
  Math.max(...TILE_SETS.map(tileSet => tileSet.maxZoom)) + OVER_ZOOM_LEVEL_COUNT;

export const MAP_BOUNDS = getEnclosingBounds(
  TILE_SETS.flatMap(({bounds}) => [
    {lat: bounds.south, lng: bounds.west},
    {lat: bounds.north, lng: bounds.east},
  ]),
);

export const MAP_ATTRIBUTION = [
  ...new Set(TILE_SETS.flatMap(tileSet => tileSet.attribution.split(CREDIT_SEPARATOR))),
].join(CREDIT_SEPARATOR);

/** Returns the zoom limit at `position`, which is below `MAX_ZOOM` outside the detail sets. */
export function getMaxZoom(position: Position, tileSets = TILE_SETS): number {
  const coveringSets = tileSets.filter(
    (tileSet, index) => index === 0 || containsPosition(tileSet.bounds, position),
  );
  return Math.max(...coveringSets.map(tileSet => tileSet.maxZoom)) + OVER_ZOOM_LEVEL_COUNT;
}
