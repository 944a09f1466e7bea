import {parse} from 'csv-parse/sync';
import {readSheet} from 'read-excel-file/node';
import {expect, test} from 'vitest';
import {createAssignedCase} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();
const {lead} = await createAssignedCase(server);
await lead.createCase({
  uprn: '7',
  address: 'Tŷ Łąka, 1 + 2 <A&B> "Road"',
  externalRef: '=1+1',
  tenantName: 'Amina Begum',
});

async function exportCsv(search: string) {
  const {bytes} = await lead.get('/overview/cases/export', {search});
  return parse<Record<string, string>>(bytes, {bom: true, columns: true});
}

test('exports only the matching cases, with their deadlines', async () => {
  expect(await exportCsv('alder')).toMatchObject([
    {
      UPRN: '999000000001',
      Reported: '2027-01-04 09:00',
      'Assigned to': 'Sam Patel',
      'Investigation due': '2027-01-18 23:59',
      'Investigation result': 'On track',
    },
  ]);
});

test('an address reads back unchanged', async () => {
  expect(await exportCsv('7')).toMatchObject([{Address: 'Tŷ Łąka, 1 + 2 <A&B> "Road"'}]);
});

test('a reference cannot become a formula', async () => {
  expect(await exportCsv('7')).toMatchObject([{Reference: "'=1+1"}]);
});

test('omits household details', async () => {
  const [row] = await exportCsv('7');

  expect(Object.values(row!)).not.toContain('Amina Begum');
});

test('XLSX stores a UPRN as text', async () => {
  const {bytes} = await lead.get('/overview/cases/export', {search: 'alder', format: 'xlsx'});

  const rows = await readSheet(bytes);

  expect(rows.map(row => row[1])).toEqual(['UPRN', '999000000001']);
});
