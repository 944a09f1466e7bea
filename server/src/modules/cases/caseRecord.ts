import {
  type CaseRecord,
  describeConflicts,
  diffCases,
  isDeepEqual,
  type MergeResult,
} from '@dewmark/domain';
import {createFieldError} from '../../http/errors';
import {appendAuditEvent, auditConflicts, auditFieldChanges} from '../audit/service';
import {findProperty} from '../properties/queries';
import {loadChain} from '../seals/service';
import {countSealedSurveys} from '../surveys/surveyList';
import {selectUsers} from '../users/queries';
import type {User} from '../users/schemas';
import {getRestrictingAssigneeId} from './access';
import type {CaseChange} from './caseChange';
import {findCaseByExternalRef} from './queries';
import type {Case} from './schemas';

type Pin = Pick<CaseRecord, 'lat' | 'lng' | 'pinSource'>;

function extractPin({lat, lng, pinSource}: Pin): Pin {
  return {lat, lng, pinSource};
}

async function findRegisterPin({database, principal}: CaseChange, uprn: string): Promise<Pin> {
  const {lat = null, lng = null} = (await findProperty(database, principal.orgId, uprn)) ?? {};
  return {lat, lng, pinSource: lat === null ? null : 'register'};
}

async function assertExternalRefUnused(
  {database, principal}: CaseChange,
  {externalRef}: CaseRecord,
): Promise<void> {
  if (
    externalRef !== null &&
    (await findCaseByExternalRef(database, principal.orgId, externalRef))
  ) {
    throw createFieldError('external_ref_taken', 'externalRef');
  }
}

/** Checks a changed assignee, and returns the users whom the audit entry has to name. */
async function resolveAssignees(
  {database, principal}: CaseChange,
  previousId: string | null,
  assigneeId: string | null,
): Promise<User[]> {
  if (assigneeId === previousId) {
    return [];
  }
  const userIds = [previousId, assigneeId].filter(id => id !== null);
  const users = await selectUsers(database, principal.orgId, userIds);
  if (assigneeId !== null && !users.some(user => user.id === assigneeId && !user.disabled)) {
    throw createFieldError(
      'validation_failed',
      'assigneeId',
      'Choose someone with an active account',
    );
  }
  return users;
}

/** Builds a new case for `changeCase`. A case that a surveyor creates is assigned to them. */
export async function openCase(change: CaseChange, record: CaseRecord): Promise<Case> {
  await assertExternalRefUnused(change, record);
  const surveyorId = getRestrictingAssigneeId(change.principal);
  const [assignee] = await resolveAssignees(change, null, surveyorId ? null : record.assigneeId);
  const caseCopy: Case = {
    ...record,
    ...(record.lat === null && (await findRegisterPin(change, record.uprn))),
    assigneeId: surveyorId ?? record.assigneeId,
    orgId: change.principal.orgId,
    status: 'open',
    emergency: false,
    clockDefaults: change.clockDefaults,
    revision: 0,
    createdAt: change.now,
    updatedAt: change.now,
    milestones: [],
    events: [],
    surveys: [],
    auditEvents: [],
    chain: await loadChain(change, record.uprn),
  };
  return appendAuditEvent(change, caseCopy, {
    action: 'caseCreated',
    detail: assignee ? `Case created and assigned to ${assignee.displayName}.` : 'Case created.',
  });
}

/** Gives `edited` the chain of its new UPRN, and that property's pin unless one was set for it. */
async function moveToProperty(change: CaseChange, original: Case, edited: Case): Promise<Case> {
  if (countSealedSurveys(original.surveys) > 0) {
    throw createFieldError('uprn_locked', 'uprn');
  }
  const {uprn, pinSource} = edited;
  const hasPreviousRegisterPin =
    pinSource === 'register' && isDeepEqual(extractPin(original), extractPin(edited));
  return {
    ...edited,
    ...((pinSource === null || hasPreviousRegisterPin) && (await findRegisterPin(change, uprn))),
    surveys: edited.surveys.map(survey => ({...survey, uprn})),
    chain: await loadChain(change, uprn),
  };
}

/** Replaces the editable fields of `caseCopy` with `edit.record`, and audits what changed. */
export async function editCaseRecord(
  change: CaseChange,
  caseCopy: Case,
  edit: MergeResult<CaseRecord>,
): Promise<Case> {
  const {record} = edit;
  if (record.externalRef !== caseCopy.externalRef) {
    await assertExternalRefUnused(change, record);
  }
  const users = await resolveAssignees(change, caseCopy.assigneeId, record.assigneeId);
  const assignee = users.find(user => user.id === record.assigneeId);

  let edited = {...caseCopy, ...record};
  if (record.uprn !== caseCopy.uprn) {
    edited = await moveToProperty(change, caseCopy, edited);
  }
  const reassigned = {...caseCopy, assigneeId: record.assigneeId};
  edited = auditFieldChanges(change, edited, {
    action: 'caseAssigned',
    detail: assignee ? `Case assigned to ${assignee.displayName}.` : 'Case unassigned.',
    changes: diffCases(caseCopy, reassigned, users),
  });
  edited = auditFieldChanges(change, edited, {
    action: 'caseEdited',
    detail: 'Case details edited.',
    changes: diffCases(reassigned, edited),
  });
  return auditConflicts(change, edited, describeConflicts(edit, users));
}
