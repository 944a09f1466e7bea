import {ROLE_LABELS} from '@dewmark/domain';
import type {Actor} from '../../services/session';

/** A change with no actor came from another system, through the REST API. */
export function formatActor(actor: Actor | null): string {
  return actor ? `${actor.displayName}, ${ROLE_LABELS[actor.role]}` : 'Housing system';
}
