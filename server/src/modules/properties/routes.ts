import {defineRoute} from '../../http/defineRoute';
import {uprnParamsSchema} from '../../http/schemas';
import {ALL_ROLES} from '../auth/principal';
import {propertySchema} from './schemas';
import {getProperty} from './service';

export const propertyRoutes = [
  defineRoute({
    operationId: 'getProperty',
    summary: 'Get a property from the register',
    method: 'get',
    path: '/properties/{uprn}',
    roles: ALL_ROLES,
    request: {params: uprnParamsSchema},
    response: {statuses: {200: 'The property'}, schema: propertySchema},
    errors: ['not_found'],
    handle: ({context, principal, params}) => getProperty(context, principal.orgId, params.uprn),
  }),
];
