import {randomUUID} from 'node:crypto';
import type {FieldChange} from '@dewmark/domain';
import type {CaseChange} from '../cases/caseChange';
import type {Case} from '../cases/schemas';
import type {AuditAction} from './schemas';

interface AuditEntry {
  action: AuditAction;
  /** A sentence in the user's words. */
  detail: string;
  changes?: FieldChange[];
}

export function appendAuditEvent(
  {principal, now}: CaseChange,
  caseCopy: Case,
  {action, detail, changes = []}: AuditEntry,
): Case {
  const auditEvent = {
    id: randomUUID(),
    caseId: caseCopy.id,
    at: now,
    actor: principal.actor,
    action,
    detail,
    changes,
  };
  return {...caseCopy, auditEvents: [...caseCopy.auditEvents, auditEvent]};
}

/** Appends `entry` only if it lists a change. */
export function auditFieldChanges(
  change: CaseChange,
  caseCopy: Case,
  entry: Required<AuditEntry>,
): Case {
  return entry.changes.length > 0 ? appendAuditEvent(change, caseCopy, entry) : caseCopy;
}

export function auditConflicts(change: CaseChange, caseCopy: Case, changes: FieldChange[]): Case {
  return auditFieldChanges(change, caseCopy, {
    action: 'conflictOverwritten',
    detail: 'The same details were changed in two places.',
    changes,
  });
}
