import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {LIMITS} from '@dewmark/domain';
import {parse} from 'csv-parse/sync';
import {strFromU8, unzipSync} from 'fflate';
import {readSheet} from 'read-excel-file/node';
import {describe, expect, test} from 'vitest';
import {type TableFormat, writeTable} from '../../src/modules/exports/writeTable';

const TEXTS = [
  ['punctuation', `O'Neill + son: damp? <b> & "mould" = risk; yes, _x000D_`],
  ['Welsh and Polish letters', 'Tŷ Glyndŵr, Małgorzata Żółć'],
  ['a line break', 'Flat 2\nMill Lane'],
  ['4,000 characters', 'ŵ'.repeat(4000)],
  ['a 12-digit UPRN', '100023336956'],
];

async function writeCell(
  format: TableFormat,
  value: string | number | Date,
  header = 'Value',
): Promise<Buffer> {
  const {bytes} = await writeTable(format, [{header, getValue: () => value}], [{}]);
  return buffer(Readable.from(bytes));
}

describe('CSV', () => {
  const readCell = (bytes: Buffer) => parse(bytes, {bom: true})[1]?.[0];

  test('has a byte order mark and Windows line ends, for Excel', async () => {
    expect((await writeCell('csv', 'Tŷ')).toString()).toBe('\uFEFFValue\r\nTŷ\r\n');
  });

  test.each(TEXTS)('keeps %s', async (_description, text) => {
    expect(readCell(await writeCell('csv', text))).toBe(text);
  });

  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1'])('escapes the formula %j', async text => {
    expect(readCell(await writeCell('csv', text))).toBe(`'${text}`);
  });

  test('escapes a formula in a header', async () => {
    expect((await writeCell('csv', 1, '=1+1')).toString()).toBe("\uFEFF'=1+1\r\n1\r\n");
  });

  test('does not escape a negative number', async () => {
    expect(readCell(await writeCell('csv', -1.86))).toBe('-1.86');
  });

  test('writes an instant in London time', async () => {
    expect(readCell(await writeCell('csv', new Date('2027-06-06T23:30:00Z')))).toBe(
      '2027-06-07 00:30',
    );
  });
});

describe('XLSX', () => {
  const readCell = async (bytes: Buffer) => (await readSheet(bytes))[1]?.[0];

  test.each([...TEXTS, ['a leading equals sign', '=1+1']])(
    'keeps %s as text',
    async (_description, text) => {
      expect(await readCell(await writeCell('xlsx', text))).toBe(text);
    },
  );

  test('refuses more rows than the limit', async () => {
    const rows = Array.from({length: LIMITS.xlsxExportRows + 1});

    await expect(writeTable('xlsx', [], rows)).rejects.toThrow('Choose CSV instead');
  });

  test('writes no formula element', async () => {
    const files = unzipSync(await writeCell('xlsx', '=1+1'));

    expect(strFromU8(files['xl/worksheets/sheet1.xml']!)).not.toContain('<f');
  });

  test('writes an instant as a date in London time', async () => {
    const bytes = await writeCell('xlsx', new Date('2027-06-07T11:00:00Z'));

    expect(await readCell(bytes)).toEqual(new Date('2027-06-07T12:00:00Z'));
  });
});
