import {getKeys, type Role, ROLE_LABELS} from '@dewmark/domain';
import type {Actor, User} from '../users/schemas';

export const ALL_ROLES: readonly Role[] = getKeys(ROLE_LABELS);
export const LEAD_ROLES: readonly Role[] = ['lead', 'admin'];

/** On whose authority a service acts. Every query takes its `orgId` from here. */
export interface Principal {
  orgId: string;
  role: Role;
  /** Null when another system acts. */
  actor: Actor | null;
}

export interface UserPrincipal extends Principal {
  actor: Actor;
}

export interface SessionPrincipal extends UserPrincipal {
  user: User;
  sessionId: string;
}

export function createUserPrincipal({orgId, id, displayName, role}: User): UserPrincipal {
  return {orgId, role, actor: {id, displayName, role}};
}
