import {convertFromLondonTime, convertToLondonDate} from '@dewmark/domain';
import {type Expression, sql} from 'kysely';
import type {Database} from '../../db/connection';
import {isAnyOf} from '../../db/expressions';
import type {CaseReader} from '../cases/loadCases';
import type {ChainCheck} from './schemas';
import {buildDeadlineConditions} from './searchQueries';

function sumCases(condition: Expression<unknown>) {
  return sql<number>`coalesce(sum(case_count) FILTER (WHERE ${condition}), 0)`;
}

export function selectCaseCounts(reader: CaseReader) {
  const {overdue, dueSoon} = buildDeadlineConditions(reader);
  return reader.database
    .selectFrom('openCaseTotals')
    .select([
      sumCases(sql`true`).as('open'),
      sumCases(sql`emergency`).as('emergency'),
      sumCases(overdue).as('overdue'),
      sumCases(dueSoon).as('dueSoon'),
      sumCases(sql`is_unassigned`).as('unassigned'),
    ])
    .where('orgId', '=', reader.principal.orgId)
    .executeTakeFirstOrThrow();
}

/** Counts the milestones decided on each date from `startDate`. An overdue one counts as missed. */
export function selectDailyResults({database, principal, now}: CaseReader, startDate: string) {
  const today = convertToLondonDate(now);
  // The totals have no time of day, so they cannot show an emergency that became overdue today.
  const overdueToday = database
    .selectFrom('milestones')
    .select(builder => [
      builder.val(today).as('date'),
      'kind',
      sql<boolean>`false`.as('isMet'),
      builder.fn.countAll<number>().as('milestoneCount'),
    ])
    .where('orgId', '=', principal.orgId)
    .where('result', 'is', null)
    .where('dueAt', '>=', convertFromLondonTime(today, '00:00'))
    .where('dueAt', '<', now)
    .groupBy('kind');
  return database
    .selectFrom('milestoneTotals')
    .select([
      sql<string>`to_char(result_date, 'YYYY-MM-DD')`.as('date'),
      'kind',
      sql<boolean>`result = 'met'`.as('isMet'),
      'milestoneCount',
    ])
    .where('orgId', '=', principal.orgId)
    .where('resultDate', '>=', startDate)
    .where(
      sql<boolean>`(result IN ('met', 'missed') OR (result = 'open' AND result_date < ${today}))`,
    )
    .unionAll(overdueToday)
    .execute();
}

export type DailyResult = Awaited<ReturnType<typeof selectDailyResults>>[number];

export function selectCaseEvents(database: Database, orgId: string, caseIds: string[]) {
  return database
    .selectFrom('caseEvents')
    .select(['caseId', 'id', 'encryptedContent'])
    .where('orgId', '=', orgId)
    .where(isAnyOf('caseId', caseIds))
    .orderBy('arrivalIndex')
    .execute();
}

export function selectExistingCaseIds(database: Database, orgId: string, caseIds: string[]) {
  return database
    .selectFrom('cases')
    .select('id')
    .where('orgId', '=', orgId)
    .where(isAnyOf('id', caseIds))
    .execute();
}

export function selectUserNames(database: Database, orgId: string) {
  return database
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('orgId', '=', orgId)
    .execute();
}

export function selectOrganisationIds(database: Database) {
  return database.selectFrom('organisations').select('id').execute();
}

/** Includes the UPRN of every case, because a chain whose seals were all deleted has no seal row. */
export async function selectChainUprns(
  database: Database,
  orgId: string,
  lastUprn: string,
  limit: number,
): Promise<string[]> {
  function buildUprnQuery(table: 'cases' | 'seals') {
    return database
      .selectFrom(table)
      .select('uprn')
      .distinct()
      .where('orgId', '=', orgId)
      .where('uprn', '>', lastUprn)
      .orderBy('uprn')
      .limit(limit);
  }
  const {rows} = await sql<{uprn: string}>`
    ${buildUprnQuery('cases')} UNION ${buildUprnQuery('seals')} ORDER BY uprn LIMIT ${limit}
  `.execute(database);
  return rows.map(row => row.uprn);
}

export function findChainCheck(database: Database, orgId: string): Promise<ChainCheck | undefined> {
  return database
    .selectFrom('chainChecks')
    .select(['finishedAt', 'intactCount', 'failureCount', 'failures'])
    .where('orgId', '=', orgId)
    .executeTakeFirst();
}

export async function saveChainCheck(
  database: Database,
  orgId: string,
  chainCheck: ChainCheck,
): Promise<void> {
  const row = {...chainCheck, failures: JSON.stringify(chainCheck.failures)};
  await database
    .insertInto('chainChecks')
    .values({...row, orgId})
    .onConflict(conflict => conflict.column('orgId').doUpdateSet(row))
    .execute();
}
