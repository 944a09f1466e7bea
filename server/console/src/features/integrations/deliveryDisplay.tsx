import {IoAlertCircle, IoCheckmarkCircle, IoRefresh, IoTimeOutline} from 'react-icons/io5';
import type {Schemas} from '@/api';
import {Badge} from '@/ui';

export type Delivery = Schemas['WebhookDelivery'];

export const EVENT_LABELS: Record<Delivery['event']['type'], string> = {
  'case.created': 'Case created',
  'emergency.raised': 'Emergency raised',
  'survey.sealed': 'Survey sealed',
  'milestone.due_soon': 'Milestone due soon',
  'milestone.overdue': 'Milestone overdue',
  'milestone.done': 'Milestone done',
  'endpoint.test': 'Test event',
};

const STATUS_BADGES = {
  pending: {tone: 'info', icon: IoTimeOutline, label: 'Queued'},
  retrying: {tone: 'warning', icon: IoRefresh, label: 'Retrying'},
  delivered: {tone: 'success', icon: IoCheckmarkCircle, label: 'Delivered'},
  failed: {tone: 'danger', icon: IoAlertCircle, label: 'Failed'},
} as const;

export function DeliveryBadge({delivery: {status, attemptCount}}: {delivery: Delivery}) {
  const isRetrying = status === 'pending' && attemptCount > 0;
  const {tone, icon, label} = STATUS_BADGES[isRetrying ? 'retrying' : status];
  return (
    <Badge tone={tone} icon={icon}>
      {label}
    </Badge>
  );
}
