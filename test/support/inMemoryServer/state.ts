import {generateKeyPairSync, randomUUID} from 'node:crypto';
import type {ChainEntry} from '@dewmark/domain';
import type {
  Actor,
  AuditEvent,
  Case,
  Organisation,
  Problem,
  RegisteredProperty,
  User,
} from '../../../src/services/api/types';

const {publicKey, privateKey} = generateKeyPairSync('ed25519');

export const PRIVATE_SIGNING_KEY = privateKey;
export const PUBLIC_SIGNING_KEY = {
  keyId: 'in-memory',
  publicKey: publicKey.export({type: 'spki', format: 'der'}).subarray(-32).toString('base64'),
};

export interface StoredCase {
  copy: Case;
  formerAssigneeIds: string[];
  acceptedItemIds: string[];
}

/** The part of an organisation that a backup holds. */
export interface TenantData {
  revision: number;
  cases: Record<string, StoredCase>;
  chains: Record<string, ChainEntry[]>;
  photos: Record<string, {caseId: string; contentType: string; bytes: Uint8Array<ArrayBuffer>}>;
  properties: RegisteredProperty[];
}

export interface Tenant {
  settings: Omit<Organisation, 'members'>;
  accounts: {user: User; password: string}[];
  epoch: string;
  epochStartRevision: number;
  data: TenantData;
}

/** An authenticated request's organisation, user and time. */
export interface Caller {
  tenant: Tenant;
  user: User;
  now: string;
}

const PROBLEMS = {
  invalid_credentials: [401, 'Sign-in failed'],
  invalid_token: [401, 'Sign in to continue'],
  disabled: [403, 'Account disabled, contact your administrator'],
  forbidden: [403, 'Your role does not allow this'],
  case_reassigned: [403, 'This case is no longer assigned to you'],
  not_found: [404, 'Not found'],
  chain_head_changed: [409, 'Another survey of this property was sealed first'],
  parent_superseded: [409, 'This survey already has a newer version'],
  survey_already_sealed: [409, 'This survey has already been sealed'],
  photos_missing: [409, 'Some photos have not reached the server'],
  payload_too_large: [413, 'The request is too large'],
  validation_failed: [422, 'Some values are not valid'],
  survey_incomplete: [422, 'The survey is not complete'],
  photo_hash_mismatch: [422, 'The photo does not match its SHA-256 hash'],
  photo_conflict: [422, 'A different photo is already stored with this id'],
  rate_limited: [429, 'Too many failed attempts, try again later'],
  internal_error: [500, 'Something went wrong on the server'],
} as const;

export type ProblemCode = keyof typeof PROBLEMS;

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, extensions: Partial<Problem> = {}) {
    const [status, title] = PROBLEMS[code];
    super(title);
    this.problem = {status, code, title, detail: title, ...extensions};
  }

  toResponse(): Response {
    return Response.json(this.problem, {status: this.problem.status});
  }
}

export function getOrganisation({settings, accounts}: Tenant): Organisation {
  return {
    ...settings,
    members: accounts.map(({user}) => ({...getActor(user), disabled: user.disabled})),
  };
}

export function getActor({id, displayName, role}: User): Actor {
  return {id, displayName, role};
}

export function canReadCase({tenant, user}: Caller, caseId: string): boolean {
  const stored = tenant.data.cases[caseId];
  return stored !== undefined && (user.role !== 'surveyor' || stored.copy.assigneeId === user.id);
}

export function isFormerAssignee(caller: Caller, caseId: string): boolean {
  const formerAssigneeIds = caller.tenant.data.cases[caseId]?.formerAssigneeIds ?? [];
  return formerAssigneeIds.includes(caller.user.id) && !canReadCase(caller, caseId);
}

export function addAuditEvent(
  {user, now}: Caller,
  copy: Case,
  event: Pick<AuditEvent, 'action' | 'detail'> & Partial<AuditEvent>,
): void {
  copy.auditEvents.push({
    id: randomUUID(),
    caseId: copy.id,
    at: now,
    actor: getActor(user),
    changes: [],
    ...event,
  });
}
