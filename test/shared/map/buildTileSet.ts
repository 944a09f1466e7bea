import type {TileSet} from '../../../src/shared/components/map/tileManifest';

export function buildTileSet(overrides: Partial<TileSet> = {}): TileSet {
  return {
    bounds: {west: -8.7, south: 49.8, east: 1.8, north: 60.9},
    minZoom: 5,
    maxZoom: 10,
    attribution: 'Test data',
    contentHash: '00000000',
    tileKeys: [],
    ...overrides,
  };
}
