import type {ReadingInput, ReadingResult} from '../reading';
import {
  CRITICAL_SURFACE_RH_PCT,
  computeRhAtTemperature,
  computeTemperatureAtRh,
} from './psychrometrics';
import {removeFloatError} from './rounding';

/** Below this difference between inside and outside, instrument error dominates fRsi. */
export const MIN_TEMPERATURE_DIFFERENCE_C = 5;

export function isTemperatureDifferenceTooSmall({airTempC, externalTempC}: ReadingInput): boolean {
  return (
    airTempC !== null &&
    externalTempC !== null &&
    removeFloatError(airTempC - externalTempC) < MIN_TEMPERATURE_DIFFERENCE_C
  );
}

/** Returns θsi,min: the surface temperature at which the surface humidity is 80%. */
export function computeMinSurfaceTempC({airTempC, rhPct}: ReadingInput): number | null {
  return airTempC === null || rhPct === null
    ? null
    : computeTemperatureAtRh(airTempC, rhPct, CRITICAL_SURFACE_RH_PCT);
}

function computeTemperatureFactor(input: ReadingInput, surfaceTempC: number | null): number | null {
  const {airTempC, externalTempC} = input;
  if (surfaceTempC === null || airTempC === null || externalTempC === null) {
    return null;
  }
  return isTemperatureDifferenceTooSmall(input)
    ? null
    : (surfaceTempC - externalTempC) / (airTempC - externalTempC);
}

function computePass(fRsi: number | null, fRsiMin: number | null): boolean | null {
  if (fRsi === null || fRsiMin === null) {
    return null;
  }
  return removeFloatError(fRsi - fRsiMin) >= 0;
}

/** Computes each result whose inputs are present. `surfaceRhPct` is not capped at 100. */
export function computeReading(input: ReadingInput): ReadingResult {
  const {airTempC, rhPct, surfaceTempC} = input;
  const hasAirValues = airTempC !== null && rhPct !== null;
  const fRsi = computeTemperatureFactor(input, surfaceTempC);
  const fRsiMin = computeTemperatureFactor(input, computeMinSurfaceTempC(input));
  return {
    dewPointC: hasAirValues ? computeTemperatureAtRh(airTempC, rhPct, 100) : null,
    surfaceRhPct:
      hasAirValues && surfaceTempC !== null
        ? computeRhAtTemperature(airTempC, rhPct, surfaceTempC)
        : null,
    fRsi,
    fRsiMin,
    pass: computePass(fRsi, fRsiMin),
  };
}
