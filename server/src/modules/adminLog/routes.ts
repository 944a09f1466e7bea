import {defineRoute} from '../../http/defineRoute';
import {adminLogPageSchema, adminLogQuerySchema} from './schemas';
import {listLogEntries} from './service';

export const adminLogRoutes = [
  defineRoute({
    operationId: 'listAdminLogEntries',
    summary: 'List changes to users and settings, newest first',
    method: 'get',
    path: '/admin-log',
    roles: ['admin'],
    request: {query: adminLogQuerySchema},
    response: {statuses: {200: 'A page of entries'}, schema: adminLogPageSchema},
    handle: ({context, principal, query}) => listLogEntries(context, principal.orgId, query),
  }),
];
