import {contours} from 'd3-contour';
import type {Feature, Position} from 'geojson';
import type {Place} from './places';
import {UK_BOUNDS} from './tileGrid';

const PEOPLE_PER_SQUARE_KM = 5500;
const MIN_POPULATION = 4000;
const KM_PER_DEGREE = 111.2;
const CELL_WIDTH_DEGREES = 0.003;
const CELL_HEIGHT_DEGREES = 0.002;
const COLUMN_COUNT = Math.ceil((UK_BOUNDS.east - UK_BOUNDS.west) / CELL_WIDTH_DEGREES);
const ROW_COUNT = Math.ceil((UK_BOUNDS.north - UK_BOUNDS.south) / CELL_HEIGHT_DEGREES);
/** The kernel's value at one radius, so an isolated place has the area that its population implies. */
const CONTOUR_THRESHOLD = Math.exp(-1);
const KERNEL_CUTOFF_RADII = 3;

function addKernel(grid: number[], {coordinates: [lng = 0, lat = 0], population}: Place): void {
  const radiusDegrees = Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI) / KM_PER_DEGREE;
  const columnRadius = radiusDegrees / Math.cos((lat * Math.PI) / 180) / CELL_WIDTH_DEGREES;
  const rowRadius = radiusDegrees / CELL_HEIGHT_DEGREES;
  const centerColumn = Math.floor((lng - UK_BOUNDS.west) / CELL_WIDTH_DEGREES);
  const centerRow = Math.floor((lat - UK_BOUNDS.south) / CELL_HEIGHT_DEGREES);
  const cutoff = Math.ceil(Math.max(columnRadius, rowRadius) * KERNEL_CUTOFF_RADII);
  const lastColumn = Math.min(centerColumn + cutoff, COLUMN_COUNT - 1);
  const lastRow = Math.min(centerRow + cutoff, ROW_COUNT - 1);

  for (let row = Math.max(centerRow - cutoff, 0); row <= lastRow; row++) {
    for (let column = Math.max(centerColumn - cutoff, 0); column <= lastColumn; column++) {
      const distance = Math.hypot(
        (column - centerColumn) / columnRadius,
        (row - centerRow) / rowRadius,
      );
      const index = row * COLUMN_COUNT + column;
      grid[index] = (grid[index] ?? 0) + Math.exp(-(distance ** 2));
    }
  }
}

function convertCellToCoordinates([column = 0, row = 0]: Position): Position {
  return [
    UK_BOUNDS.west + column * CELL_WIDTH_DEGREES,
    UK_BOUNDS.south + row * CELL_HEIGHT_DEGREES,
  ];
}

/** Estimates built-up areas as a contour of Gaussian kernels, so that neighbouring towns merge. */
export function estimateBuiltUpAreas(places: Place[]): Feature[] {
  const grid = new Array<number>(COLUMN_COUNT * ROW_COUNT).fill(0);
  for (const place of places.filter(
    ({isInUk, population}) => isInUk && population >= MIN_POPULATION,
  )) {
    addKernel(grid, place);
  }
  const contour = contours().size([COLUMN_COUNT, ROW_COUNT]).contour(grid, CONTOUR_THRESHOLD);
  return contour.coordinates.map(rings => ({
    type: 'Feature',
    properties: null,
    geometry: {type: 'Polygon', coordinates: rings.map(ring => ring.map(convertCellToCoordinates))},
  }));
}
