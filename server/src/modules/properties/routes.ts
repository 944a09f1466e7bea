import {defineRoute} from '../../http/defineRoute';
import {uprnParamsSchema} from '../../http/schemas';
import {ALL_ROLES, LEAD_ROLES} from '../auth/principal';
import {propertyListQuerySchema, propertyPageSchema, propertySchema} from './schemas';
import {getProperty, listProperties} from './service';

export const propertyRoutes = [
  defineRoute({
    operationId: 'listProperties',
    summary: 'Search the property register',
    method: 'get',
    path: '/properties',
    roles: LEAD_ROLES,
    scope: 'properties:read',
    request: {query: propertyListQuerySchema},
    response: {statuses: {200: 'One page of properties, by UPRN'}, schema: propertyPageSchema},
    handle: ({context, principal, query}) => listProperties(context, principal.orgId, query),
  }),
  defineRoute({
    operationId: 'getProperty',
    summary: 'Get a property from the register',
    method: 'get',
    path: '/properties/{uprn}',
    roles: ALL_ROLES,
    scope: 'properties:read',
    request: {params: uprnParamsSchema},
    response: {statuses: {200: 'The property'}, schema: propertySchema},
    errors: ['not_found'],
    handle: ({context, principal, params}) => getProperty(context, principal.orgId, params.uprn),
  }),
];
