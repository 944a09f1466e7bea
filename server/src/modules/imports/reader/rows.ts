import {getKeys} from '@dewmark/domain';
import type {RejectedRow} from '../schemas';
import type {SheetRow} from './parseSheet';
import {readDataRows, type Table} from './readTable';

const MAX_QUOTED_LENGTH = 60;
const REPLACEMENT_CHARACTER = '\uFFFD';
/** What people, databases and failed lookups write in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^(#?n\/a|null|nan|tbc|[-–—])?$/i;

/** Rejects one row. The message is the reason that the user sees. */
export class RowError extends Error {}

export interface Row<Field extends string> {
  rowNumber: number;
  /** Returns the non-empty cells of a repeatable field. */
  getValues(field: Field): string[];
  /** Returns '' for an empty cell, and for a field that has no column. */
  getValue(field: Field): string;
  /** Creates an error that names the field and quotes its value before `advice`. */
  createError(field: Field, advice: string): RowError;
}

export interface RowResults<Item> {
  items: Item[];
  rejectedRows: RejectedRow[];
}

function describeCell(label: string, value: string): string {
  const excerpt =
    value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
  return value === '' ? `${label} is empty` : `${label} is “${excerpt}”`;
}

/** Numbered columns, such as "Address 2" and "Address 1", are put in the order of their numbers. */
function groupColumnIndexes<Field extends string>({definitions, headers, mapping}: Table<Field>) {
  const getHeaderNumber = (index: number) => Number(/\d$/.exec(headers[index] ?? '')?.[0] ?? 0);
  const indexes = [...headers.keys()].sort(
    (first, second) => getHeaderNumber(first) - getHeaderNumber(second),
  );
  return new Map(
    getKeys(definitions).map(field => [field, indexes.filter(index => mapping[index] === field)]),
  );
}

function createRow<Field extends string>(
  {definitions}: Table<Field>,
  indexesByField: Map<Field, number[]>,
  {rowNumber, cells}: SheetRow,
): Row<Field> {
  const getCells = (field: Field) =>
    (indexesByField.get(field) ?? []).map(index => cells[index] ?? '');
  const getValues = (field: Field) =>
    getCells(field).filter(cell => !PLACEHOLDER_PATTERN.test(cell));
  return {
    rowNumber,
    getValues,
    getValue: field => getValues(field)[0] ?? '',
    createError(field, advice) {
      const value = getCells(field).filter(Boolean).join(', ');
      return new RowError(`${describeCell(definitions[field].label, value)}. ${advice}.`);
    },
  };
}

function assertReadable<Field extends string>(
  {headers, mapping}: Table<Field>,
  row: Row<Field>,
  cells: string[],
): void {
  if (cells.slice(headers.length).some(Boolean)) {
    throw new RowError(
      'This row has more cells than there are headings. ' +
        'Put quotation marks around any text that contains a comma.',
    );
  }
  const undecodedField = mapping.find(
    (field, index) => field !== null && cells[index]?.includes(REPLACEMENT_CHARACTER),
  );
  if (undecodedField) {
    throw row.createError(
      undecodedField,
      'A character could not be read. Set the text encoding to Windows-1252, ' +
        'or save the file as “CSV UTF-8” or .xlsx',
    );
  }
}

/** Adds the item that `createItem` returns to `results`, or the rejection that it throws. */
export function collectRow<Item>(
  results: RowResults<Item>,
  rowNumber: number,
  createItem: () => Item,
): void {
  try {
    results.items.push(createItem());
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    results.rejectedRows.push({rowNumber, reason: error.message});
  }
}

/** Calls `parseRow` for each data row. A `RowError` rejects that row only. */
export async function parseRows<Field extends string, Item>(
  table: Table<Field>,
  parseRow: (row: Row<Field>) => Item,
): Promise<RowResults<Item>> {
  const results: RowResults<Item> = {items: [], rejectedRows: []};
  const indexesByField = groupColumnIndexes(table);
  for await (const sheetRow of readDataRows(table)) {
    const row = createRow(table, indexesByField, sheetRow);
    collectRow(results, row.rowNumber, () => {
      assertReadable(table, row, sheetRow.cells);
      return parseRow(row);
    });
  }
  return results;
}
