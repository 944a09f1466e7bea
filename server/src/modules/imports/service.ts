import {MIMEType} from 'node:util';
import {getKeys} from '@dewmark/domain';
import type {BinaryContent} from '../../http/defineRoute';
import {splitIntoChunks} from '../../splitIntoChunks';
import {type TableColumn, type TableFormat, writeTable} from '../exports/writeTable';
import type {Importer, ImportPlan, ImportRequest, PlanItem} from './importer';
import {NO_PROGRESS, upsertProgress} from './queries';
import {type FieldDefinitions, findMappingProblem} from './reader/columns';
import {parseLeadingRows, type SheetRow} from './reader/parseSheet';
import {createFileError} from './reader/readSheets';
import {readDataRows, readTable, type Table} from './reader/readTable';
import type {ImportDryRun, ImportPreview, ImportResult, RejectedRow} from './schemas';

const SAMPLE_VALUE_COUNT = 3;
const SAMPLE_ROW_COUNT = 5;

function sortByRowNumber(rows: RejectedRow[]): RejectedRow[] {
  return rows.toSorted((first, second) => first.rowNumber - second.rowNumber);
}

function readUploadedTable<Field extends string>(
  definitions: FieldDefinitions<Field>,
  {body, query, request}: ImportRequest,
): Promise<Table<Field>> {
  const charset = new MIMEType(String(request.get('Content-Type'))).params.get('charset');
  return readTable(body, definitions, query.encoding ?? charset ?? 'utf-8', query);
}

function describeColumns({
  sheet,
  headerRowNumber,
  headers,
  mapping,
}: Table<string>): ImportPreview['columns'] {
  const rows = parseLeadingRows(sheet).filter(row => row.rowNumber > headerRowNumber);
  return headers.map((header, index) => {
    const values = new Set(rows.map(row => row.cells[index] ?? '').filter(Boolean));
    return {
      header,
      field: mapping[index] ?? null,
      sampleValues: [...values].slice(0, SAMPLE_VALUE_COUNT),
    };
  });
}

function summarisePlan<Item extends PlanItem>(
  {items, rejectedRows, repeatedCount}: ImportPlan<Item>,
  sampleColumns: Importer<string, Item>['sampleColumns'],
): ImportDryRun {
  const countItems = (effect: PlanItem['effect']) =>
    items.filter(item => item.effect === effect).length;
  return {
    newCount: countItems('new'),
    updatedCount: countItems('updated'),
    unchangedCount: countItems('unchanged'),
    repeatedCount,
    rejectedCount: rejectedRows.length,
    rejectedRows: sortByRowNumber(rejectedRows).slice(0, SAMPLE_ROW_COUNT),
    sampleHeaders: Object.keys(sampleColumns),
    sampleRows: items.slice(0, SAMPLE_ROW_COUNT).map(item => ({
      rowNumber: item.rowNumber,
      values: Object.values(sampleColumns).map(describeItem => describeItem(item)),
    })),
  };
}

export async function previewImport<Field extends string, Item extends PlanItem>(
  importer: Importer<Field, Item>,
  request: ImportRequest,
): Promise<ImportPreview> {
  const {definitions, sampleColumns} = importer;
  const table = await readUploadedTable(definitions, request);
  const mappingProblem = findMappingProblem(table.mapping, definitions);
  return {
    sheetNames: table.sheetNames,
    sheetName: table.sheet.name,
    fields: getKeys(definitions).map(value => ({value, label: definitions[value].label})),
    columns: describeColumns(table),
    mappingProblem,
    dryRun: mappingProblem
      ? null
      : summarisePlan(await importer.createPlan(request, table), sampleColumns),
  };
}

async function readMappedTable<Field extends string>(
  definitions: FieldDefinitions<Field>,
  request: ImportRequest,
): Promise<Table<Field>> {
  const table = await readUploadedTable(definitions, request);
  const mappingProblem = findMappingProblem(table.mapping, definitions);
  if (mappingProblem) {
    throw createFileError(mappingProblem);
  }
  return table;
}

/** Checks the whole file, then commits batch by batch. Running it again completes an interrupted import. */
export async function runImport<Field extends string, Item extends PlanItem>(
  importer: Importer<Field, Item>,
  request: ImportRequest,
): Promise<ImportResult> {
  const {context, principal} = request;
  const table = await readMappedTable(importer.definitions, request);
  const {items, rejectedRows} = await importer.createPlan(request, table);
  const changedItems = items.filter(item => item.effect !== 'unchanged');
  const failedRows: RejectedRow[] = [];
  const progress = {savedCount: 0, totalCount: changedItems.length};
  try {
    for (const batch of splitIntoChunks(changedItems, importer.saveBatchSize)) {
      await upsertProgress(context.database, principal, progress);
      failedRows.push(...(await importer.saveBatch(request, batch)));
      progress.savedCount += batch.length;
    }
  } finally {
    await upsertProgress(context.database, principal, NO_PROGRESS);
  }
  return {
    importedCount: items.length - failedRows.length,
    rejectedRows: sortByRowNumber([...rejectedRows, ...failedRows]),
  };
}

async function* readRejectedRows(
  table: Table<string>,
  rejectedRows: RejectedRow[],
): AsyncGenerator<SheetRow & RejectedRow> {
  const reasonsByRowNumber = new Map(rejectedRows.map(row => [row.rowNumber, row.reason]));
  for await (const row of readDataRows(table)) {
    const reason = reasonsByRowNumber.get(row.rowNumber);
    if (reason) {
      yield {...row, reason};
    }
  }
}

/** The file keeps the original columns, so that it can be corrected and imported. */
export async function writeRejectedRows<Field extends string, Item extends PlanItem>(
  importer: Importer<Field, Item>,
  request: ImportRequest,
  format: TableFormat,
): Promise<BinaryContent> {
  const table = await readMappedTable(importer.definitions, request);
  const {rejectedRows} = await importer.createPlan(request, table);
  const columns: TableColumn<SheetRow & RejectedRow>[] = [
    {header: 'Original row', getValue: row => row.rowNumber},
    {header: 'Why it was rejected', getValue: row => row.reason},
    ...table.headers.map((header, index) => ({
      header,
      getValue: (row: SheetRow) => row.cells[index] ?? '',
    })),
    {
      header: 'Extra cells',
      getValue: row => row.cells.slice(table.headers.length).filter(Boolean).join(', '),
    },
  ];
  return writeTable(format, columns, readRejectedRows(table, rejectedRows));
}

export function writeTemplate<Field extends string, Item extends PlanItem>(
  {definitions, templateFields}: Importer<Field, Item>,
  format: TableFormat,
): Promise<BinaryContent> {
  const columns = templateFields.map(field => ({
    header: definitions[field].label,
    getValue: () => null,
  }));
  return writeTable(format, columns, []);
}
