export const BUILD_TYPE_LABELS = {
  flat: 'Flat',
  maisonette: 'Maisonette',
  midTerrace: 'Mid-terrace',
  endTerrace: 'End-terrace',
  semiDetached: 'Semi-detached',
  detached: 'Detached',
  bungalow: 'Bungalow',
} as const;
export type BuildType = keyof typeof BUILD_TYPE_LABELS;

export const YEAR_BAND_LABELS = {
  before1920: 'Before 1920',
  from1920: '1920–1945',
  from1946: '1946–1979',
  from1980: '1980–2002',
  from2003: '2003 or later',
} as const;
export type YearBand = keyof typeof YEAR_BAND_LABELS;

export const WALL_TYPE_LABELS = {
  solidBrick: 'Solid brick',
  stone: 'Stone',
  cavityUnfilled: 'Unfilled cavity',
  cavityFilled: 'Filled cavity',
  concrete: 'Concrete or system built',
  timberFrame: 'Timber frame',
} as const;
export type WallType = keyof typeof WALL_TYPE_LABELS;

export const HEATING_TYPE_LABELS = {
  gasCentral: 'Gas central heating',
  storageHeaters: 'Storage heaters',
  roomHeaters: 'Room heaters',
  heatPump: 'Heat pump',
  communal: 'Communal heating',
  none: 'No fixed heating',
} as const;
export type HeatingType = keyof typeof HEATING_TYPE_LABELS;

export const VENTILATION_LABELS = {
  windowsOnly: 'Windows only',
  intermittentExtract: 'Extractor fans',
  continuousExtract: 'Continuous extract',
  positiveInput: 'Positive input',
  heatRecovery: 'Heat recovery',
} as const;
export type Ventilation = keyof typeof VENTILATION_LABELS;

export const WEATHER_LABELS = {
  dry: 'Dry',
  recentRain: 'Recent rain',
  raining: 'Raining',
  frost: 'Frost',
  snow: 'Snow',
} as const;
export type Weather = keyof typeof WEATHER_LABELS;

export interface PropertyContext {
  buildType: BuildType | null;
  yearBand: YearBand | null;
  wallType: WallType | null;
  heatingType: HeatingType | null;
  ventilation: Ventilation | null;
  occupantCount: number | null;
  hasVulnerableOccupant: boolean;
  weather: Weather | null;
}

export const CONTEXT_FIELD_LABELS: Record<keyof PropertyContext, string> = {
  buildType: 'Build type',
  yearBand: 'Construction year',
  wallType: 'Wall type',
  heatingType: 'Heating type',
  ventilation: 'Ventilation',
  occupantCount: 'Occupants',
  hasVulnerableOccupant: 'Vulnerable occupant',
  weather: 'Weather',
};

export const PROPERTY_CHECK_LABELS = {
  roof: 'Roof',
  gutters: 'Gutters and downpipes',
  pointing: 'Pointing and render',
  dampProofCourse: 'Ground level and damp-proof course',
  heating: 'Heating system',
  ventilation: 'Ventilation system',
} as const;
export type PropertyCheckId = keyof typeof PROPERTY_CHECK_LABELS;

export const CHECK_RESULT_LABELS = {
  ok: 'OK',
  defective: 'Defective',
  notSeen: 'Not seen',
} as const;
export type CheckResult = keyof typeof CHECK_RESULT_LABELS;

export interface PropertyCheck {
  id: PropertyCheckId;
  result: CheckResult | null;
  note: string;
  photoIds: string[];
}
