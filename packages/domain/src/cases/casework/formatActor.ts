import {type Role, ROLE_LABELS} from '../../organisation/types';

/** Null for a change that came from another system, through the REST API. */
export type ChangeActor = {displayName: string; role: Role} | null;

export function formatActor(actor: ChangeActor): string {
  return actor ? `${actor.displayName}, ${ROLE_LABELS[actor.role]}` : 'Housing system';
}
