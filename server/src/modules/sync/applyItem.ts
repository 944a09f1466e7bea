import {type CaseRecord, extractCaseRecord, mergeRecord} from '@dewmark/domain';
import {createCaseNotFoundError, extractReadOnlyFields} from '../cases/access';
import type {CaseChange} from '../cases/caseChange';
import {editCaseRecord, openCase} from '../cases/caseRecord';
import type {Case} from '../cases/schemas';
import {appendEvent} from '../events/service';
import {restoreLostSeal} from '../seals/lostSeals';
import {sealSurvey} from '../seals/sealSurvey';
import {deleteDraft, upsertDraft} from '../surveys/service';
import type {Actor} from '../users/schemas';
import type {OutboxItem, PushRequest} from './schemas';

export type Push = PushRequest & {author: Actor};

/** A change to a read-only field is dropped, so that the rest of the item is not lost with it. */
function mergeCaseItem(
  change: CaseChange,
  caseCopy: Case,
  {baseRecord, record}: {baseRecord: CaseRecord | null; record: CaseRecord},
): Promise<Case> {
  const readOnlyFields = extractReadOnlyFields(change.principal, caseCopy);
  const merge = mergeRecord(
    baseRecord,
    {...record, ...readOnlyFields},
    extractCaseRecord(caseCopy),
  );
  return editCaseRecord(change, caseCopy, merge);
}

export async function applyItem(
  change: CaseChange,
  caseCopy: Case | undefined,
  item: OutboxItem,
  {author, chainHead, clockOffsetMs}: Push,
): Promise<Case> {
  if (item.entity === 'case') {
    return caseCopy ? mergeCaseItem(change, caseCopy, item) : openCase(change, item.record);
  }
  if (!caseCopy) {
    throw createCaseNotFoundError();
  }
  if (item.entity === 'caseEvent') {
    return appendEvent(change, caseCopy, item.record, clockOffsetMs);
  }
  switch (item.op) {
    case 'upsert':
      return upsertDraft(change, caseCopy, {...item, author});
    case 'delete':
      return deleteDraft(change, caseCopy, item.entityId, item.baseRecord);
    case 'seal':
      return item.lostSeal
        ? restoreLostSeal(change, caseCopy, item.entityId, item.lostSeal)
        : sealSurvey(change, caseCopy, {...item, author}, chainHead);
  }
}
