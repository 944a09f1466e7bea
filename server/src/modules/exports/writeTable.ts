import {Readable} from 'node:stream';
import {convertToLondonDate, convertToLondonTime, formatNumber, LIMITS} from '@dewmark/domain';
import {stringify} from 'csv-stringify';
import type {Cell} from 'write-excel-file/node';
import type {BinaryContent} from '../../http/defineRoute';
import {createFieldError} from '../../http/errors';

export const TABLE_CONTENT_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;
export type TableFormat = keyof typeof TABLE_CONTENT_TYPES;

/** A string stays text, so pass a UPRN as one. A Date is written in Europe/London time. */
type CellValue = string | number | Date | null;

export interface TableColumn<Row> {
  header: string;
  getValue: (row: Row) => CellValue;
}

const XLSX_TEXT_FORMAT = '@';
const XLSX_DATE_FORMAT = 'dd/mm/yyyy hh:mm';
/** Column widths, in characters. The minimum fits a date and time. */
const MIN_COLUMN_WIDTH = 18;
const MAX_COLUMN_WIDTH = 60;
const COLUMN_PADDING = 2;

function formatLondonDateTime(date: Date, separator: string): string {
  const instant = date.toISOString();
  return convertToLondonDate(instant) + separator + convertToLondonTime(instant);
}

function writeCsv(headers: string[], rows: AsyncIterable<CellValue[]>): Readable {
  const stringifier = stringify({
    header: true,
    columns: headers,
    // Without a byte order mark, Excel reads the file as Windows-1252.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Spreadsheets can also split on these, which would start a new, unescaped cell.
    quoted_match: /[;\t\r\n]/,
    cast: {date: date => formatLondonDateTime(date, ' ')},
  });
  return Readable.from(rows).compose<Readable>(stringifier);
}

function convertToXlsxCell(value: CellValue): Cell {
  if (value instanceof Date) {
    // XLSX dates have no time zone, and the library writes the UTC fields of a Date.
    return {value: new Date(`${formatLondonDateTime(value, 'T')}Z`), format: XLSX_DATE_FORMAT};
  }
  return typeof value === 'string' ? {value, type: String, format: XLSX_TEXT_FORMAT} : value;
}

function computeColumnWidth(values: (CellValue | undefined)[]): number {
  const contentWidth = values
    .filter(value => typeof value === 'string')
    .reduce((width, text) => Math.max(width, text.length + COLUMN_PADDING), MIN_COLUMN_WIDTH);
  return Math.min(contentWidth, MAX_COLUMN_WIDTH);
}

/** A workbook is built in memory and blocks the event loop meanwhile, so its size is limited. */
async function collectXlsxRows(source: AsyncIterable<CellValue[]>): Promise<CellValue[][]> {
  const rows: CellValue[][] = [];
  for await (const row of source) {
    rows.push(row);
    if (rows.length > LIMITS.xlsxExportRows) {
      const message = `An Excel download holds up to ${formatNumber(LIMITS.xlsxExportRows)} rows. Choose CSV instead.`;
      throw createFieldError('validation_failed', 'format', message);
    }
  }
  return rows;
}

async function writeXlsx(headers: string[], source: AsyncIterable<CellValue[]>): Promise<Buffer> {
  const rows = await collectXlsxRows(source);
  const {default: writeXlsxFile} = await import('write-excel-file/node');
  const headerCells = headers.map((value): Cell => ({value, fontWeight: 'bold'}));
  const columns = headers.map((header, index) => ({
    width: computeColumnWidth([header, ...rows.map(row => row[index])]),
  }));
  const sheet = [headerCells, ...rows.map(row => row.map(convertToXlsxCell))];
  return writeXlsxFile(sheet, {columns, stickyRowsCount: 1}).toBuffer();
}

async function* readCellValues<Row>(
  columns: readonly TableColumn<Row>[],
  rows: Iterable<Row> | AsyncIterable<Row>,
): AsyncGenerator<CellValue[]> {
  for await (const row of rows) {
    yield columns.map(column => column.getValue(row));
  }
}

/** Writes a file for a spreadsheet, in which no cell can become a formula. CSV is streamed. */
export async function writeTable<Row>(
  format: TableFormat,
  columns: readonly TableColumn<Row>[],
  rows: Iterable<Row> | AsyncIterable<Row>,
): Promise<BinaryContent> {
  const headers = columns.map(column => column.header);
  const values = readCellValues(columns, rows);
  const bytes = format === 'csv' ? writeCsv(headers, values) : await writeXlsx(headers, values);
  return {contentType: TABLE_CONTENT_TYPES[format], bytes};
}
