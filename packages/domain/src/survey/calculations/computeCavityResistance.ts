import type {ElementType} from '../fabric';
import {roundToDecimals} from './rounding';

const RESISTANCE_DECIMAL_COUNT = 3;

/** Unventilated air layers in m²K/W, from BS EN ISO 6946, which allows linear interpolation. */
const AIR_LAYERS = [
  {thicknessMm: 0, wall: 0, roof: 0, floor: 0},
  {thicknessMm: 5, wall: 0.11, roof: 0.11, floor: 0.11},
  {thicknessMm: 7, wall: 0.13, roof: 0.13, floor: 0.13},
  {thicknessMm: 10, wall: 0.15, roof: 0.15, floor: 0.15},
  {thicknessMm: 15, wall: 0.17, roof: 0.16, floor: 0.17},
  {thicknessMm: 25, wall: 0.18, roof: 0.16, floor: 0.19},
  {thicknessMm: 50, wall: 0.18, roof: 0.16, floor: 0.21},
  {thicknessMm: 100, wall: 0.18, roof: 0.16, floor: 0.22},
  {thicknessMm: 300, wall: 0.18, roof: 0.16, floor: 0.23},
] as const;

/** Returns the resistance in m²K/W. A cavity deeper than the table takes its last value. */
export function computeCavityResistance(element: ElementType, thicknessMm: number): number {
  const lower = AIR_LAYERS.filter(row => row.thicknessMm < thicknessMm).at(-1);
  const upper = AIR_LAYERS.find(row => row.thicknessMm >= thicknessMm);
  if (!lower) {
    throw new RangeError(`thicknessMm must be greater than 0, received ${thicknessMm}`);
  }
  if (!upper) {
    return lower[element];
  }
  const fraction = (thicknessMm - lower.thicknessMm) / (upper.thicknessMm - lower.thicknessMm);
  const resistance = lower[element] + fraction * (upper[element] - lower[element]);
  // A hairline gap must not round to zero, which is not a valid resistance.
  return roundToDecimals(resistance, RESISTANCE_DECIMAL_COUNT) || resistance;
}
