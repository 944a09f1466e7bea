import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/schemas';
import {
  apiKeyListQuerySchema,
  apiKeyPageSchema,
  createdApiKeySchema,
  newApiKeySchema,
} from './schemas';
import {createApiKey, listApiKeys, revokeApiKey} from './service';

export const apiKeyRoutes = [
  defineRoute({
    operationId: 'listApiKeys',
    summary: 'List API keys, newest first',
    method: 'get',
    path: '/api-keys',
    roles: ['admin'],
    request: {query: apiKeyListQuerySchema},
    response: {statuses: {200: 'One page of keys'}, schema: apiKeyPageSchema},
    handle: ({context, principal, query}) => listApiKeys(context, principal.orgId, query),
  }),
  defineRoute({
    operationId: 'createApiKey',
    summary: 'Create an API key',
    method: 'post',
    path: '/api-keys',
    roles: ['admin'],
    request: {body: newApiKeySchema},
    response: {statuses: {201: 'The new key'}, schema: createdApiKeySchema},
    handle: ({context, principal, body}) => createApiKey(context, principal, body),
  }),
  defineRoute({
    operationId: 'revokeApiKey',
    summary: 'Revoke an API key, with immediate effect',
    method: 'delete',
    path: '/api-keys/{id}',
    roles: ['admin'],
    request: {params: idParamsSchema},
    response: {statuses: {204: 'The key is revoked'}},
    errors: ['not_found'],
    handle: ({context, principal, params}) => revokeApiKey(context, principal, params.id),
  }),
];
