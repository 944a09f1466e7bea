import {getEarlierInstant, HOUR_MS, isAfter, MINUTE_MS} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import {OutboundPolicyError} from '../../http/outbound';
import {type Endpoint, listActiveSecrets} from './endpoint';
import {recordAttempt} from './queries';
import {buildSignatureHeaders} from './signatures';
import type {DeliveryRow} from './tables';

const INITIAL_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 4 * HOUR_MS;

/** Returns null once the retry period has ended. `attemptCount` excludes the attempt that failed. */
export function getRetryTime(
  {attemptCount, retryUntil}: Pick<DeliveryRow, 'attemptCount' | 'retryUntil'>,
  now: string,
): string | null {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  const retryAt = new Date(Date.parse(now) + delayMs).toISOString();
  return isAfter(retryUntil, now) ? getEarlierInstant(retryAt, retryUntil) : null;
}

function describeStatus(status: number): string {
  const isRedirect = status >= 300 && status < 400;
  return isRedirect ? `HTTP ${status}. Redirects are not followed` : `HTTP ${status}`;
}

async function postEvent(
  {outbound}: Context,
  endpoint: Endpoint,
  delivery: DeliveryRow,
  now: string,
) {
  const headers = {
    'Content-Type': 'application/json',
    'User-Agent': 'Dewmark-Webhooks',
    ...buildSignatureHeaders(delivery, listActiveSecrets(endpoint, now), now),
  };
  try {
    const response = await outbound.fetch(endpoint.url, {
      method: 'POST',
      headers,
      body: delivery.body,
    });
    return {isDelivered: response.ok, result: describeStatus(response.status)};
  } catch (error) {
    // One message for every network failure, so that it reveals nothing about the server's network.
    const result = error instanceof OutboundPolicyError ? error.message : 'No response';
    return {isDelivered: false, result};
  }
}

/** Sends the event once, and returns the delivery with the result that was recorded. */
export async function attemptDelivery(
  context: Context,
  endpoint: Endpoint,
  delivery: DeliveryRow,
): Promise<DeliveryRow> {
  const now = context.getCurrentTime();
  const {isDelivered, result} = await postEvent(context, endpoint, delivery, now);
  const nextAttemptAt = isDelivered ? null : getRetryTime(delivery, now);
  const failureStatus = nextAttemptAt === null ? 'failed' : 'pending';
  const attemptedDelivery: DeliveryRow = {
    ...delivery,
    status: isDelivered ? 'delivered' : failureStatus,
    attemptCount: delivery.attemptCount + 1,
    lastAttemptAt: now,
    lastResult: result,
    nextAttemptAt,
  };
  await recordAttempt(context.database, attemptedDelivery);
  return attemptedDelivery;
}
