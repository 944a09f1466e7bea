import {type FieldChange, type Role, ROLE_LABELS} from '@dewmark/domain';

/** Returns, for example, "Priya Nair (Surveyor)". */
export function formatActor({displayName, role}: {displayName: string; role: Role}): string {
  return `${displayName} (${ROLE_LABELS[role]})`;
}

/** Returns, for example, "Bedroom · North wall · Affected area: 1.8 m² → 2.4 m²". */
export function formatChange({label, before, after}: FieldChange): string {
  return `${label}: ${before ?? 'not set'} → ${after ?? 'removed'}`;
}
