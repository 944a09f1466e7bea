import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/schemas';
import {ALL_ROLES} from '../auth/principal';
import {
  caseListQuerySchema,
  casePageSchema,
  caseSchema,
  caseUpdateSchema,
  newCaseSchema,
} from './schemas';
import {createCase, getCase, listCases, updateCase} from './service';

export const caseRoutes = [
  defineRoute({
    operationId: 'createCase',
    summary: 'Create a case, idempotently on externalRef',
    method: 'post',
    path: '/cases',
    roles: ALL_ROLES,
    scope: 'cases:write',
    request: {body: newCaseSchema},
    response: {
      statuses: {200: 'The existing case with this externalRef, unchanged', 201: 'The new case'},
      schema: caseSchema,
    },
    errors: ['external_ref_taken'],
    async handle({context, principal, body, response}) {
      const {caseCopy, isNew} = await createCase(context, principal, body);
      response.status(isNew ? 201 : 200);
      return caseCopy;
    },
  }),
  defineRoute({
    operationId: 'listCases',
    summary: 'List cases, most recently reported first',
    method: 'get',
    path: '/cases',
    roles: ALL_ROLES,
    scope: 'cases:read',
    request: {query: caseListQuerySchema},
    response: {statuses: {200: 'One page of cases'}, schema: casePageSchema},
    handle: ({context, principal, query}) => listCases(context, principal, query),
  }),
  defineRoute({
    operationId: 'getCase',
    summary: 'Get a case with its milestones, events, surveys, audit trail and chain',
    method: 'get',
    path: '/cases/{id}',
    roles: ALL_ROLES,
    scope: 'cases:read',
    request: {params: idParamsSchema},
    response: {statuses: {200: 'The case'}, schema: caseSchema},
    errors: ['not_found'],
    handle: ({context, principal, params}) => getCase(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'updateCase',
    summary: 'Edit or assign a case',
    method: 'patch',
    path: '/cases/{id}',
    roles: ALL_ROLES,
    scope: 'cases:write',
    request: {params: idParamsSchema, body: caseUpdateSchema},
    response: {statuses: {200: 'The updated case'}, schema: caseSchema},
    errors: ['not_found', 'uprn_locked', 'external_ref_taken'],
    handle: ({context, principal, params, body}) => updateCase(context, principal, params.id, body),
  }),
];
