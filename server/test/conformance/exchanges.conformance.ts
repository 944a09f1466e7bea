import {describe, expect, test} from 'vitest';
import accounts from '../../../dev/accounts.json';
import {seedDatabase} from '../../dev/seed/seedDatabase';
import type {AuthResult} from '../../src/modules/auth/schemas';
import type {CaseFeedPage, SurveyFeedPage} from '../../src/modules/feeds/schemas';
import {buildFinalisedSurvey, buildPhoto, buildRoom} from '../support/builders';
import {createClient, requireSuccess} from '../support/client';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';
import {createHactValidator, parseInterchange, readReferenceJson} from './exchangeValidators';
import {readReferenceFile} from './referenceFiles';

const server = await startTestServer();
await seedDatabase(server.context);
const credentials = {
  ...accounts.users.find(({role}) => role === 'lead'),
  orgCode: accounts.orgCode,
};
const session = await createClient(server).post<AuthResult>('/auth/login', credentials);
const client = createClient(server, () => session.body.accessToken);
const cases = (await client.get<CaseFeedPage>('/feeds/cases')).body.items;
const surveys = (await client.get<SurveyFeedPage>('/feeds/surveys')).body.items;

describe('HACT', async () => {
  const findRepairErrors = await createHactValidator('RaiseRepair');
  const findAssetListErrors = await createHactValidator('AssetList');

  test('the schema refuses an invalid message', () => {
    expect(findRepairErrors({DescriptionOfWork: 'Treat the mould'})).toHaveLength(2);
  });

  test('every outstanding seed work item is a valid RaiseRepair', async () => {
    const responses = await Promise.all(
      cases.map(({id}) => client.get<unknown[]>(`/cases/${id}/hact`)),
    );

    const messages = responses.flatMap(requireSuccess);
    expect(messages).not.toEqual([]);
    expect(messages.flatMap(findRepairErrors)).toEqual([]);
  });

  test.each(surveys)('seed survey %# is a valid AssetList', async ({surveyId}) => {
    const message = requireSuccess(await client.get(`/surveys/${surveyId}/hact`));

    expect(findAssetListErrors(message)).toEqual([]);
  });

  test('the sample RaiseRepair creates a case', async () => {
    const {lead} = await createTestOrganisation(server);
    const message = await readReferenceJson('hact/raise_repair_valid.json');

    expect(await lead.post('/hact/raise-repair', message)).toMatchObject({
      status: 201,
      body: {uprn: '999999999001', address: '1 Example Street'},
    });
  });
});

describe.each(surveys)('the EDI export of seed survey %#', ({surveyId}) => {
  async function parseExport() {
    return parseInterchange((await client.get(`/surveys/${surveyId}/edi`)).bytes);
  }

  test('is valid, with trailers that match its contents', async () => {
    const segments = await parseExport();

    expect(segments.slice(-2)).toEqual([
      {tag: 'UNT', elements: [[String(segments.length - 2)], segments[1]?.elements[0]]},
      {tag: 'UNZ', elements: [['1'], segments[0]?.elements[4]]},
    ]);
  });

  test.each([
    ['BGM', '1001', 0, 0],
    ['BGM', '1225', 2, 0],
    ['DTM', '2005', 0, 0],
    ['DTM', '2379', 0, 2],
    ['FTX', '4451', 0, 0],
    ['RFF', '1153', 0, 0],
    ['NAD', '3035', 0, 0],
    ['LOC', '3227', 0, 0],
    ['LOC', '3055', 1, 2],
    ['IMD', '7077', 0, 0],
    ['CCI', '7059', 0, 0],
    ['MEA', '6311', 0, 0],
    ['MEA', '6313', 1, 0],
  ])('uses directory codes in %s %s', async (tag, elementId, elementIndex, componentIndex) => {
    const codeLists = await readReferenceJson<Record<string, object>>('edi/d01b_qualifiers.json');

    const codes = (await parseExport())
      .filter(segment => segment.tag === tag)
      .map(({elements}) => elements[elementIndex]?.[componentIndex]);

    expect(Object.keys(codeLists[elementId]!)).toEqual(expect.arrayContaining(codes));
  });
});

describe('EDI', () => {
  async function exportSurvey(fields: Parameters<typeof buildFinalisedSurvey>[1]) {
    const {lead} = await createTestOrganisation(server);
    const {id} = await lead.createCase({address: 'Tŷ…'.repeat(100), externalRef: 'λ'.repeat(120)});
    const {surveyId} = await lead.sealSurvey(buildFinalisedSurvey(id, fields));
    return parseInterchange((await lead.get(`/surveys/${surveyId}/edi`)).bytes);
  }

  test.each([
    ['an element that is too long', 'LIN+1', 'LIN+1234567'],
    ['a segment out of order', 'LIN+1', 'BGM+293'],
  ])('the parser refuses %s', async (_description, validText, invalidText) => {
    const sample = (await readReferenceFile('edi/qality_valid.edi')).toString('latin1');

    await expect(
      parseInterchange(Buffer.from(sample.replace(validText, invalidText), 'latin1')),
    ).rejects.toThrow();
  });

  test('a note of 4,000 characters with every separator reads back unchanged', async () => {
    const note = "' + : ? < & = âó".repeat(250);

    const segments = await exportSurvey({rooms: [buildRoom('Bedroom', note)]});

    const texts = segments.filter(({tag}) => tag === 'FTX').flatMap(({elements}) => elements[3]);
    expect(texts.join('')).toContain(note);
  });

  test('a room with 250 readings and an observation with 250 photos loses no reference', async () => {
    const photos = Array.from({length: 250}, () => buildPhoto());
    const room = buildRoom();
    room.observations[0]!.photoIds = photos.map(({id}) => id);

    const segments = await exportSurvey({rooms: [room], photos});

    const references = segments.filter(
      ({tag, elements}) => tag === 'RFF' && elements[0]?.[0] === 'ZZZ',
    );
    expect(references).toHaveLength(500);
  });
});
