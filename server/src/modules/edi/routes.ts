import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/schemas';
import {LEAD_ROLES} from '../auth/principal';
import {selectEdiParties} from './queries';
import {ediPartiesSchema} from './schemas';
import {EDIFACT_CONTENT_TYPE, exportSurveyEdi, updateEdiParties} from './service';

export const ediRoutes = [
  defineRoute({
    operationId: 'exportSurveyEdi',
    summary: 'Export a sealed survey as a UN/EDIFACT D.01B QALITY message',
    method: 'get',
    path: '/surveys/{id}/edi',
    roles: LEAD_ROLES,
    scope: 'surveys:read',
    request: {params: idParamsSchema},
    response: {
      statuses: {200: 'The interchange, in ISO 8859-1'},
      contentTypes: [EDIFACT_CONTENT_TYPE],
    },
    errors: ['not_found', 'seal_broken'],
    handle: ({context, principal, params}) => exportSurveyEdi(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'getEdiParties',
    summary: 'Get the sender and recipient of interchanges',
    method: 'get',
    path: '/settings/edi',
    roles: ['admin'],
    response: {statuses: {200: 'The parties'}, schema: ediPartiesSchema},
    handle: ({context, principal}) => selectEdiParties(context.database, principal.orgId),
  }),
  defineRoute({
    operationId: 'updateEdiParties',
    summary: 'Set the sender and recipient of interchanges',
    method: 'put',
    path: '/settings/edi',
    roles: ['admin'],
    request: {body: ediPartiesSchema},
    response: {statuses: {204: 'The parties are saved'}},
    handle: ({context, principal, body}) => updateEdiParties(context, principal, body),
  }),
];
