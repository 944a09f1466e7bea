/** Derived from the four measured values; null where they do not determine a result. */
export interface ReadingResult {
  dewPointC: number | null;
  surfaceRhPct: number | null;
  fRsi: number | null;
  fRsiMin: number | null;
  pass: boolean | null;
}

/** Null until the surveyor has entered a value in range. */
export interface ReadingInput {
  airTempC: number | null;
  rhPct: number | null;
  surfaceTempC: number | null;
  externalTempC: number | null;
}

export const READING_INPUT_LABELS: Record<keyof ReadingInput, string> = {
  airTempC: 'Air temperature',
  rhPct: 'Relative humidity',
  surfaceTempC: 'Surface temperature',
  externalTempC: 'External temperature',
};

export interface Reading extends ReadingInput, ReadingResult {
  id: string;
  roomId: string;
  location: string;
  photoIds: string[];
}

export const MOISTURE_MATERIAL_LABELS = {
  plaster: 'Plaster',
  plasterboard: 'Plasterboard',
  timber: 'Timber',
  masonry: 'Brick or block',
  concrete: 'Concrete or screed',
} as const;
export type MoistureMaterial = keyof typeof MOISTURE_MATERIAL_LABELS;

export const MOISTURE_MODE_LABELS = {
  pin: 'Pin (% WME)',
  search: 'Search (relative)',
} as const;
export type MoistureMode = keyof typeof MOISTURE_MODE_LABELS;

export interface MoistureReading {
  id: string;
  roomId: string;
  location: string;
  material: MoistureMaterial;
  mode: MoistureMode;
  heightMm: number | null;
  /** Wood moisture equivalent in percent for `pin`; the meter's 0–999 scale for `search`. */
  value: number | null;
}

export const INSTRUMENT_LABELS = {
  thermoHygrometer: 'Thermo-hygrometer',
  moistureMeter: 'Moisture meter',
} as const;
export type InstrumentId = keyof typeof INSTRUMENT_LABELS;

export interface Instrument {
  id: InstrumentId;
  name: string;
  calibrationDate: string | null;
}
