import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {formatByteCount, formatNumber} from '@dewmark/domain';
import {ApiError} from '../../../http/errors';

const DELIMITERS = [',', ';', '\t', '|'];
const ZIP_SIGNATURE = '504b0304';
/** The container of both the old .xls format and a password-protected .xlsx. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const MAX_UNZIPPED_BYTES = 400 * 1024 * 1024;
const WORKER_HEAP_LIMIT_MB = 512;

/** One reading of a file as delimited text. */
export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  text: string;
  delimiter: string;
}

type WorkerResult = {sheets: Sheet[]} | {oversizedExtent: {columnName: string; rowNumber: number}};

export function createFileError(detail: string): ApiError {
  return new ApiError('import_refused', {detail});
}

async function assertUnzippedSize(bytes: Buffer): Promise<void> {
  const {unzipSync} = await import('fflate');
  let byteCount = 0;
  unzipSync(bytes, {
    filter({originalSize}) {
      byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_UNZIPPED_BYTES) {
    throw createFileError(
      `This workbook holds more than the limit of ${formatByteCount(MAX_UNZIPPED_BYTES)}. ` +
        'Save the sheet that you need as CSV.',
    );
  }
}

/** A worker does the parsing, so that a large workbook neither stalls nor exhausts the server. */
async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    await assertUnzippedSize(bytes);
    const worker = new Worker(new URL('./xlsxWorker.js', import.meta.url), {
      workerData: bytes,
      execArgv: [],
      resourceLimits: {maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB},
    });
    const [result] = (await once(worker, 'message')) as [WorkerResult];
    if ('oversizedExtent' in result) {
      const {columnName, rowNumber} = result.oversizedExtent;
      throw createFileError(
        `A sheet reaches column ${columnName} and row ${formatNumber(rowNumber)}, which is too ` +
          'many cells. Delete anything beside or below your table, or save it as CSV.',
      );
    }
    return result.sheets;
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    throw createFileError(
      'This file is damaged, has too many cells or is not an Excel workbook. ' +
        'Copy your rows into a new workbook and save it as .xlsx or CSV.',
    );
  }
}

/** The WHATWG "decode" algorithm, in which a byte order mark overrides `encoding`. */
async function decodeText(bytes: Buffer, encoding: string): Promise<string> {
  const {legacyHookDecode} = await import('@exodus/bytes/encoding-lite.js');
  try {
    return legacyHookDecode(bytes, encoding);
  } catch {
    throw createFileError(
      `The text encoding “${encoding}” is not supported. Save the file as UTF-8.`,
    );
  }
}

/** Returns each sheet of a workbook, or a CSV file once for each delimiter that it might use. */
export async function readSheets(bytes: Buffer, encoding: string): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) {
    return readWorkbook(bytes);
  }
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createFileError(
      'This is an old .xls workbook, or it has a password. ' +
        'Save it as .xlsx or CSV, without a password.',
    );
  }
  const text = await decodeText(bytes, encoding);
  return DELIMITERS.map(delimiter => ({name: null, text, delimiter}));
}
