import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/schemas';
import {listDeliveries, redeliverEvent, sendTestEvent} from './deliveries';
import {findEndpoint, removeEndpoint, rotateSecret, setEndpointUrl} from './endpoint';
import {
  deliveryListQuerySchema,
  deliveryPageSchema,
  endpointUpdateSchema,
  webhookDeliverySchema,
  webhookSettingsSchema,
} from './schemas';

export const webhookRoutes = [
  defineRoute({
    operationId: 'getWebhookEndpoint',
    summary: 'Get the address that receives webhooks',
    method: 'get',
    path: '/webhook',
    roles: ['admin'],
    response: {statuses: {200: 'The address, or null'}, schema: webhookSettingsSchema},
    async handle({context, principal}) {
      const endpoint = await findEndpoint(context, principal.orgId);
      return {url: endpoint?.url ?? null};
    },
  }),
  defineRoute({
    operationId: 'setWebhookEndpoint',
    summary: 'Set the address that receives webhooks',
    method: 'put',
    path: '/webhook',
    roles: ['admin'],
    request: {body: endpointUpdateSchema},
    response: {
      statuses: {200: 'The signing secret of a new endpoint, or null if the secret is unchanged'},
      schema: z.object({secret: z.string().nullable()}),
    },
    handle: async ({context, principal, body}) => ({
      secret: await setEndpointUrl(context, principal, body.url),
    }),
  }),
  defineRoute({
    operationId: 'removeWebhookEndpoint',
    summary: 'Remove the endpoint, with its secret and deliveries',
    method: 'delete',
    path: '/webhook',
    roles: ['admin'],
    response: {statuses: {204: 'There is no endpoint'}},
    handle: ({context, principal}) => removeEndpoint(context, principal),
  }),
  defineRoute({
    operationId: 'rotateWebhookSecret',
    summary: 'Replace the signing secret',
    method: 'post',
    path: '/webhook/secret',
    roles: ['admin'],
    response: {statuses: {200: 'The new secret'}, schema: z.object({secret: z.string()})},
    errors: ['webhook_not_configured'],
    handle: async ({context, principal}) => ({secret: await rotateSecret(context, principal)}),
  }),
  defineRoute({
    operationId: 'sendWebhookTest',
    summary: 'Send a test event and wait for the result',
    method: 'post',
    path: '/webhook/test',
    roles: ['admin'],
    response: {statuses: {200: 'The delivery after its attempt'}, schema: webhookDeliverySchema},
    errors: ['webhook_not_configured'],
    handle: ({context, principal}) => sendTestEvent(context, principal.orgId),
  }),
  defineRoute({
    operationId: 'listWebhookDeliveries',
    summary: 'List the deliveries of the last 30 days, newest first',
    method: 'get',
    path: '/webhook/deliveries',
    roles: ['admin'],
    request: {query: deliveryListQuerySchema},
    response: {statuses: {200: 'One page of deliveries'}, schema: deliveryPageSchema},
    handle: ({context, principal, query}) => listDeliveries(context, principal.orgId, query),
  }),
  defineRoute({
    operationId: 'redeliverWebhookEvent',
    summary: 'Send an event again and wait for the result',
    method: 'post',
    path: '/webhook/deliveries/{id}/attempts',
    roles: ['admin'],
    request: {params: idParamsSchema},
    response: {statuses: {200: 'The delivery after the attempt'}, schema: webhookDeliverySchema},
    errors: ['not_found', 'webhook_not_configured'],
    handle: ({context, principal, params}) => redeliverEvent(context, principal.orgId, params.id),
  }),
];
