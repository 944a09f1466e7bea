import {LIMITS} from '@dewmark/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {ALL_ROLES} from '../auth/principal';
import {pullCases, pullProperties} from './pull';
import {pushItems} from './push';
import {
  identifyInvalidItem,
  propertyPullQuerySchema,
  propertyPullResultSchema,
  pullQuerySchema,
  pullResultSchema,
  pushRequestSchema,
  pushResultSchema,
} from './schemas';

export const syncRoutes = [
  defineRoute({
    operationId: 'pushItems',
    summary: 'Apply the outbox items of one case, in one transaction',
    method: 'post',
    path: '/sync/push',
    roles: ALL_ROLES,
    request: {
      // A compiled schema has no metadata, and OpenAPI needs its id.
      body: z.compile(pushRequestSchema).register(z.globalRegistry, {...pushRequestSchema.meta()}),
      maxBodyBytes: LIMITS.pushBytes,
      describeInvalidBody: identifyInvalidItem,
    },
    response: {statuses: {200: 'Every item was accepted'}, schema: pushResultSchema},
    errors: [
      'case_reassigned',
      'not_found',
      'chain_head_changed',
      'parent_superseded',
      'survey_already_sealed',
      'photos_missing',
      'payload_too_large',
      'survey_incomplete',
      'parent_not_found',
      'invalid_lost_seal',
      'uprn_locked',
      'external_ref_taken',
    ],
    handle: ({context, principal, body}) => pushItems(context, principal, body),
  }),
  defineRoute({
    operationId: 'pullCases',
    summary: 'Get the cases that changed after a cursor',
    method: 'get',
    path: '/sync/pull',
    roles: ALL_ROLES,
    request: {query: pullQuerySchema},
    response: {
      statuses: {200: 'One page of whole cases'},
      schema: pullResultSchema,
      isCompressed: true,
    },
    handle: ({context, principal, query}) => pullCases(context, principal, query),
  }),
  defineRoute({
    operationId: 'pullProperties',
    summary: 'Get the register entries that changed after a cursor',
    method: 'get',
    path: '/sync/properties',
    roles: ALL_ROLES,
    request: {query: propertyPullQuerySchema},
    response: {
      statuses: {200: 'One page of properties'},
      schema: propertyPullResultSchema,
      isCompressed: true,
    },
    handle: ({context, principal, query}) => pullProperties(context, principal.orgId, query.since),
  }),
];
