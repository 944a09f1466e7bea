import {randomUUID} from 'node:crypto';
import {
  addHours,
  addWorkingDays,
  type CaseRecord,
  computeReading,
  convertToLondonDate,
  createSurveyRecord,
  ENGLAND_AND_WALES_BANK_HOLIDAYS,
  type Photo,
  recomputeSurvey,
  type SurveyRecord,
  verifyGpsFix,
  type WorkItem,
  type WorkKind,
} from '@dewmark/domain';
import {computeSha256} from '../../src/crypto/hash';
import {buildMarkup, type SceneName} from './drawPhotos';
import type {RoomFindings, SurveyFindings} from './surveyFindings';

const VISIT_HOURS = 1;
const TARGET_WORKING_DAYS: Record<WorkKind, {start: number; finish: number}> = {
  safety: {start: 3, finish: 5},
  preventative: {start: 15, finish: 20},
};

function buildPhoto(
  caseRecord: CaseRecord,
  bytes: Buffer,
  takenAt: string,
  {scene, observation}: RoomFindings,
): Photo {
  const {lat, lng} = caseRecord;
  const nowMs = Date.parse(takenAt);
  const fix =
    lat === null || lng === null
      ? null
      : {lat: lat + 0.00006, lng, accuracyM: 8, timestampMs: nowMs, isMocked: false};
  return {
    ...verifyGpsFix({fix, nowMs, caseRecord, hasPermission: true, isFromLibrary: false}),
    id: randomUUID(),
    sha256: computeSha256(bytes),
    contentType: 'image/jpeg',
    byteCount: bytes.length,
    takenAt,
    caption: `Mould on the ${observation.location.toLowerCase()}`,
    markup: buildMarkup(scene),
  };
}

function buildRoomRecords({scene, observation, reading, ...room}: RoomFindings, photoId: string) {
  const roomId = randomUUID();
  const photoIds = [photoId];
  return {
    room: {
      ...room,
      id: roomId,
      observations: [{...observation, id: randomUUID(), widthM: null, heightM: null, photoIds: []}],
    },
    reading: {
      ...reading,
      ...computeReading(reading),
      id: randomUUID(),
      roomId,
      location: observation.location,
      photoIds,
    },
  };
}

function buildWorkItems({workItems}: SurveyFindings, investigatedAt: string): WorkItem[] {
  const getTargetDate = (dayCount: number) =>
    addWorkingDays(convertToLondonDate(investigatedAt), dayCount, ENGLAND_AND_WALES_BANK_HOLIDAYS);
  return workItems.map(item => ({
    ...item,
    id: randomUUID(),
    targetStartDate: getTargetDate(TARGET_WORKING_DAYS[item.kind].start),
    targetFinishDate: getTargetDate(TARGET_WORKING_DAYS[item.kind].finish),
  }));
}

/** Returns a finalised survey of `caseRecord`, and its photos with their bytes. */
export function buildSurvey(
  caseRecord: CaseRecord,
  findings: SurveyFindings,
  images: Record<SceneName, Buffer>,
  finalisedAt: string,
): {survey: SurveyRecord; uploads: {photo: Photo; bytes: Buffer}[]} {
  const startedAt = addHours(finalisedAt, -VISIT_HOURS);
  const roomVisits = findings.rooms.map((room, index) => {
    const bytes = images[room.scene];
    const takenAt = addHours(startedAt, (VISIT_HOURS * (index + 1)) / (findings.rooms.length + 1));
    const photo = buildPhoto(caseRecord, bytes, takenAt, room);
    return {...buildRoomRecords(room, photo.id), photo, bytes};
  });
  const layers = findings.wallLayers.map((layer, order) => ({
    ...layer,
    id: randomUUID(),
    order,
    resistance: null,
  }));

  const survey = recomputeSurvey({
    ...createSurveyRecord({id: randomUUID(), caseId: caseRecord.id, startedAt}),
    finalisedAt,
    context: {
      ...findings.context,
      buildType: caseRecord.address.startsWith('Flat') ? 'flat' : 'midTerrace',
      hasVulnerableOccupant: caseRecord.vulnerabilities.length > 0,
    },
    rooms: roomVisits.map(({room}) => room),
    readings: roomVisits.map(({reading}) => reading),
    photos: roomVisits.map(({photo}) => photo),
    fabricElements: [
      {id: randomUUID(), element: 'wall', name: 'External wall', layers, uValue: null},
    ],
    hazardScores: caseRecord.hazardTypes.map(hazard => ({
      ...findings.score,
      id: randomUUID(),
      hazard,
      scaleVersion: '2026',
      mostLikelyHarmClass: 'moderate',
      score: null,
      band: null,
      band2026: null,
    })),
    conclusion: {...findings.conclusion, workItems: buildWorkItems(findings, finalisedAt)},
  });
  return {survey, uploads: roomVisits};
}
