import {
  CASE_STATUS_LABELS,
  type CaseStatus,
  type ClockBadge as ClockBadgeProps,
  type MilestoneState,
  REVIEW_STATE_LABELS,
  type ReviewState,
} from '@dewmark/domain';
import type {IconType} from 'react-icons';
import {
  IoAlertCircle,
  IoArrowUndo,
  IoCheckmarkCircle,
  IoCloseCircle,
  IoEye,
  IoFlash,
  IoHourglass,
  IoRemoveCircle,
  IoTime,
} from 'react-icons/io5';
import {Badge} from '@/ui';

export const MILESTONE_ICONS: Record<MilestoneState, IconType> = {
  pending: IoHourglass,
  dueSoon: IoTime,
  overdue: IoAlertCircle,
  met: IoCheckmarkCircle,
  missed: IoCloseCircle,
  notRequired: IoRemoveCircle,
};

const REVIEW_BADGES = {
  awaiting: {tone: 'info', icon: IoEye},
  approved: {tone: 'success', icon: IoCheckmarkCircle},
  returned: {tone: 'warning', icon: IoArrowUndo},
} as const;

export function ClockBadge({
  text,
  tone,
  state,
  isEmergency = false,
}: ClockBadgeProps & {isEmergency?: boolean}) {
  return (
    <Badge tone={tone} icon={isEmergency ? IoFlash : MILESTONE_ICONS[state]}>
      {text}
    </Badge>
  );
}

export function CaseStatusBadge({status}: {status: CaseStatus}) {
  return (
    <Badge tone={status === 'closed' ? 'neutral' : 'brand'}>{CASE_STATUS_LABELS[status]}</Badge>
  );
}

export function ReviewBadge({state}: {state: ReviewState}) {
  return <Badge {...REVIEW_BADGES[state]}>{REVIEW_STATE_LABELS[state]}</Badge>;
}
