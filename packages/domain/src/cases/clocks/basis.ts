import {convertToLondonDate} from '../../time';
import type {HazardType} from '../hazardTypes';
import type {MilestoneBasis} from '../milestone';

/** SI 2025/1042 reg 1(2). */
const PHASE_1_START_DATE = '2025-10-27';
/** This date and its hazards come from secondary sources, not from a statutory instrument. */
const PHASE_2_START_DATE = '2026-11-30';

/** Phase 3 hazards are absent because that phase is not in force. Crowding is never in scope. */
const STATUTORY_START_DATES: Partial<Record<HazardType, string>> = {
  damp: PHASE_1_START_DATE,
  mould: PHASE_1_START_DATE,
  excessCold: PHASE_2_START_DATE,
  excessHeat: PHASE_2_START_DATE,
  domesticHygiene: PHASE_2_START_DATE,
  fallsOnLevel: PHASE_2_START_DATE,
  fallsOnStairs: PHASE_2_START_DATE,
  fallsBetweenLevels: PHASE_2_START_DATE,
  electrical: PHASE_2_START_DATE,
  fire: PHASE_2_START_DATE,
  structuralCollapse: PHASE_2_START_DATE,
};

interface BasisInput {
  hazardTypes: readonly HazardType[];
  /** When the landlord became aware of the issue, which decides whether it is in scope (reg 21). */
  awareAt: string;
  isEmergency: boolean;
}

function getStatutoryStartDate(hazardType: HazardType, isEmergency: boolean): string | undefined {
  return isEmergency && hazardType !== 'crowding'
    ? PHASE_1_START_DATE
    : STATUTORY_START_DATES[hazardType];
}

export function getMilestoneBasis({hazardTypes, awareAt, isEmergency}: BasisInput): MilestoneBasis {
  const awareDate = convertToLondonDate(awareAt);
  const isStatutory = hazardTypes.some(hazardType => {
    const startDate = getStatutoryStartDate(hazardType, isEmergency);
    return startDate !== undefined && startDate <= awareDate;
  });
  return isStatutory ? 'statutory' : 'organisationTarget';
}
