import type {ClockDefaults} from '@dewmark/domain';
import type {Insertable} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../../db/connection';
import type {Tables} from '../../db/tables';

export interface ClockSettings {
  clockDefaults: ClockDefaults;
  bankHolidays: string[];
}

export function selectOrganisation(database: Database, orgId: string) {
  const members = database
    .selectFrom('users')
    .select(['id', 'displayName', 'role', 'disabled'])
    .where('orgId', '=', orgId)
    .orderBy('displayName');
  return database
    .selectFrom('organisations')
    .select([
      'id',
      'name',
      'orgCode',
      'clockDefaults',
      'bankHolidays',
      'contact',
      'dutyPhone',
      'isSsoEnabled',
    ])
    .select(jsonArrayFrom(members).as('members'))
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

/** Returns false when the organisation code is taken. */
export async function insertOrganisation(
  transaction: Database,
  organisation: Insertable<Tables['organisations']>,
): Promise<boolean> {
  const row = await transaction
    .insertInto('organisations')
    .values(organisation)
    .onConflict(conflict => conflict.column('orgCode').doNothing())
    .returning('id as orgId')
    .executeTakeFirst();
  if (!row) {
    return false;
  }
  await transaction.insertInto('caseCounters').values(row).execute();
  await transaction.insertInto('propertyCounters').values(row).execute();
  return true;
}

/** Serialises administrative changes without blocking inserts that refer to the organisation. */
export async function lockOrganisation(transaction: Database, orgId: string): Promise<void> {
  await transaction
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .execute();
}

export function selectClockSettings(database: Database, orgId: string): Promise<ClockSettings> {
  return database
    .selectFrom('organisations')
    .select(['clockDefaults', 'bankHolidays'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}
