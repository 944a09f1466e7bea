/** Finer than any instrument, and coarser than the error of double-precision arithmetic. */
const SIGNIFICANT_DECIMAL_COUNT = 8;

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Applied before comparing with a threshold: 16.4 − 11.4 evaluates to 4.999999999999998. */
export function removeFloatError(value: number): number {
  return roundToDecimals(value, SIGNIFICANT_DECIMAL_COUNT);
}
