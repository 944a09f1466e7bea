import {isDeepEqual, isMilestoneOpen} from '@dewmark/domain';
import {encryptJson} from '../../crypto/cipher';
import {isAnyOf} from '../../db/expressions';
import type {CaseChange} from './caseChange';
import {computeDerivedColumns} from './derivedColumns';
import {buildRowLocation, type Household} from './loadCases';
import type {Case} from './schemas';

type AddWrites = (change: CaseChange, before: Case | undefined, after: Case) => void;

function buildChildRow(
  {cipher}: CaseChange,
  table: 'caseEvents' | 'auditEvents' | 'surveyDrafts',
  {orgId, id: caseId}: Case,
  child: {id: string},
) {
  const encryptedContent = encryptJson(cipher, child, buildRowLocation(table, caseId, child.id));
  return {orgId, caseId, id: child.id, encryptedContent};
}

function addChildDeletes(
  {database, batch}: CaseChange,
  table: 'milestones' | 'surveyDrafts',
  {orgId, id: caseId}: Case,
  children: {before: {id: string}[]; after: {id: string}[]},
): void {
  const keptIds = new Set(children.after.map(({id}) => id));
  const removedIds = children.before.map(({id}) => id).filter(id => !keptIds.has(id));
  if (removedIds.length > 0) {
    batch.addWrite(
      database
        .deleteFrom(table)
        .where('orgId', '=', orgId)
        .where('caseId', '=', caseId)
        .where(isAnyOf('id', removedIds)),
    );
  }
}

const addCaseRowWrite: AddWrites = ({database, batch, cipher}, before, after) => {
  const {milestones, events, surveys, auditEvents, chain, revision, ...fields} = after;
  const {orgId, id, reportedProblem, tenantName, tenantPhone, vulnerabilities, ...columns} = fields;
  const household: Household = {reportedProblem, tenantName, tenantPhone, vulnerabilities};
  const row = {
    ...columns,
    encryptedHousehold: encryptJson(cipher, household, buildRowLocation('cases', id)),
    ...computeDerivedColumns(after),
  };
  batch.addWrite(
    before
      ? database.updateTable('cases').set(row).where('orgId', '=', orgId).where('id', '=', id)
      : database.insertInto('cases').values({...row, orgId, id}),
  );
};

const addAssigneeWrite: AddWrites = ({database, batch}, before, {orgId, id, assigneeId}) => {
  if (assigneeId !== null && assigneeId !== before?.assigneeId) {
    batch.addWrite(
      database
        .insertInto('caseAssignees')
        .values({orgId, caseId: id, userId: assigneeId})
        .onConflict(conflict => conflict.doNothing()),
    );
  }
};

const addMilestoneWrites: AddWrites = (change, before, after) => {
  const storedMilestones = before?.milestones ?? [];
  addChildDeletes(change, 'milestones', after, {before: storedMilestones, after: after.milestones});
  after.milestones.forEach((milestone, sortIndex) => {
    if (isDeepEqual(milestone, storedMilestones[sortIndex])) {
      return;
    }
    const {caseId, id, state, ...columns} = milestone;
    const row = {...columns, sortIndex, result: isMilestoneOpen(milestone) ? null : state};
    change.batch.addWrite(
      change.database
        .insertInto('milestones')
        .values({...row, orgId: after.orgId, caseId, id})
        .onConflict(conflict => conflict.columns(['orgId', 'caseId', 'id']).doUpdateSet(row)),
    );
  });
};

const addEventWrites: AddWrites = (change, before, after) => {
  const storedCount = before?.events.length ?? 0;
  const rows = after.events.slice(storedCount).map((event, index) => ({
    ...buildChildRow(change, 'caseEvents', after, event),
    arrivalIndex: storedCount + index,
    type: event.type,
    occurredAt: event.occurredAt,
  }));
  if (rows.length > 0) {
    change.batch.addWrite(change.database.insertInto('caseEvents').values(rows));
  }
};

const addAuditWrites: AddWrites = (change, before, after) => {
  const storedCount = before?.auditEvents.length ?? 0;
  const rows = after.auditEvents.slice(storedCount).map((auditEvent, index) => ({
    ...buildChildRow(change, 'auditEvents', after, auditEvent),
    arrivalIndex: storedCount + index,
    action: auditEvent.action,
    at: auditEvent.at,
  }));
  if (rows.length > 0) {
    change.batch.addWrite(change.database.insertInto('auditEvents').values(rows));
  }
};

const addDraftWrites: AddWrites = (change, before, after) => {
  const storedDrafts = before?.surveys.filter(({status}) => status === 'draft') ?? [];
  const drafts = after.surveys.filter(({status}) => status === 'draft');
  addChildDeletes(change, 'surveyDrafts', after, {before: storedDrafts, after: drafts});
  const rows = drafts
    .filter(draft => !storedDrafts.includes(draft))
    .map(draft => buildChildRow(change, 'surveyDrafts', after, draft));
  if (rows.length > 0) {
    change.batch.addWrite(
      change.database
        .insertInto('surveyDrafts')
        .values(rows)
        // `caseId` is in the conflict target so that another case's draft is never overwritten.
        .onConflict(conflict =>
          conflict
            .columns(['orgId', 'caseId', 'id'])
            .doUpdateSet(builder => ({encryptedContent: builder.ref('excluded.encryptedContent')})),
        ),
    );
  }
};

/** Adds the writes that turn the rows of `before` into those of `after`. Sealing adds its own. */
export const addCaseWrites: AddWrites = (change, before, after) => {
  addCaseRowWrite(change, before, after);
  addAssigneeWrite(change, before, after);
  addMilestoneWrites(change, before, after);
  addEventWrites(change, before, after);
  addAuditWrites(change, before, after);
  addDraftWrites(change, before, after);
};
