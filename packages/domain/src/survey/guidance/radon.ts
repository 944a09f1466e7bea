import type {Assessment} from './assessment';

const TARGET_LEVEL_BQ_PER_M3 = 100;
const ACTION_LEVEL_BQ_PER_M3 = 200;

/** Compares an annual average with the UK target and action levels for homes. */
export function assessRadon(annualAverageBqPerM3: number | null): Assessment | null {
  if (annualAverageBqPerM3 === null) {
    return null;
  }
  if (annualAverageBqPerM3 >= ACTION_LEVEL_BQ_PER_M3) {
    return {
      label: 'Reduce radon',
      tone: 'danger',
      detail: `At or above the action level of ${ACTION_LEVEL_BQ_PER_M3} Bq/m³.`,
    };
  }
  const targetLevel = `the target level of ${TARGET_LEVEL_BQ_PER_M3} Bq/m³`;
  return annualAverageBqPerM3 >= TARGET_LEVEL_BQ_PER_M3
    ? {
        label: 'Consider reduction',
        tone: 'warning',
        detail: `Below the action level, but at or above ${targetLevel}.`,
      }
    : {label: 'Below target level', tone: 'success', detail: `Below ${targetLevel}.`};
}
