const MAGNUS_COEFFICIENT = 17.62;
const MAGNUS_TEMPERATURE_C = 243.12;

/** The surface humidity above which BS EN ISO 13788 expects mould growth. */
export const CRITICAL_SURFACE_RH_PCT = 80;

/** The logarithm of the saturation vapour pressure at `tempC` relative to that at 0 °C. */
function computeMagnusExponent(tempC: number): number {
  return (MAGNUS_COEFFICIENT * tempC) / (MAGNUS_TEMPERATURE_C + tempC);
}

/** Returns the relative humidity that air has once it is cooled or warmed to `targetTempC`. */
export function computeRhAtTemperature(tempC: number, rhPct: number, targetTempC: number): number {
  return rhPct * Math.exp(computeMagnusExponent(tempC) - computeMagnusExponent(targetTempC));
}

/** Returns the temperature at which air reaches `targetRhPct`, or null for air with no vapour. */
export function computeTemperatureAtRh(
  tempC: number,
  rhPct: number,
  targetRhPct: number,
): number | null {
  if (rhPct <= 0) {
    return null;
  }
  const gamma = Math.log(rhPct) - Math.log(targetRhPct) + computeMagnusExponent(tempC);
  return (MAGNUS_TEMPERATURE_C * gamma) / (MAGNUS_COEFFICIENT - gamma);
}
