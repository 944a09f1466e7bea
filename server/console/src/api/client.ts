import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import {ApiError} from './ApiError';
import type {components, operations, paths} from './schema';

export type Schemas = components['schemas'];

export type RequestBody<OperationId extends keyof operations> = operations[OperationId] extends {
  requestBody: {content: {'application/json': infer Body}};
}
  ? Body
  : never;

/** Describes a request that got no response, or a proxy's response in place of the server's. */
function createUnreachableError(): ApiError {
  return new ApiError({
    title: 'Dewmark could not be reached',
    status: 503,
    code: 'internal_error',
    detail: 'Dewmark could not be reached. Check your connection and try again.',
  });
}

/** Sends typed requests with the session cookie. Every failure rejects with an `ApiError`. */
export const httpClient = createFetchClient<paths>();

httpClient.use({
  async onResponse({response}) {
    if (response.ok) {
      return;
    }
    if (response.headers.get('Content-Type')?.startsWith('application/problem+json')) {
      throw new ApiError((await response.json()) as Schemas['Problem']);
    }
    throw createUnreachableError();
  },
  onError: createUnreachableError,
});

/** TanStack Query hooks for each route, such as `api.useQuery('get', '/cases')`. */
export const api = createQueryHooks(httpClient);
