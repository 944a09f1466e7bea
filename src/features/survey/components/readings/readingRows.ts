import {
  assessMoistureReading,
  findRoomName,
  formatCount,
  formatQuantity,
  getKeys,
  getLocationName,
  getReadingStatus,
  joinLabelParts,
  MOISTURE_MATERIAL_LABELS,
  MOISTURE_SCALES,
  READING_INPUT_LABELS,
  type MoistureReading,
  type Reading,
  type SurveyRecord,
} from '@dewmark/domain';
import type {OpenDraft} from '../../draft/draftSlice';
import type {ItemSummary} from '../layout/ItemRow';
import type {StepListRow} from '../layout/StepList';

export function formatMoistureValue({value, mode}: MoistureReading): string | null {
  return value === null ? null : formatQuantity(value, MOISTURE_SCALES[mode].unit);
}

function summariseReading(reading: Reading, index: number): ItemSummary {
  const summary = {
    id: reading.id,
    title: getLocationName(reading, 'Reading', index),
    status: reading.pass === null ? null : getReadingStatus(reading),
  };
  if (getKeys(READING_INPUT_LABELS).some(field => reading[field] === null)) {
    return {...summary, subtitle: 'Values needed', warningIcon: 'thermometer-outline'};
  }
  return reading.photoIds.length === 0
    ? {...summary, subtitle: 'Photo needed', warningIcon: 'camera-outline'}
    : {...summary, subtitle: formatCount(reading.photoIds.length, 'photo')};
}

function summariseMoistureReading(reading: MoistureReading, index: number): ItemSummary {
  const {id, material, heightMm} = reading;
  const valueText = formatMoistureValue(reading);
  const tone = assessMoistureReading(reading)?.tone ?? 'neutral';
  return {
    id,
    title: getLocationName(reading, 'Moisture reading', index),
    subtitle: joinLabelParts(
      MOISTURE_MATERIAL_LABELS[material],
      heightMm === null ? null : formatQuantity(heightMm, 'mm'),
    ),
    status: valueText === null ? null : {label: valueText, tone},
  };
}

export function summariseRoomReadings(record: SurveyRecord, roomId: string): ItemSummary[] {
  const isInRoom = (reading: {roomId: string}) => reading.roomId === roomId;
  return [
    ...record.readings.filter(isInRoom).map(summariseReading),
    ...record.moistureReadings.filter(isInRoom).map(summariseMoistureReading),
  ];
}

/** Groups the readings by room. Any whose room is gone come last, so that they can be deleted. */
export function selectReadingRows({record}: OpenDraft): StepListRow[] {
  const roomIds = new Set([
    ...record.rooms.map(room => room.id),
    ...[...record.readings, ...record.moistureReadings].map(reading => reading.roomId),
  ]);
  return [...roomIds].flatMap(roomId =>
    summariseRoomReadings(record, roomId).map(row => ({
      ...row,
      group: {id: roomId, title: findRoomName(record.rooms, roomId)},
    })),
  );
}
