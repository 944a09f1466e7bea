export {createTileGridMap} from './createTileGridMap';
export {MapFrame} from './MapFrame';
export {MARKER_ANCHORS} from './MarkerLayer';
export {getBoundsCenter, TILE_SIZE_DP, type MapBounds} from './mercator';
export {getMaxZoom, MAX_ZOOM, MIN_ZOOM, TILE_MANIFEST} from './tileManifest';
export {clampViewport, fitViewport, getViewportBounds} from './viewport';
