import {formatDecimal, formatQuantity} from '../text';
import type {NumberRange} from './ranges';

/** Returns the message shown at a field whose value is outside `range`. */
export function describeRange(range: NumberRange, unit = ''): string {
  const noun = range.isInteger ? 'a whole number' : 'a value';
  const maximum = formatQuantity(range.max, unit);
  return range.isMinExclusive
    ? `Enter ${noun} above ${formatQuantity(range.min, unit)}, up to ${maximum}`
    : `Enter ${noun} from ${formatDecimal(range.min)} to ${maximum}`;
}
