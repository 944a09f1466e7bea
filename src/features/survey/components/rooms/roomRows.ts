import {
  formatCount,
  formatQuantity,
  getLocationName,
  getRoomName,
  getSeverityStatus,
  joinLabelParts,
  type Observation,
  type ResultStatus,
  type Room,
  type SurveyRecord,
} from '@dewmark/domain';
import type {OpenDraft} from '../../draft/draftSlice';
import type {ItemSummary} from '../layout/ItemRow';

/** A non-breaking space keeps the number with its noun when a narrow row wraps. */
function formatNonZeroCount(count: number, noun: string): string | null {
  return count === 0 ? null : formatCount(count, noun).replace(' ', '\u00a0');
}

export function getWorstSeverityStatus({observations}: Room): ResultStatus | null {
  const severities = observations.flatMap(observation => observation.severity ?? []);
  return severities.length === 0 ? null : getSeverityStatus(Math.max(...severities));
}

export function summariseObservation(observation: Observation, index: number): ItemSummary {
  const {id, areaM2, mould, photoIds, severity} = observation;
  const facts = joinLabelParts(
    areaM2 === null ? null : formatQuantity(areaM2, 'm²'),
    mould ? 'Mould' : null,
    formatNonZeroCount(photoIds.length, 'photo'),
  );
  return {
    id,
    title: getLocationName(observation, 'Observation', index),
    subtitle: facts,
    status: getSeverityStatus(severity),
  };
}

function summariseRoom({readings, moistureReadings}: SurveyRecord, room: Room): ItemSummary {
  const roomReadings = [...readings, ...moistureReadings].filter(({roomId}) => roomId === room.id);
  const counts = joinLabelParts(
    formatNonZeroCount(room.observations.length, 'observation'),
    formatNonZeroCount(roomReadings.length, 'reading'),
  );
  return {
    id: room.id,
    title: getRoomName(room),
    subtitle: counts || 'No observations',
    status: getWorstSeverityStatus(room),
  };
}

export function selectRoomRows({record}: OpenDraft): ItemSummary[] {
  return record.rooms.map(room => summariseRoom(record, room));
}
