import {type CellDate, parseCellDate} from '../cells/dates';
import type {Table} from '../reader/readTable';
import {parseRows, type Row} from '../reader/rows';
import type {DateOrder} from '../schemas';
import {type CaseField, MILESTONE_FIELDS} from './caseFields';

const DATE_FIELDS: CaseField[] = ['reportedAt', ...MILESTONE_FIELDS];

/** Returns null for an empty cell. */
export type DateReader = (row: Row<CaseField>, field: CaseField) => CellDate | null;

function isOnlyMonthFirst(text: string): boolean {
  return (
    text !== '' && !parseCellDate(text, 'dayFirst') && parseCellDate(text, 'monthFirst') !== null
  );
}

async function findMonthFirstRowNumber(table: Table<CaseField>): Promise<number | undefined> {
  const {items: rowNumbers} = await parseRows(table, row =>
    DATE_FIELDS.some(field => isOnlyMonthFirst(row.getValue(field))) ? row.rowNumber : null,
  );
  return rowNumbers.find(rowNumber => rowNumber !== null);
}

/**
 * Without `dateOrder`, dates are day first. A date such as 12/14/2026 anywhere in the file puts
 * that in doubt, and every date that reads differently in the two orders is then refused.
 */
export async function createDateReader(
  table: Table<CaseField>,
  dateOrder: DateOrder | undefined,
): Promise<DateReader> {
  const monthFirstRowNumber = dateOrder ? undefined : await findMonthFirstRowNumber(table);

  return (row, field) => {
    const text = row.getValue(field);
    if (text === '') {
      return null;
    }
    const cellDate = parseCellDate(text, dateOrder ?? 'dayFirst');
    const alternative = monthFirstRowNumber ? parseCellDate(text, 'monthFirst') : null;
    if (alternative && alternative.date !== cellDate?.date) {
      throw row.createError(
        field,
        `Row ${monthFirstRowNumber} has a US date, with the month first. Correct that row, or choose the date order`,
      );
    }
    if (!cellDate) {
      throw row.createError(field, 'Enter a date such as 31 Jan 2027 or 31 Jan 2027 14:30');
    }
    return cellDate;
  };
}
