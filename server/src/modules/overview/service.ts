import {isWorkOutstanding, listWorkItems} from '@dewmark/domain';
import {decryptJson} from '../../crypto/cipher';
import type {Context} from '../../dependencies';
import {buildPage} from '../../http/cursor';
import type {Principal} from '../auth/principal';
import {createCaseNotFoundError} from '../cases/access';
import {
  buildRowLocation,
  type CaseReader,
  convertToCaseSummary,
  createCaseReader,
} from '../cases/loadCases';
import {updateCase} from '../cases/service';
import type {CaseEvent} from '../events/schemas';
import {selectCaseEvents, selectExistingCaseIds} from './queries';
import type {
  Assignment,
  CasePosition,
  CaseRow,
  CaseRowPage,
  CaseSearch,
  OutstandingWorkPage,
  PageQuery,
} from './schemas';
import {type MatchingCase, selectMatchingCases} from './searchQueries';

function extractPosition(row: MatchingCase): CasePosition {
  const {id, address, reportedAt, emergency, nextDueAt, workTargetAt} = row;
  return {id, address, reportedAt, emergency, nextDueAt, workTargetAt};
}

async function loadCasePage(reader: CaseReader, search: CaseSearch) {
  const rows = await selectMatchingCases(reader, {...search, limit: search.limit + 1});
  return buildPage(rows, search.limit, extractPosition);
}

export function convertToCaseRow(
  reader: CaseReader,
  {hasDraft, sealedVersion, ...row}: MatchingCase,
): CaseRow {
  const {reviewState, outstandingWorkCount} = row;
  return {
    ...convertToCaseSummary(reader, row),
    hasDraft,
    sealedVersion,
    reviewState,
    outstandingWorkCount,
  };
}

export async function searchCases(
  context: Context,
  principal: Principal,
  search: CaseSearch,
): Promise<CaseRowPage> {
  const reader = await createCaseReader(context, principal);
  const {items, nextCursor} = await loadCasePage(reader, search);
  return {items: items.map(row => convertToCaseRow(reader, row)), nextCursor};
}

/** `page.limit` counts cases, so that a case's work items are never split across pages. */
export async function listOutstandingWork(
  context: Context,
  principal: Principal,
  page: PageQuery,
): Promise<OutstandingWorkPage> {
  const reader = await createCaseReader(context, principal);
  const {items: cases, nextCursor} = await loadCasePage(reader, {
    ...page,
    view: 'outstandingWork',
    search: '',
    sort: 'workTarget',
    direction: 'ascending',
  });
  const caseIds = cases.map(({id}) => id);
  const eventRows = await selectCaseEvents(context.database, principal.orgId, caseIds);

  function decryptEvents(caseId: string): CaseEvent[] {
    return eventRows
      .filter(row => row.caseId === caseId)
      .map(({id, encryptedContent}) =>
        decryptJson(reader.cipher, encryptedContent, buildRowLocation('caseEvents', caseId, id)),
      );
  }

  const items = cases.flatMap(caseRecord => {
    const {id: caseId, uprn, address} = caseRecord;
    return listWorkItems({caseRecord, events: decryptEvents(caseId)})
      .filter(isWorkOutstanding)
      .map(({completedDate, photo, ...workItem}) => ({...workItem, caseId, uprn, address}));
  });
  return {items, nextCursor};
}

/** Each case has its own transaction. Repeating an interrupted request completes it. */
export async function assignCases(
  context: Context,
  principal: Principal,
  {caseIds, assigneeId}: Assignment,
): Promise<void> {
  const existingCases = await selectExistingCaseIds(context.database, principal.orgId, caseIds);
  if (existingCases.length < caseIds.length) {
    throw createCaseNotFoundError();
  }
  for (const caseId of caseIds) {
    await updateCase(context, principal, caseId, {assigneeId});
  }
}
