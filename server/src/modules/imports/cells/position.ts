import type {Position} from '@dewmark/domain';
import type {FieldDefinition} from '../reader/columns';
import {type Row, RowError} from '../reader/rows';
import {parseNumber, removeDigitGrouping} from './numbers';

export const POSITION_FIELDS = {
  lat: {label: 'Latitude', aliases: ['Lat']},
  lng: {label: 'Longitude', aliases: ['Lng', 'Long', 'Lon']},
  easting: {label: 'Easting', aliases: ['Eastings', 'X coordinate', 'X coord', 'GeoX', 'X']},
  northing: {label: 'Northing', aliases: ['Northings', 'Y coordinate', 'Y coord', 'GeoY', 'Y']},
} satisfies Record<string, FieldDefinition>;

type PositionField = keyof typeof POSITION_FIELDS;
type GridConverter = (easting: number, northing: number) => Position;

/** EPSG:27700. Without the `towgs84` datum shift, a position is about 100 m out. */
const BRITISH_NATIONAL_GRID =
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
  '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m';
const GRID_BOUNDS_M = {min: 1000, maxEasting: 700_000, maxNorthing: 1_250_000};
const UK_BOUNDS = {south: 49.8, north: 61, west: -8.7, east: 2};
/** About 10 cm. */
const DEGREE_DECIMAL_COUNT = 6;

export async function loadGridConverter(): Promise<GridConverter> {
  const {default: proj4} = await import('proj4');
  const projection = proj4(BRITISH_NATIONAL_GRID, 'WGS84');
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(DEGREE_DECIMAL_COUNT));
  return (easting, northing) => {
    const {x, y} = projection.forward({x: easting, y: northing});
    return {lat: roundDegrees(y), lng: roundDegrees(x)};
  };
}

function isInUk(lat: number, lng: number): boolean {
  const {south, north, west, east} = UK_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

function isOnGrid(easting: number, northing: number): boolean {
  const {min, maxEasting, maxNorthing} = GRID_BOUNDS_M;
  return easting >= min && easting <= maxEasting && northing >= min && northing <= maxNorthing;
}

interface CoordinateSystem {
  fields: [PositionField, PositionField];
  parseCoordinate: (text: string) => number | null;
  isInBounds: (first: number, second: number) => boolean;
}

const DEGREES: CoordinateSystem = {
  fields: ['lat', 'lng'],
  parseCoordinate: parseNumber,
  isInBounds: isInUk,
};
const GRID: CoordinateSystem = {
  fields: ['easting', 'northing'],
  parseCoordinate: text => parseNumber(removeDigitGrouping(text)),
  isInBounds: isOnGrid,
};

function readCoordinates(
  row: Row<PositionField>,
  {fields, parseCoordinate, isInBounds}: CoordinateSystem,
): [number, number] | null {
  function readCoordinate(field: PositionField): number {
    const coordinate = parseCoordinate(row.getValue(field));
    if (coordinate === null) {
      throw row.createError(field, 'Enter a number, or leave both coordinates empty');
    }
    return coordinate;
  }

  if (fields.every(field => row.getValue(field) === '')) {
    return null;
  }
  const [first, second] = [readCoordinate(fields[0]), readCoordinate(fields[1])];
  // Housing systems export 0, 0 for a property that has no position.
  if (first === 0 && second === 0) {
    return null;
  }
  if (isInBounds(first, second)) {
    return [first, second];
  }
  const pair = fields
    .map(field => `${POSITION_FIELDS[field].label} ${row.getValue(field)}`)
    .join(' and ');
  throw new RowError(
    isInBounds(second, first)
      ? `${pair} appear to be swapped. Exchange them.`
      : `${pair} are outside the UK. Correct them, or leave both empty.`,
  );
}

/** Latitude and longitude take precedence over a grid reference. */
export function readPosition(row: Row<PositionField>, convertGrid: GridConverter): Position | null {
  const degrees = readCoordinates(row, DEGREES);
  if (degrees) {
    return {lat: degrees[0], lng: degrees[1]};
  }
  const gridReference = readCoordinates(row, GRID);
  return gridReference && convertGrid(...gridReference);
}
