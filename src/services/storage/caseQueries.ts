import {
  convertToLondonDate,
  getDueSoonThreshold,
  type CaseStatus,
  type HazardType,
} from '@dewmark/domain';
import type {IndexedCase} from './caseIndex';
import {queryRow} from './database';
import {buildSearchCondition, joinConditions, type SqlCondition} from './search';
import type {Reader} from './store';

/** `local` means that the server has not acknowledged the case yet. */
export type SyncState = 'local' | 'queued' | 'synced' | 'failed';

/** The state of a case's next milestone. `pending` is shown as "On track". */
export type ClockState = 'overdue' | 'dueSoon' | 'pending';

export type ClockCounts = Record<ClockState, number>;

export interface CaseRow extends IndexedCase {
  syncState: SyncState;
}

/** An omitted field matches every case. */
export interface CaseFilter {
  /** Words of the address, or digits of the UPRN. */
  searchText?: string;
  /** `active` is every status but `closed`. */
  status?: CaseStatus | 'active' | 'all';
  hazardType?: HazardType;
  /** Null matches unassigned cases. */
  assigneeId?: string | null;
  clockState?: ClockState;
  hasAppointmentToday?: boolean;
  uprn?: string;
}

const SYNC_STATE_SQL = `CASE
  WHEN EXISTS (SELECT 1 FROM outbox WHERE case_id = case_index.id AND state = 'failed') THEN 'failed'
  WHEN NOT is_on_server THEN 'local'
  WHEN EXISTS (SELECT 1 FROM outbox WHERE case_id = case_index.id) THEN 'queued'
  ELSE 'synced' END`;

/** The SQL form of `getMilestoneState`, for the next milestone. */
function buildClockStateSql({now, organisation}: Reader): SqlCondition {
  return {
    text: `CASE WHEN next_due_at < ? THEN 'overdue'
      WHEN is_emergency OR next_due_at <= ? THEN 'dueSoon'
      WHEN next_due_at NOT NULL THEN 'pending' END`,
    parameters: [now, getDueSoonThreshold(now, organisation.bankHolidays)],
  };
}

function buildFilterCondition(reader: Reader, filter: CaseFilter): SqlCondition {
  const {searchText, status = 'all', hazardType, assigneeId, clockState, uprn} = filter;
  const conditions = searchText ? [buildSearchCondition(searchText)] : [];
  const addCondition = (text: string, ...parameters: SqlCondition['parameters']) =>
    conditions.push({text, parameters});

  if (status === 'active') {
    addCondition("status <> 'closed'");
  } else if (status !== 'all') {
    addCondition('status = ?', status);
  }
  if (hazardType) {
    addCondition('instr(hazard_types_json, ?)', JSON.stringify(hazardType));
  }
  if (assigneeId !== undefined) {
    addCondition('assignee_id IS ?', assigneeId);
  }
  if (clockState) {
    const {text, parameters} = buildClockStateSql(reader);
    addCondition(`${text} = ?`, ...parameters, clockState);
  }
  if (filter.hasAppointmentToday) {
    addCondition('appointment_date = ?', convertToLondonDate(reader.now));
  }
  if (uprn !== undefined) {
    addCondition('uprn = ?', uprn);
  }
  return joinConditions(conditions);
}

/** Returns emergencies first, then cases by next deadline. A negative `limit` is unlimited. */
export async function listCaseRows(
  reader: Reader,
  filter: CaseFilter,
  {offset = 0, limit = -1} = {},
): Promise<CaseRow[]> {
  const {text, parameters} = buildFilterCondition(reader, filter);
  const clockStateSql = buildClockStateSql(reader);
  const rows = await reader.query<{json: string; syncState: SyncState; state: ClockState}>(
    `SELECT row_json AS json, ${SYNC_STATE_SQL} AS syncState, ${clockStateSql.text} AS state
     FROM case_index WHERE ${text} ORDER BY sort_key, reported_at DESC, id LIMIT ? OFFSET ?`,
    [...clockStateSql.parameters, ...parameters, limit, offset],
  );
  return rows.map(({json, syncState, state}) => {
    const row: IndexedCase = JSON.parse(json);
    return {...row, nextMilestone: row.nextMilestone && {...row.nextMilestone, state}, syncState};
  });
}

export async function countCases(reader: Reader, filter: CaseFilter): Promise<number> {
  const {text, parameters} = buildFilterCondition(reader, filter);
  const statement = `SELECT count(*) AS caseCount FROM case_index WHERE ${text}`;
  return (await queryRow<{caseCount: number}>(reader, statement, parameters)).caseCount;
}

export function countClockStates(reader: Reader, filter: CaseFilter): Promise<ClockCounts> {
  const clockState = buildClockStateSql(reader);
  const condition = buildFilterCondition(reader, filter);
  return queryRow(
    reader,
    `SELECT count(*) FILTER (WHERE state = 'overdue') AS overdue,
       count(*) FILTER (WHERE state = 'dueSoon') AS dueSoon,
       count(*) FILTER (WHERE state = 'pending') AS pending
     FROM (SELECT ${clockState.text} AS state FROM case_index WHERE ${condition.text})`,
    [...clockState.parameters, ...condition.parameters],
  );
}

/** The case must be indexed. */
export async function getSyncState(reader: Reader, caseId: string): Promise<SyncState> {
  const statement = `SELECT ${SYNC_STATE_SQL} AS syncState FROM case_index WHERE id = ?`;
  return (await queryRow<{syncState: SyncState}>(reader, statement, [caseId])).syncState;
}
