import {sql} from 'kysely';
import {encryptJson} from '../../crypto/cipher';
import type {PipelinedTransaction} from '../../db/pipelinedTransaction';
import {type Placeholders, prepareQuery, requireFirstRow} from '../../db/preparedQuery';
import {countSealedSurveys} from '../surveys/surveyList';
import type {CaseChange} from './caseChange';
import {computeDerivedColumns} from './derivedColumns';
import {buildRowLocation, type Household} from './loadCases';
import type {Case} from './schemas';
import {addChildWrites} from './writeQueries';

function buildCaseRow({cipher}: CaseChange, caseCopy: Case) {
  const {milestones, events, surveys, auditEvents, chain, revision, ...fields} = caseCopy;
  const {reportedProblem, tenantName, tenantPhone, vulnerabilities, ...columns} = fields;
  const household: Household = {reportedProblem, tenantName, tenantPhone, vulnerabilities};
  return {
    ...columns,
    encryptedHousehold: encryptJson(cipher, household, buildRowLocation('cases', caseCopy.id)),
    ...computeDerivedColumns(caseCopy),
  };
}

type CaseRow = ReturnType<typeof buildCaseRow>;

const caseInsert = prepareQuery((database, row: Placeholders<CaseRow>) =>
  database.insertInto('cases').values(row),
);

/** Every case at a property carries its chain, so a seal revises them all. */
const caseUpdate = prepareQuery(
  (
    database,
    {orgId, id, hasNewSeal, ...columns}: Placeholders<CaseRow & {hasNewSeal: boolean}>,
  ) => {
    const revision = sql<number>`(SELECT revision FROM counter)`;
    return database
      .with('counter', builder =>
        builder
          .updateTable('caseCounters')
          .set({revision: sql`revision + 1`})
          .where('orgId', '=', orgId)
          .returning('revision'),
      )
      .with('otherCases', builder =>
        builder
          .updateTable('cases')
          .set({revision})
          .where(hasNewSeal)
          .where('orgId', '=', orgId)
          .where('uprn', '=', columns.uprn)
          .where('id', '<>', id),
      )
      .updateTable('cases')
      .set({...columns, revision})
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .returning('revision');
  },
);

/** Turns the rows of `before` into those of `after`, and returns `after` with its new revision. */
export async function commitCase(
  change: CaseChange,
  before: Case | undefined,
  after: Case,
  commit: PipelinedTransaction['commit'],
): Promise<Case> {
  const row = buildCaseRow(change, after);
  if (!before) {
    // Not deferred, because the writes added so far refer to this row.
    await caseInsert.execute(change.database, row);
  }
  addChildWrites(change, before, after);
  const hasNewSeal = countSealedSurveys(after.surveys) > countSealedSurveys(before?.surveys ?? []);
  // The update comes last, because the counter's row stays locked until the commit.
  const updatedRows = await commit(caseUpdate.bind(change.database, {...row, hasNewSeal}));
  return {...after, revision: requireFirstRow(updatedRows).revision};
}
