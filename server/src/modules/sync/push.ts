import {formatCount} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import {ApiError, createFieldError} from '../../http/errors';
import {appendAuditEvent} from '../audit/service';
import type {UserPrincipal} from '../auth/principal';
import {canReadCase, createCaseNotFoundError} from '../cases/access';
import type {CaseChange} from '../cases/caseChange';
import {changeCase} from '../cases/changeCase';
import {wasEverAssigned} from '../cases/queries';
import type {Case} from '../cases/schemas';
import {findSurvey} from '../surveys/surveyList';
import {applyItem, type Push} from './applyItem';
import {auditClockSkew} from './clockSkew';
import {buildAcceptedItemInsert, selectPushHistory} from './queries';
import type {OutboxItem, PushRequest, PushResult} from './schemas';

function assertBelongsToCase(item: OutboxItem, caseId: string, foreignSurveyIds: string[]): void {
  if (item.record && item.record.id !== item.entityId) {
    throw createFieldError('validation_failed', 'entityId', 'entityId must equal record.id');
  }
  const isForeignCase = item.entity === 'case' && item.entityId !== caseId;
  const isForeignSurvey =
    item.entity === 'survey' &&
    (foreignSurveyIds.includes(item.entityId) || (item.record?.caseId ?? caseId) !== caseId);
  if (isForeignCase || isForeignSurvey) {
    throw createFieldError('validation_failed', 'caseId', `The item is not part of case ${caseId}`);
  }
}

/** A former assignee may still deliver their own queued events and surveys, and nothing else. */
function assertOwnWork(caseCopy: Case, item: OutboxItem, authorId: string): void {
  const survey = findSurvey(caseCopy, item.entityId);
  if (item.entity === 'case' || (survey && survey.createdBy.id !== authorId)) {
    throw new ApiError('case_reassigned', {itemId: item.id});
  }
}

function attachItemId(error: unknown, itemId: string): unknown {
  return error instanceof ApiError
    ? new ApiError(error.problem.code, {...error.problem, itemId})
    : error;
}

async function applyPush(
  change: CaseChange,
  storedCase: Case | undefined,
  push: Push,
): Promise<Case> {
  const {database, principal} = change;
  const {orgId} = principal;
  const {caseId, author} = push;
  const isUnassigned = storedCase !== undefined && !canReadCase(principal, storedCase);
  if (isUnassigned && !(await wasEverAssigned(database, orgId, caseId, author.id))) {
    throw createCaseNotFoundError(push.items[0]?.id);
  }
  const {acceptedItemIds, foreignSurveyIds} = await selectPushHistory(database, orgId, push);
  const newItems = push.items.filter(item => !acceptedItemIds.includes(item.id));
  if (isUnassigned) {
    newItems.forEach(item => assertOwnWork(storedCase, item, author.id));
  }

  let caseCopy = storedCase;
  for (const item of newItems) {
    try {
      assertBelongsToCase(item, caseId, foreignSurveyIds);
      caseCopy = await applyItem(change, caseCopy, item, push);
    } catch (error) {
      throw attachItemId(error, item.id);
    }
  }
  if (!caseCopy) {
    throw createCaseNotFoundError();
  }
  if (newItems.length === 0) {
    return caseCopy;
  }

  newItems.forEach(({id}) =>
    change.addWrite(buildAcceptedItemInsert(database, {orgId, caseId, id})),
  );
  if (isUnassigned) {
    caseCopy = appendAuditEvent(change, caseCopy, {
      action: 'formerAssigneePushed',
      detail: `${formatCount(newItems.length, 'change')} from ${author.displayName} arrived after the case was reassigned.`,
    });
  }
  return auditClockSkew(change, caseCopy, push.clockOffsetMs);
}

/** Applies all of the items or none. An error names the item at fault. */
export async function pushItems(
  context: Context,
  principal: UserPrincipal,
  request: PushRequest,
): Promise<PushResult> {
  const caseCopy = await changeCase(context, principal, {
    caseId: request.caseId,
    uprns: request.items.flatMap(item => (item.entity === 'case' ? item.record.uprn : [])),
    apply: (change, storedCase) =>
      applyPush(change, storedCase, {...request, author: principal.actor}),
  });
  return {
    acceptedItemIds: request.items.map(item => item.id),
    case: canReadCase(principal, caseCopy) ? caseCopy : null,
  };
}
