import {stringify} from 'csv-stringify/sync';
import type {CasePage} from '../../src/modules/cases/schemas';
import type {ImportPreview, ImportResult} from '../../src/modules/imports/schemas';
import type {PropertyPage} from '../../src/modules/properties/schemas';
import {requireSuccess} from '../support/client';
import {createTestOrganisation} from '../support/organisation';
import type {TestServer} from '../support/server';

/** Bytes, CSV text, or rows keyed by header. */
type FileContent = Buffer | string | Record<string, string>[];
type Query = Record<string, string>;

function buildFile(content: FileContent): Buffer {
  return Buffer.from(Array.isArray(content) ? stringify(content, {header: true}) : content);
}

/** Creates an organisation, and functions that import into it as its lead. */
export async function createImportClient(server: TestServer, collection: 'properties' | 'cases') {
  const organisation = await createTestOrganisation(server);
  const {lead} = organisation;

  function postFile<Body>(subpath: string, content: FileContent, query?: Query) {
    return lead.sendRequest<Body>('post', `/${collection}/imports${subpath}`, {
      body: buildFile(content),
      headers: {'Content-Type': 'application/octet-stream'},
      query,
    });
  }

  return {
    ...organisation,
    postFile,
    importFile: async (content: FileContent, query?: Query) =>
      requireSuccess(await postFile<ImportResult>('', content, query)),
    previewFile: async (content: FileContent, query?: Query) =>
      requireSuccess(await postFile<ImportPreview>('/preview', content, query)),

    listProperties: async () => {
      const {items} = requireSuccess(await lead.get<PropertyPage>('/properties', {limit: '500'}));
      return items.map(({openCaseCount, ...property}) => property);
    },

    getFirstCase: async () => {
      const {items} = requireSuccess(await lead.get<CasePage>('/cases'));
      return lead.getCase(items[0]!.id);
    },
  };
}
