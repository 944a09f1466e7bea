import type {CaseRecord} from '../cases/types';
import type {SurveyRecord} from '../survey/types';

/** Returns the editable fields of `survey`, without those that the server adds. */
export function extractSurveyRecord(survey: SurveyRecord): SurveyRecord {
  return {
    id: survey.id,
    caseId: survey.caseId,
    parentId: survey.parentId,
    correctionReason: survey.correctionReason,
    previousSurveyId: survey.previousSurveyId,
    startedAt: survey.startedAt,
    finalisedAt: survey.finalisedAt,
    context: survey.context,
    propertyChecks: survey.propertyChecks,
    rooms: survey.rooms,
    readings: survey.readings,
    moistureReadings: survey.moistureReadings,
    instruments: survey.instruments,
    fabricElements: survey.fabricElements,
    hazardScores: survey.hazardScores,
    radonMeasurements: survey.radonMeasurements,
    airQualityMeasurements: survey.airQualityMeasurements,
    asbestosMaterials: survey.asbestosMaterials,
    roomTemperatures: survey.roomTemperatures,
    conclusion: survey.conclusion,
    photos: survey.photos,
  };
}

/** Returns the editable fields of `caseCopy`, without those that the server adds. */
export function extractCaseRecord(caseCopy: CaseRecord): CaseRecord {
  return {
    id: caseCopy.id,
    uprn: caseCopy.uprn,
    address: caseCopy.address,
    lat: caseCopy.lat,
    lng: caseCopy.lng,
    pinSource: caseCopy.pinSource,
    hazardTypes: caseCopy.hazardTypes,
    reportedAt: caseCopy.reportedAt,
    assigneeId: caseCopy.assigneeId,
    externalRef: caseCopy.externalRef,
    reportedProblem: caseCopy.reportedProblem,
    tenantName: caseCopy.tenantName,
    tenantPhone: caseCopy.tenantPhone,
    vulnerabilities: caseCopy.vulnerabilities,
    appointmentAt: caseCopy.appointmentAt,
  };
}
