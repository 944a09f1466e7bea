import {HAZARD_BANDS} from '../hazardScore';
import type {Band2026, HazardBand, HazardScore} from '../hazardScore';
import {removeFloatError} from './rounding';

/** The "1 in N" scale points of SI 2026/571. `likelihoodClass` 1 is the first. */
export const LIKELIHOOD_SCALE: readonly number[] = [
  5000, 3000, 2000, 1000, 500, 300, 200, 100, 50, 30, 20, 10, 5, 3, 2, 1,
];

const BAND_MIN_SCORES: Record<HazardBand, number> = {
  A: 5000,
  B: 2000,
  C: 1000,
  D: 500,
  E: 200,
  F: 100,
  G: 50,
  H: 20,
  I: 10,
  J: 0,
};

/** In the order of the entries of an `OutcomeSpread`. */
const HARM_CLASS_WEIGHTS = [10_000, 1000, 300, 10];

export interface HazardScoreInput {
  likelihoodOneIn: number;
  outcomeSpread: readonly number[];
}

export interface HazardScoreResult {
  score: number;
  band: HazardBand;
  band2026: Band2026;
  isSerious: boolean;
}

export function getLikelihoodOneIn(likelihoodClass: number | null): number | null {
  return likelihoodClass === null ? null : (LIKELIHOOD_SCALE[likelihoodClass - 1] ?? null);
}

/** Bands A–C are exactly High, D–F Medium and G–J Low. */
export function getBand2026(band: HazardBand): Band2026 {
  if (BAND_MIN_SCORES[band] >= BAND_MIN_SCORES.C) {
    return 'high';
  }
  return BAND_MIN_SCORES[band] >= BAND_MIN_SCORES.F ? 'medium' : 'low';
}

export function isOutcomeSpreadValid(outcomeSpread: readonly number[]): boolean {
  return (
    outcomeSpread.length === HARM_CLASS_WEIGHTS.length &&
    outcomeSpread.every(outcomePct => outcomePct >= 0) &&
    removeFloatError(outcomeSpread.reduce((sum, outcomePct) => sum + outcomePct, 0)) === 100
  );
}

/** Bands the unrounded score. */
export function computeHazardScore({
  likelihoodOneIn,
  outcomeSpread,
}: HazardScoreInput): HazardScoreResult {
  if (!Number.isFinite(likelihoodOneIn) || likelihoodOneIn < 1) {
    throw new RangeError(`likelihoodOneIn must be at least 1, received ${likelihoodOneIn}`);
  }
  if (!isOutcomeSpreadValid(outcomeSpread)) {
    throw new RangeError(
      `outcomeSpread must be 4 percentages that sum to 100, received [${outcomeSpread.join(', ')}]`,
    );
  }
  const weightedSum = HARM_CLASS_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (outcomeSpread[index] ?? 0),
    0,
  );
  const score = removeFloatError(weightedSum) / likelihoodOneIn;
  const band = HAZARD_BANDS.find(candidate => score >= BAND_MIN_SCORES[candidate]) ?? 'J';
  const band2026 = getBand2026(band);
  return {score, band, band2026, isSerious: band2026 === 'high'};
}

/** Returns the derived fields of a stored score, which are null while its inputs are incomplete. */
export function computeScoreFields({
  likelihoodClass,
  outcomeSpread,
}: Pick<HazardScore, 'likelihoodClass' | 'outcomeSpread'>): Pick<
  HazardScore,
  'score' | 'band' | 'band2026'
> {
  const likelihoodOneIn = getLikelihoodOneIn(likelihoodClass);
  if (likelihoodOneIn === null || !isOutcomeSpreadValid(outcomeSpread)) {
    return {score: null, band: null, band2026: null};
  }
  const {score, band, band2026} = computeHazardScore({likelihoodOneIn, outcomeSpread});
  return {score, band, band2026};
}
