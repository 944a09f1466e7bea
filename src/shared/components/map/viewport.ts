import type {Position} from '@dewmark/domain';
import type {MapViewport} from '../../../services/platform';
import {clampNumber, type GestureStep, type Point, type Size} from '../../utils/geometry';
import {
  getBoundsCenter,
  getEnclosingBounds,
  projectPosition,
  unprojectPoint,
  type MapBounds,
} from './mercator';
import {getMaxZoom, MAP_BOUNDS, MIN_ZOOM} from './tileManifest';

const DEFAULT_FIT_PADDING_DP = 56;
/** Shows a single position with the towns around it. */
const DEFAULT_FIT_MAX_ZOOM = 10;

interface FitOptions {
  paddingDp?: number;
  maxZoom?: number;
}

/** Returns the nearest viewport whose centre and zoom the bundled tiles cover. */
export function clampViewport(viewport: MapViewport): MapViewport {
  const center = {
    lat: clampNumber(viewport.center.lat, MAP_BOUNDS.south, MAP_BOUNDS.north),
    lng: clampNumber(viewport.center.lng, MAP_BOUNDS.west, MAP_BOUNDS.east),
  };
  return {center, zoom: clampNumber(viewport.zoom, MIN_ZOOM, getMaxZoom(center))};
}

/** Returns the closest viewport that shows all `positions`, or the whole map if there are none. */
export function fitViewport(
  positions: readonly Position[],
  size: Size,
  {paddingDp = DEFAULT_FIT_PADDING_DP, maxZoom = DEFAULT_FIT_MAX_ZOOM}: FitOptions = {},
): MapViewport {
  const bounds = positions.length > 0 ? getEnclosingBounds(positions) : MAP_BOUNDS;
  const topLeft = projectPosition({lat: bounds.north, lng: bounds.west}, 0);
  const bottomRight = projectPosition({lat: bounds.south, lng: bounds.east}, 0);
  const scale = Math.min(
    Math.max(size.width - 2 * paddingDp, 1) / (bottomRight.x - topLeft.x),
    Math.max(size.height - 2 * paddingDp, 1) / (bottomRight.y - topLeft.y),
  );
  return clampViewport({
    center: getBoundsCenter(bounds),
    zoom: Math.min(Math.log2(scale), maxZoom),
  });
}

/** Returns the projected point at the top left corner of the view. */
export function getViewportOrigin({center, zoom}: MapViewport, size: Size): Point {
  const {x, y} = projectPosition(center, zoom);
  return {x: x - size.width / 2, y: y - size.height / 2};
}

export function getViewportBounds(viewport: MapViewport, size: Size): MapBounds {
  const {x, y} = getViewportOrigin(viewport, size);
  const northWest = unprojectPoint({x, y}, viewport.zoom);
  const southEast = unprojectPoint({x: x + size.width, y: y + size.height}, viewport.zoom);
  return {west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat};
}

/** Scales the map by `scale` and moves the position that was under `from` to `to`. */
export function applyGestureStep(
  viewport: MapViewport,
  {from, to, scale}: GestureStep,
): MapViewport {
  // Zoom is clamped first, so that pinching past a limit does not also shift the map.
  const {zoom} = clampViewport({...viewport, zoom: viewport.zoom + Math.log2(scale)});
  const appliedScale = 2 ** (zoom - viewport.zoom);
  const {x, y} = projectPosition(viewport.center, zoom);
  const centerPoint = {x: x + from.x * appliedScale - to.x, y: y + from.y * appliedScale - to.y};
  return clampViewport({center: unprojectPoint(centerPoint, zoom), zoom});
}
