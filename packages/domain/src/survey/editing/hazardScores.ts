import type {HazardType} from '../../cases/hazardTypes';
import {getKeys} from '../../getKeys';
import {computeScoreFields} from '../calculations';
import {removeFloatError} from '../calculations/rounding';
import {HARM_CLASS_LABELS} from '../hazardScore';
import type {HarmClass, HazardScore} from '../hazardScore';

/** The outcome scale points of SI 2026/571. */
const OUTCOME_SCALE_PCT: readonly number[] = [0, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 50];

const HARM_CLASSES = getKeys(HARM_CLASS_LABELS);

export type HarmOutcomes = Pick<HazardScore, 'mostLikelyHarmClass' | 'outcomeSpread'>;

const DAMP_AND_MOULD_OUTCOMES: HarmOutcomes = {
  mostLikelyHarmClass: 'moderate',
  outcomeSpread: [0, 1, 10, 89],
};

/** The 2006 national averages, moved to the 2026 scale points. */
const AVERAGE_OUTCOMES: Partial<Record<HazardType, HarmOutcomes>> = {
  damp: DAMP_AND_MOULD_OUTCOMES,
  mould: DAMP_AND_MOULD_OUTCOMES,
  excessCold: {mostLikelyHarmClass: 'moderate', outcomeSpread: [30, 5, 20, 45]},
  radon: {mostLikelyHarmClass: 'extreme', outcomeSpread: [90, 10, 0, 0]},
};

const NEUTRAL_OUTCOMES: HarmOutcomes = {
  mostLikelyHarmClass: 'moderate',
  outcomeSpread: [0, 0, 0, 100],
};

/** Damp and mould are one hazard in the HHSRS, so a score can be copied between them. */
export const PAIRED_HAZARDS: Partial<Record<HazardType, HazardType>> = {
  damp: 'mould',
  mould: 'damp',
};

export function createHazardScore({id, hazard}: Pick<HazardScore, 'id' | 'hazard'>): HazardScore {
  return {
    id,
    hazard,
    scaleVersion: '2026',
    likelihoodClass: null,
    ...(AVERAGE_OUTCOMES[hazard] ?? NEUTRAL_OUTCOMES),
    justification: '',
    score: null,
    band: null,
    band2026: null,
  };
}

export function describeStartingSpread(hazard: HazardType): string {
  return hazard in AVERAGE_OUTCOMES
    ? 'The starting spread is based on 2006 averages.'
    : 'This hazard has no built-in average. Set the spread from your own assessment.';
}

/** Returns a score for `target` with the likelihood, outcomes and justification of `source`. */
export function copyHazardScore(source: HazardScore, target: HazardScore): HazardScore {
  // A justification that was already typed for `target` is kept.
  const justification = target.justification || source.justification;
  return {
    ...source,
    ...computeScoreFields(source),
    id: target.id,
    hazard: target.hazard,
    justification,
  };
}

export function getOutcomePct({outcomeSpread}: HarmOutcomes, harmClass: HarmClass): number {
  return outcomeSpread[HARM_CLASSES.indexOf(harmClass)] ?? 0;
}

function replaceOutcomes(
  outcomes: HarmOutcomes,
  replacements: Partial<Record<HarmClass, number>>,
): number[] {
  return HARM_CLASSES.map(
    harmClass => replacements[harmClass] ?? getOutcomePct(outcomes, harmClass),
  );
}

/**
 * Moves `harmClass` to the next scale point up (1) or down (−1) and recomputes the remainder.
 * Returns null at the end of the scale, for the remainder class, or if the total would exceed 100.
 */
export function stepOutcome(
  outcomes: HarmOutcomes,
  harmClass: HarmClass,
  direction: 1 | -1,
): HarmOutcomes | null {
  const {mostLikelyHarmClass} = outcomes;
  const currentPct = getOutcomePct(outcomes, harmClass);
  const nextPct =
    direction === 1
      ? OUTCOME_SCALE_PCT.find(point => point > currentPct)
      : OUTCOME_SCALE_PCT.filter(point => point < currentPct).at(-1);
  if (nextPct === undefined || harmClass === mostLikelyHarmClass) {
    return null;
  }
  const scalePoints = replaceOutcomes(outcomes, {[harmClass]: nextPct, [mostLikelyHarmClass]: 0});
  const remainderPct = removeFloatError(100 - scalePoints.reduce((sum, point) => sum + point, 0));
  const outcomeSpread = replaceOutcomes(outcomes, {
    [harmClass]: nextPct,
    [mostLikelyHarmClass]: remainderPct,
  });
  return remainderPct < 0 ? null : {mostLikelyHarmClass, outcomeSpread};
}

/** Gives the remainder to `harmClass`. The class that had it takes the vacated scale point. */
export function setMostLikelyHarmClass(outcomes: HarmOutcomes, harmClass: HarmClass): HarmOutcomes {
  const outcomeSpread = replaceOutcomes(outcomes, {
    [outcomes.mostLikelyHarmClass]: getOutcomePct(outcomes, harmClass),
    [harmClass]: getOutcomePct(outcomes, outcomes.mostLikelyHarmClass),
  });
  return {mostLikelyHarmClass: harmClass, outcomeSpread};
}
