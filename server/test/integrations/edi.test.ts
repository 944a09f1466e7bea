import type {SurveyRecord} from '@dewmark/domain';
import {describe, expect, test} from 'vitest';
import {convertToUnoc} from '../../src/modules/edi/characterSet';
import {formatSegment, formatTextSegments} from '../../src/modules/edi/segments';
import {
  buildFinalisedCorrection,
  buildFinalisedSurvey,
  buildPhoto,
  buildRoom,
} from '../support/builders';
import type {Client} from '../support/client';
import {createAssignedCase} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();

/** Seals `survey` and returns the segments of its export. */
async function sealAndExport(client: Client, survey: SurveyRecord): Promise<string[]> {
  await client.sealSurvey(survey);
  const {bytes} = await client.get(`/surveys/${survey.id}/edi`);
  return bytes
    .toString('latin1')
    .split(/(?<!\?)'/)
    .slice(0, -1);
}

test.each([
  ['1.5 m², 20 °C, £5, Siân', '1.5 m², 20 °C, £5, Siân'],
  ['Tŷ Gŵyr', 'Ty Gwyr'],
  ['Łucja Wójcik-Żak', 'Lucja Wójcik-Zak'],
  ['Cafe\u0301', 'Café'],
  ['“It’s −3” – ≥ 80%…', `"It's -3" - >= 80%...`],
  ['CO₂ and λ', 'CO2 and lambda'],
  ['one\ntwo\tthree', 'one two three'],
  ['👨‍👩‍👧 👍🏽 🇬🇧', '? ? ?'],
  ['房屋\u0007', '???'],
])('converts %j to %j', (text, expected) => {
  expect(convertToUnoc(text)).toBe(expected);
});

test('releases each separator in a value', () => {
  expect(formatSegment('FTX', "' + : ? < & =")).toBe("FTX+?' ?+ ?: ?? < & ='");
});

test('splits long text into components of 512 characters, five to a segment', () => {
  const component = '??'.repeat(512);

  expect(formatTextSegments('AAI', '?'.repeat(2561))).toEqual([
    `FTX+AAI+++${Array(5).fill(component).join(':')}'`,
    "FTX+AAI+++??'",
  ]);
});

describe('an export', () => {
  test('names the organisation’s parties', async () => {
    const {admin, caseId} = await createAssignedCase(server);
    const body = {
      sender: {id: 'TESTHOMES', qualifier: 'ZZZ'},
      recipient: {id: '5012345678900', qualifier: '14'},
    };
    await admin.sendRequest('put', '/settings/edi', {body});

    const segments = await sealAndExport(admin, buildFinalisedSurvey(caseId));

    expect(segments[1]).toContain('UNB+UNOC:3+TESTHOMES:ZZZ+5012345678900:14+270112:1000+');
  });

  test('counts the segments from UNH to UNT', async () => {
    const {lead, caseId} = await createAssignedCase(server);

    const messageSegments = (await sealAndExport(lead, buildFinalisedSurvey(caseId))).slice(2, -1);

    expect(messageSegments[0]).toBe('UNH+1+QALITY:D:01B:UN');
    expect(messageSegments.at(-1)).toBe(`UNT+${messageSegments.length}+1`);
  });

  test('gives a reading its photo hash and coded measurements', async () => {
    const {lead, caseId} = await createAssignedCase(server);
    const photo = buildPhoto();

    const segments = await sealAndExport(lead, buildFinalisedSurvey(caseId, {photos: [photo]}));

    expect(segments.slice(segments.indexOf('CCI+16++READING')).slice(2, 6)).toEqual([
      `RFF+ZZZ:${photo.sha256}`,
      'MEA+TR+TC:::Air+CEL:20',
      'MEA+TR+RA:::Air+P1:60',
      'MEA+TR+TC:::Surface+CEL:12',
    ]);
  });

  test('is encoded in ISO 8859-1', async () => {
    const {lead, caseId} = await createAssignedCase(server);
    const survey = buildFinalisedSurvey(caseId, {rooms: [buildRoom('Llofft Siân')]});

    expect(await sealAndExport(lead, survey)).toContain('IMD+F++:::Llofft Siân');
  });

  test('of a correction replaces the earlier version', async () => {
    const {lead, caseId} = await createAssignedCase(server);
    const survey = buildFinalisedSurvey(caseId);
    const correction = buildFinalisedCorrection(survey);
    await lead.sealSurvey(survey);

    expect(await sealAndExport(lead, correction)).toEqual(
      expect.arrayContaining([
        `BGM+293+${correction.id.replaceAll('-', '')}:2+5`,
        'FTX+AES+++The area was measured again',
        `RFF+ACW:${survey.id.replaceAll('-', '')}`,
      ]),
    );
  });
});

test.each(['', 'A+B', 'A'.repeat(36)])('refuses the party id %j', async id => {
  const {admin} = await createAssignedCase(server);
  const body = {sender: {id, qualifier: 'ZZZ'}, recipient: {id: 'B', qualifier: 'ZZZ'}};

  const response = await admin.sendRequest('put', '/settings/edi', {body});

  expect(response.body.errors).toMatchObject([{field: 'sender.id'}]);
});
