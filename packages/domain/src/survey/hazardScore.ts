import type {HazardType} from '../cases/hazardTypes';

/** In the order of the entries of an `OutcomeSpread`. */
export const HARM_CLASS_LABELS = {
  extreme: 'Extreme',
  severe: 'Severe',
  serious: 'Serious',
  moderate: 'Moderate',
} as const;
export type HarmClass = keyof typeof HARM_CLASS_LABELS;

export const HAZARD_BANDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J'] as const;
export type HazardBand = (typeof HAZARD_BANDS)[number];

export const BAND_2026_LABELS = {high: 'High', medium: 'Medium', low: 'Low'} as const;
export type Band2026 = keyof typeof BAND_2026_LABELS;

/** Four percentages that sum to 100, one per harm class. */
export type OutcomeSpread = number[];

/** A survey holds at most one score per hazard. */
export interface HazardScore {
  id: string;
  hazard: HazardType;
  scaleVersion: '2026';
  likelihoodClass: number | null;
  /** The class that takes the remainder of `outcomeSpread`. */
  mostLikelyHarmClass: HarmClass;
  outcomeSpread: OutcomeSpread;
  justification: string;
  /** Derived. Null until `likelihoodClass` is chosen. */
  score: number | null;
  band: HazardBand | null;
  band2026: Band2026 | null;
}
