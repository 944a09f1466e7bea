import {convertToLondonDate, findNextMilestone, type Milestone} from '@dewmark/domain';
import type {Case} from '../api/types';
import type {Sql} from './database';
import {buildSearchText} from './search';

/** The fields of a case that lists, the map and reminders need. */
export type IndexedCase = Pick<
  Case,
  | 'id'
  | 'uprn'
  | 'address'
  | 'lat'
  | 'lng'
  | 'hazardTypes'
  | 'vulnerabilities'
  | 'reportedAt'
  | 'appointmentAt'
  | 'assigneeId'
  | 'status'
  | 'emergency'
> & {
  /** An open emergency clock, or else the open milestone that is due first. */
  nextMilestone: Milestone | null;
};

/** Sorts open emergencies, then other deadlines, then cases with no deadline, then closed cases. */
function buildSortKey({status, emergency, nextMilestone}: IndexedCase): string {
  if (nextMilestone) {
    return `${emergency ? 0 : 1} ${nextMilestone.dueAt}`;
  }
  return status === 'closed' ? '3' : '2';
}

function findClosedAt({status, events}: Case): string | null {
  const lastClosure = events.filter(event => event.type === 'caseClosed').at(-1);
  return status === 'closed' && lastClosure ? lastClosure.recordedAt : null;
}

export async function indexCase(sql: Sql, current: Case, isOnServer: boolean): Promise<void> {
  const {id, uprn, address, lat, lng, hazardTypes, vulnerabilities} = current;
  const {reportedAt, appointmentAt, assigneeId, status, emergency} = current;
  const nextMilestone = findNextMilestone(current.milestones);
  const row: IndexedCase = {
    id,
    uprn,
    address,
    lat,
    lng,
    hazardTypes,
    vulnerabilities,
    reportedAt,
    appointmentAt,
    assigneeId,
    status,
    emergency,
    nextMilestone,
  };
  const columns = {
    id,
    sort_key: buildSortKey(row),
    uprn,
    status,
    assignee_id: assigneeId,
    appointment_date: appointmentAt && convertToLondonDate(appointmentAt),
    next_due_at: nextMilestone?.dueAt ?? null,
    is_emergency: Number(emergency),
    is_on_server: Number(isOnServer),
    reported_at: reportedAt,
    closed_at: findClosedAt(current),
    hazard_types_json: JSON.stringify(hazardTypes),
    search_text: buildSearchText(current),
    row_json: JSON.stringify(row),
  };
  const names = Object.keys(columns);
  await sql.query(
    `REPLACE INTO case_index (${names.join()}) VALUES (${names.map(() => '?').join()})`,
    Object.values(columns),
  );
}

/** Returns the cases that were closed before `instant` and have no outbox items. */
export async function listCaseIdsClosedBefore(sql: Sql, instant: string): Promise<string[]> {
  const rows = await sql.query<{id: string}>(
    'SELECT id FROM case_index WHERE closed_at < ? AND id NOT IN (SELECT case_id FROM outbox)',
    [instant],
  );
  return rows.map(row => row.id);
}
