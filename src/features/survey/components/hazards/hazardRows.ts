import {
  CONCLUSION_ITEM_ID,
  formatCount,
  formatHazardScore,
  getHazardBandStatus,
  HAZARD_LABELS,
  joinLabelParts,
  listSurveyHazards,
  OUTCOME_LABELS,
  type Conclusion,
  type HazardType,
  type SurveyRecord,
} from '@dewmark/domain';
import type {OpenDraft} from '../../draft/draftSlice';
import {findStoredItem} from '../../draft/surveyItems';
import type {ItemSummary} from '../layout/ItemRow';

function summariseHazard(record: SurveyRecord, hazard: HazardType): ItemSummary {
  const {score = null, band = null} = findStoredItem(record, 'hazardScore', hazard) ?? {};
  return {
    id: hazard,
    title: HAZARD_LABELS[hazard],
    subtitle: score === null ? 'Score needed' : `Score ${formatHazardScore(score)}`,
    status: band && getHazardBandStatus(band),
  };
}

function summariseConclusion({outcome, workItems}: Conclusion): ItemSummary {
  return {
    id: CONCLUSION_ITEM_ID,
    title: 'Conclusion and works',
    subtitle: joinLabelParts(
      outcome ? OUTCOME_LABELS[outcome] : 'No outcome yet',
      workItems.length > 0 ? formatCount(workItems.length, 'work item') : null,
    ),
    status: null,
  };
}

export function selectScoreRows({record, caseHazardTypes}: OpenDraft): ItemSummary[] {
  return listSurveyHazards(record, caseHazardTypes).map(hazard => summariseHazard(record, hazard));
}

export function selectHazardRows(draft: OpenDraft): ItemSummary[] {
  return [...selectScoreRows(draft), summariseConclusion(draft.record.conclusion)];
}
