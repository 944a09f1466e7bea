import {expect, test} from 'vitest';
import {POINTS_PER_MM} from '../../../src/modules/documents/pdf/theme';
import {createDocumentCase, INVESTIGATION} from '../../documents/fixtures';
import {startTestServer} from '../../support/server';
import {collapseWhitespace, extractText, locateWord} from './poppler';
import {SPACED_TEXTS, UNSPACED_TEXT} from './sampleTexts';

const server = await startTestServer();

const ISSUED_LETTER = [
  'Former Name Homes\nMonday 11 January 2027\nOur reference: HMS-1',
  'Amina Begum\n14 Alder Road',
  'Summary of our investigation at your home',
  'Dear Amina Begum,',
  'What we found\n- 5 °C in the loft',
  'The fan has failed.',
  'Yours sincerely,\nFormer Name Homes',
].join('\n\n');

async function downloadSummary(events: object[], isLargePrint = 'false'): Promise<Buffer> {
  const {lead, recordEvent, lettersPath} = await createDocumentCase(server);
  for (const event of events) {
    await recordEvent(event);
  }
  return (await lead.get(`${lettersPath}/summary`, {isLargePrint})).bytes;
}

test.each([
  ['the app', ISSUED_LETTER],
  ['another system', 'Ms Begum,\r\nWe found mould.\r\n\r\n1. We will treat it.'],
])('prints exactly the summary that %s issued', async (_issuer, issuedText) => {
  const pdf = await downloadSummary([
    INVESTIGATION,
    {type: 'summarySent', method: 'handedOver', issuedText},
  ]);

  expect(extractText(pdf)).toBe(collapseWhitespace(issuedText));
});

test.each(SPACED_TEXTS)('reads back %s unchanged', async (_description, findings) => {
  expect(extractText(await downloadSummary([{...INVESTIGATION, findings}]))).toContain(findings);
});

test('reads back 4,000 characters with no spaces from large print', async () => {
  const pdf = await downloadSummary([{...INVESTIGATION, findings: UNSPACED_TEXT}], 'true');

  expect(extractText(pdf).replaceAll(' ', '')).toContain(UNSPACED_TEXT);
});

test('prints a square for an emoji', async () => {
  const pdf = await downloadSummary([{...INVESTIGATION, findings: 'Leak 💧 fixed'}]);

  expect(extractText(pdf)).toContain('Leak □ fixed');
});

test.each(['false', 'true'])(
  'puts the address in the window of a DL envelope when isLargePrint is %s',
  async isLargePrint => {
    const pdf = await downloadSummary([INVESTIGATION], isLargePrint);

    expect(locateWord(pdf, '14').left / POINTS_PER_MM).toBeCloseTo(24);
    expect(locateWord(pdf, '14').top / POINTS_PER_MM).toBeGreaterThan(46);
    expect(locateWord(pdf, '2QT').bottom / POINTS_PER_MM).toBeLessThan(81);
  },
);

test('enlarges 11-point text to 18 points for large print', async () => {
  const standard = locateWord(await downloadSummary([INVESTIGATION]), 'Dear');
  const large = locateWord(await downloadSummary([INVESTIGATION], 'true'), 'Dear');

  expect((large.bottom - large.top) / (standard.bottom - standard.top)).toBeCloseTo(18 / 11);
});
