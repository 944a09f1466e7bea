import {defineRoute} from '../../http/defineRoute';
import {TABLE_CONTENT_TYPES} from '../exports/writeTable';
import {exportCases} from './caseExport';
import {
  assignmentSchema,
  caseExportSchema,
  caseRowPageSchema,
  caseSearchSchema,
  outstandingWorkPageSchema,
  overviewSchema,
  pageQuerySchema,
} from './schemas';
import {assignCases, listOutstandingWork, searchCases} from './service';
import {getOverview} from './statistics';

export const overviewRoutes = [
  defineRoute({
    operationId: 'getOverview',
    summary: 'Count open cases and milestone results, and give the nightly chain check’s result',
    method: 'get',
    path: '/overview',
    roles: ['lead', 'admin'],
    response: {statuses: {200: 'The overview'}, schema: overviewSchema},
    handle: ({context, principal}) => getOverview(context, principal),
  }),
  defineRoute({
    operationId: 'searchCases',
    summary: 'Search, filter and sort the organisation’s cases',
    method: 'get',
    path: '/overview/cases',
    roles: ['lead', 'admin'],
    request: {query: caseSearchSchema},
    response: {statuses: {200: 'One page of cases'}, schema: caseRowPageSchema},
    handle: ({context, principal, query}) => searchCases(context, principal, query),
  }),
  defineRoute({
    operationId: 'exportCases',
    summary: 'Export every case that matches a search, as CSV or XLSX',
    method: 'get',
    path: '/overview/cases/export',
    roles: ['lead', 'admin'],
    request: {query: caseExportSchema},
    response: {
      statuses: {200: 'One row for each case'},
      contentTypes: Object.values(TABLE_CONTENT_TYPES),
    },
    handle: ({context, principal, query}) => exportCases(context, principal, query),
  }),
  defineRoute({
    operationId: 'listOutstandingWork',
    summary: 'List the unfinished work items of open cases, by each case’s earliest target date',
    method: 'get',
    path: '/overview/works',
    roles: ['lead', 'admin'],
    request: {query: pageQuerySchema},
    response: {
      statuses: {200: 'The work items of up to `limit` cases'},
      schema: outstandingWorkPageSchema,
    },
    handle: ({context, principal, query}) => listOutstandingWork(context, principal, query),
  }),
  defineRoute({
    operationId: 'assignCases',
    summary: 'Assign or unassign several cases',
    method: 'post',
    path: '/case-assignments',
    roles: ['lead', 'admin'],
    request: {body: assignmentSchema},
    response: {statuses: {204: 'Every case has the assignee'}},
    errors: ['not_found'],
    handle: ({context, principal, body}) => assignCases(context, principal, body),
  }),
];
