import type {MoistureReading, Reading} from '../reading';
import type {Observation} from '../room';
import type {SurveyRecord} from '../types';

// A revisit keeps room ids, so an item's predecessor has the same room id and the same location.

interface RoomLocation {
  roomId: string;
  location: string;
}

function normaliseLocation(location: string): string {
  return location.trim().toLowerCase();
}

function findAtLocation<Item extends {location: string}>(
  items: readonly Item[],
  location: string,
): Item | null {
  return (
    items.find(item => normaliseLocation(item.location) === normaliseLocation(location)) ?? null
  );
}

function listObservations(survey: SurveyRecord, roomId: string): Observation[] {
  return survey.rooms.find(room => room.id === roomId)?.observations ?? [];
}

function listReadings(survey: SurveyRecord, roomId: string): Reading[] {
  return survey.readings.filter(reading => reading.roomId === roomId);
}

export function findPreviousObservation(
  previous: SurveyRecord,
  {roomId, location}: RoomLocation,
): Observation | null {
  return findAtLocation(listObservations(previous, roomId), location);
}

export function findPreviousReading(
  previous: SurveyRecord,
  {roomId, location}: RoomLocation,
): Reading | null {
  return findAtLocation(listReadings(previous, roomId), location);
}

/** Values are comparable only for the same material, meter mode and height. */
export function findPreviousMoistureReading(
  previous: SurveyRecord,
  reading: MoistureReading,
): MoistureReading | null {
  const matchingFields = ['roomId', 'material', 'mode', 'heightMm'] as const;
  const candidates = previous.moistureReadings.filter(candidate =>
    matchingFields.every(field => candidate[field] === reading[field]),
  );
  return findAtLocation(candidates, reading.location);
}

/** Returns the locations that `survey` records in a room, to offer for a new reading or observation. */
export function listRoomLocations(survey: SurveyRecord, roomId: string): string[] {
  const items = [...listObservations(survey, roomId), ...listReadings(survey, roomId)];
  return [...new Set(items.map(item => item.location.trim()))].filter(location => location !== '');
}
