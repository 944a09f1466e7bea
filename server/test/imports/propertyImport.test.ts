import {sql} from 'kysely';
import {describe, expect, onTestFinished, test} from 'vitest';
import type {PropertyPullResult} from '../../src/modules/sync/schemas';
import {startTestServer} from '../support/server';
import {createImportClient} from './importClient';

const server = await startTestServer();
const createClient = () => createImportClient(server, 'properties');

const REGISTER_CSV = 'UPRN,Address,Latitude,Longitude\n1,1 Mill Lane,53.7,-1.8';

describe('POST /properties/imports', () => {
  test('imports the good rows around a bad one', async () => {
    const {importFile, listProperties} = await createClient();

    const result = await importFile(`${REGISTER_CSV}\nX2,2 Mill Lane\n3,3 Mill Lane`);

    expect(result).toEqual({
      importedCount: 2,
      rejectedRows: [{rowNumber: 3, reason: 'UPRN is “X2”. A UPRN has digits only.'}],
    });
    expect(await listProperties()).toEqual([
      {uprn: '1', address: '1 Mill Lane', lat: 53.7, lng: -1.8},
      {uprn: '3', address: '3 Mill Lane', lat: null, lng: null},
    ]);
  });

  test('merges rows that repeat a UPRN', async () => {
    const {importFile, listProperties} = await createClient();

    await importFile(`${REGISTER_CSV}\n001,1a Mill Lane`);

    expect(await listProperties()).toEqual([
      {uprn: '1', address: '1a Mill Lane', lat: 53.7, lng: -1.8},
    ]);
  });

  test.each([
    ['the position', 'UPRN,Address\n1,1a Mill Lane', {address: '1a Mill Lane', lat: 53.7}],
    ['the address', 'UPRN,Latitude,Longitude\n1,54,-2', {address: '1 Mill Lane', lat: 54}],
  ])('keeps %s when an update omits it', async (_description, updateCsv, expectedProperty) => {
    const {importFile, listProperties} = await createClient();
    await importFile(REGISTER_CSV);

    await importFile(updateCsv);

    expect(await listProperties()).toMatchObject([expectedProperty]);
  });

  test('sends devices only the rows that changed', async () => {
    const {importFile, surveyor} = await createClient();
    await importFile(REGISTER_CSV);
    const {cursor} = (await surveyor.get<PropertyPullResult>('/sync/properties')).body;

    await importFile(`${REGISTER_CSV}\n2,2 Mill Lane`);

    const {body} = await surveyor.get<PropertyPullResult>('/sync/properties', {since: cursor});
    expect(body.properties).toMatchObject([{uprn: '2'}]);
  });

  test('saves every batch of a long file', async () => {
    const {importFile, lead} = await createClient();

    await importFile(
      Array.from({length: 4001}, (_, index) => ({UPRN: String(index + 1), Address: 'Tŷ Mawr'})),
    );

    expect((await lead.get('/properties', {search: 'Tŷ'})).body).toMatchObject({totalCount: 4001});
  });

  test.each([
    ['unknown headers', 'Key,Ward,Where\n77089085,North,1 Mill Lane'],
    ['no header row', '77089085,North,1 Mill Lane'],
  ])('follows `columns` for a file with %s', async (_description, csv) => {
    const {importFile, listProperties} = await createClient();

    await importFile(csv, {columns: 'uprn,,address'});

    expect(await listProperties()).toMatchObject([{uprn: '77089085', address: '1 Mill Lane'}]);
  });

  test.each(['uprn,address', 'uprn,address,lat,height'])('refuses columns=%s', async columns => {
    const {postFile} = await createClient();

    const {body} = await postFile('', REGISTER_CSV, {columns});

    expect(body).toMatchObject({code: 'validation_failed', errors: [{field: 'columns'}]});
  });
});

describe('POST /properties/imports/preview', () => {
  test('saves nothing', async () => {
    const {previewFile, listProperties} = await createClient();

    await previewFile(REGISTER_CSV);

    expect(await listProperties()).toEqual([]);
  });

  test('counts what the import would do', async () => {
    const {importFile, previewFile} = await createClient();
    await importFile(`${REGISTER_CSV}\n2,2 Mill Lane`);

    const {dryRun} = await previewFile(
      `${REGISTER_CSV}\n2,2a Mill Lane\n3,Weir Court\n3,Weir Court\nX`,
    );

    expect(dryRun).toMatchObject({
      newCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      repeatedCount: 1,
      rejectedCount: 1,
    });
  });

  test('returns the columns of a file that it cannot map', async () => {
    const {previewFile} = await createClient();

    expect(await previewFile('Key,Address\n1,1 Mill Lane')).toMatchObject({
      columns: [
        {header: 'Key', field: null, sampleValues: ['1']},
        {header: 'Address', field: 'address', sampleValues: ['1 Mill Lane']},
      ],
      dryRun: null,
    });
  });
});

test('the rejected rows come with their reasons and original cells', async () => {
  const {postFile} = await createClient();

  const {bytes} = await postFile('/rejected-rows', 'UPRN,Address\n1,Weir Court\nX2,=1+1', {
    format: 'csv',
  });

  expect(bytes.toString().trim().split('\r\n')).toEqual([
    'Original row,Why it was rejected,UPRN,Address,Extra cells',
    "3,UPRN is “X2”. A UPRN has digits only.,X2,'=1+1,",
  ]);
});

test.each(['properties', 'cases'] as const)(
  'every column of the %s template is recognised',
  async collection => {
    const {lead, previewFile} = await createImportClient(server, collection);
    const template = await lead.get(`/${collection}/imports/template`, {format: 'csv'});

    const {columns, mappingProblem} = await previewFile(`${template.bytes.toString()}1`);

    expect(mappingProblem).toBeNull();
    expect(columns.filter(column => column.field === null)).toEqual([]);
  },
);

test('GET /imports/progress reports an import that is saving', async () => {
  const {orgId, lead, importFile} = await createClient();
  const getProgress = async () => (await lead.get('/imports/progress')).body;
  const blocker = await server.context.database.startTransaction().execute();
  await sql`SELECT FROM property_counters WHERE org_id = ${orgId} FOR UPDATE`.execute(blocker);

  const result = importFile(REGISTER_CSV);
  onTestFinished(async () => {
    await blocker.rollback().execute();
    await result;
  });

  await expect.poll(getProgress, {timeout: 30_000}).toEqual({savedCount: 0, totalCount: 1});
});
