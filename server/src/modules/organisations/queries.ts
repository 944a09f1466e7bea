import type {ClockDefaults} from '@dewmark/domain';
import {type Insertable, sql, type Updateable} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../../db/connection';
import type {Tables} from '../../db/tables';

export interface ClockSettings {
  clockDefaults: ClockDefaults;
  bankHolidays: string[];
}

/** Tests whether the selected organisation has a row in `table` that meets `condition`. */
function hasRows(table: keyof Tables, condition = sql`true`) {
  return sql<boolean>`EXISTS (
    SELECT FROM ${sql.table(table)} WHERE org_id = organisations.id AND ${condition}
  )`;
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
      hasRows('ssoProviders').as('isSsoEnabled'),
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

export async function updateOrganisation(
  database: Database,
  orgId: string,
  update: Updateable<Tables['organisations']>,
): Promise<void> {
  await database.updateTable('organisations').set(update).where('id', '=', orgId).execute();
}

export function selectSetupProgress(database: Database, orgId: string) {
  return database
    .selectFrom('organisations')
    .select([
      sql<boolean>`contact->>'phone' <> '' AND duty_phone <> ''`.as('hasContactDetails'),
      hasRows('properties').as('hasProperties'),
      hasRows('users', sql`role = 'surveyor'`).as('hasSurveyors'),
      hasRows('caseAssignees').as('hasAssignedCases'),
      'isSetupDismissed as isDismissed',
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}
