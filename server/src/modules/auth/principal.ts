import {getKeys, type Role, ROLE_LABELS} from '@dewmark/domain';
import type {Actor} from '../users/schemas';

export const ALL_ROLES: readonly Role[] = getKeys(ROLE_LABELS);

/** On whose authority a service acts. Every query takes its `orgId` from here. */
export interface Principal {
  orgId: string;
  role: Role;
  /** Null when another system acts. */
  actor: Actor | null;
}

export interface UserPrincipal extends Principal {
  actor: Actor;
  sessionId: string;
}
