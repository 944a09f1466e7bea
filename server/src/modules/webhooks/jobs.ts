import {addHours, getDueSoonThreshold, MINUTE_MS} from '@dewmark/domain';
import type {CronItem} from 'graphile-worker';
import {z} from 'zod';
import type {Context} from '../../dependencies';
import {idSchema} from '../../http/schemas';
import {scheduleUniqueJob} from '../../jobs/scheduleJob';
import {selectClockSettings} from '../organisations/queries';
import {claimMilestoneAlerts} from './alertQueries';
import {attemptDelivery} from './attemptDelivery';
import {findEndpoint} from './endpoint';
import {enqueueEvents, scheduleDelivery} from './enqueueEvents';
import {claimDueDelivery, deleteDeliveriesBefore, selectOrganisationsWithEndpoint} from './queries';

const HISTORY_RETENTION_HOURS = 30 * 24;
/** If a process dies during an attempt, the delivery is due again after this long. */
const LEASE_MS = MINUTE_MS;
const DELIVERY_TIME_SLICE_MS = 5000;
const ALERT_EVENT_TYPES = {dueSoon: 'milestone.due_soon', overdue: 'milestone.overdue'} as const;

export const WEBHOOK_SCHEDULE: CronItem = {task: 'startWebhookJobs', match: '* * * * *'};

export const webhookJobSchema = z.object({orgId: idSchema});
export type WebhookJob = z.output<typeof webhookJobSchema>;

/** Prunes the history, and schedules each organisation's milestone check and retries. */
export async function startWebhookJobs({database, getCurrentTime}: Context): Promise<void> {
  await deleteDeliveriesBefore(database, addHours(getCurrentTime(), -HISTORY_RETENTION_HOURS));
  for (const {orgId} of await selectOrganisationsWithEndpoint(database)) {
    await scheduleUniqueJob(database, {name: 'enqueueMilestoneAlerts', payload: {orgId}});
    await scheduleDelivery(database, orgId);
  }
}

export async function enqueueMilestoneAlerts(context: Context, {orgId}: WebhookJob): Promise<void> {
  const endpoint = await findEndpoint(context, orgId);
  if (!endpoint) {
    return;
  }
  const now = context.getCurrentTime();
  const {bankHolidays} = await selectClockSettings(context.database, orgId);
  await context.database.transaction().execute(async transaction => {
    const alerts = await claimMilestoneAlerts(transaction, orgId, {
      now,
      dueSoonThreshold: getDueSoonThreshold(now, bankHolidays),
      endpointCreatedAt: endpoint.createdAt,
    });
    const events = alerts.map(({uprn, externalRef, ...milestone}) => ({
      type: ALERT_EVENT_TYPES[milestone.state],
      data: {caseId: milestone.caseId, uprn, externalRef, milestone},
    }));
    await enqueueEvents(transaction, orgId, events, now);
  });
}

/**
 * Sends an organisation's due deliveries for one time slice, then rejoins the job queue, so that a
 * slow receiver does not delay other organisations or a shutdown.
 */
export async function deliverWebhooks(context: Context, {orgId}: WebhookJob): Promise<void> {
  const endpoint = await findEndpoint(context, orgId);
  if (!endpoint) {
    return;
  }
  const startTimeMs = Date.parse(context.getCurrentTime());
  for (;;) {
    const now = context.getCurrentTime();
    if (Date.parse(now) - startTimeMs >= DELIVERY_TIME_SLICE_MS) {
      return scheduleDelivery(context.database, orgId);
    }
    const leaseEndsAt = new Date(Date.parse(now) + LEASE_MS).toISOString();
    const delivery = await claimDueDelivery(context.database, orgId, now, leaseEndsAt);
    if (!delivery) {
      return;
    }
    await attemptDelivery(context, endpoint, delivery);
  }
}
