import {addHours} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import {encodeCursor} from '../../http/cursor';
import type {SessionPrincipal} from '../auth/principal';
import {canReadCase, getRestrictingAssigneeId} from '../cases/access';
import {type CaseReader, loadCases} from '../cases/loadCases';
import {getOrganisation} from '../organisations/service';
import {selectChangedProperties} from '../properties/queries';
import {recordSync, selectCaseCounter, selectChangedCases} from './queries';
import type {
  PropertyPosition,
  PropertyPullResult,
  PullPosition,
  PullQuery,
  PullResult,
} from './schemas';

const CLOSED_CASE_RETENTION_HOURS = 90 * 24;
const PROPERTY_PAGE_SIZE = 5000;
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

function buildStartPosition({principal, now}: CaseReader, epoch: string): PullPosition {
  const retentionStart = addHours(now, -CLOSED_CASE_RETENTION_HOURS);
  return {epoch, role: principal.role, revision: 0, caseId: MAX_UUID, retentionStart};
}

async function readCasePage(reader: CaseReader, {since, limit}: PullQuery) {
  const {database, principal} = reader;
  const {revision, epoch, epochStartRevision} = await selectCaseCounter(database, principal.orgId);
  const isCursorCurrent = since?.epoch === epoch && since.role === principal.role;
  const position = isCursorCurrent ? since : buildStartPosition(reader, epoch);

  const assigneeId = getRestrictingAssigneeId(principal);
  const rows = await selectChangedCases(database, principal.orgId, assigneeId, position, limit + 1);
  const pageRows = rows.slice(0, limit);
  const hasMore = rows.length > limit;
  // The last page moves the cursor to the counter, past the changes that this user may not see.
  const end = (hasMore && pageRows.at(-1)) || {revision, id: MAX_UUID};
  const readableIds = pageRows.filter(row => canReadCase(principal, row)).map(row => row.id);

  return {
    cases: await loadCases(reader, readableIds),
    removedCaseIds: pageRows.filter(row => !canReadCase(principal, row)).map(row => row.id),
    cursor: encodeCursor({...position, revision: end.revision, caseId: end.id}),
    hasMore,
    epoch,
    epochStartRevision,
    isReset: !isCursorCurrent,
  };
}

export async function pullCases(
  context: Context,
  principal: SessionPrincipal,
  query: PullQuery,
): Promise<PullResult> {
  const now = context.getCurrentTime();
  const [cipher, organisation] = await Promise.all([
    context.keyring.getCipher(principal.orgId),
    getOrganisation(context, principal.orgId),
    recordSync(context.database, principal, query, now),
  ]);
  const {bankHolidays} = organisation;
  const page = await context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(database => readCasePage({database, principal, cipher, bankHolidays, now}, query));
  return {...page, organisation, user: principal.user, serverTime: now};
}

export async function pullProperties(
  {database}: Context,
  orgId: string,
  since: PropertyPosition | null,
): Promise<PropertyPullResult> {
  const {epoch} = await selectCaseCounter(database, orgId);
  const position = since?.epoch === epoch ? since : {revision: 0, uprn: ''};
  const rows = await selectChangedProperties(database, orgId, position, PROPERTY_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, PROPERTY_PAGE_SIZE);
  const end = pageRows.at(-1) ?? position;
  return {
    properties: pageRows.map(({revision, ...property}) => property),
    cursor: encodeCursor({epoch, revision: end.revision, uprn: end.uprn}),
    hasMore: rows.length > PROPERTY_PAGE_SIZE,
  };
}
