import type {HazardType, SurveyRecord} from '@dewmark/domain';
import {removeItem, type SurveyEdit} from '../../draft/surveyEdits';

const CLEARED_MEASUREMENTS: Partial<Record<HazardType, Partial<SurveyRecord>>> = {
  radon: {radonMeasurements: []},
  airQuality: {airQualityMeasurements: []},
  asbestos: {asbestosMaterials: []},
  excessCold: {roomTemperatures: []},
};

/** Removes a hazard's score and measurements, so that nothing is sealed that the wizard hides. */
export function removeHazard(hazard: HazardType): SurveyEdit {
  return record => removeItem('hazardScore', hazard)({...record, ...CLEARED_MEASUREMENTS[hazard]});
}
