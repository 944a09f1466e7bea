export interface NumberRange {
  min: number;
  max: number;
  /** When true, `min` itself is out of range. */
  isMinExclusive?: boolean;
  isInteger?: boolean;
}

export const RANGES = {
  occupantCount: {min: 0, max: 20, isInteger: true},
  areaM2: {min: 0, max: 500},
  lengthM: {min: 0, max: 100},
  severity: {min: 0, max: 3, isInteger: true},
  airTempC: {min: -20, max: 50},
  surfaceTempC: {min: -20, max: 50},
  externalTempC: {min: -30, max: 50},
  rhPct: {min: 0, max: 100},
  thicknessMm: {min: 0, max: 3000, isMinExclusive: true},
  lambda: {min: 0, max: 400, isMinExclusive: true},
  resistance: {min: 0, max: 20, isMinExclusive: true},
  likelihoodClass: {min: 1, max: 16, isInteger: true},
  outcomePct: {min: 0, max: 100},
  moistureWmePct: {min: 0, max: 100},
  moistureRelative: {min: 0, max: 999},
  heightMm: {min: 0, max: 10_000},
  radonBqPerM3: {min: 0, max: 100_000},
  pollutantConcentration: {min: 0, max: 100_000},
  durationMinutes: {min: 0, max: 525_600, isMinExclusive: true},
  correctionReasonLength: {min: 10, max: 500, isInteger: true},
  year: {min: 1970, max: 2199, isInteger: true},
  lat: {min: -90, max: 90},
  lng: {min: -180, max: 180},
} as const satisfies Record<string, NumberRange>;

export function isInRange(value: number, range: NumberRange): boolean {
  const isAboveMin = range.isMinExclusive ? value > range.min : value >= range.min;
  return isAboveMin && value <= range.max && (!range.isInteger || Number.isInteger(value));
}
