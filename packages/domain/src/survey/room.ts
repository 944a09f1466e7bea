export const EXTRACTOR_FAN_LABELS = {
  working: 'Working',
  weak: 'Weak',
  notWorking: 'Not working',
  notFitted: 'Not fitted',
} as const;
export type ExtractorFanState = keyof typeof EXTRACTOR_FAN_LABELS;

export const TRICKLE_VENT_LABELS = {
  open: 'Open',
  closed: 'Closed',
  blocked: 'Blocked',
  notFitted: 'Not fitted',
} as const;
export type TrickleVentState = keyof typeof TRICKLE_VENT_LABELS;

/** Indexed by `Observation.severity`. */
export const SEVERITY_LEVELS = [
  {label: 'None', description: 'Checked, with nothing to see'},
  {label: 'Slight', description: 'Light spotting or staining on the surface'},
  {label: 'Moderate', description: 'Established patches or damaged decoration'},
  {label: 'Severe', description: 'Widespread growth, saturation or decay'},
] as const;

export interface Observation {
  id: string;
  location: string;
  areaM2: number | null;
  /** Set when `areaM2` was entered as width × height. */
  widthM: number | null;
  heightM: number | null;
  severity: number | null;
  mould: boolean;
  note: string;
  photoIds: string[];
}

export interface Room {
  id: string;
  name: string;
  extractorFan: ExtractorFanState | null;
  trickleVent: TrickleVentState | null;
  observations: Observation[];
}
