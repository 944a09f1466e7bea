import type {Feature, Position} from 'geojson';
import type {Place} from './places';
import {COLORS, getRoadStyle} from './style';
import {projectCoordinates, type Point} from './tileGrid';

export interface LabelStyle {
  fontFamily: string;
  fontSize: number;
  color: string;
  /** Minimum distance in dp from the labels that were placed earlier. */
  minGap: number;
  hasShield?: boolean;
}

export interface LabelCandidate extends Point {
  text: string;
  style: LabelStyle;
  /** Clockwise rotation in radians. */
  angle: number;
  /** Where to draw a dot for the place, in dp below the centre of the text. */
  dotOffset?: number;
}

const CITY_STYLE = {
  fontFamily: 'Inter-SemiBold',
  fontSize: 12.5,
  minGap: 1,
  color: COLORS.cityText,
};
const TOWN_STYLE = {fontFamily: 'Inter-Medium', fontSize: 11, minGap: 7, color: COLORS.cityText};
const VILLAGE_STYLE = {
  fontFamily: 'Inter-Regular',
  fontSize: 10,
  minGap: 12,
  color: COLORS.townText,
};
const SHIELD_STYLE = {
  fontFamily: 'Inter-Medium',
  fontSize: 8,
  minGap: 12,
  color: COLORS.townText,
  hasShield: true,
};
const STREET_STYLE = {...VILLAGE_STYLE, fontSize: 9, minGap: 2};

const MIN_CITY_PRIORITY = 280_000;
const MIN_TOWN_PRIORITY = 50_000;
/** Deeper levels name every place. */
const MIN_PRIORITY_BY_ZOOM: Record<number, number> = {
  5: 650_000,
  6: 200_000,
  7: 45_000,
  8: 9000,
  9: 2000,
};
/** Up to this level a name spans tens of kilometres, so a dot marks the place itself. */
const MAX_DOT_ZOOM = 8;
const DOT_OFFSET_RATIO = 0.85;
const MIN_STREET_NAME_ZOOM = 15;
const STREET_DP_PER_CHARACTER = 5;
const MAX_STREET_DEVIATION_DP = 4;
const MIN_SHIELD_LINE_LENGTH_DP = 40;

function getPlaceStyle({priority}: Place): LabelStyle {
  if (priority >= MIN_CITY_PRIORITY) {
    return CITY_STYLE;
  }
  return priority >= MIN_TOWN_PRIORITY ? TOWN_STYLE : VILLAGE_STYLE;
}

/** With a dot, returns two alternatives: the name above it and the name below it. */
function listPlaceCandidates(place: Place, zoom: number): LabelCandidate[] {
  const {x, y} = projectCoordinates(place.coordinates, zoom);
  const candidate = {x, y, text: place.name, style: getPlaceStyle(place), angle: 0};
  if (zoom > MAX_DOT_ZOOM) {
    return [candidate];
  }
  const offset = candidate.style.fontSize * DOT_OFFSET_RATIO;
  return [offset, -offset].map(dotOffset => ({...candidate, y: y - dotOffset, dotOffset}));
}

function getLines({geometry}: Feature): Position[][] {
  if (geometry.type === 'LineString') {
    return [geometry.coordinates];
  }
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function createShield(text: string, points: Point[]): LabelCandidate[] {
  const midpoint = points[Math.floor(points.length / 2)];
  const isLongEnough =
    midpoint && points.some(point => getDistance(point, midpoint) >= MIN_SHIELD_LINE_LENGTH_DP / 2);
  return isLongEnough ? [{...midpoint, text, style: SHIELD_STYLE, angle: 0}] : [];
}

/** Returns a candidate on each section of the line that is straight and long enough for `text`. */
function createStreetNames(text: string, points: Point[]): LabelCandidate[] {
  const minLength = text.length * STREET_DP_PER_CHARACTER;
  return points.flatMap((start, startIndex) => {
    const endIndex = points.findIndex(
      (point, index) => index > startIndex && getDistance(start, point) >= minLength,
    );
    const end = points[endIndex];
    if (!end) {
      return [];
    }
    // atan, unlike atan2, never turns the text upside down.
    const angle = Math.atan((end.y - start.y) / (end.x - start.x));
    const isStraight = points
      .slice(startIndex, endIndex)
      .map(({x, y}) => (y - start.y) * Math.cos(angle) - (x - start.x) * Math.sin(angle))
      .every(deviation => Math.abs(deviation) <= MAX_STREET_DEVIATION_DP);
    const midpoint = {x: (start.x + end.x) / 2, y: (start.y + end.y) / 2};
    return isStraight ? [{...midpoint, text, style: STREET_STYLE, angle}] : [];
  });
}

function listRoadCandidates(road: Feature, zoom: number): LabelCandidate[] {
  const {ref, name} = road.properties ?? {};
  const hasShield = ref && zoom >= getRoadStyle(road.properties).minShieldZoom;
  const hasName = name && zoom >= MIN_STREET_NAME_ZOOM;
  return getLines(road).flatMap(line => {
    const points = line.map(coordinates => projectCoordinates(coordinates, zoom));
    return [
      ...(hasShield ? createShield(String(ref), points) : []),
      ...(hasName ? createStreetNames(String(name), points) : []),
    ];
  });
}

/** Returns every label that `zoom` could show, in the order in which they win a collision. */
export function listLabelCandidates(
  places: Place[],
  roads: Feature[],
  zoom: number,
): LabelCandidate[] {
  const placeCandidates = places
    .filter(place => place.priority >= (MIN_PRIORITY_BY_ZOOM[zoom] ?? 0))
    .flatMap(place => listPlaceCandidates(place, zoom));
  return [
    ...placeCandidates.filter(({style}) => style !== VILLAGE_STYLE),
    ...roads.flatMap(road => listRoadCandidates(road, zoom)),
    ...placeCandidates.filter(({style}) => style === VILLAGE_STYLE),
  ];
}
