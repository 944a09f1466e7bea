import {runCleanUpTasks} from './support/resources';
import {createProductionTestBed, type ProductionTestBed} from './support/testBed';

const ASSET_PATH_PATTERN = /(?<=")\/[^"]+\.(?:js|css)(?=")/g;

let testBed: ProductionTestBed;
let surveyId: string;

beforeAll(async () => {
  testBed = await createProductionTestBed();
  const device = await testBed.addSignedInDevice(testBed.organisation.surveyor);
  surveyId = await device.createSealedSurvey(await device.createCase(), {photoCount: 1});
});

afterAll(runCleanUpTasks);

function fetchAsLead(path: string, init?: RequestInit): Promise<Response> {
  const headers = {Authorization: `Bearer ${testBed.organisation.lead.accessToken}`};
  return fetch(testBed.baseUrl + path, {...init, headers});
}

async function fetchContentType(path: string): Promise<string | null> {
  return (await fetchAsLead(path, {method: 'HEAD'})).headers.get('Content-Type');
}

test.each(['/console', '/docs'])('serves %s with its scripts and styles', async path => {
  const html = await (await fetchAsLead(path)).text();
  const assetPaths = Array.from(html.matchAll(ASSET_PATH_PATTERN), match => match[0]);

  const contentTypes = await Promise.all(assetPaths.map(fetchContentType));

  expect(new Set(contentTypes)).toEqual(
    new Set(['text/javascript; charset=utf-8', 'text/css; charset=utf-8']),
  );
});

test('serves the OpenAPI document', async () => {
  const response = await fetchAsLead('/openapi.json');

  expect(await response.json()).toHaveProperty(['paths', '/sync/push']);
});

test('renders a report as a PDF with the bundled font', async () => {
  const response = await fetchAsLead(`/surveys/${surveyId}/report`);

  expect(await response.text()).toMatch(/^%PDF-.+Inter-Regular/s);
});

test('imports an XLSX file in the bundled worker', async () => {
  const workbook = await (await fetchAsLead('/overview/cases/export?format=xlsx')).blob();

  const response = await fetchAsLead('/properties/imports', {method: 'POST', body: workbook});

  expect(await response.json()).toMatchObject({importedCount: 1, rejectedRows: []});
});
