import {LIMITS, type SurveyRecord} from '@dewmark/domain';

const COUNT_LIMITS = {
  rooms: {maxCount: LIMITS.roomsPerSurvey, noun: 'rooms'},
  readings: {maxCount: LIMITS.readingsPerSurvey, noun: 'readings'},
  moistureReadings: {maxCount: LIMITS.readingsPerSurvey, noun: 'moisture readings'},
  photos: {maxCount: LIMITS.photosPerSurvey, noun: 'photos'},
};

export type LimitedField = keyof typeof COUNT_LIMITS;

/** Returns the message for adding `addedCount` items past the limit of `field`, or null. */
export function findLimitProblem(
  record: SurveyRecord,
  field: LimitedField,
  addedCount = 1,
): string | null {
  const {maxCount, noun} = COUNT_LIMITS[field];
  return record[field].length + addedCount > maxCount
    ? `A survey can hold ${maxCount} ${noun}. Delete one to add another.`
    : null;
}
