import type {ResultStatus, StatusTone} from '../guidance';
import {getLocationName, getRoomName} from '../itemNames';
import {EXTRACTOR_FAN_LABELS, SEVERITY_LEVELS, TRICKLE_VENT_LABELS} from '../room';
import type {Observation, Room} from '../room';
import type {SurveyRecord} from '../types';
import {
  createItem,
  describeChoice,
  describeFlag,
  describeNote,
  describeQuantity,
  describeText,
} from './model';
import type {DescribedItem} from './model';

/** Indexed by `Observation.severity`. */
const SEVERITY_TONES: readonly StatusTone[] = ['success', 'neutral', 'warning', 'danger'];

export function getSeverityStatus(severity: number | null): ResultStatus | null {
  if (severity === null) {
    return null;
  }
  const level = SEVERITY_LEVELS[severity];
  const tone = SEVERITY_TONES[severity];
  return level && tone ? {label: level.label, tone} : null;
}

function describeObservation(observation: Observation, index: number, room: Room): DescribedItem {
  const status = getSeverityStatus(observation.severity);
  return createItem({
    key: observation.id,
    noun: 'Observation',
    parentTitle: getRoomName(room),
    title: getLocationName(observation, 'Observation', index),
    status,
    headingFields: [describeText('Location', observation.location)],
    fields: [
      describeQuantity('Affected area', observation.areaM2, 'm²'),
      describeQuantity('Width', observation.widthM, 'm'),
      describeQuantity('Height', observation.heightM, 'm'),
      describeText('Severity', status && `${status.label} (${observation.severity})`),
      describeFlag('Mould present', observation.mould),
      describeNote('Note', observation.note),
    ],
    photoIds: observation.photoIds,
  });
}

function describeRoom(room: Room): DescribedItem {
  return createItem({
    key: room.id,
    noun: 'Room',
    title: getRoomName(room),
    headingFields: [describeText('Name', room.name)],
    fields: [
      describeChoice('Extractor fan', room.extractorFan, EXTRACTOR_FAN_LABELS),
      describeChoice('Trickle vent', room.trickleVent, TRICKLE_VENT_LABELS),
    ],
  });
}

/** Lists each room, followed by its observations. */
export function describeRooms({rooms}: SurveyRecord): DescribedItem[] {
  return rooms.flatMap(room => [
    describeRoom(room),
    ...room.observations.map((observation, index) => describeObservation(observation, index, room)),
  ]);
}
