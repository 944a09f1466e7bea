import {randomBytes} from 'node:crypto';
import {zipSync} from 'fflate';
import {expect, test} from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import type {ImportPreview} from '../../src/modules/imports/schemas';
import {startTestServer} from '../support/server';
import {createImportClient} from './importClient';

const server = await startTestServer();
const {lead, postFile, previewFile} = await createImportClient(server, 'properties');

const HEADER = 'UPRN,Address,Latitude,Longitude';
const ROW = '100023336956,"3 Café Row, Elland",53.6871,-1.8391';
const CLEAN_CSV = `${HEADER}\n${ROW}\n`;
const SHEET = [HEADER.split(','), [100023336956, '3 Café Row, Elland', 53.6871, -1.8391]];
const EXPECTED_VALUES = ['3 Café Row, Elland', '100023336956', '53.68710, -1.83910'];

const ZIP_DIRECTORY_ENTRY_SIGNATURE = Buffer.from('504b0102', 'hex');
const ZIP_UNZIPPED_SIZE_OFFSET = 24;

/** The ZIP only declares `byteCount`. It holds a thousandth of that, which deflate's ratio allows. */
function buildZipWithUnzippedSize(byteCount: number): Buffer {
  const bytes = Buffer.from(zipSync({'sheet.xml': randomBytes(byteCount / 1024)}));
  const entryOffset = bytes.indexOf(ZIP_DIRECTORY_ENTRY_SIGNATURE);
  bytes.writeUInt32LE(byteCount, entryOffset + ZIP_UNZIPPED_SIZE_OFFSET);
  return bytes;
}

function buildWorkbookWithStrayCell(rowNumber: number, columnNumber: number): Promise<Buffer> {
  const blankRows = Array.from({length: rowNumber - SHEET.length - 1}, () => []);
  const strayRow = [...Array<null>(columnNumber - 1).fill(null), 'x'];
  return writeXlsxFile([...SHEET, ...blankRows, strayRow]).toBuffer();
}

function previewWithContentType(contentType: string, body = Buffer.from(CLEAN_CSV)) {
  const headers = {'Content-Type': contentType};
  return lead.sendRequest<ImportPreview>('post', '/properties/imports/preview', {body, headers});
}

test.each<[string, string | Buffer]>([
  ['commas', CLEAN_CSV],
  [
    'semicolons and decimal commas',
    'UPRN;Address;Lat;Long\n100023336956;3 Café Row, Elland;53,6871;-1,8391',
  ],
  [
    'tabs and an empty column',
    'UPRN\tNote\tAddress\tLat\tLon\n100023336956\t\t3 Café Row, Elland\t53.6871\t-1.8391',
  ],
  ['a UTF-8 byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le').swap16()],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
  ['title rows', `sep=,\nStock list; January 2027\n\n${CLEAN_CSV}`],
  ['blank rows and mixed line ends', `${HEADER}\r\n,,,\r  \n${ROW}\n\n`],
  ['a repeated header', `${CLEAN_CSV}${HEADER}`],
  ['headers in another style', ` uprn ,ADDRESS_LINE_1,latitude (deg),LNG\n${ROW}`],
  ['an XLSX workbook', await writeXlsxFile(SHEET).toBuffer()],
  [
    'a cover sheet',
    await writeXlsxFile([
      {sheet: 'Notes', data: [['Stock list']]},
      {sheet: 'Stock', data: SHEET},
    ]).toBuffer(),
  ],
])('reads a file with %s', async (_description, content) => {
  const {dryRun} = await previewFile(content);

  expect(dryRun).toMatchObject({rejectedRows: [], sampleRows: [{values: EXPECTED_VALUES}]});
});

test('names the encoding when a cell is not UTF-8', async () => {
  const {dryRun} = await previewFile(Buffer.from(CLEAN_CSV, 'latin1'));

  expect(dryRun?.rejectedRows[0]?.reason).toContain('Set the text encoding to Windows-1252');
});

