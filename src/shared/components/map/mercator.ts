import type {Position} from '@dewmark/domain';
import {clampNumber, type Point} from '../../utils/geometry';

export const TILE_SIZE_DP = 256;

/** Web Mercator is square between these latitudes, and infinite at the poles. */
const MAX_LATITUDE = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns the offset in dp of `position` from the north-west corner of the world at `zoom`. */
export function projectPosition({lat, lng}: Position, zoom: number): Point {
  const worldSize = TILE_SIZE_DP * 2 ** zoom;
  const latRadians = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: (0.5 + lng / 360) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * worldSize,
  };
}

/** The inverse of `projectPosition`. */
export function unprojectPoint({x, y}: Point, zoom: number): Position {
  const worldSize = TILE_SIZE_DP * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the projected centre of `bounds`, which is nearer the pole than the mean latitude. */
export function getBoundsCenter({west, south, east, north}: MapBounds): Position {
  const topLeft = projectPosition({lat: north, lng: west}, 0);
  const bottomRight = projectPosition({lat: south, lng: east}, 0);
  return unprojectPoint(
    {x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2},
    0,
  );
}

export function containsPosition(bounds: MapBounds, {lat, lng}: Position): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Returns the smallest bounds that contain `positions`, which must not be empty. */
export function getEnclosingBounds(positions: readonly Position[]): MapBounds {
  return positions.reduce(
    (bounds, {lat, lng}) => ({
      west: Math.min(bounds.west, lng),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lng),
      north: Math.max(bounds.north, lat),
    }),
    {west: Infinity, south: Infinity, east: -Infinity, north: -Infinity},
  );
}
