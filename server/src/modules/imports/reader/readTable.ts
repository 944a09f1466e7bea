import {formatNumber, getKeys, LIMITS} from '@dewmark/domain';
import {createFieldError} from '../../../http/errors';
import type {ImportOptions} from '../schemas';
import {type FieldDefinitions, type Mapping, recogniseColumns} from './columns';
import {parseLeadingRows, parseSheet, type SheetRow} from './parseSheet';
import {createFileError, readSheets, type Sheet} from './readSheets';

const MAX_COLUMN_COUNT = 500;
/** No heading is a long number, so a row that has one is data. */
const LONG_NUMBER_PATTERN = /^\d{5,}$/;

export interface Table<Field extends string> {
  sheet: Sheet;
  sheetNames: string[];
  /** 0 when the file has no header row. */
  headerRowNumber: number;
  headers: string[];
  definitions: FieldDefinitions<Field>;
  mapping: Mapping<Field>;
}

function countFilled(values: (string | null)[]): number {
  return values.filter(Boolean).length;
}

/** Picks the sheet or delimiter, and the row, with the most known headers, then the most cells. */
function findHeaderRow(sheets: Sheet[], definitions: FieldDefinitions<string>) {
  const candidates = sheets.flatMap(sheet =>
    parseLeadingRows(sheet).map(row => ({
      ...row,
      sheet,
      recognisedCount: countFilled(recogniseColumns(row.cells, definitions)),
    })),
  );
  return candidates.sort(
    (first, second) =>
      second.recognisedCount - first.recognisedCount ||
      countFilled(second.cells) - countFilled(first.cells),
  )[0];
}

function parseMapping<Field extends string>(
  columns: string,
  columnCount: number,
  definitions: FieldDefinitions<Field>,
): Mapping<Field> {
  const names = columns.split(',');
  const fields = getKeys(definitions);
  const mapping = names.map(name => fields.find(field => field === name) ?? null);
  if (names.length !== columnCount || countFilled(names) !== countFilled(mapping)) {
    const message = `columns must have ${columnCount} entries, each empty or one of: ${fields.join(', ')}`;
    throw createFieldError('validation_failed', 'columns', message);
  }
  return mapping;
}

/** Finds the table in a CSV or XLSX file, and the field of each of its columns. */
export async function readTable<Field extends string>(
  bytes: Buffer,
  definitions: FieldDefinitions<Field>,
  encoding: string,
  {sheet: sheetName, columns}: ImportOptions,
): Promise<Table<Field>> {
  const sheets = await readSheets(bytes, encoding);
  const header = findHeaderRow(
    sheets.filter(sheet => sheetName === undefined || sheet.name === sheetName),
    definitions,
  );
  if (!header) {
    throw createFileError(
      sheetName ? `The sheet “${sheetName}” is missing or empty.` : 'This file is empty.',
    );
  }
  const {sheet, rowNumber, cells, recognisedCount} = header;
  if (cells.length > MAX_COLUMN_COUNT) {
    throw createFileError(`This file has more than the limit of ${MAX_COLUMN_COUNT} columns.`);
  }
  const isDataRow = recognisedCount === 0 && cells.some(cell => LONG_NUMBER_PATTERN.test(cell));
  return {
    sheet,
    sheetNames: sheets.flatMap(({name, text}) => (name !== null && text !== '' ? [name] : [])),
    headerRowNumber: isDataRow ? 0 : rowNumber,
    headers: isDataRow ? cells.map(() => '') : cells,
    definitions,
    mapping:
      columns === undefined
        ? recogniseColumns(cells, definitions)
        : parseMapping(columns, cells.length, definitions),
  };
}

/** Yields the rows below the header. A report that repeats its header on each page is common. */
export async function* readDataRows(table: Table<string>): AsyncGenerator<SheetRow> {
  let rowCount = 0;
  for await (const row of parseSheet(table.sheet)) {
    const isHeader = row.cells.every((cell, index) => cell === table.headers[index]);
    if (row.rowNumber <= table.headerRowNumber || isHeader) {
      continue;
    }
    rowCount += 1;
    if (rowCount > LIMITS.importRows) {
      throw createFileError(
        `This file has more than the limit of ${formatNumber(LIMITS.importRows)} rows. ` +
          'Split it into smaller files.',
      );
    }
    yield row;
  }
  if (rowCount === 0) {
    throw createFileError('This file has headings but no rows below them.');
  }
}
