import {
  createFabricElement,
  createHazardScore,
  createObservation,
  createReading,
  createRoom,
  createSurveyRecord,
  recomputeSurvey,
} from '../../src';
import type {
  FabricElement,
  FabricLayer,
  HazardScore,
  Observation,
  Photo,
  Reading,
  Room,
  SurveyRecord,
} from '../../src';

export function buildSurvey(fields: Partial<SurveyRecord> = {}): SurveyRecord {
  const startedAt = '2027-01-08T10:00:00.000Z';
  return recomputeSurvey({
    ...createSurveyRecord({id: 'survey-1', caseId: 'case-1', startedAt}),
    rooms: [buildRoom()],
    ...fields,
  });
}

export function buildRoom(fields: Partial<Room> = {}): Room {
  return {...createRoom({id: 'room-1', name: 'Bedroom 2'}), ...fields};
}

export function buildObservation(fields: Partial<Observation> = {}): Observation {
  return {...createObservation({id: 'observation-1', location: 'North wall'}), ...fields};
}

/** A survey whose one room has one observation. */
export function buildSurveyWithObservation(fields: Partial<Observation> = {}): SurveyRecord {
  const photos = (fields.photoIds ?? []).map(id => buildPhoto({id}));
  return buildSurvey({rooms: [buildRoom({observations: [buildObservation(fields)]})], photos});
}

/** A failing reading. `buildSurvey` computes its derived values. */
export function buildReading(fields: Partial<Reading> = {}): Reading {
  return {
    ...createReading({readings: []}, {id: 'reading-1', roomId: 'room-1', location: 'North wall'}),
    airTempC: 19,
    rhPct: 62,
    surfaceTempC: 13.4,
    externalTempC: 4,
    photoIds: ['photo-1'],
    ...fields,
  };
}

/** A survey whose one room has one reading, with the metadata of that reading's photos. */
export function buildSurveyWithReading(fields: Partial<Reading> = {}): SurveyRecord {
  const reading = buildReading(fields);
  return buildSurvey({readings: [reading], photos: reading.photoIds.map(id => buildPhoto({id}))});
}

export function buildLayer(fields: Partial<FabricLayer> = {}): FabricLayer {
  return {
    id: 'layer-1',
    order: 0,
    material: 'Block',
    thicknessMm: 100,
    lambda: 0.5,
    resistance: null,
    ...fields,
  };
}

export function buildWall(layers: FabricLayer[]): FabricElement {
  return {...createFabricElement({id: 'element-1', element: 'wall'}), layers};
}

export function buildScore(fields: Partial<HazardScore> = {}): HazardScore {
  return {...createHazardScore({id: 'score-1', hazard: 'mould'}), likelihoodClass: 14, ...fields};
}

export function buildPhoto(fields: Partial<Photo> = {}): Photo {
  return {
    id: 'photo-1',
    sha256: 'a'.repeat(64),
    contentType: 'image/jpeg',
    byteCount: 204_800,
    takenAt: '2027-01-08T10:15:00.000Z',
    lat: 53.4,
    lng: -2.3,
    accuracyM: 8,
    distanceFromPinM: 12,
    wasPinSetOnSite: false,
    gpsVerified: true,
    gpsFailureReason: null,
    caption: '',
    markup: [],
    ...fields,
  };
}

export function createIdGenerator(): () => string {
  let idCount = 0;
  return () => `id-${++idCount}`;
}
