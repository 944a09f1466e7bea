import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {sanitizeText} from '@dewmark/domain';
import {CsvError, type Options, parse} from 'csv-parse';
import {parse as parseSync} from 'csv-parse/sync';
import {createFileError, type Sheet} from './readSheets';

const CHUNK_BYTES = 16 * 1024;
const LEADING_ROW_COUNT = 50;
const LEADING_TEXT_LENGTH = 64 * 1024;
const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
} satisfies Options;
/** Exports write `="0123"` to keep leading zeros, and `'=text` to prevent a formula. */
const TEXT_FORMULA_PATTERN = /^="(.*)"$/s;
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

export interface SheetRow {
  /** As a spreadsheet shows it: blank rows count, and a line break inside a cell does not. */
  rowNumber: number;
  cells: string[];
}

function cleanCell(cell: string): string {
  return sanitizeText(cell)
    .normalize('NFC')
    .trim()
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(FORMULA_ESCAPE_PATTERN, '');
}

function hasContent({cells}: SheetRow): boolean {
  return cells.some(cell => cell !== '');
}

/** Yields to the event loop between chunks, so that a large file does not delay other requests. */
async function* readChunks(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Returns the first rows that are not blank, less one that is cut off inside a quoted cell. */
export function parseLeadingRows({text, delimiter}: Sheet): SheetRow[] {
  const options = {
    ...PARSER_OPTIONS,
    delimiter,
    to: LEADING_ROW_COUNT,
    skip_records_with_error: true,
  };
  return parseSync(text.slice(0, LEADING_TEXT_LENGTH), options)
    .map((record, index) => ({rowNumber: index + 1, cells: record.map(cleanCell)}))
    .filter(hasContent);
}

/** Yields every row that is not blank. */
export async function* parseSheet({text, delimiter}: Sheet): AsyncGenerator<SheetRow> {
  const chunks = Readable.from(readChunks(text), {highWaterMark: 1});
  const records: AsyncIterable<string[]> = chunks.pipe(parse({...PARSER_OPTIONS, delimiter}));
  let rowNumber = 0;
  try {
    for await (const record of records) {
      rowNumber += 1;
      const row = {rowNumber, cells: record.map(cleanCell)};
      if (hasContent(row)) {
        yield row;
      }
    }
  } catch (error) {
    if (error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED') {
      throw createFileError(
        `Row ${Number(error.records) + 1} has a quotation mark (") that is never closed, so the ` +
          'rows after it cannot be told apart. Close it or remove it.',
      );
    }
    throw error;
  }
}
