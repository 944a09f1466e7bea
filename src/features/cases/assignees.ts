import {ROLE_LABELS} from '@dewmark/domain';
import type {Member} from '../../services/session';
import type {Option} from '../../shared/components/form';

/** Lists the enabled members by name. A disabled one is listed only while it is `currentId`. */
export function buildAssigneeOptions(
  members: readonly Member[],
  currentId: string | null,
): Option<string | null>[] {
  return [
    {value: null, label: 'Unassigned'},
    ...buildMemberOptions(members.filter(({id, disabled}) => !disabled || id === currentId)),
  ];
}

export function buildMemberOptions(members: readonly Member[]): Option<string>[] {
  return members
    .map(({id, displayName, role, disabled}) => ({
      value: id,
      label: displayName,
      description: disabled ? 'Account disabled' : ROLE_LABELS[role],
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
