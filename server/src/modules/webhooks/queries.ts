import {type Insertable, sql} from 'kysely';
import type {Database} from '../../db/connection';
import type {DeliveryListQuery} from './schemas';
import type {DeliveryRow, WebhookTables} from './tables';

export function selectEncryptedEndpoint(database: Database, orgId: string) {
  return database
    .selectFrom('organisations')
    .select('encryptedWebhookEndpoint')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export function selectOrganisationsWithEndpoint(database: Database) {
  return database
    .selectFrom('organisations')
    .select('id as orgId')
    .where('encryptedWebhookEndpoint', 'is not', null)
    .execute();
}

export function buildDeliveryInsert(
  database: Database,
  rows: Insertable<WebhookTables['webhookDeliveries']>[],
) {
  return database.insertInto('webhookDeliveries').values(rows);
}

export function findDelivery(database: Database, orgId: string, id: string) {
  return database
    .selectFrom('webhookDeliveries')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function selectDeliveryPage(
  database: Database,
  orgId: string,
  {status, cursor, limit}: DeliveryListQuery,
) {
  let query = database.selectFrom('webhookDeliveries').selectAll().where('orgId', '=', orgId);
  if (status) {
    query = query.where('status', '=', status);
  }
  if (cursor) {
    query = query.where('arrivalIndex', '<', cursor.arrivalIndex);
  }
  return query.orderBy('arrivalIndex', 'desc').limit(limit).execute();
}

/** Returns the delivery that has been due longest, and hides it from others until `leaseEndsAt`. */
export function claimDueDelivery(
  database: Database,
  orgId: string,
  now: string,
  leaseEndsAt: string,
) {
  const dueId = database
    .selectFrom('webhookDeliveries')
    .select('id')
    .where('orgId', '=', orgId)
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt')
    .orderBy('arrivalIndex')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('webhookDeliveries')
    .set({nextAttemptAt: leaseEndsAt})
    .where('orgId', '=', orgId)
    .where('id', '=', dueId)
    .returningAll()
    .executeTakeFirst();
}

/** Changes nothing if the delivery was deleted while it was being sent. */
export async function recordAttempt(
  database: Database,
  {orgId, id, status, lastAttemptAt, lastResult, nextAttemptAt}: DeliveryRow,
): Promise<void> {
  await database
    .updateTable('webhookDeliveries')
    .set({status, lastAttemptAt, lastResult, nextAttemptAt, attemptCount: sql`attempt_count + 1`})
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
}

export async function deleteOrganisationDeliveries(
  database: Database,
  orgId: string,
): Promise<void> {
  await database.deleteFrom('webhookDeliveries').where('orgId', '=', orgId).execute();
}

export async function deleteDeliveriesBefore(database: Database, cutoff: string): Promise<void> {
  await database.deleteFrom('webhookDeliveries').where('createdAt', '<', cutoff).execute();
}
