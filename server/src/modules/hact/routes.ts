import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/schemas';
import {LEAD_ROLES} from '../auth/principal';
import {caseSchema} from '../cases/schemas';
import {createCase, getCase} from '../cases/service';
import {loadVerifiedSeal} from '../documents/service';
import {buildAssetList} from './buildAssetList';
import {buildRaiseRepairs} from './buildRaiseRepairs';
import {convertToNewCase} from './convertToNewCase';
import {selectHactCodes} from './queries';
import {
  assetListSchema,
  hactCodesSchema,
  raiseRepairQuerySchema,
  raiseRepairSchema,
} from './schemas';
import {updateHactCodes} from './settings';

export const hactRoutes = [
  defineRoute({
    operationId: 'receiveRaiseRepair',
    summary: 'Create a case from a RaiseRepair message, idempotently on its reference',
    method: 'post',
    path: '/hact/raise-repair',
    roles: LEAD_ROLES,
    scope: 'cases:write',
    request: {query: raiseRepairQuerySchema, body: raiseRepairSchema},
    response: {
      statuses: {200: 'The existing case with this reference, unchanged', 201: 'The new case'},
      schema: caseSchema,
    },
    async handle({context, principal, query, body, response}) {
      const newCase = await convertToNewCase(context, principal.orgId, body, query);
      const {caseCopy, isNew} = await createCase(context, principal, newCase);
      response.status(isNew ? 201 : 200);
      return caseCopy;
    },
  }),
  defineRoute({
    operationId: 'exportRaiseRepairs',
    summary: 'Export a RaiseRepair message for each outstanding work item of a case',
    method: 'get',
    path: '/cases/{id}/hact',
    roles: LEAD_ROLES,
    scope: 'cases:read',
    request: {params: idParamsSchema},
    response: {statuses: {200: 'The messages'}, schema: z.array(raiseRepairSchema)},
    errors: ['not_found'],
    async handle({context, principal, params}) {
      const caseCopy = await getCase(context, principal, params.id);
      return buildRaiseRepairs(caseCopy, await selectHactCodes(context.database, principal.orgId));
    },
  }),
  defineRoute({
    operationId: 'exportAssetList',
    summary: 'Export a sealed survey as an AssetList message',
    method: 'get',
    path: '/surveys/{id}/hact',
    roles: LEAD_ROLES,
    scope: 'surveys:read',
    request: {params: idParamsSchema},
    response: {statuses: {200: 'The message'}, schema: assetListSchema},
    errors: ['not_found', 'seal_broken'],
    async handle({context, principal, params}) {
      const {seal, visitedAt} = await loadVerifiedSeal(context, principal, params.id);
      return buildAssetList(seal, visitedAt);
    },
  }),
  defineRoute({
    operationId: 'getHactCodes',
    summary: 'Get the priority and work class codes',
    method: 'get',
    path: '/settings/hact',
    roles: ['admin'],
    response: {statuses: {200: 'The codes'}, schema: hactCodesSchema},
    handle: ({context, principal}) => selectHactCodes(context.database, principal.orgId),
  }),
  defineRoute({
    operationId: 'updateHactCodes',
    summary: 'Set the priority and work class codes',
    method: 'put',
    path: '/settings/hact',
    roles: ['admin'],
    request: {body: hactCodesSchema},
    response: {statuses: {204: 'The codes are saved'}},
    handle: ({context, principal, body}) => updateHactCodes(context, principal, body),
  }),
];
