import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/schemas';
import {ALL_ROLES} from '../auth/principal';
import {letterQuerySchema, letterTypeSchema} from './schemas';
import {getEvidenceBundle, getLetter, getSurveyReport} from './service';

export const documentRoutes = [
  defineRoute({
    operationId: 'downloadSurveyReport',
    summary: 'Download the report of a sealed survey',
    method: 'get',
    path: '/surveys/{id}/report',
    roles: ALL_ROLES,
    scope: 'surveys:read',
    request: {params: idParamsSchema},
    response: {statuses: {200: 'The report'}, contentTypes: ['application/pdf']},
    errors: ['not_found', 'seal_broken'],
    handle: ({context, principal, params}) => getSurveyReport(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'downloadLetter',
    summary: 'Download a letter to the tenant. A summary that was issued keeps its issued text',
    method: 'get',
    path: '/cases/{id}/letters/{type}',
    roles: ALL_ROLES,
    scope: 'cases:read',
    request: {params: idParamsSchema.extend({type: letterTypeSchema}), query: letterQuerySchema},
    response: {statuses: {200: 'The letter'}, contentTypes: ['application/pdf']},
    errors: ['not_found', 'investigation_required'],
    handle: ({context, principal, params, query}) =>
      getLetter(context, principal, params.id, {...query, type: params.type}),
  }),
  defineRoute({
    operationId: 'downloadEvidenceBundle',
    summary: 'Download the documents, sealed surveys, photos, timeline and chain of a case',
    method: 'get',
    path: '/cases/{id}/evidence-bundle',
    roles: ALL_ROLES,
    scope: 'cases:read',
    request: {params: idParamsSchema},
    response: {statuses: {200: 'The bundle'}, contentTypes: ['application/zip']},
    errors: ['not_found'],
    handle: ({context, principal, params}) => getEvidenceBundle(context, principal, params.id),
  }),
];
