import {randomUUID} from 'node:crypto';
import {
  type CaseEventPayload,
  type CaseRecord,
  computeReading,
  createCaseRecord,
  createCorrection,
  createSurveyRecord,
  extractCaseRecord,
  type HazardScore,
  type Photo,
  type Reading,
  recomputeSurvey,
  type Room,
  type SurveyRecord,
} from '@dewmark/domain';
import type {z} from 'zod';
import {computeSha256} from '../../src/crypto/hash';
import type {newCaseSchema} from '../../src/modules/cases/schemas';

export const UPRN = '999000000001';
export const ADDRESS = '14 Alder Road, Millbeck, MB4 2QT';
/** Monday 4 January 2027. */
export const REPORTED_AT = '2027-01-04T09:00:00.000Z';
/** Monday 11 January 2027. */
export const VISITED_AT = '2027-01-11T11:00:00.000Z';
/** Not an image: the server decodes a photo only to resize it. */
export const PHOTO_BYTES = Buffer.from('the bytes of a photo');

export function buildNewCase(fields: Partial<z.input<typeof newCaseSchema>> = {}) {
  return {
    uprn: UPRN,
    address: ADDRESS,
    hazardTypes: ['mould' as const],
    reportedAt: REPORTED_AT,
    ...fields,
  };
}

export function buildCaseRecord(fields: Partial<CaseRecord> = {}): CaseRecord {
  return createCaseRecord({...buildNewCase(), id: randomUUID(), ...fields});
}

export function buildPhoto(bytes: Buffer = PHOTO_BYTES, fields: Partial<Photo> = {}): Photo {
  return {
    id: randomUUID(),
    sha256: computeSha256(bytes),
    contentType: 'image/jpeg',
    byteCount: bytes.length,
    takenAt: VISITED_AT,
    lat: 53.7362,
    lng: -1.8815,
    accuracyM: 8,
    distanceFromPinM: 6,
    wasPinSetOnSite: false,
    gpsVerified: true,
    gpsFailureReason: null,
    caption: '',
    markup: [],
    ...fields,
  };
}

export function buildRoom(name = 'Bedroom', note = 'Black mould behind the wardrobe'): Room {
  const observation = {
    id: randomUUID(),
    location: 'North wall',
    areaM2: 1.8,
    widthM: null,
    heightM: null,
    severity: 2,
    mould: true,
    note,
    photoIds: [],
  };
  return {
    id: randomUUID(),
    name,
    extractorFan: null,
    trickleVent: null,
    observations: [observation],
  };
}

function buildReading(roomId: string, photo: Photo): Reading {
  const input = {airTempC: 20, rhPct: 60, surfaceTempC: 12, externalTempC: 0};
  return {
    ...input,
    ...computeReading(input),
    id: randomUUID(),
    roomId,
    location: 'North wall',
    photoIds: [photo.id],
  };
}

function buildHazardScore(): HazardScore {
  return {
    id: randomUUID(),
    hazard: 'mould',
    scaleVersion: '2026',
    likelihoodClass: 13,
    mostLikelyHarmClass: 'moderate',
    outcomeSpread: [0, 1, 10, 89],
    justification: '',
    score: null,
    band: null,
    band2026: null,
  };
}

/** Returns a survey that can be sealed, with one room and one reading for each photo. */
export function buildFinalisedSurvey(
  caseId: string,
  fields: Partial<SurveyRecord> = {},
): SurveyRecord {
  const {rooms = [buildRoom()], photos = []} = fields;
  return recomputeSurvey({
    ...createSurveyRecord({id: randomUUID(), caseId, startedAt: VISITED_AT}),
    finalisedAt: VISITED_AT,
    rooms,
    readings: photos.map(photo => buildReading(rooms[0]!.id, photo)),
    hazardScores: [buildHazardScore()],
    ...fields,
  });
}

export function buildDraftSurvey(caseId: string): SurveyRecord {
  return buildFinalisedSurvey(caseId, {finalisedAt: null});
}

export function buildFinalisedCorrection(
  parent: SurveyRecord,
  reason = 'The area was measured again',
): SurveyRecord {
  return {
    ...createCorrection(parent, {id: randomUUID(), reason, startedAt: VISITED_AT}),
    finalisedAt: VISITED_AT,
  };
}

export function renameRooms(survey: SurveyRecord, name: string): SurveyRecord {
  return {...survey, rooms: survey.rooms.map(room => ({...room, name}))};
}

function buildItem(
  entity: string,
  op: string,
  baseRecord: {id: string} | null,
  record: {id: string} | null,
) {
  return {id: randomUUID(), entity, entityId: (record ?? baseRecord)!.id, op, baseRecord, record};
}

export function buildNewCaseItem(record: CaseRecord) {
  return buildItem('case', 'upsert', null, record);
}

export function buildCaseEditItem(caseCopy: CaseRecord, fields: Partial<CaseRecord>) {
  const baseRecord = extractCaseRecord(caseCopy);
  return buildItem('case', 'upsert', baseRecord, {...baseRecord, ...fields});
}

export function buildEventItem(
  payload: CaseEventPayload = {type: 'emergencyRaised', wasFoundLater: true},
  occurredAt = VISITED_AT,
) {
  const record = {...payload, id: randomUUID(), occurredAt};
  return buildItem('caseEvent', 'upsert', null, record);
}

export function buildDraftItem(record: SurveyRecord, baseRecord: SurveyRecord | null = null) {
  return buildItem('survey', 'upsert', baseRecord, record);
}

export function buildDeleteItem(baseRecord: SurveyRecord) {
  return buildItem('survey', 'delete', baseRecord, null);
}

export function buildSealItem(record: SurveyRecord, baseRecord: SurveyRecord | null = null) {
  return buildItem('survey', 'seal', baseRecord, record);
}
