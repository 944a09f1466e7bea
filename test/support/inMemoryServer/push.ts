import {
  canRecordEvent,
  computeCaseState,
  describeConflicts,
  extractCaseRecord,
  extractSurveyRecord,
  isDeepEqual,
  mergeRecord,
  type CaseRecord,
  type SurveyRecord,
} from '@dewmark/domain';
import type {Case, OutboxItem, PushRequest, PushResult} from '../../../src/services/api/types';
import {applyItems} from '../../../src/services/sync/applyItems';
import {attachChain} from './pull';
import {sealSurvey} from './seal';
import {
  addAuditEvent,
  canReadCase,
  getOrganisation,
  isFormerAssignee,
  ProblemError,
  type Caller,
  type StoredCase,
} from './state';

function findSurvey(copy: Case | null, item: OutboxItem) {
  return copy?.surveys.find(survey => survey.id === item.entityId);
}

function checkItem(caller: Caller, copy: Case | null, item: OutboxItem): void {
  const survey = findSurvey(copy, item);
  const isOwnWork =
    item.entity !== 'case' && (survey?.createdBy.id ?? caller.user.id) === caller.user.id;
  if (copy && isFormerAssignee(caller, copy.id) && !isOwnWork) {
    throw new ProblemError('case_reassigned');
  }
  if (item.entity === 'caseEvent' && !canRecordEvent(caller.user.role, item.record)) {
    throw new ProblemError('forbidden');
  }
  if (survey?.status === 'sealed') {
    throw new ProblemError('survey_already_sealed');
  }
}

function auditConflicts(caller: Caller, copy: Case, item: OutboxItem): void {
  const survey = findSurvey(copy, item);
  const serverRecord =
    item.entity === 'case' ? extractCaseRecord(copy) : survey && extractSurveyRecord(survey);
  if (item.op !== 'upsert' || item.entity === 'caseEvent' || !serverRecord) {
    return;
  }
  const changes = describeConflicts(
    mergeRecord<CaseRecord | SurveyRecord>(item.baseRecord, item.record, serverRecord),
  );
  if (changes.length > 0) {
    addAuditEvent(caller, copy, {
      action: 'conflictOverwritten',
      detail: 'An edit replaced one from another device',
      changes,
    });
  }
}

function applyItem(
  caller: Caller,
  copy: Case | null,
  item: OutboxItem,
  chainHead: string | null,
): Case {
  checkItem(caller, copy, item);
  const survey = findSurvey(copy, item);
  if (
    copy &&
    survey &&
    item.op === 'delete' &&
    !isDeepEqual(item.baseRecord, extractSurveyRecord(survey))
  ) {
    return copy;
  }
  if (copy) {
    auditConflicts(caller, copy, item);
  }
  const applied = applyItems(copy, [item], {
    ...caller,
    organisation: getOrganisation(caller.tenant),
  });
  if (!applied) {
    throw new ProblemError('not_found');
  }
  const finalisedSurvey = item.op === 'seal' && findSurvey(applied, item);
  if (finalisedSurvey) {
    sealSurvey(caller, applied, finalisedSurvey, chainHead);
  }
  return applied;
}

function commitCase(
  {tenant, now}: Caller,
  previous: StoredCase | undefined,
  copy: Case,
  itemIds: string[],
): void {
  const {data, settings} = tenant;
  const previousAssigneeId = previous?.copy.assigneeId;
  const state = computeCaseState({
    ...copy,
    caseRecord: copy,
    bankHolidays: settings.bankHolidays,
    now,
    hasSurvey: copy.surveys.length > 0,
  });
  data.cases[copy.id] = {
    copy: {...copy, ...state, updatedAt: now, revision: ++data.revision},
    formerAssigneeIds: [
      ...(previous?.formerAssigneeIds ?? []),
      ...(previousAssigneeId ? [previousAssigneeId] : []),
    ],
    acceptedItemIds: [...(previous?.acceptedItemIds ?? []), ...itemIds],
  };
}

export function pushItems(
  caller: Caller,
  {caseId, items, chainHead = null}: PushRequest,
): PushResult {
  const {data} = caller.tenant;
  const previous = data.cases[caseId];
  if (previous && !canReadCase(caller, caseId) && !isFormerAssignee(caller, caseId)) {
    throw new ProblemError('not_found');
  }
  const newItems = items.filter(item => !previous?.acceptedItemIds.includes(item.id));
  // Working on a clone makes the push all or nothing.
  let copy = previous ? structuredClone(previous.copy) : null;
  for (const item of newItems) {
    try {
      copy = applyItem(caller, copy, item, chainHead);
    } catch (error) {
      if (error instanceof ProblemError) {
        error.problem.itemId = item.id;
      }
      throw error;
    }
  }
  if (copy && newItems.length > 0) {
    commitCase(
      caller,
      previous,
      copy,
      newItems.map(item => item.id),
    );
  }
  const stored = data.cases[caseId];
  return {
    acceptedItemIds: items.map(item => item.id),
    case: stored && canReadCase(caller, caseId) ? attachChain(caller, stored.copy) : null,
  };
}
