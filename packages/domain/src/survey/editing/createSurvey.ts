import {extractSurveyRecord} from '../../merge/extractRecord';
import type {SurveyRecord} from '../types';
import {createRoom} from './rooms';

type NewSurveyFields = Pick<SurveyRecord, 'id' | 'caseId' | 'startedAt'>;

export function createSurveyRecord({id, caseId, startedAt}: NewSurveyFields): SurveyRecord {
  return {
    id,
    caseId,
    parentId: null,
    correctionReason: null,
    previousSurveyId: null,
    startedAt,
    finalisedAt: null,
    context: {
      buildType: null,
      yearBand: null,
      wallType: null,
      heatingType: null,
      ventilation: null,
      occupantCount: null,
      hasVulnerableOccupant: false,
      weather: null,
    },
    propertyChecks: [],
    rooms: [],
    readings: [],
    moistureReadings: [],
    instruments: [],
    fabricElements: [],
    hazardScores: [],
    radonMeasurements: [],
    airQualityMeasurements: [],
    asbestosMaterials: [],
    roomTemperatures: [],
    conclusion: {outcome: null, reasons: '', causes: [], workItems: []},
    photos: [],
  };
}

/** Returns a draft copy of `parent`. Children keep their ids, so that versions can be compared. */
export function createCorrection(
  parent: SurveyRecord,
  {id, reason, startedAt}: {id: string; reason: string; startedAt: string},
): SurveyRecord {
  return {
    ...extractSurveyRecord(parent),
    id,
    parentId: parent.id,
    correctionReason: reason.trim(),
    startedAt,
    finalisedAt: null,
  };
}

/**
 * Starts a new survey from the context, rooms and fabric of `previous`, with nothing that was
 * measured or observed on that day. Rooms keep their ids, so that previous values can be found.
 */
export function createRevisit(previous: SurveyRecord, fields: NewSurveyFields): SurveyRecord {
  return {
    ...createSurveyRecord(fields),
    previousSurveyId: previous.id,
    context: {...previous.context, weather: null},
    rooms: previous.rooms.map(createRoom),
    fabricElements: previous.fabricElements,
  };
}
