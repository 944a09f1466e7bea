import {computeReading} from '../calculations';
import type {MoistureReading, Reading, ReadingInput} from '../reading';
import type {SurveyRecord} from '../types';

interface NewReadingFields {
  id: string;
  roomId: string;
  location?: string;
}

function findLatestValue(readings: readonly Reading[], field: keyof ReadingInput): number | null {
  return readings.flatMap(reading => reading[field] ?? []).at(-1) ?? null;
}

/** Carries over the air values of the same room, and the external temperature of the visit. */
export function createReading(
  {readings}: Pick<SurveyRecord, 'readings'>,
  {id, roomId, location = ''}: NewReadingFields,
): Reading {
  const roomReadings = readings.filter(reading => reading.roomId === roomId);
  const input = {
    airTempC: findLatestValue(roomReadings, 'airTempC'),
    rhPct: findLatestValue(roomReadings, 'rhPct'),
    surfaceTempC: null,
    externalTempC: findLatestValue(readings, 'externalTempC'),
  };
  return {id, roomId, location, ...input, ...computeReading(input), photoIds: []};
}

/** Carries over the material and meter mode, which stay the same along a moisture profile. */
export function createMoistureReading(
  {moistureReadings}: Pick<SurveyRecord, 'moistureReadings'>,
  {id, roomId, location = ''}: NewReadingFields,
): MoistureReading {
  const {material = 'plaster', mode = 'pin'} = moistureReadings.at(-1) ?? {};
  return {id, roomId, location, material, mode, heightMm: null, value: null};
}
