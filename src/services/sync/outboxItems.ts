import type {CaseEventRecord, CaseRecord, SurveyRecord} from '@dewmark/domain';
import type {OutboxItem} from '../api/types';
import type {OutboxEntry, PhotoUploadItem} from '../storage/outbox';

export type CaseItem = Extract<OutboxItem, {entity: 'case'}>;
export type SurveyItem = Extract<OutboxItem, {entity: 'survey'}>;
export type SurveyUpsertItem = Extract<SurveyItem, {op: 'upsert'}>;
export type SealItem = Extract<SurveyItem, {op: 'seal'}>;

export function buildCaseItem(
  id: string,
  baseRecord: CaseRecord | null,
  record: CaseRecord,
): CaseItem {
  return {id, entity: 'case', entityId: record.id, op: 'upsert', baseRecord, record};
}

export function buildEventItem(id: string, record: CaseEventRecord): OutboxItem {
  return {id, entity: 'caseEvent', entityId: record.id, op: 'upsert', baseRecord: null, record};
}

export function buildSurveyItem(
  id: string,
  baseRecord: SurveyRecord | null,
  record: SurveyRecord,
): SurveyUpsertItem {
  return {id, entity: 'survey', entityId: record.id, op: 'upsert', baseRecord, record};
}

export function buildSealItem(id: string, record: SurveyRecord): SealItem {
  return {...buildSurveyItem(id, {...record, finalisedAt: null}, record), op: 'seal'};
}

export function buildDeleteItem(id: string, baseRecord: SurveyRecord): SurveyItem {
  return {id, entity: 'survey', entityId: baseRecord.id, op: 'delete', baseRecord, record: null};
}

export function isUploadEntry(entry: OutboxEntry): entry is OutboxEntry<PhotoUploadItem> {
  return entry.item.op === 'upload';
}

export function isSealEntry(entry: OutboxEntry): entry is OutboxEntry<SealItem> {
  return entry.item.op === 'seal';
}

export function isRecordEntry(entry: OutboxEntry): entry is OutboxEntry<OutboxItem> {
  return entry.item.op === 'upsert' || entry.item.op === 'delete';
}

export function filterSurveyEntries(
  entries: readonly OutboxEntry[],
  surveyId: string,
): OutboxEntry<SurveyItem>[] {
  return entries.filter(
    (entry): entry is OutboxEntry<SurveyItem> =>
      entry.item.entity === 'survey' && entry.item.entityId === surveyId,
  );
}
