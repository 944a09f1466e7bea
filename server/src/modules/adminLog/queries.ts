import {sql} from 'kysely';
import type {Database} from '../../db/connection';
import type {Tables} from '../../db/tables';
import type {AdminLogQuery} from './schemas';

/** The caller holds the organisation's lock, which makes the next `arrivalIndex` unique. */
export async function insertLogEntry(
  transaction: Database,
  row: Omit<Tables['adminLogEntries'], 'arrivalIndex'>,
) {
  const arrivalIndex = transaction
    .selectFrom('adminLogEntries')
    .select(sql<number>`coalesce(max(arrival_index) + 1, 0)`.as('nextIndex'))
    .where('orgId', '=', row.orgId);
  await transaction
    .insertInto('adminLogEntries')
    .values({...row, arrivalIndex})
    .execute();
}

export function selectLogEntries(
  database: Database,
  orgId: string,
  {cursor, limit}: AdminLogQuery,
) {
  const query = database
    .selectFrom('adminLogEntries')
    .select(['id', 'arrivalIndex', 'encryptedContent'])
    .where('orgId', '=', orgId)
    .orderBy('arrivalIndex', 'desc')
    .limit(limit);
  return (cursor ? query.where('arrivalIndex', '<', cursor.arrivalIndex) : query).execute();
}
