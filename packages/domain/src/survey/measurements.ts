export const RADON_DETECTOR_LABELS = {
  passive: 'Passive detector',
  electronic: 'Electronic monitor',
} as const;
export type RadonDetector = keyof typeof RADON_DETECTOR_LABELS;

export interface RadonMeasurement {
  id: string;
  detector: RadonDetector;
  detectorReference: string;
  startDate: string | null;
  endDate: string | null;
  annualAverageBqPerM3: number | null;
}

export const POLLUTANT_LABELS = {co2: 'CO₂', co: 'CO', pm25: 'PM2.5'} as const;
export type Pollutant = keyof typeof POLLUTANT_LABELS;

export const POLLUTANT_UNITS: Record<Pollutant, string> = {co2: 'ppm', co: 'ppm', pm25: 'µg/m³'};

export interface AirQualityMeasurement {
  id: string;
  location: string;
  pollutant: Pollutant;
  /** The mean over `durationMinutes`, in the unit of `POLLUTANT_UNITS`. */
  concentration: number | null;
  durationMinutes: number | null;
}

export const ASBESTOS_IDENTIFICATION_LABELS = {
  presumed: 'Presumed',
  confirmed: 'Confirmed by analysis',
} as const;
export type AsbestosIdentification = keyof typeof ASBESTOS_IDENTIFICATION_LABELS;

/** The four numbers are the scores of the HSG264 material assessment. */
export interface AsbestosMaterial {
  id: string;
  location: string;
  identification: AsbestosIdentification;
  productType: number | null;
  damage: number | null;
  surfaceTreatment: number | null;
  asbestosType: number | null;
  photoIds: string[];
}

/** A survey holds at most one per room. */
export interface RoomTemperature {
  roomId: string;
  airTempC: number;
}
