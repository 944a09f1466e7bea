import {LIMITS} from '@dewmark/domain';
import {defineRoute} from '../../http/defineRoute';
import {LEAD_ROLES} from '../auth/principal';
import {TABLE_CONTENT_TYPES} from '../exports/writeTable';
import {caseImporter} from './cases/caseImporter';
import type {Importer, PlanItem} from './importer';
import {propertyImporter} from './propertyImporter';
import {selectProgress} from './queries';
import {
  formatQuerySchema,
  importOptionsSchema,
  importPreviewSchema,
  importProgressSchema,
  importResultSchema,
} from './schemas';
import {previewImport, runImport, writeRejectedRows, writeTemplate} from './service';

const TABLE_TYPES = Object.values(TABLE_CONTENT_TYPES);

const UPLOAD_REQUEST = {
  query: importOptionsSchema,
  // The bytes decide the format: Windows labels CSV as application/vnd.ms-excel, and curl as a form.
  contentTypes: [...TABLE_TYPES, 'text/*', 'application/*'],
  maxBodyBytes: LIMITS.importBytes,
};

function defineImportRoutes<Field extends string, Item extends PlanItem>(
  importer: Importer<Field, Item>,
  {typeName, collection, summary}: {typeName: string; collection: string; summary: string},
) {
  const path = `/${collection}/imports`;
  return [
    defineRoute({
      operationId: `run${typeName}Import`,
      summary,
      method: 'post',
      path,
      roles: LEAD_ROLES,
      request: UPLOAD_REQUEST,
      response: {statuses: {200: 'What was imported and rejected'}, schema: importResultSchema},
      errors: ['import_refused', 'payload_too_large'],
      handle: request => runImport(importer, request),
    }),
    defineRoute({
      operationId: `preview${typeName}Import`,
      summary: `Show how a file of ${collection} would be imported, without saving anything`,
      method: 'post',
      path: `${path}/preview`,
      roles: LEAD_ROLES,
      request: UPLOAD_REQUEST,
      response: {statuses: {200: 'The columns and a dry run'}, schema: importPreviewSchema},
      errors: ['import_refused', 'payload_too_large'],
      handle: request => previewImport(importer, request),
    }),
    defineRoute({
      operationId: `downloadRejected${typeName}Rows`,
      summary: `Get the rows of a file of ${collection} that cannot be imported, with reasons`,
      method: 'post',
      path: `${path}/rejected-rows`,
      roles: LEAD_ROLES,
      request: {...UPLOAD_REQUEST, query: importOptionsSchema.extend(formatQuerySchema.shape)},
      response: {statuses: {200: 'The rejected rows'}, contentTypes: TABLE_TYPES},
      errors: ['import_refused', 'payload_too_large'],
      handle: request => writeRejectedRows(importer, request, request.query.format),
    }),
    defineRoute({
      operationId: `download${typeName}Template`,
      summary: `Get an empty file with the headers for importing ${collection}`,
      method: 'get',
      path: `${path}/template`,
      roles: LEAD_ROLES,
      request: {query: formatQuerySchema},
      response: {statuses: {200: 'The template'}, contentTypes: TABLE_TYPES},
      handle: ({query}) => writeTemplate(importer, query.format),
    }),
  ];
}

export const importRoutes = [
  ...defineImportRoutes(propertyImporter, {
    typeName: 'Property',
    collection: 'properties',
    summary: 'Add or update properties from a CSV or XLSX file, keyed on UPRN',
  }),
  ...defineImportRoutes(caseImporter, {
    typeName: 'Case',
    collection: 'cases',
    summary: 'Add open cases from a CSV or XLSX file, keyed on externalRef',
  }),
  defineRoute({
    operationId: 'getImportProgress',
    summary: 'Get the progress of the caller’s running import',
    method: 'get',
    path: '/imports/progress',
    roles: LEAD_ROLES,
    response: {statuses: {200: 'The progress'}, schema: importProgressSchema},
    handle: ({context, principal}) => selectProgress(context.database, principal),
  }),
];
