import {formatDateTime} from '../../time';
import {
  BUILD_TYPE_LABELS,
  CHECK_RESULT_LABELS,
  CONTEXT_FIELD_LABELS,
  HEATING_TYPE_LABELS,
  PROPERTY_CHECK_LABELS,
  VENTILATION_LABELS,
  WALL_TYPE_LABELS,
  WEATHER_LABELS,
  YEAR_BAND_LABELS,
} from '../context';
import type {CheckResult} from '../context';
import type {StatusTone} from '../guidance';
import type {SurveyRecord} from '../types';
import {
  createItem,
  describeChoice,
  describeFlag,
  describeGenerated,
  describeNote,
  describeQuantity,
} from './model';
import type {DescribedItem} from './model';

const CHECK_RESULT_TONES: Record<CheckResult, StatusTone> = {
  ok: 'success',
  defective: 'danger',
  notSeen: 'neutral',
};

export function describeVisit(survey: SurveyRecord): DescribedItem[] {
  const fields = [
    describeGenerated('Started', survey.startedAt, formatDateTime),
    describeGenerated('Finalised', survey.finalisedAt, formatDateTime),
    describeGenerated('Revisit', survey.previousSurveyId, () => 'Follows an earlier survey'),
    describeNote('Reason for correction', survey.correctionReason),
  ];
  return [createItem({key: 'visit', fields})];
}

export function describeContext({context}: SurveyRecord): DescribedItem[] {
  const labels = CONTEXT_FIELD_LABELS;
  const fields = [
    describeChoice(labels.buildType, context.buildType, BUILD_TYPE_LABELS),
    describeChoice(labels.yearBand, context.yearBand, YEAR_BAND_LABELS),
    describeChoice(labels.wallType, context.wallType, WALL_TYPE_LABELS),
    describeChoice(labels.heatingType, context.heatingType, HEATING_TYPE_LABELS),
    describeChoice(labels.ventilation, context.ventilation, VENTILATION_LABELS),
    describeQuantity(labels.occupantCount, context.occupantCount, ''),
    describeFlag(labels.hasVulnerableOccupant, context.hasVulnerableOccupant),
    describeChoice(labels.weather, context.weather, WEATHER_LABELS),
  ];
  return [createItem({key: 'context', fields})];
}

export function describePropertyChecks({propertyChecks}: SurveyRecord): DescribedItem[] {
  return propertyChecks.map(({id, result, note, photoIds}) =>
    createItem({
      key: id,
      title: PROPERTY_CHECK_LABELS[id],
      status: result && {label: CHECK_RESULT_LABELS[result], tone: CHECK_RESULT_TONES[result]},
      headingFields: [describeChoice('Result', result, CHECK_RESULT_LABELS)],
      fields: [describeNote('Note', note)],
      photoIds,
    }),
  );
}
