import {RANGES} from '../../input/ranges';
import type {NumberRange} from '../../input/ranges';
import type {MoistureMode, MoistureReading} from '../reading';
import type {Assessment} from './assessment';

const TIMBER_DECAY_FROM_PCT = 20;

/** The range and unit of `MoistureReading.value` in each mode. */
export const MOISTURE_SCALES: Record<MoistureMode, {range: NumberRange; unit: string}> = {
  pin: {range: RANGES.moistureWmePct, unit: '% WME'},
  search: {range: RANGES.moistureRelative, unit: ''},
};

/** Only a pin reading in timber is a true moisture content, so any other reading gives null. */
export function assessMoistureReading({
  material,
  mode,
  value,
}: Pick<MoistureReading, 'material' | 'mode' | 'value'>): Assessment | null {
  if (material !== 'timber' || mode !== 'pin' || value === null) {
    return null;
  }
  const detail = `Timber can decay at a moisture content of ${TIMBER_DECAY_FROM_PCT}% or more.`;
  return value >= TIMBER_DECAY_FROM_PCT
    ? {label: 'Decay risk', tone: 'danger', detail}
    : {label: 'Below decay level', tone: 'success', detail};
}
