import type {SurveyStep} from '@dewmark/domain';
import type {Sql} from './database';

/** Tells the surveyor why sync returned a survey to draft, or made a correction from it. */
export interface DraftNotice {
  reason: 'parentSuperseded' | 'alreadySealed' | 'photosMissing' | 'incomplete';
  message: string;
  /** The missing items or photos, in the user's words. */
  details: string[];
  /** Photos that must be removed or retaken before the survey can be sealed. */
  photoIds: string[];
}

/** What only this device knows about a survey. */
export interface SurveyState {
  id: string;
  step: SurveyStep;
  notice: DraftNotice | null;
}

export async function listSurveyStates(sql: Sql, caseId: string): Promise<SurveyState[]> {
  const rows = await sql.query<{id: string; step: SurveyStep; json: string}>(
    'SELECT id, step, notice_json AS json FROM survey_states WHERE case_id = ?',
    [caseId],
  );
  return rows.map(({id, step, json}) => ({id, step, notice: JSON.parse(json)}));
}

export async function findSurveyCaseId(sql: Sql, surveyId: string): Promise<string | null> {
  const [row] = await sql.query<{caseId: string}>(
    'SELECT case_id AS caseId FROM survey_states WHERE id = ?',
    [surveyId],
  );
  return row?.caseId ?? null;
}

/** Leaves the case with exactly one state per id in `surveyIds`. */
export async function setCaseSurveyIds(
  sql: Sql,
  caseId: string,
  surveyIds: readonly string[],
): Promise<void> {
  const parameters = [caseId, JSON.stringify(surveyIds)];
  await sql.query(
    'DELETE FROM survey_states WHERE case_id = ? AND id NOT IN (SELECT value FROM json_each(?))',
    parameters,
  );
  await sql.query(
    'INSERT OR IGNORE INTO survey_states (case_id, id) SELECT ?, value FROM json_each(?)',
    parameters,
  );
}

export async function saveSurveyStep(sql: Sql, surveyId: string, step: SurveyStep): Promise<void> {
  await sql.query('UPDATE survey_states SET step = ? WHERE id = ?', [step, surveyId]);
}

export async function saveDraftNotice(
  sql: Sql,
  surveyId: string,
  notice: DraftNotice | null,
): Promise<void> {
  await sql.query('UPDATE survey_states SET notice_json = ? WHERE id = ?', [
    JSON.stringify(notice),
    surveyId,
  ]);
}
