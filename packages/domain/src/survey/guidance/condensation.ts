import {formatNumber, formatQuantity} from '../../text';
import {
  MIN_TEMPERATURE_DIFFERENCE_C,
  computeMinSurfaceTempC,
  computeReading,
  isTemperatureDifferenceTooSmall,
} from '../calculations';
import {CRITICAL_SURFACE_RH_PCT, computeRhAtTemperature} from '../calculations/psychrometrics';
import {removeFloatError} from '../calculations/rounding';
import type {ReadingInput} from '../reading';
import type {Assessment, ResultStatus, StatusTone} from './assessment';

export const CONDENSATION_METHOD_NOTE =
  'BS EN ISO 13788 method. A spot reading is indicative: the standard uses monthly means.';

/** From the coldest surface to the warmest. */
export const SURFACE_ZONES = {
  condensation: {
    label: 'Condensation',
    tone: 'danger',
    finding: 'Water condenses on this surface.',
  },
  mouldRisk: {label: 'Mould risk', tone: 'warning', finding: 'Mould can grow on this surface.'},
  lowRisk: {label: 'Low risk', tone: 'success', finding: 'Mould is unlikely on this surface.'},
} as const satisfies Record<string, {label: string; tone: StatusTone; finding: string}>;
export type SurfaceZone = keyof typeof SURFACE_ZONES;

export interface CondensationGauge {
  surfaceTempC: number;
  /** The boundary between `condensation` and `mouldRisk`. */
  dewPointC: number;
  /** The boundary between `mouldRisk` and `lowRisk`, where the surface humidity is 80%. */
  minSurfaceTempC: number;
  zone: SurfaceZone;
  /** Rounded up to 0.1 °C, so that a surface this much warmer does pass. Zero at low risk. */
  requiredWarmingC: number;
  /** The highest whole percentage of room humidity at which this surface passes. */
  maxRoomRhPct: number;
  /** True when even a surface at room temperature would fail, which is when fRsiMin exceeds 1. */
  isRoomTooHumid: boolean;
}

const DIFFERENCE_TOO_SMALL: Assessment = {
  label: 'Temperature difference too small',
  tone: 'neutral',
  detail: `A pass or fail needs the room to be at least ${MIN_TEMPERATURE_DIFFERENCE_C} °C warmer than outside.`,
};

const ZERO_HUMIDITY: Assessment = {
  label: 'No result at 0% humidity',
  tone: 'neutral',
  detail: 'Completely dry air has no dew point. Check the meter.',
};

function findZone(surfaceTempC: number, dewPointC: number, minSurfaceTempC: number): SurfaceZone {
  if (removeFloatError(surfaceTempC - dewPointC) <= 0) {
    return 'condensation';
  }
  return removeFloatError(surfaceTempC - minSurfaceTempC) < 0 ? 'mouldRisk' : 'lowRisk';
}

/** Returns null until the air and surface values are entered. Needs no external temperature. */
export function computeCondensationGauge(input: ReadingInput): CondensationGauge | null {
  const {airTempC, surfaceTempC} = input;
  const {dewPointC} = computeReading(input);
  const minSurfaceTempC = computeMinSurfaceTempC(input);
  if (
    airTempC === null ||
    surfaceTempC === null ||
    dewPointC === null ||
    minSurfaceTempC === null
  ) {
    return null;
  }
  const maxRoomRhPct = computeRhAtTemperature(surfaceTempC, CRITICAL_SURFACE_RH_PCT, airTempC);
  const requiredWarmingTenths = Math.ceil(removeFloatError((minSurfaceTempC - surfaceTempC) * 10));
  return {
    surfaceTempC,
    dewPointC,
    minSurfaceTempC,
    zone: findZone(surfaceTempC, dewPointC, minSurfaceTempC),
    requiredWarmingC: Math.max(0, requiredWarmingTenths / 10),
    maxRoomRhPct: Math.min(100, Math.floor(removeFloatError(maxRoomRhPct))),
    isRoomTooHumid: removeFloatError(minSurfaceTempC - airTempC) > 0,
  };
}

function describeRemedy(gauge: CondensationGauge): string {
  if (gauge.zone === 'lowRisk') {
    return `It passes with room humidity up to ${gauge.maxRoomRhPct}%.`;
  }
  const humidityCondition = `if room humidity were ${gauge.maxRoomRhPct}% or lower`;
  const warming = formatQuantity(gauge.requiredWarmingC, '°C', 1);
  return gauge.isRoomTooHumid
    ? `Room humidity alone causes this failure. It would pass ${humidityCondition}.`
    : `It would pass if it were ${warming} warmer, or ${humidityCondition}.`;
}

/** Returns the finding and what would make the surface pass, or null while a value is missing. */
export function assessReading(input: ReadingInput): Assessment | null {
  if (isTemperatureDifferenceTooSmall(input)) {
    return DIFFERENCE_TOO_SMALL;
  }
  if (input.rhPct === 0) {
    return ZERO_HUMIDITY;
  }
  const gauge = computeCondensationGauge(input);
  if (gauge === null || input.externalTempC === null) {
    return null;
  }
  const {finding, tone} = SURFACE_ZONES[gauge.zone];
  return {label: finding, tone, detail: describeRemedy(gauge)};
}

/** Returns "Pass", "Fail" or why there is neither. Null while a value is missing. */
export function getReadingStatus(
  input: ReadingInput & {pass: boolean | null},
): ResultStatus | null {
  if (input.pass === null) {
    return assessReading(input);
  }
  return input.pass ? {label: 'Pass', tone: 'success'} : {label: 'Fail', tone: 'danger'};
}

/** Formats a calculated temperature, to one decimal. */
export function formatTemperature(tempC: number): string {
  return `${formatNumber(tempC, 1)} °C`;
}

/** Caps at 100%, since vapour beyond saturation condenses. */
export function formatSurfaceRh(surfaceRhPct: number): string {
  return `${formatNumber(Math.min(surfaceRhPct, 100))}%`;
}

export function formatTemperatureFactor(fRsi: number): string {
  return formatNumber(fRsi, 2);
}
