import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/schemas';
import {ALL_ROLES} from '../auth/principal';
import {caseSchema} from '../cases/schemas';
import {newCaseEventSchema} from './schemas';
import {recordEvent} from './service';

export const eventRoutes = [
  defineRoute({
    operationId: 'recordCaseEvent',
    summary: 'Record an event, which may start or complete milestones',
    method: 'post',
    path: '/cases/{id}/events',
    roles: ALL_ROLES,
    scope: 'cases:write',
    request: {params: idParamsSchema, body: newCaseEventSchema},
    response: {statuses: {201: 'The case after the event'}, schema: caseSchema},
    errors: ['not_found', 'event_in_future', 'event_before_report', 'event_out_of_order'],
    handle: ({context, principal, params, body}) =>
      recordEvent(context, principal, params.id, body),
  }),
];
