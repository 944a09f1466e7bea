import {randomUUID} from 'node:crypto';
import {addHours} from '@dewmark/domain';
import type {Database} from '../../db/connection';
import {scheduleUniqueJob} from '../../jobs/scheduleJob';
import {buildDeliveryInsert} from './queries';
import type {EventContent} from './schemas';

const RETRY_PERIOD_HOURS = 72;

export function buildDeliveryRow(orgId: string, {type, data}: EventContent, now: string) {
  const id = randomUUID();
  return {
    orgId,
    id,
    body: JSON.stringify({id, type, timestamp: now, data}),
    createdAt: now,
    nextAttemptAt: now,
    retryUntil: addHours(now, RETRY_PERIOD_HOURS),
  };
}

export function scheduleDelivery(database: Database, orgId: string): Promise<void> {
  return scheduleUniqueJob(database, {name: 'deliverWebhooks', payload: {orgId}});
}

/** Stores `events` and schedules their delivery. Both commit or roll back with `transaction`. */
export async function enqueueEvents(
  transaction: Database,
  orgId: string,
  events: EventContent[],
  now: string,
): Promise<void> {
  if (events.length > 0) {
    const rows = events.map(event => buildDeliveryRow(orgId, event, now));
    await buildDeliveryInsert(transaction, rows).execute();
    await scheduleDelivery(transaction, orgId);
  }
}
