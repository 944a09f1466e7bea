import {callApi, getTransferTimeoutMs} from '../callApi';
import type {ApiClient, PullQuery, PullResult, PushRequest, PushResult} from '../types';

/** The size of a page is unknown until it arrives, so its timeout allows for a large one. */
const PAGE_TIMEOUT_MS = 90_000;

/** Resolves only if the server acknowledged every item. */
export function pushItems(api: ApiClient, body: PushRequest): Promise<PushResult> {
  const json = JSON.stringify(body);
  // openapi-fetch's body type mistakes a field that is always null for a read-only one.
  const options = {body: body as never, bodySerializer: () => json};
  return callApi(signal => api.POST('/sync/push', {...options, signal}), {
    timeoutMs: getTransferTimeoutMs(json.length),
    isValid: data => body.items.every(item => data?.acceptedItemIds?.includes(item.id)),
  });
}

export function pullCases(api: ApiClient, query: PullQuery): Promise<PullResult> {
  return callApi(signal => api.GET('/sync/pull', {params: {query}, signal}), {
    timeoutMs: PAGE_TIMEOUT_MS,
    isValid: data => Array.isArray(data?.cases),
  });
}

export function pullProperties(api: ApiClient, since: string | undefined) {
  return callApi(signal => api.GET('/sync/properties', {params: {query: {since}}, signal}), {
    timeoutMs: PAGE_TIMEOUT_MS,
    isValid: data => Array.isArray(data?.properties),
  });
}
