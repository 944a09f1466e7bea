import {getDueSoonThreshold} from '@dewmark/domain';
import {type Expression, type RawBuilder, sql} from 'kysely';
import {matchesEveryWord} from '../../db/expressions';
import type {CaseReader} from '../cases/loadCases';
import {buildCaseSummaryQuery} from '../cases/queries';
import type {CaseFilter, CasePosition, CaseSearch} from './schemas';

// The planner uses an expression index or a partial index only if the query repeats its definition,
// so the SQL in this file must match the overview migration.
const DEADLINE = sql`coalesce(next_due_at, 'infinity')`;
const IS_OPEN = sql<boolean>`status <> 'closed'`;
/** Always true. It constrains the deadline index's first key, so that its second can be a range. */
const IS_ANY_URGENCY = sql`(NOT emergency) IN (false, true)`;

const PADDED_UPRN_PATTERN = /^0+(?=\d{6,}$)/;

interface SortOrder {
  keys: RawBuilder<unknown>[];
  getValues: (position: CasePosition) => unknown[];
}

const SORT_ORDERS: Record<CaseFilter['sort'], SortOrder> = {
  deadline: {
    keys: [sql`(NOT emergency)`, DEADLINE],
    getValues: ({emergency, nextDueAt}) => [!emergency, nextDueAt ?? 'infinity'],
  },
  address: {keys: [sql`address`], getValues: ({address}) => [address]},
  reportedAt: {keys: [sql`reported_at`], getValues: ({reportedAt}) => [reportedAt]},
  workTarget: {
    keys: [sql`coalesce(work_target_at, 'infinity')`],
    getValues: ({workTargetAt}) => [workTargetAt ?? 'infinity'],
  },
};

/** Applies to `cases` and to `openCaseTotals`, so that a tile's count agrees with its list. */
export function buildDeadlineConditions({now, bankHolidays}: CaseReader) {
  const threshold = getDueSoonThreshold(now, bankHolidays);
  return {
    overdue: sql<boolean>`${DEADLINE} < ${now}`,
    dueSoon: sql<boolean>`${DEADLINE} BETWEEN ${now} AND ${threshold}`,
  };
}

function buildViewConditions(reader: CaseReader): Record<CaseFilter['view'], Expression<boolean>> {
  const {overdue, dueSoon} = buildDeadlineConditions(reader);
  return {
    open: IS_OPEN,
    emergency: sql`emergency`,
    overdue: sql`${IS_ANY_URGENCY} AND ${overdue}`,
    dueSoon: sql`${IS_ANY_URGENCY} AND ${dueSoon}`,
    unassigned: sql`${IS_OPEN} AND assignee_id IS NULL`,
    awaitingReview: sql`${IS_OPEN} AND review_state = 'awaiting'`,
    outstandingWork: sql`${IS_OPEN} AND outstanding_work_count > 0`,
    closed: sql`status = 'closed'`,
    all: sql`true`,
  };
}

function buildCursorCondition(
  {sort, direction}: CaseFilter,
  cursor: CasePosition,
): Expression<boolean> {
  const {keys, getValues} = SORT_ORDERS[sort];
  const operator = direction === 'ascending' ? sql`>` : sql`<`;
  return sql`(${sql.join(keys)}, id) ${operator} (${sql.join(getValues(cursor))}, ${cursor.id})`;
}

function buildMatchQuery(reader: CaseReader, caseSearch: CaseSearch) {
  const {view, search, hazardType, assigneeId, status, uprn, cursor} = caseSearch;
  let query = buildCaseSummaryQuery(reader.database, reader.principal.orgId)
    .where(buildViewConditions(reader)[view])
    // Kysely leaves out the properties that are undefined.
    .where(builder => builder.and({assigneeId, status, uprn}));
  if (search !== '') {
    query = query.where(matchesEveryWord(search.replace(PADDED_UPRN_PATTERN, '')));
  }
  if (hazardType) {
    query = query.where(sql<boolean>`${hazardType} = ANY(hazard_types)`);
  }
  return cursor ? query.where(buildCursorCondition(caseSearch, cursor)) : query;
}

export function selectMatchingCases(reader: CaseReader, caseSearch: CaseSearch) {
  const direction = caseSearch.direction === 'ascending' ? 'asc' : 'desc';
  let query = buildMatchQuery(reader, caseSearch);
  for (const key of SORT_ORDERS[caseSearch.sort].keys) {
    query = query.orderBy(key, direction);
  }
  return query
    .select(builder => [
      builder
        .exists(
          builder
            .selectFrom('surveyDrafts')
            .select('surveyDrafts.id')
            .whereRef('surveyDrafts.orgId', '=', 'cases.orgId')
            .whereRef('surveyDrafts.caseId', '=', 'cases.id'),
        )
        .$castTo<boolean>()
        .as('hasDraft'),
      builder
        .selectFrom('seals')
        .select('version')
        .whereRef('seals.orgId', '=', 'cases.orgId')
        .whereRef('seals.uprn', '=', 'cases.uprn')
        .whereRef('seals.caseId', '=', 'cases.id')
        .orderBy('chainIndex', 'desc')
        .limit(1)
        .as('sealedVersion'),
    ])
    .orderBy('id', direction)
    .limit(caseSearch.limit)
    .execute();
}

export type MatchingCase = Awaited<ReturnType<typeof selectMatchingCases>>[number];
