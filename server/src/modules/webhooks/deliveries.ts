import type {Context} from '../../dependencies';
import {buildPage} from '../../http/cursor';
import {ApiError} from '../../http/errors';
import {attemptDelivery} from './attemptDelivery';
import {findEndpoint, requireEndpoint} from './endpoint';
import {buildDeliveryRow} from './enqueueEvents';
import {buildDeliveryInsert, findDelivery, selectDeliveryPage} from './queries';
import type {DeliveryListQuery, DeliveryPage, WebhookDelivery, WebhookEvent} from './schemas';
import type {DeliveryRow} from './tables';

function convertToDelivery(row: DeliveryRow): WebhookDelivery {
  const {body, status, attemptCount, lastAttemptAt, lastResult, nextAttemptAt} = row;
  const event = JSON.parse(body) as WebhookEvent;
  return {event, status, attemptCount, lastAttemptAt, lastResult, nextAttemptAt};
}

export async function listDeliveries(
  {database}: Context,
  orgId: string,
  query: DeliveryListQuery,
): Promise<DeliveryPage> {
  const rows = await selectDeliveryPage(database, orgId, {...query, limit: query.limit + 1});
  const {items, nextCursor} = buildPage(rows, query.limit, ({arrivalIndex}) => ({arrivalIndex}));
  return {items: items.map(convertToDelivery), nextCursor};
}

/** Sends a test event now. It is not retried. */
export async function sendTestEvent(context: Context, orgId: string): Promise<WebhookDelivery> {
  const endpoint = requireEndpoint(await findEndpoint(context, orgId));
  const now = context.getCurrentTime();
  const row = {
    ...buildDeliveryRow(orgId, {type: 'endpoint.test', data: {}}, now),
    nextAttemptAt: null,
    retryUntil: now,
  };
  const delivery = await buildDeliveryInsert(context.database, [row])
    .returningAll()
    .executeTakeFirstOrThrow();
  return convertToDelivery(await attemptDelivery(context, endpoint, delivery));
}

export async function redeliverEvent(
  context: Context,
  orgId: string,
  eventId: string,
): Promise<WebhookDelivery> {
  const delivery = await findDelivery(context.database, orgId, eventId);
  if (!delivery) {
    throw new ApiError('not_found', {detail: 'The event is not in the delivery history'});
  }
  const endpoint = requireEndpoint(await findEndpoint(context, orgId));
  return convertToDelivery(await attemptDelivery(context, endpoint, delivery));
}
