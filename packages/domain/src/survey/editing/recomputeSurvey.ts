import {computeElementUValue, computeReading, computeScoreFields} from '../calculations';
import type {SurveyRecord} from '../types';
import {assignFields, mapItems} from './immutable';

/** Recomputes every derived value. Unchanged children and arrays keep their identity. */
export function recomputeSurvey(survey: SurveyRecord): SurveyRecord {
  return assignFields(survey, {
    readings: mapItems(survey.readings, reading => assignFields(reading, computeReading(reading))),
    fabricElements: mapItems(survey.fabricElements, element =>
      assignFields(element, {uValue: computeElementUValue(element)}),
    ),
    hazardScores: mapItems(survey.hazardScores, score =>
      assignFields(score, computeScoreFields(score)),
    ),
  });
}
