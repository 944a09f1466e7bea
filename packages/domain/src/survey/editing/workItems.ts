import {getKeys} from '../../getKeys';
import {WORK_KIND_LABELS} from '../conclusion';
import type {WorkItem} from '../conclusion';
import {assessAirQuality, assessMoistureReading} from '../guidance';
import type {Assessment} from '../guidance';
import {
  WORK_BY_CAUSE,
  WORK_BY_DEFECTIVE_CHECK,
  WORK_BY_EXTRACTOR_FAN,
  WORK_BY_FINDING,
  WORK_BY_HAZARD,
  WORK_BY_TRICKLE_VENT,
} from '../presets/works';
import type {WorkSuggestion} from '../presets/works';
import type {Reading} from '../reading';
import type {Room} from '../room';
import type {SurveyRecord} from '../types';

/** Returns an empty work item, or one filled in from a suggestion. */
export function createWorkItem(fields: {id: string} & Partial<WorkSuggestion>): WorkItem {
  return {
    kind: 'safety',
    description: '',
    roomName: '',
    trade: null,
    targetStartDate: null,
    targetFinishDate: null,
    ...fields,
  };
}

function isOfConcern(assessment: Assessment | null): boolean {
  return assessment !== null && assessment.tone !== 'success';
}

/** Insulation cannot cure a failure that room humidity causes by itself (fRsiMin above 1). */
function suggestForFailedReading({fRsiMin}: Reading): WorkSuggestion {
  return fRsiMin !== null && fRsiMin > 1
    ? WORK_BY_CAUSE.inadequateVentilation
    : WORK_BY_FINDING.coldSurface;
}

function suggestForRoom(survey: SurveyRecord, room: Room): WorkSuggestion[] {
  const failedReadings = survey.readings.filter(
    ({roomId, pass}) => roomId === room.id && pass === false,
  );
  const hasWetTimber = survey.moistureReadings.some(
    reading => reading.roomId === room.id && isOfConcern(assessMoistureReading(reading)),
  );
  return [
    room.observations.some(observation => observation.mould) ? WORK_BY_FINDING.mould : null,
    hasWetTimber ? WORK_BY_FINDING.wetTimber : null,
    room.extractorFan && WORK_BY_EXTRACTOR_FAN[room.extractorFan],
    room.trickleVent && WORK_BY_TRICKLE_VENT[room.trickleVent],
    ...failedReadings.map(suggestForFailedReading),
  ].flatMap(suggestion => (suggestion ? {...suggestion, roomName: room.name} : []));
}

function suggestForProperty(survey: SurveyRecord): WorkSuggestion[] {
  const defectiveChecks = survey.propertyChecks.filter(check => check.result === 'defective');
  const hasCarbonMonoxide = survey.airQualityMeasurements.some(
    measurement => measurement.pollutant === 'co' && isOfConcern(assessAirQuality(measurement)),
  );
  return [
    ...(hasCarbonMonoxide ? [WORK_BY_FINDING.carbonMonoxide] : []),
    ...survey.conclusion.causes.map(cause => WORK_BY_CAUSE[cause]),
    ...defectiveChecks.map(check => WORK_BY_DEFECTIVE_CHECK[check.id]),
    ...survey.hazardScores.flatMap(score => WORK_BY_HAZARD[score.hazard] ?? []),
  ];
}

function getWorkKey({roomName, description}: WorkSuggestion): string {
  return JSON.stringify([roomName, description]);
}

/** Suggests work from the findings, causes and scored hazards: safety first, none already listed. */
export function suggestWorkItems(survey: SurveyRecord): WorkSuggestion[] {
  const roomSuggestions = survey.rooms.flatMap(room => suggestForRoom(survey, room));
  const roomDescriptions = new Set(roomSuggestions.map(suggestion => suggestion.description));
  const propertySuggestions = suggestForProperty(survey).filter(
    ({description}) => !roomDescriptions.has(description),
  );

  const suggestions = new Map(
    [...roomSuggestions, ...propertySuggestions].map(work => [getWorkKey(work), work]),
  );
  survey.conclusion.workItems.forEach(workItem => suggestions.delete(getWorkKey(workItem)));
  return getKeys(WORK_KIND_LABELS).flatMap(kind =>
    [...suggestions.values()].filter(suggestion => suggestion.kind === kind),
  );
}
