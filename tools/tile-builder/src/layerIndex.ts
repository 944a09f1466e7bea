import {Path2D} from '@napi-rs/canvas';
import type {GeoJsonProperties} from 'geojson';
import geojsonvt from 'geojson-vt';
import type {LayerName, MapData} from './mapData';
import {TILE_SIZE_DP, type Tile} from './tileGrid';

/** A feature clipped to one tile, in dp from its top left corner. */
export interface Shape {
  path: Path2D;
  isPolygon: boolean;
  properties: GeoJsonProperties | undefined;
}

const UNITS_PER_DP = 16;
/** Features extend this far past the tile, so that no stroke shows where they were clipped. */
const BUFFER_DP = 32;
const POLYGON_TYPE = 3;

function createShape(feature: geojsonvt.Feature): Shape {
  // @types/geojson-vt declares the geometry of points only. Lines and polygons are lists of rings.
  const rings = feature.geometry as unknown as [number, number][][];
  const path = new Path2D();
  for (const ring of rings) {
    ring.forEach(([x, y], index) =>
      path[index === 0 ? 'moveTo' : 'lineTo'](x / UNITS_PER_DP, y / UNITS_PER_DP),
    );
  }
  return {path, isPolygon: feature.type === POLYGON_TYPE, properties: feature.tags};
}

export type LayerIndex = (layerName: LayerName, tile: Tile) => Shape[];

export function createLayerIndex(layers: MapData['layers'], maxZoom: number): LayerIndex {
  const options = {
    maxZoom,
    extent: TILE_SIZE_DP * UNITS_PER_DP,
    buffer: BUFFER_DP * UNITS_PER_DP,
    indexMaxZoom: 0,
  };
  const indexes = new Map(
    Object.entries(layers).map(([name, features]) => [
      name,
      geojsonvt({type: 'FeatureCollection', features}, options),
    ]),
  );
  return (layerName, {z, x, y}) =>
    indexes.get(layerName)?.getTile(z, x, y)?.features.map(createShape) ?? [];
}
