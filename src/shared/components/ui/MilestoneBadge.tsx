import type {ClockBadge, MilestoneKind, MilestoneState} from '@dewmark/domain';
import {Badge} from './Badge';
import type {IconName} from './Icon';

const MILESTONE_STATE_ICONS: Record<MilestoneState, IconName> = {
  pending: 'checkmark-circle',
  dueSoon: 'time',
  overdue: 'alert-circle',
  met: 'checkmark-circle',
  missed: 'close-circle',
  notRequired: 'remove-circle',
};

/** `badge` comes from `getMilestoneListBadge` or `getMilestoneDetailBadge`. */
export function MilestoneBadge({badge, kind}: {badge: ClockBadge; kind: MilestoneKind}) {
  const icon = kind === 'emergency' ? 'flash' : MILESTONE_STATE_ICONS[badge.state];
  return <Badge label={badge.text} tone={badge.tone} icon={icon} />;
}
