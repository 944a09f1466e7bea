import type {PropertyContext, WallType, YearBand} from '../context';
import type {ElementType} from '../fabric';
import type {MATERIALS} from './materials';

/** A material, or a cavity, and its thickness in millimetres. */
export type ConstructionLayer = readonly [
  material: keyof typeof MATERIALS | 'cavity',
  thicknessMm: number,
];

/** A typical build-up, which the surveyor adjusts to the one found. */
export interface Construction {
  name: string;
  element: ElementType;
  wallType?: WallType;
  /** When it was usually built. Omitted for one that is not typical of any period. */
  yearBands?: readonly YearBand[];
  /** From outside to inside. */
  layers: readonly ConstructionLayer[];
}

// Each build-up is kept on one line, so that it reads as a cross-section.
// prettier-ignore
const CONSTRUCTIONS: readonly Construction[] = [
  {
    name: 'Solid brick wall',
    element: 'wall',
    wallType: 'solidBrick',
    yearBands: ['before1920', 'from1920'],
    layers: [['outerBrick', 220], ['densePlaster', 13]],
  },
  {
    name: 'Solid brick wall, insulated outside',
    element: 'wall',
    wallType: 'solidBrick',
    layers: [['render', 10], ['epsBoard', 90], ['outerBrick', 220], ['densePlaster', 13]],
  },
  {
    name: 'Solid brick wall, insulated inside',
    element: 'wall',
    wallType: 'solidBrick',
    layers: [['outerBrick', 220], ['pirBoard', 50], ['plasterboard', 12.5]],
  },
  {
    name: 'Stone wall',
    element: 'wall',
    wallType: 'stone',
    yearBands: ['before1920'],
    layers: [['sandstone', 500], ['limePlaster', 20]],
  },
  {
    name: 'Brick cavity wall',
    element: 'wall',
    wallType: 'cavityUnfilled',
    yearBands: ['from1920'],
    layers: [['outerBrick', 105], ['cavity', 50], ['innerBrick', 105], ['densePlaster', 13]],
  },
  {
    name: 'Brick and block cavity wall',
    element: 'wall',
    wallType: 'cavityUnfilled',
    yearBands: ['from1946', 'from1980'],
    layers: [['outerBrick', 105], ['cavity', 50], ['mediumBlock', 100], ['densePlaster', 13]],
  },
  {
    name: 'Filled brick cavity wall',
    element: 'wall',
    wallType: 'cavityFilled',
    yearBands: ['from1920'],
    layers: [['outerBrick', 105], ['mineralWool', 50], ['innerBrick', 105], ['densePlaster', 13]],
  },
  {
    name: 'Filled brick and block cavity wall',
    element: 'wall',
    wallType: 'cavityFilled',
    yearBands: ['from1946', 'from1980'],
    layers: [['outerBrick', 105], ['mineralWool', 50], ['mediumBlock', 100], ['densePlaster', 13]],
  },
  {
    name: 'Modern filled cavity wall',
    element: 'wall',
    wallType: 'cavityFilled',
    yearBands: ['from2003'],
    layers: [['outerBrick', 105], ['mineralWool', 100], ['lightBlock', 100], ['densePlaster', 13]],
  },
  {
    name: 'Cast concrete wall',
    element: 'wall',
    wallType: 'concrete',
    yearBands: ['from1946'],
    layers: [['render', 19], ['concrete1800', 250], ['densePlaster', 13]],
  },
  {
    name: 'Concrete panel wall',
    element: 'wall',
    wallType: 'concrete',
    yearBands: ['from1946'],
    layers: [['reinforcedConcrete', 75], ['epsBoard', 25], ['reinforcedConcrete', 100]],
  },
  {
    name: 'Timber frame wall',
    element: 'wall',
    wallType: 'timberFrame',
    yearBands: ['from1980'],
    layers: [['outerBrick', 105], ['cavity', 50], ['mineralWool', 90], ['plasterboard', 12.5]],
  },
  {
    name: 'Modern timber frame wall',
    element: 'wall',
    wallType: 'timberFrame',
    yearBands: ['from2003'],
    layers: [['outerBrick', 105], ['cavity', 50], ['mineralWool', 140], ['plasterboard', 12.5]],
  },
  {
    name: 'Loft with 100 mm of insulation',
    element: 'roof',
    yearBands: ['from1980'],
    layers: [['mineralWool', 100], ['plasterboard', 12.5]],
  },
  {
    name: 'Loft with 270 mm of insulation',
    element: 'roof',
    yearBands: ['from2003'],
    layers: [['mineralWool', 270], ['plasterboard', 12.5]],
  },
  {
    name: 'Timber flat roof',
    element: 'roof',
    layers: [['bitumenFelt', 8], ['plywood', 18], ['cavity', 150], ['plasterboard', 12.5]],
  },
  {
    name: 'Concrete flat roof',
    element: 'roof',
    layers: [['asphalt', 20], ['screed', 50], ['reinforcedConcrete', 150], ['densePlaster', 13]],
  },
  {
    name: 'Timber floor',
    element: 'floor',
    yearBands: ['before1920', 'from1920'],
    layers: [['softwood', 20], ['feltUnderlay', 8]],
  },
  {
    name: 'Concrete floor',
    element: 'floor',
    yearBands: ['from1946', 'from1980'],
    layers: [['reinforcedConcrete', 150], ['screed', 50]],
  },
  {
    name: 'Insulated concrete floor',
    element: 'floor',
    yearBands: ['from2003'],
    layers: [['reinforcedConcrete', 150], ['pirBoard', 75], ['screed', 65]],
  },
];

/** Returns the constructions that fit the wall type, with those typical of the period first. */
export function suggestConstructions(
  element: ElementType,
  {wallType, yearBand}: Pick<PropertyContext, 'wallType' | 'yearBand'>,
): Construction[] {
  const isTypical = ({yearBands = []}: Construction) =>
    yearBand !== null && yearBands.includes(yearBand);
  const candidates = CONSTRUCTIONS.filter(
    construction =>
      construction.element === element &&
      (element !== 'wall' || wallType === null || construction.wallType === wallType),
  );
  return [
    ...candidates.filter(isTypical),
    ...candidates.filter(candidate => !isTypical(candidate)),
  ];
}
