// JavaScript, because Node runs a worker thread's file without the TypeScript loader.
import {Buffer} from 'node:buffer';
import {parentPort, workerData} from 'node:worker_threads';
import {stringify} from 'csv-stringify/sync';
import readXlsxFile from 'read-excel-file/node';

const SECOND_MS = 1000;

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

const sheets = await readXlsxFile(Buffer.from(workerData));
parentPort.postMessage(
  sheets.map(({sheet, data}) => ({
    name: sheet,
    delimiter: ',',
    text: stringify(data, {quoted_match: /\r/, cast: {boolean: String, date: formatCellDate}}),
  })),
);
