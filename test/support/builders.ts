import {createHash, randomBytes, randomUUID} from 'node:crypto';
import {
  createCaseRecord,
  createRoom,
  createSurveyRecord,
  DEFAULT_HAZARD_TYPES,
  recomputeSurvey,
  type CaseRecord,
  type HazardScore,
  type HazardType,
  type Photo,
  type PhotoGpsFields,
  type Reading,
  type SurveyRecord,
} from '@dewmark/domain';

/** Monday 11 January 2027. Fake clocks start here. */
export const TEST_NOW = '2027-01-11T10:00:00.000Z';

const GREY_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQ' +
    'c1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAA' +
    'AAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AJ//Z',
  'base64',
);

export const VERIFIED_GPS: PhotoGpsFields = {
  lat: 53.7213,
  lng: -1.8631,
  accuracyM: 8,
  distanceFromPinM: 12,
  wasPinSetOnSite: false,
  gpsVerified: true,
  gpsFailureReason: null,
};

export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Returns a valid JPEG with a hash of its own: decoders ignore the random bytes after its end. */
export function buildJpegBytes(byteCount = 1000): Uint8Array<ArrayBuffer> {
  return new Uint8Array(Buffer.concat([GREY_JPEG, randomBytes(byteCount - GREY_JPEG.length)]));
}

export function buildPhoto(bytes: Uint8Array = buildJpegBytes()): Photo {
  return {
    id: randomUUID(),
    sha256: computeSha256(bytes),
    contentType: 'image/jpeg',
    byteCount: bytes.length,
    takenAt: TEST_NOW,
    ...VERIFIED_GPS,
    caption: '',
    markup: [],
  };
}

/** Reported on Monday 4 January 2027, so its investigation is due on Monday 18 January. */
export function buildCaseRecord(fields: Partial<CaseRecord> = {}): CaseRecord {
  return createCaseRecord({
    id: randomUUID(),
    uprn: '100023336956',
    address: '14 Mill Lane, Halifax, HX1 2AB',
    reportedAt: '2027-01-04T09:00:00.000Z',
    ...fields,
  });
}

export function buildReading(fields: Pick<Reading, 'roomId'> & Partial<Reading>): Reading {
  return {
    id: randomUUID(),
    location: 'North wall',
    airTempC: 20,
    rhPct: 60,
    surfaceTempC: 12,
    externalTempC: 0,
    dewPointC: null,
    surfaceRhPct: null,
    fRsi: null,
    fRsiMin: null,
    pass: null,
    photoIds: [],
    ...fields,
  };
}

function buildHazardScore(hazard: HazardType): HazardScore {
  return {
    id: hazard,
    hazard,
    scaleVersion: '2026',
    likelihoodClass: 10,
    mostLikelyHarmClass: 'moderate',
    outcomeSpread: [0, 1, 10, 89],
    justification: '',
    score: null,
    band: null,
    band2026: null,
  };
}

/** Adds the least that finalising needs: the room `bedroom`, and scores for damp and mould. */
export function addRequiredContent(record: SurveyRecord): SurveyRecord {
  return {
    ...record,
    rooms: [createRoom({id: 'bedroom', name: 'Bedroom'})],
    hazardScores: DEFAULT_HAZARD_TYPES.map(buildHazardScore),
  };
}

/** Adds a reading in `bedroom` that refers to `photo`. */
export function addReadingWithPhoto(record: SurveyRecord, photo: Photo): SurveyRecord {
  return {
    ...record,
    readings: [...record.readings, buildReading({roomId: 'bedroom', photoIds: [photo.id]})],
  };
}

/** Returns an edit that adds a room. */
export function addRoom(name: string) {
  return (record: SurveyRecord): SurveyRecord => ({
    ...record,
    rooms: [...record.rooms, createRoom({id: randomUUID(), name})],
  });
}

/** Returns an edit that sets the reasons of the conclusion. */
export function setReasons(reasons: string) {
  return (record: SurveyRecord): SurveyRecord => ({
    ...record,
    conclusion: {...record.conclusion, reasons},
  });
}

/** Returns a draft that can be finalised, with one reading per photo. */
export function buildSurveyRecord(caseId: string, photos: Photo[] = []): SurveyRecord {
  const record = addRequiredContent(
    createSurveyRecord({id: randomUUID(), caseId, startedAt: TEST_NOW}),
  );
  return recomputeSurvey(photos.reduce(addReadingWithPhoto, {...record, photos}));
}
