import type {Case} from '../api/types';
import {queryJson, type Sql} from './database';

/**
 * - `current`: the server sent it and has not withdrawn it.
 * - `unconfirmed`: a full pull is in progress and has not reached it.
 * - `previousEpoch`: it was received before the server was restored from a backup.
 * - `removed`: the user may no longer read the case; the copy stays until its outbox is empty.
 */
export type CopyState = 'current' | 'unconfirmed' | 'previousEpoch' | 'removed';

export interface StoredCopy {
  state: CopyState;
  /** `surveys` has only the drafts. Sealed surveys are parsed from the held seals. */
  copy: Case;
}

export async function findCopy(sql: Sql, caseId: string): Promise<StoredCopy | null> {
  const [row] = await sql.query<{state: CopyState; json: string}>(
    'SELECT state, copy_json AS json FROM case_copies WHERE id = ?',
    [caseId],
  );
  return row ? {state: row.state, copy: JSON.parse(row.json)} : null;
}

/** Returns a property's chain as the server last sent it, with any of the property's cases. */
export async function findCurrentChain(sql: Sql, uprn: string): Promise<Case['chain']> {
  const [chain = []] = await queryJson<Case['chain']>(
    sql,
    `SELECT copy_json -> 'chain' AS json FROM case_index JOIN case_copies USING (id)
     WHERE uprn = ? AND uprn = copy_json ->> 'uprn' AND state <> 'previousEpoch'
     ORDER BY copy_json ->> 'revision' DESC LIMIT 1`,
    [uprn],
  );
  return chain;
}

export async function saveCopy(sql: Sql, {state, copy}: StoredCopy): Promise<void> {
  const surveys = copy.surveys.filter(survey => survey.status === 'draft');
  await sql.query('REPLACE INTO case_copies (id, state, copy_json) VALUES (?, ?, ?)', [
    copy.id,
    state,
    JSON.stringify({...copy, surveys}),
  ]);
}

export async function markCopyRemoved(sql: Sql, caseId: string): Promise<void> {
  await sql.query("UPDATE case_copies SET state = 'removed' WHERE id = ?", [caseId]);
}

export async function markAllCopies(
  sql: Sql,
  state: 'unconfirmed' | 'previousEpoch',
): Promise<void> {
  await sql.query("UPDATE case_copies SET state = ? WHERE state IN ('current', 'unconfirmed')", [
    state,
  ]);
}

export async function listCopyIds(sql: Sql, state: CopyState): Promise<string[]> {
  const rows = await sql.query<{id: string}>('SELECT id FROM case_copies WHERE state = ?', [state]);
  return rows.map(row => row.id);
}

export async function deleteCopy(sql: Sql, caseId: string): Promise<void> {
  await sql.query('DELETE FROM case_copies WHERE id = ?', [caseId]);
}

/** Deletes everything stored for a case, and its property's seals if no other case needs them. */
export async function deleteCaseData(sql: Sql, caseId: string): Promise<void> {
  await sql.query(
    `DELETE FROM held_seals WHERE uprn = (SELECT uprn FROM case_index WHERE id = ?)
     AND NOT EXISTS (SELECT 1 FROM case_index WHERE uprn = held_seals.uprn AND id <> ?)`,
    [caseId, caseId],
  );
  // Seals that remain are links in another case's chain; their content may no longer be read.
  await sql.query(
    `UPDATE held_seals SET has_content = 0, entry_json = json_set(entry_json, '$.canonicalJson', NULL)
     WHERE case_id = ?`,
    [caseId],
  );
  await sql.query('DELETE FROM survey_states WHERE case_id = ?', [caseId]);
  await sql.query('DELETE FROM photos WHERE case_id = ?', [caseId]);
  await sql.query('DELETE FROM case_index WHERE id = ?', [caseId]);
  await deleteCopy(sql, caseId);
}
