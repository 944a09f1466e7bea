import {randomUUID} from 'node:crypto';
import {
  type CaseRecord,
  createCaseRecord,
  extractCaseRecord,
  validateCaseRecord,
} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import {buildPage} from '../../http/cursor';
import {ApiError, assertNoFieldErrors, createFieldError} from '../../http/errors';
import type {Principal} from '../auth/principal';
import {appendEvent} from '../events/service';
import {
  canReadCase,
  extractReadOnlyFields,
  getRestrictingAssigneeId,
  requireReadableCase,
} from './access';
import {editCaseRecord, openCase} from './caseRecord';
import {changeCase} from './changeCase';
import {convertToCaseSummary, createCaseReader, loadCases} from './loadCases';
import {findCaseByExternalRef, selectCasePage} from './queries';
import type {Case, CaseListQuery, CasePage, CaseUpdate, NewCase} from './schemas';

function derivePinSource({role}: Principal, {lat}: {lat?: number | null}): Partial<CaseRecord> {
  const source = role === 'surveyor' ? 'onSite' : 'api';
  return lat === undefined ? {} : {pinSource: lat === null ? null : source};
}

export async function getCase(
  context: Context,
  principal: Principal,
  caseId: string,
): Promise<Case> {
  const [caseCopy] = await loadCases(await createCaseReader(context, principal), [caseId]);
  return requireReadableCase(principal, caseCopy);
}

export async function listCases(
  context: Context,
  principal: Principal,
  {cursor, limit}: CaseListQuery,
): Promise<CasePage> {
  const reader = await createCaseReader(context, principal);
  const assigneeId = getRestrictingAssigneeId(principal);
  const rows = await selectCasePage(context.database, principal.orgId, assigneeId, {
    cursor,
    limit: limit + 1,
  });
  const {items, nextCursor} = buildPage(rows, limit, ({reportedAt, id}) => ({reportedAt, id}));
  return {items: items.map(row => convertToCaseSummary(reader, row)), nextCursor};
}

function insertCase(context: Context, principal: Principal, newCase: NewCase): Promise<Case> {
  const record = createCaseRecord({
    ...newCase,
    ...derivePinSource(principal, newCase),
    id: randomUUID(),
  });
  assertNoFieldErrors(validateCaseRecord(record, context.getCurrentTime()));
  return changeCase(context, principal, {
    caseId: record.id,
    uprns: [record.uprn],
    async apply(change) {
      const caseCopy = await openCase(change, record);
      if (!newCase.emergency) {
        return caseCopy;
      }
      return appendEvent(change, caseCopy, {
        id: randomUUID(),
        type: 'emergencyRaised',
        occurredAt: record.reportedAt,
        wasFoundLater: false,
      });
    },
  });
}

/** Returns the existing case, unchanged, if one already has `newCase.externalRef`. */
export async function createCase(
  context: Context,
  principal: Principal,
  newCase: NewCase,
): Promise<{caseCopy: Case; isNew: boolean}> {
  try {
    return {caseCopy: await insertCase(context, principal, newCase), isNew: true};
  } catch (error) {
    const isRepeat = error instanceof ApiError && error.problem.code === 'external_ref_taken';
    const existing =
      isRepeat && newCase.externalRef
        ? await findCaseByExternalRef(context.database, principal.orgId, newCase.externalRef)
        : undefined;
    if (!existing || !canReadCase(principal, existing)) {
      throw error;
    }
    return {caseCopy: await getCase(context, principal, existing.id), isNew: false};
  }
}

export function updateCase(
  context: Context,
  principal: Principal,
  caseId: string,
  update: CaseUpdate,
): Promise<Case> {
  return changeCase(context, principal, {
    caseId,
    uprns: update.uprn ? [update.uprn] : [],
    apply(change, storedCase) {
      const caseCopy = requireReadableCase(principal, storedCase);
      const readOnlyField = Object.keys(extractReadOnlyFields(principal, caseCopy)).find(
        field => field in update,
      );
      if (readOnlyField) {
        throw createFieldError('forbidden', readOnlyField);
      }
      const record = {
        ...extractCaseRecord(caseCopy),
        ...update,
        ...derivePinSource(principal, update),
      };
      assertNoFieldErrors(validateCaseRecord(record, change.now));
      return editCaseRecord(change, caseCopy, {record, conflicts: []});
    },
  });
}
