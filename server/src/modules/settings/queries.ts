import {sql} from 'kysely';
import type {Database} from '../../db/connection';

/** Returns the cases with an open milestone whose period includes one of `dates`. */
export async function selectCaseIdsSpanningDates(
  database: Database,
  orgId: string,
  dates: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('milestones')
    .select('caseId')
    .distinct()
    .where('orgId', '=', orgId)
    .where('result', 'is', null)
    .where(
      sql<boolean>`EXISTS (
        SELECT FROM unnest(${dates}::date[]) AS changed_date
        WHERE changed_date BETWEEN (starts_at AT TIME ZONE 'Europe/London')
          AND (due_at AT TIME ZONE 'Europe/London')
      )`,
    )
    .execute();
  return rows.map(({caseId}) => caseId);
}
