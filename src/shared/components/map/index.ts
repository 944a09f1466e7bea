export {createTileGridMap} from './createTileGridMap';
export {MapFrame} from './MapFrame';
export {MARKER_ANCHORS} from './MarkerLayer';
export {containsPosition, getBoundsCenter, TILE_SIZE_DP, type MapBounds} from './mercator';
export type {TileCoordinates} from './tileLayout';
export {
  getMaxZoom,
  MAP_ATTRIBUTION,
  MAP_BOUNDS,
  MAX_ZOOM,
  MIN_ZOOM,
  TILE_MANIFEST,
} from './tileManifest';
export {useMapSize} from './useMapSize';
export {clampViewport, fitViewport, getViewportBounds} from './viewport';
