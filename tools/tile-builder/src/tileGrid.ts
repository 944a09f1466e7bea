import type {Position} from 'geojson';

export const TILE_SIZE_DP = 256;
export const TILE_SIZE_PX = 512;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const UK_BOUNDS: Bounds = {west: -8.7, south: 49.8, east: 1.8, north: 60.9};

export interface Point {
  x: number;
  y: number;
}

export interface Tile extends Point {
  z: number;
}

export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Returns the Web Mercator offset in dp from the north-west corner of the world at `zoom`. */
export function projectCoordinates([lng = 0, lat = 0]: Position, zoom: number): Point {
  const dpPerDegree = (TILE_SIZE_DP * 2 ** zoom) / 360;
  const mercatorDegrees = (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;
  return {x: (180 + lng) * dpPerDegree, y: (180 - mercatorDegrees) * dpPerDegree};
}

/** Returns the inclusive range of tile indexes that covers `bounds` and a margin around it. */
export function getTileRange(bounds: Bounds, zoom: number, marginTileCount = 0): Box {
  const topLeft = projectCoordinates([bounds.west, bounds.north], zoom);
  const bottomRight = projectCoordinates([bounds.east, bounds.south], zoom);
  return {
    minX: Math.floor(topLeft.x / TILE_SIZE_DP) - marginTileCount,
    minY: Math.floor(topLeft.y / TILE_SIZE_DP) - marginTileCount,
    maxX: Math.floor(bottomRight.x / TILE_SIZE_DP) + marginTileCount,
    maxY: Math.floor(bottomRight.y / TILE_SIZE_DP) + marginTileCount,
  };
}

/** Returns the area in dp that a range of tile indexes covers. */
export function getRangeExtent({minX, minY, maxX, maxY}: Box): Box {
  return {
    minX: minX * TILE_SIZE_DP,
    minY: minY * TILE_SIZE_DP,
    maxX: (maxX + 1) * TILE_SIZE_DP,
    maxY: (maxY + 1) * TILE_SIZE_DP,
  };
}

export function* iterateTiles(range: Box, z: number): Generator<Tile> {
  for (let x = range.minX; x <= range.maxX; x++) {
    for (let y = range.minY; y <= range.maxY; y++) {
      yield {z, x, y};
    }
  }
}

export function countTiles(bounds: Bounds, minZoom: number, maxZoom: number): number {
  let tileCount = 0;
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const {minX, minY, maxX, maxY} = getTileRange(bounds, zoom);
    tileCount += (maxX - minX + 1) * (maxY - minY + 1);
  }
  return tileCount;
}
