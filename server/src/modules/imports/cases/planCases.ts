import {randomUUID} from 'node:crypto';
import {
  type CaseEventRecord,
  type CaseRecord,
  type ClockDefaults,
  createCaseRecord,
  getKeys,
  validateCaseRecord,
} from '@dewmark/domain';
import {splitIntoChunks} from '../../../splitIntoChunks';
import {buildClockInput} from '../../cases/caseChange';
import {type CaseReader, createCaseReader, loadCases} from '../../cases/loadCases';
import type {Case} from '../../cases/schemas';
import {selectClockSettings} from '../../organisations/queries';
import {selectPropertiesByUprn} from '../../properties/queries';
import {requireAddress} from '../cells/address';
import {rejectRoundedUprns} from '../cells/uprn';
import type {ImportPlan, ImportRequest, PlanItem} from '../importer';
import {selectCaseIds, selectEnabledUsers} from '../queries';
import type {Table} from '../reader/readTable';
import {collectRow, parseRows, RowError, type RowResults} from '../reader/rows';
import {CASE_FIELDS, type CaseField} from './caseFields';
import {createDateReader} from './dateReader';
import {type CaseRow, parseCaseRow} from './parseCaseRow';
import {planEvents} from './planEvents';

const LOOKUP_BATCH_SIZE = 100;

export interface CaseItem extends PlanItem {
  row: CaseRow;
  record: CaseRecord;
  newEvents: CaseEventRecord[];
}

async function parseCaseRows(
  {context, principal, query}: ImportRequest,
  table: Table<CaseField>,
): Promise<RowResults<CaseRow>> {
  const users = await selectEnabledUsers(context.database, principal.orgId);
  const readDate = await createDateReader(table, query.dateOrder);
  const rowNumbersByRef = new Map<string, number>();
  const results = await parseRows(table, row => {
    const caseRow = parseCaseRow(row, readDate, users);
    const firstRowNumber = rowNumbersByRef.get(caseRow.externalRef);
    if (firstRowNumber) {
      throw row.createError('externalRef', `Row ${firstRowNumber} has the same reference`);
    }
    rowNumbersByRef.set(caseRow.externalRef, row.rowNumber);
    return caseRow;
  });
  return rejectRoundedUprns(results);
}

function assertValidRecord(record: CaseRecord, now: string): void {
  const errors = validateCaseRecord(record, now);
  const field = getKeys(CASE_FIELDS).find(name => name in errors);
  if (field) {
    throw new RowError(`${CASE_FIELDS[field].label}: ${errors[field]}.`);
  }
}

function planNewCase(
  {bankHolidays, now}: CaseReader,
  clockDefaults: ClockDefaults,
  row: CaseRow,
  address: string,
): CaseItem {
  const {rowNumber, externalRef, uprn, details, assignee} = row;
  const record = createCaseRecord({
    ...details,
    id: randomUUID(),
    externalRef,
    uprn,
    address,
    assigneeId: assignee?.id,
  });
  assertValidRecord(record, now);
  const clockInput = {caseRecord: record, events: [], clockDefaults, bankHolidays, now};
  return {rowNumber, effect: 'new', row, record, newEvents: planEvents(row, clockInput)};
}

/** A stored case may have been edited since, so a row can only add milestones to it. */
function planStoredCase(reader: CaseReader, row: CaseRow, stored: Case): CaseItem {
  if (stored.uprn !== row.uprn) {
    throw new RowError(
      `Reference “${row.externalRef}” belongs to a case at another property, UPRN ${stored.uprn}.`,
    );
  }
  const newEvents =
    stored.status === 'closed' ? [] : planEvents(row, buildClockInput(reader, stored));
  const effect = newEvents.length > 0 ? 'updated' : 'unchanged';
  return {rowNumber: row.rowNumber, effect, row, record: stored, newEvents};
}

async function loadCasesByRef(reader: CaseReader, rows: CaseRow[]) {
  const externalRefs = rows.map(row => row.externalRef);
  const caseIds = await selectCaseIds(reader.database, reader.principal.orgId, externalRefs);
  const cases = await loadCases(reader, caseIds);
  return new Map(cases.map(stored => [stored.externalRef, stored]));
}

export async function planCases(
  request: ImportRequest,
  table: Table<CaseField>,
): Promise<ImportPlan<CaseItem>> {
  const {context, principal} = request;
  const {items: rows, rejectedRows} = await parseCaseRows(request, table);
  const reader = await createCaseReader(context, principal);
  const {clockDefaults} = await selectClockSettings(context.database, principal.orgId);
  const plan: ImportPlan<CaseItem> = {items: [], rejectedRows, repeatedCount: 0};

  for (const batch of splitIntoChunks(rows, LOOKUP_BATCH_SIZE)) {
    const uprns = batch.map(row => row.uprn);
    const propertiesByUprn = await selectPropertiesByUprn(context.database, principal.orgId, uprns);
    const casesByRef = await loadCasesByRef(reader, batch);
    for (const row of batch) {
      collectRow(plan, row.rowNumber, () => {
        const stored = casesByRef.get(row.externalRef);
        if (stored) {
          return planStoredCase(reader, row, stored);
        }
        const address = requireAddress(row.address, propertiesByUprn.get(row.uprn));
        return planNewCase(reader, clockDefaults, row, address);
      });
    }
  }
  return plan;
}
