import {createCanvas, type SKRSContext2D} from '@napi-rs/canvas';
import type RBush from 'rbush';
import {drawLabel, type Label} from './labels';
import type {LayerIndex, Shape} from './layerIndex';
import {COLORS, getRoadStyle, ROAD_STYLES, scaleLineWidth} from './style';
import {getRangeExtent, TILE_SIZE_DP, TILE_SIZE_PX, type Tile} from './tileGrid';

const COAST_WIDTH_DP = 1.4;
const RIVER_WIDTH_DP = 2.4;
const RAILWAY_WIDTH_DP = 0.7;
const ROAD_CASING_WIDTH_DP = 0.5;
const MIN_RAILWAY_ZOOM = 9;

function fillShapes(context: SKRSContext2D, shapes: Shape[], color: string): void {
  context.fillStyle = color;
  shapes.filter(shape => shape.isPolygon).forEach(shape => context.fill(shape.path, 'evenodd'));
}

function strokeShapes(context: SKRSContext2D, shapes: Shape[], color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  shapes.forEach(shape => context.stroke(shape.path));
}

function drawSea(context: SKRSContext2D): void {
  context.fillStyle = COLORS.sea;
  context.fillRect(0, 0, TILE_SIZE_DP, TILE_SIZE_DP);
}

function drawTerrain(context: SKRSContext2D, tile: Tile, getShapes: LayerIndex): void {
  const land = getShapes('land', tile);
  const foreignLand = getShapes('foreign-land', tile);
  fillShapes(context, foreignLand, COLORS.foreignLand);
  fillShapes(context, land, COLORS.land);

  // The sea is still transparent, so source-atop clips these areas to the coast.
  context.globalCompositeOperation = 'source-atop';
  fillShapes(context, getShapes('urban-areas', tile), COLORS.urbanArea);
  fillShapes(context, getShapes('built-up', tile), COLORS.builtUp);
  fillShapes(context, getShapes('parks', tile), COLORS.park);

  context.globalCompositeOperation = 'destination-over';
  strokeShapes(context, [...land, ...foreignLand], COLORS.coast, COAST_WIDTH_DP);
  drawSea(context);
  context.globalCompositeOperation = 'source-over';
}

function drawWater(context: SKRSContext2D, water: Shape[], zoom: number): void {
  const rivers = water.filter(shape => !shape.isPolygon);
  strokeShapes(context, rivers, COLORS.river, scaleLineWidth(RIVER_WIDTH_DP, zoom));
  fillShapes(context, water, COLORS.sea);
}

function drawRoads(context: SKRSContext2D, roads: Shape[], zoom: number): void {
  const groups = ROAD_STYLES.filter(style => zoom >= style.minZoom).map(style => ({
    ...style,
    width: scaleLineWidth(style.width, zoom),
    shapes: roads.filter(road => getRoadStyle(road.properties) === style),
  }));
  // All casings come first, so that none cuts across a junction.
  for (const {shapes, casingColor, width} of groups) {
    strokeShapes(context, shapes, casingColor, width + 2 * ROAD_CASING_WIDTH_DP);
  }
  for (const {shapes, color, width} of groups) {
    strokeShapes(context, shapes, color, width);
  }
}

/** Calls `draw` with a context scaled to dp, and returns the RGBA pixels. */
function renderPixels(draw: (context: SKRSContext2D) => void): Buffer {
  const context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
  context.scale(TILE_SIZE_PX / TILE_SIZE_DP, TILE_SIZE_PX / TILE_SIZE_DP);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  draw(context);
  return Buffer.from(context.getImageData(0, 0, TILE_SIZE_PX, TILE_SIZE_PX).data);
}

export function renderSeaTile(): Buffer {
  return renderPixels(drawSea);
}

export function renderTile(tile: Tile, getShapes: LayerIndex, labelIndex: RBush<Label>): Buffer {
  const extent = getRangeExtent({minX: tile.x, minY: tile.y, maxX: tile.x, maxY: tile.y});
  return renderPixels(context => {
    drawTerrain(context, tile, getShapes);
    drawWater(context, getShapes('water', tile), tile.z);
    fillShapes(context, getShapes('buildings', tile), COLORS.building);
    if (tile.z >= MIN_RAILWAY_ZOOM) {
      strokeShapes(context, getShapes('railways', tile), COLORS.railway, RAILWAY_WIDTH_DP);
    }
    drawRoads(context, getShapes('roads', tile), tile.z);
    for (const label of labelIndex.search(extent)) {
      drawLabel(context, label, {x: extent.minX, y: extent.minY});
    }
  });
}