test('reads Windows-1252 when that is the encoding', async () => {
  const {dryRun} = await previewFile(Buffer.from(CLEAN_CSV, 'latin1'), {encoding: 'windows-1252'});

  expect(dryRun?.sampleRows).toMatchObject([{values: EXPECTED_VALUES}]);
});

test.each<[string, string | Buffer]>([
  ['CSV', '\nStock\nUPRN,Address\n1,"Flat 1\nMill Lane"\n\nA2,Mill Lane'],
  [
    'XLSX',
    await writeXlsxFile([
      [],
      ['Stock'],
      ['UPRN', 'Address'],
      [1, 'Flat 1\nMill Lane'],
      [],
      ['A2', 'Mill Lane'],
    ]).toBuffer(),
  ],
])('numbers the rows of %s as a spreadsheet does', async (_format, content) => {
  const {dryRun} = await previewFile(content);

  expect(dryRun).toMatchObject({sampleRows: [{rowNumber: 4}], rejectedRows: [{rowNumber: 6}]});
});

test('rejects a row whose cells were shifted by an unquoted comma', async () => {
  const {dryRun} = await previewFile('UPRN,Address\n1,Flat 2, Mill Lane');

  expect(dryRun?.rejectedRows[0]?.reason).toContain('more cells than there are headings');
});

test.each<[string, string | Buffer, string]>([
  ['an empty file', '', 'This file is empty'],
  ['a header alone', HEADER, 'no rows below them'],
  ['no UPRN column', 'Address\n1 Mill Lane', 'The “UPRN” column is missing'],
  ['two UPRN columns', 'UPRN,UPRN,Address\n1,2,Mill Lane', '2 columns are read as “UPRN”'],
  ['an unclosed quote', `${CLEAN_CSV}2,"Mill Lane\n3,Mill Lane`, 'Row 3 has a quotation mark'],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls workbook'],
  ['a truncated workbook', (await writeXlsxFile(SHEET).toBuffer()).subarray(0, 900), 'damaged'],
  ['a workbook that unzips to 401 MB', buildZipWithUnzippedSize(401 * 1024 * 1024), 'limit of 400'],
  [
    'a workbook with a stray far cell',
    await buildWorkbookWithStrayCell(1000, 16_384),
    'column XFD and row 1,000',
  ],
  ['501 columns', `UPRN${',x'.repeat(500)}\n1`, 'limit of 500 columns'],
  ['250,001 rows', `UPRN\n${'1\n'.repeat(250_001)}`, 'limit of 250,000 rows'],
])('refuses %s', async (_description, content, expectedDetail) => {
  const {status, body} = await postFile('', content);

  expect([status, body.code]).toEqual([422, 'import_refused']);
  expect(body.detail).toContain(expectedDetail);
});

test('refuses a file over 50 MB', async () => {
  const {body} = await postFile('', Buffer.alloc(50 * 1024 * 1024 + 1));

  expect(body).toMatchObject({status: 413, detail: 'The request is over the limit of 50.0 MB'});
});

test.each([
  'text/csv; charset=utf-8',
  'text/plain',
  'application/vnd.ms-excel',
  'application/x-www-form-urlencoded',
])('accepts Content-Type %s', async contentType => {
  expect((await previewWithContentType(contentType)).status).toBe(200);
});

test.each<[string, BufferEncoding]>([
  ['text/csv; charset=windows-1252', 'latin1'],
  ['text/csv;charset="ISO-8859-1"', 'latin1'],
  ['text/csv; charset=utf-16le', 'utf16le'],
])('reads the encoding from Content-Type %s', async (contentType, encoding) => {
  const {body} = await previewWithContentType(contentType, Buffer.from(CLEAN_CSV, encoding));

  expect(body.dryRun?.sampleRows).toMatchObject([{values: EXPECTED_VALUES}]);
});

test('refuses an unknown charset', async () => {
  const {body} = await previewWithContentType('text/csv; charset=ebcdic');

  expect(body).toMatchObject({
    status: 422,
    detail: 'The text encoding “ebcdic” is not supported. Save the file as UTF-8.',
  });
});
