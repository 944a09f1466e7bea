// JavaScript, because Node runs a worker thread's file without the TypeScript loader.
import {Buffer} from 'node:buffer';
import {parentPort, workerData} from 'node:worker_threads';
import {stringify} from 'csv-stringify/sync';
import {unzipSync, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/node';

const SECOND_MS = 1000;
/** The most rows that an import may have, with 50 columns. */
const MAX_SHEET_CELL_COUNT = 12_500_000;
/** Matches the start tag of a cell. A cell that has only a format is a self-closing tag. */
const FILLED_CELL_PATTERN = / r="([A-Z]{1,3})(\d+)"[^<>/]*>/g;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** The UTC fields of `date` hold the cell's wall-clock time, less a floating-point error. */
function formatCellDate(date) {
  const text = new Date(Math.round(date.getTime() / SECOND_MS) * SECOND_MS).toISOString();
  const [day, time] = [text.slice(0, 10), text.slice(11, 16)];
  // A cell that holds only a time is dated on day zero of the workbook, in 1899 or 1904.
  if (day < '1905') {
    return time;
  }
  return time === '00:00' ? day : `${day} ${time}`;
}

function parseColumnNumber(columnName) {
  return [...columnName].reduce(
    (number, letter) => number * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1,
    0,
  );
}

/** Returns the last column and the last row that have a filled cell. */
function measureExtent(sheetXml) {
  const extent = {columnName: 'A', rowNumber: 0};
  for (const [, columnName, rowText] of sheetXml.matchAll(FILLED_CELL_PATTERN)) {
    extent.rowNumber = Math.max(extent.rowNumber, Number(rowText));
    if (columnName.padStart(3) > extent.columnName.padStart(3)) {
      extent.columnName = columnName;
    }
  }
  return extent;
}

async function convertWorkbook(bytes) {
  const files = unzipSync(bytes);
  // The library allocates every cell of the extent, which one stray cell can make enormous.
  const oversizedExtent = Object.keys(files)
    .filter(name => name.includes('worksheets/'))
    .map(name => measureExtent(Buffer.from(files[name].buffer).toString()))
    .find(
      ({columnName, rowNumber}) => parseColumnNumber(columnName) * rowNumber > MAX_SHEET_CELL_COUNT,
    );
  if (oversizedExtent) {
    return {oversizedExtent};
  }

  // The library's unzip ignores the declared sizes, which are what the size limit checked.
  const sheets = await readXlsxFile(Buffer.from(zipSync(files, {level: 0}).buffer));
  return {
    sheets: sheets.map(({sheet, data}) => ({
      name: sheet,
      delimiter: ',',
      text: stringify(data, {quoted_match: /\r/, cast: {boolean: String, date: formatCellDate}}),
    })),
  };
}

parentPort.postMessage(await convertWorkbook(workerData));
