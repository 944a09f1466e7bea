import {isDeepEqual, isMilestoneOpen} from '@dewmark/domain';
import {encryptJson} from '../../crypto/cipher';
import {type Placeholders, prepareQuery} from '../../db/preparedQuery';
import type {Tables} from '../../db/tables';
import type {CaseChange} from './caseChange';
import {buildRowLocation} from './loadCases';
import type {CaseKey} from './queries';
import type {Case} from './schemas';

type AddWrites = (change: CaseChange, before: Case | undefined, after: Case) => void;

const assigneeInsert = prepareQuery((database, row: Placeholders<Tables['caseAssignees']>) =>
  database
    .insertInto('caseAssignees')
    .values(row)
    .onConflict(conflict => conflict.doNothing()),
);

const milestoneUpsert = prepareQuery((database, row: Placeholders<Tables['milestones']>) =>
  database
    .insertInto('milestones')
    .values(row)
    .onConflict(conflict => conflict.columns(['orgId', 'caseId', 'id']).doUpdateSet(row)),
);

const eventInsert = prepareQuery((database, row: Placeholders<Tables['caseEvents']>) =>
  database.insertInto('caseEvents').values(row),
);

const auditEventInsert = prepareQuery((database, row: Placeholders<Tables['auditEvents']>) =>
  database.insertInto('auditEvents').values(row),
);

const draftUpsert = prepareQuery((database, row: Placeholders<Tables['surveyDrafts']>) =>
  database
    .insertInto('surveyDrafts')
    .values(row)
    // `caseId` is in the conflict target so that another case's draft is never overwritten.
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'caseId', 'id'])
        .doUpdateSet(builder => ({encryptedContent: builder.ref('excluded.encryptedContent')})),
    ),
);

function prepareChildDelete(table: 'milestones' | 'surveyDrafts') {
  return prepareQuery((database, key: Placeholders<CaseKey & {id: string}>) =>
    database.deleteFrom(table).where(builder => builder.and(key)),
  );
}

const childDeletes = {
  milestones: prepareChildDelete('milestones'),
  surveyDrafts: prepareChildDelete('surveyDrafts'),
};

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
  {database, addWrite}: CaseChange,
  table: keyof typeof childDeletes,
  {orgId, id: caseId}: Case,
  children: {before: {id: string}[]; after: {id: string}[]},
): void {
  const keptIds = new Set(children.after.map(({id}) => id));
  for (const {id} of children.before.filter(child => !keptIds.has(child.id))) {
    addWrite(childDeletes[table].bind(database, {orgId, caseId, id}));
  }
}

const addAssigneeWrite: AddWrites = ({database, addWrite}, before, {orgId, id, assigneeId}) => {
  if (assigneeId !== null && assigneeId !== before?.assigneeId) {
    addWrite(assigneeInsert.bind(database, {orgId, caseId: id, userId: assigneeId}));
  }
};

const addMilestoneWrites: AddWrites = (change, before, after) => {
  const storedMilestones = before?.milestones ?? [];
  addChildDeletes(change, 'milestones', after, {before: storedMilestones, after: after.milestones});
  after.milestones.forEach((milestone, sortIndex) => {
    if (!isDeepEqual(milestone, storedMilestones[sortIndex])) {
      const {state, ...columns} = milestone;
      const result = isMilestoneOpen(milestone) ? null : state;
      const row = {...columns, orgId: after.orgId, sortIndex, result};
      change.addWrite(milestoneUpsert.bind(change.database, row));
    }
  });
};

const addEventWrites: AddWrites = (change, before, after) => {
  const storedCount = before?.events.length ?? 0;
  after.events.slice(storedCount).forEach((event, index) => {
    const row = {
      ...buildChildRow(change, 'caseEvents', after, event),
      arrivalIndex: storedCount + index,
      type: event.type,
      occurredAt: event.occurredAt,
    };
    change.addWrite(eventInsert.bind(change.database, row));
  });
};

const addAuditWrites: AddWrites = (change, before, after) => {
  const storedCount = before?.auditEvents.length ?? 0;
  after.auditEvents.slice(storedCount).forEach((auditEvent, index) => {
    const row = {
      ...buildChildRow(change, 'auditEvents', after, auditEvent),
      arrivalIndex: storedCount + index,
      action: auditEvent.action,
      at: auditEvent.at,
    };
    change.addWrite(auditEventInsert.bind(change.database, row));
  });
};

const addDraftWrites: AddWrites = (change, before, after) => {
  const storedDrafts = before?.surveys.filter(({status}) => status === 'draft') ?? [];
  const drafts = after.surveys.filter(({status}) => status === 'draft');
  addChildDeletes(change, 'surveyDrafts', after, {before: storedDrafts, after: drafts});
  for (const draft of drafts.filter(survey => !storedDrafts.includes(survey))) {
    const row = buildChildRow(change, 'surveyDrafts', after, draft);
    change.addWrite(draftUpsert.bind(change.database, row));
  }
};

/** Adds the writes that turn the child rows of `before` into those of `after`, except seals. */
export const addChildWrites: AddWrites = (change, before, after) => {
  addAssigneeWrite(change, before, after);
  addMilestoneWrites(change, before, after);
  addEventWrites(change, before, after);
  addAuditWrites(change, before, after);
  addDraftWrites(change, before, after);
};
