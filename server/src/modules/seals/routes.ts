import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {uprnParamsSchema} from '../../http/schemas';
import {ALL_ROLES} from '../auth/principal';
import {chainEntrySchema, chainVerificationSchema, signingKeySchema} from './schemas';
import {getChain} from './service';
import {verifyPropertyChain} from './verification';

export const sealRoutes = [
  defineRoute({
    operationId: 'listSigningKeys',
    summary: 'List the Ed25519 public keys that verify seals',
    method: 'get',
    path: '/signing-keys',
    roles: 'public',
    response: {
      statuses: {200: 'The current key, then any retired keys'},
      schema: z.object({keys: z.array(signingKeySchema)}),
    },
    handle: ({context}) => ({keys: context.signer.publicKeys}),
  }),
  defineRoute({
    operationId: 'getChain',
    summary: 'Get the chain of seals of a property',
    method: 'get',
    path: '/properties/{uprn}/chain',
    roles: ALL_ROLES,
    scope: 'surveys:read',
    request: {params: uprnParamsSchema},
    response: {
      statuses: {200: 'The entries, oldest first'},
      schema: z.object({entries: z.array(chainEntrySchema)}),
    },
    errors: ['not_found'],
    handle: async ({context, principal, params}) => ({
      entries: await getChain(context, principal, params.uprn),
    }),
  }),
  defineRoute({
    operationId: 'verifyChain',
    summary: 'Check the hashes, links, signatures, stored photos and signed copies of a chain',
    method: 'get',
    path: '/properties/{uprn}/verification',
    roles: ['lead', 'admin'],
    scope: 'surveys:read',
    request: {params: uprnParamsSchema},
    response: {statuses: {200: 'The result of the check'}, schema: chainVerificationSchema},
    errors: ['not_found'],
    handle: ({context, principal, params}) => verifyPropertyChain(context, principal, params.uprn),
  }),
];
