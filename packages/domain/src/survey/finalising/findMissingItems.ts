import {HAZARD_LABELS} from '../../cases/hazardTypes';
import type {HazardType} from '../../cases/hazardTypes';
import {getKeys} from '../../getKeys';
import {joinLabelParts, joinWithAnd} from '../../text';
import {convertToThermalLayer, getLikelihoodOneIn, isOutcomeSpreadValid} from '../calculations';
import {CONTEXT_FIELD_LABELS} from '../context';
import {sortLayers} from '../fabric';
import type {FabricElement, FabricLayer} from '../fabric';
import type {HazardScore} from '../hazardScore';
import {getElementName, nameRoomItems} from '../itemNames';
import {READING_INPUT_LABELS} from '../reading';
import type {Reading} from '../reading';
import {SURVEY_STEP_LABELS} from '../types';
import type {SurveyRecord, SurveyStep} from '../types';
import {findExceededLimits, findInvalidItems} from './integrity';
import type {MissingItem} from './missingItem';

function reportMissingValues(
  step: SurveyStep,
  itemId: string,
  itemName: string,
  missingValues: readonly string[],
): MissingItem[] {
  return missingValues.length === 0
    ? []
    : [{step, itemId, message: `${itemName} needs ${joinWithAnd(missingValues)}`}];
}

function checkRooms({rooms}: SurveyRecord): MissingItem[] {
  return rooms.length === 0
    ? [{step: 'rooms', itemId: null, message: 'Add at least one room'}]
    : [];
}

function checkReading(reading: Reading, name: string): MissingItem[] {
  const missingInputs = getKeys(READING_INPUT_LABELS)
    .filter(field => reading[field] === null)
    .map(field => READING_INPUT_LABELS[field].toLowerCase());
  const missingEvidence = reading.photoIds.length === 0 ? ['a photo'] : [];
  return [
    ...reportMissingValues('readings', reading.id, name, missingInputs),
    ...reportMissingValues('readings', reading.id, name, missingEvidence),
  ];
}

function listMissingLayerValues(layer: FabricLayer): string[] {
  if (convertToThermalLayer(layer) !== null) {
    return [];
  }
  return [
    ...((layer.thicknessMm ?? 0) > 0 ? [] : ['a thickness']),
    ...((layer.lambda ?? 0) > 0 ? [] : ['a conductivity']),
  ];
}

function checkFabricElement(element: FabricElement): MissingItem[] {
  return sortLayers(element.layers).flatMap((layer, index) => {
    const name = joinLabelParts(getElementName(element), `Layer ${index + 1}`);
    return reportMissingValues('fabric', element.id, name, listMissingLayerValues(layer));
  });
}

function listMissingScoreValues(score: HazardScore | undefined): string[] {
  if (score === undefined || getLikelihoodOneIn(score.likelihoodClass) === null) {
    return ['a score'];
  }
  return isOutcomeSpreadValid(score.outcomeSpread) ? [] : ['harm outcomes that add up to 100%'];
}

function checkHazard(survey: SurveyRecord, hazard: HazardType): MissingItem[] {
  const score = survey.hazardScores.find(candidate => candidate.hazard === hazard);
  return reportMissingValues(
    'hazards',
    hazard,
    HAZARD_LABELS[hazard],
    listMissingScoreValues(score),
  );
}

/** Returns the hazards of the case, then any others that the surveyor added. */
export function listSurveyHazards(
  survey: Pick<SurveyRecord, 'hazardScores'>,
  caseHazardTypes: readonly HazardType[],
): HazardType[] {
  return [...new Set([...caseHazardTypes, ...survey.hazardScores.map(score => score.hazard)])];
}

/** Returns everything that blocks finalising, in wizard order. */
export function findMissingItems(
  survey: SurveyRecord,
  caseHazardTypes: readonly HazardType[],
): MissingItem[] {
  const items = [
    ...checkRooms(survey),
    ...nameRoomItems(survey.rooms, survey.readings, 'Reading').flatMap(({item, name}) =>
      checkReading(item, name),
    ),
    ...survey.fabricElements.flatMap(checkFabricElement),
    ...listSurveyHazards(survey, caseHazardTypes).flatMap(hazard => checkHazard(survey, hazard)),
    ...findInvalidItems(survey),
    ...findExceededLimits(survey),
  ];
  return getKeys(SURVEY_STEP_LABELS).flatMap(step => items.filter(item => item.step === step));
}

/** Returns the labels of the unanswered context fields. They do not block finalising. */
export function findUnansweredContextFields({context}: Pick<SurveyRecord, 'context'>): string[] {
  return getKeys(CONTEXT_FIELD_LABELS)
    .filter(field => context[field] === null)
    .map(field => CONTEXT_FIELD_LABELS[field]);
}
