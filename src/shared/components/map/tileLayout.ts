import type {MapViewport} from '../../../services/platform';
import type {Size} from '../../utils/geometry';
import {TILE_SIZE_DP} from './mercator';
import type {TileSet} from './tileManifest';
import {getViewportOrigin} from './viewport';

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

interface GridCell {
  key: string;
  tile: TileCoordinates;
  frame: {left: number; top: number; width: number; height: number};
}

interface VisibleTile extends GridCell {
  hasImage: boolean;
}

function listGridCells(viewport: MapViewport, size: Size, z: number): GridCell[] {
  const origin = getViewportOrigin(viewport, size);
  const cellSize = TILE_SIZE_DP * 2 ** (viewport.zoom - z);
  // Adjacent cells share a rounded edge, so no seam shows at a fractional zoom.
  const getEdge = (index: number) => Math.round(index * cellSize);
  const cells: GridCell[] = [];
  for (let x = Math.floor(origin.x / cellSize); x * cellSize < origin.x + size.width; x++) {
    for (let y = Math.floor(origin.y / cellSize); y * cellSize < origin.y + size.height; y++) {
      const frame = {
        left: getEdge(x) - Math.round(origin.x),
        top: getEdge(y) - Math.round(origin.y),
        width: getEdge(x + 1) - getEdge(x),
        height: getEdge(y + 1) - getEdge(y),
      };
      cells.push({key: `${z}/${x}/${y}`, tile: {z, x, y}, frame});
    }
  }
  return cells;
}

/**
 * Returns each set's nearest level to `zoom` and its parent level, in ascending order. The parent
 * stays mounted underneath, so the map does not flash while a new level's images decode.
 */
function listTileLevels(tileSets: readonly TileSet[], zoom: number): number[] {
  const levels = tileSets.flatMap(({minZoom, maxZoom}) => {
    const nearestLevel = Math.min(Math.round(zoom), maxZoom);
    return [nearestLevel - 1, nearestLevel].filter(level => level >= minZoom);
  });
  return [...new Set(levels)].sort((first, second) => first - second);
}

/** Returns a function that lists the tiles covering a view, in drawing order. */
export function createTileLayout(tileSets: readonly TileSet[]) {
  const imageKeys = new Set(tileSets.flatMap(tileSet => tileSet.tileKeys));
  const baseMaxZoom = tileSets[0]?.maxZoom ?? 0;

  return function listVisibleTiles(viewport: MapViewport, size: Size): VisibleTile[] {
    return (
      listTileLevels(tileSets, viewport.zoom)
        .flatMap(z => listGridCells(viewport, size, z))
        .map(cell => ({...cell, hasImage: imageKeys.has(cell.key)}))
        // A base cell with no image is open sea. A deeper one is outside every detail set.
        .filter(cell => cell.hasImage || cell.tile.z <= baseMaxZoom)
    );
  };
}
