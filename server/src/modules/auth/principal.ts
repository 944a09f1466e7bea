import {getKeys, type Role, ROLE_LABELS} from '@dewmark/domain';
import type {Actor, User} from '../users/schemas';

export const ALL_ROLES: readonly Role[] = getKeys(ROLE_LABELS);
export const LEAD_ROLES: readonly Role[] = ['lead', 'admin'];

/** What an API key can be allowed to do. A route that accepts keys names one of these. */
export const API_SCOPES = ['cases:read', 'cases:write', 'surveys:read', 'properties:read'] as const;
export type ApiScope = (typeof API_SCOPES)[number];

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
