import {roundToDecimals} from '../calculations/rounding';
import type {RoomLayout} from '../presets/rooms';
import type {Observation, Room} from '../room';
import type {SurveyRecord} from '../types';
import {filterItems} from './immutable';
import {removeUnreferencedPhotos} from './photos';

/** The product of two lengths entered to the centimetre has four decimals. */
const AREA_DECIMAL_COUNT = 4;

export function createRoom({id, name}: Pick<Room, 'id' | 'name'>): Room {
  return {id, name, extractorFan: null, trickleVent: null, observations: []};
}

export function createObservation({
  id,
  location = '',
}: {
  id: string;
  location?: string;
}): Observation {
  return {
    id,
    location,
    areaM2: null,
    widthM: null,
    heightM: null,
    severity: null,
    mould: false,
    note: '',
    photoIds: [],
  };
}

/** Returns null until both lengths are entered. The result can exceed `RANGES.areaM2`. */
export function computeAreaM2(widthM: number | null, heightM: number | null): number | null {
  return widthM === null || heightM === null
    ? null
    : roundToDecimals(widthM * heightM, AREA_DECIMAL_COUNT);
}

/** Returns `name`, numbered if it is in use: a second "Bedroom" becomes "Bedroom 2". */
export function getUniqueRoomName(rooms: readonly Room[], name: string): string {
  const usedNames = new Set(rooms.map(room => room.name));
  if (!usedNames.has(name) && !usedNames.has(`${name} 1`)) {
    return name;
  }
  let suffix = 2;
  while (usedNames.has(`${name} ${suffix}`)) {
    suffix += 1;
  }
  return `${name} ${suffix}`;
}

/** Creates the rooms of `layout` whose names are not already in `rooms`. */
export function createLayoutRooms(
  rooms: readonly Room[],
  layout: RoomLayout,
  createId: () => string,
): Room[] {
  return layout.roomNames
    .filter(name => !rooms.some(room => room.name === name))
    .map(name => createRoom({id: createId(), name}));
}

/** Removes a room with its observations, readings, temperature and their photos. */
export function removeRoom(survey: SurveyRecord, roomId: string): SurveyRecord {
  const isInOtherRoom = (item: {roomId: string}) => item.roomId !== roomId;
  return removeUnreferencedPhotos({
    ...survey,
    rooms: filterItems(survey.rooms, room => room.id !== roomId),
    readings: filterItems(survey.readings, isInOtherRoom),
    moistureReadings: filterItems(survey.moistureReadings, isInOtherRoom),
    roomTemperatures: filterItems(survey.roomTemperatures, isInOtherRoom),
  });
}
