import {describe, expect, test} from 'vitest';
import {upsertProperties} from '../../src/modules/properties/queries';
import {NOW, startTestServer} from '../support/server';
import {createImportClient} from './importClient';

const server = await startTestServer();

const REPORTED_ROW = {
  Reference: 'DM-1',
  UPRN: '77089085',
  Address: '1 Mill Lane',
  'Date reported': '01/12/2026 14:00',
};
const INVESTIGATED_ROW = {
  ...REPORTED_ROW,
  'Investigation date': '15/12/2026',
  Outcome: 'Significant hazard',
};
const SUMMARISED_ROW = {...INVESTIGATED_ROW, 'Summary sent': '18/12/2026'};

async function importCase(row: Record<string, string>) {
  const client = await createImportClient(server, 'cases');
  expect(await client.importFile([row])).toEqual({importedCount: 1, rejectedRows: []});
  return {...client, importedCase: await client.getFirstCase()};
}

describe('a new reference', () => {
  test('creates an assigned case with the details of the row', async () => {
    const {importedCase, surveyor} = await importCase({
      ...REPORTED_ROW,
      Hazards: 'Damp & mould; Fire and explosions',
      Surveyor: 'sam patel',
      Description: 'Mould in the bedroom.\nWorse since October.',
      Tenant: 'Małgorzata Żak',
      Phone: '07700 900123',
      Vulnerabilities: 'Young child',
    });

    expect(importedCase).toMatchObject({
      externalRef: 'DM-1',
      uprn: '77089085',
      reportedAt: '2026-12-01T14:00:00.000Z',
      hazardTypes: ['damp', 'mould', 'fire'],
      assigneeId: surveyor.id,
      reportedProblem: 'Mould in the bedroom.\nWorse since October.',
      tenantName: 'Małgorzata Żak',
      tenantPhone: '07700 900123',
      vulnerabilities: ['youngChild'],
    });
  });

  test('restores the leading zero that a spreadsheet removed from a phone number', async () => {
    const {importedCase} = await importCase({...REPORTED_ROW, Phone: '7700900123'});

    expect(importedCase.tenantPhone).toBe('07700900123');
  });

  test('takes the address and pin from the register', async () => {
    const {orgId, importFile, getFirstCase} = await createImportClient(server, 'cases');
    const property = {uprn: '77089085', address: 'Weir Court', lat: 53.7, lng: -1.8};
    await upsertProperties(server.context.database, orgId, [property]);

    await importFile([{...REPORTED_ROW, Address: ''}]);

    expect(await getFirstCase()).toMatchObject(property);
  });

  test('shows an investigation and a summary done on their due dates as met', async () => {
    const {importedCase} = await importCase(SUMMARISED_ROW);

    expect(importedCase.milestones).toMatchObject([
      {kind: 'investigation', state: 'met'},
      {kind: 'summary', state: 'met'},
      {kind: 'safetyWork', state: 'overdue'},
    ]);
  });

  test('shows a summary as met when the safety work came before it', async () => {
    const {importedCase} = await importCase({...SUMMARISED_ROW, 'Safety work date': '16/12/2026'});

    expect(importedCase.milestones.map(({state}) => state)).toEqual(['met', 'met', 'met']);
  });

  test('shows an investigation done a day late as missed', async () => {
    const {importedCase} = await importCase({
      ...INVESTIGATED_ROW,
      'Investigation date': '16/12/2026',
    });

    expect(importedCase.milestones[0]).toMatchObject({kind: 'investigation', state: 'missed'});
  });

  test('dates a milestone on the day of the report from the time of the report', async () => {
    const {importedCase} = await importCase({
      ...INVESTIGATED_ROW,
      'Investigation date': '01/12/2026',
    });

    expect(importedCase.events).toMatchObject([{occurredAt: '2026-12-01T14:00:00.000Z'}]);
  });

  test('counts emergency action as the investigation when there was no other', async () => {
    const {importedCase} = await importCase({
      ...REPORTED_ROW,
      Emergency: 'Y',
      'Emergency action date': '02/12/2026 09:00',
    });

    expect(importedCase.milestones.slice(0, 2)).toMatchObject([
      {kind: 'emergency', state: 'met'},
      {kind: 'investigation', state: 'met'},
    ]);
  });

  test('audits where the details came from', async () => {
    const {importedCase} = await importCase(REPORTED_ROW);

    expect(importedCase.auditEvents.at(-1)).toMatchObject({
      actor: {displayName: 'Lee Carter'},
      detail: 'Details imported from row 2 of a spreadsheet.',
    });
  });
});

describe('a known reference', () => {
  test('changes nothing when the same file is imported again', async () => {
    const {importedCase, importFile, getFirstCase} = await importCase(SUMMARISED_ROW);

    const result = await importFile([SUMMARISED_ROW]);

    expect(result).toEqual({importedCount: 1, rejectedRows: []});
    expect(await getFirstCase()).toEqual(importedCase);
  });

  test('adds a milestone that was done since', async () => {
    const {importFile, getFirstCase} = await importCase(INVESTIGATED_ROW);

    await importFile([SUMMARISED_ROW]);

    expect((await getFirstCase()).events).toMatchObject([
      {type: 'investigationCompleted'},
      {type: 'summarySent'},
    ]);
  });

  test('keeps an edit that was made since', async () => {
    const {importedCase, lead, importFile, getFirstCase} = await importCase(REPORTED_ROW);
    await lead.patch(`/cases/${importedCase.id}`, {address: '1a Mill Lane'});

    await importFile([INVESTIGATED_ROW]);

    expect((await getFirstCase()).address).toBe('1a Mill Lane');
  });

  test('does not restore a voided milestone', async () => {
    const {importedCase, lead, importFile, getFirstCase} = await importCase(INVESTIGATED_ROW);
    await lead.post(`/cases/${importedCase.id}/events`, {
      type: 'eventVoided',
      eventId: importedCase.events[0]!.id,
      occurredAt: NOW,
      reason: 'The visit was cancelled',
    });

    await importFile([INVESTIGATED_ROW]);

    expect((await getFirstCase()).milestones).toMatchObject([
      {kind: 'investigation', doneAt: null},
    ]);
  });

  test('rejects a row that gives it another UPRN', async () => {
    const {importFile} = await importCase(REPORTED_ROW);

    const {rejectedRows} = await importFile([{...INVESTIGATED_ROW, UPRN: '2'}]);

    expect(rejectedRows[0]?.reason).toContain(
      'belongs to a case at another property, UPRN 77089085',
    );
  });
});
