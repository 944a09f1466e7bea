import type {CaseRecord} from '@dewmark/domain';
import {ApiError} from '../../http/errors';
import type {Principal} from '../auth/principal';

/** A surveyor reads only their assigned cases; every other role reads all of the organisation's. */
export function getRestrictingAssigneeId({role, actor}: Principal): string | null {
  if (role !== 'surveyor') {
    return null;
  }
  if (!actor) {
    throw new Error('A principal with role surveyor must have an actor');
  }
  return actor.id;
}

export function canReadCase(
  principal: Principal,
  {assigneeId}: {assigneeId: string | null},
): boolean {
  const restrictingAssigneeId = getRestrictingAssigneeId(principal);
  return restrictingAssigneeId === null || restrictingAssigneeId === assigneeId;
}

export function createCaseNotFoundError(itemId?: string): ApiError {
  return new ApiError('not_found', {
    detail: 'The case does not exist or is not assigned to you',
    itemId,
  });
}

export function requireReadableCase<Found extends {assigneeId: string | null}>(
  principal: Principal,
  caseCopy: Found | undefined,
): Found {
  if (!caseCopy || !canReadCase(principal, caseCopy)) {
    throw createCaseNotFoundError();
  }
  return caseCopy;
}

/** Returns the fields of an existing case that `principal` may not change. */
export function extractReadOnlyFields(
  {role}: Principal,
  {assigneeId, externalRef}: CaseRecord,
): Partial<CaseRecord> {
  return role === 'surveyor' ? {assigneeId, externalRef} : {};
}
