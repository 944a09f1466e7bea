import {HAZARD_LABELS} from '../../cases/hazardTypes';
import {formatNumber} from '../../text';
import {formatDate} from '../../time';
import {getLikelihoodOneIn} from '../calculations';
import {CAUSE_LABELS, OUTCOME_LABELS, TRADE_LABELS, WORK_KIND_LABELS} from '../conclusion';
import type {InvestigationOutcome} from '../conclusion';
import {formatHazardScore, getHazardBandStatus} from '../guidance';
import type {StatusTone} from '../guidance';
import {HARM_CLASS_LABELS} from '../hazardScore';
import type {HazardScore} from '../hazardScore';
import type {SurveyRecord} from '../types';
import {
  createItem,
  describeChoice,
  describeChoices,
  describeGenerated,
  describeNote,
  describeQuantity,
  describeResult,
  describeText,
} from './model';
import type {DescribedItem} from './model';

export const OUTCOME_TONES: Record<InvestigationOutcome, StatusTone> = {
  noHazard: 'success',
  significantHazard: 'warning',
  emergencyHazard: 'danger',
};

function describeHazardScore(score: HazardScore): DescribedItem {
  const status = score.band && getHazardBandStatus(score.band);
  const oneIn = getLikelihoodOneIn(score.likelihoodClass);
  return createItem({
    key: score.hazard,
    noun: 'Score',
    title: HAZARD_LABELS[score.hazard],
    status,
    headingFields: [describeResult(status)],
    fields: [
      describeGenerated('Hazard score', score.score, formatHazardScore),
      describeGenerated('Serious hazard', score.band2026, band => (band === 'high' ? 'Yes' : 'No')),
      describeText('Likelihood of harm', oneIn === null ? null : `1 in ${formatNumber(oneIn)}`),
      describeChoice('Most likely harm', score.mostLikelyHarmClass, HARM_CLASS_LABELS),
      ...Object.values(HARM_CLASS_LABELS).map((label, index) =>
        describeQuantity(`${label} harm`, score.outcomeSpread[index] ?? null, '%'),
      ),
      describeGenerated('Scale', score.scaleVersion, version => `HHSRS ${version}`),
      describeNote('Justification', score.justification),
    ],
  });
}

export function describeHazardScores({hazardScores}: SurveyRecord): DescribedItem[] {
  return hazardScores.map(describeHazardScore);
}

export function describeConclusion({conclusion}: SurveyRecord): DescribedItem[] {
  const {outcome, reasons, causes} = conclusion;
  const item = createItem({
    key: 'conclusion',
    title: 'Finding',
    status: outcome && {label: OUTCOME_LABELS[outcome], tone: OUTCOME_TONES[outcome]},
    headingFields: [describeChoice('Outcome', outcome, OUTCOME_LABELS)],
    fields: [describeChoices('Causes', causes, CAUSE_LABELS), describeNote('Reasons', reasons)],
  });
  return outcome === null && item.fields.length === 0 ? [] : [item];
}

export function describeWorkItems({conclusion}: SurveyRecord): DescribedItem[] {
  return conclusion.workItems.map(({targetStartDate, targetFinishDate, ...workItem}, index) =>
    createItem({
      key: workItem.id,
      noun: 'Work item',
      title: `Work item ${index + 1}`,
      fields: [
        describeNote('Work', workItem.description),
        describeChoice('Kind', workItem.kind, WORK_KIND_LABELS),
        describeText('Room', workItem.roomName),
        describeChoice('Trade', workItem.trade, TRADE_LABELS),
        describeText('Target start', targetStartDate && formatDate(targetStartDate)),
        describeText('Target finish', targetFinishDate && formatDate(targetFinishDate)),
      ],
    }),
  );
}
