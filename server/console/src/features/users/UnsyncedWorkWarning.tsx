import type {Schemas} from '@/api';
import {Banner} from '@/ui';
import {describeQueuedWork} from './QueueBadge';

interface UnsyncedWorkWarningProps {
  devices: readonly Schemas['Device'][];
  /** Completes the sentence "…cannot upload until". */
  condition: string;
}

export function UnsyncedWorkWarning({devices, condition}: UnsyncedWorkWarningProps) {
  const queuedWork = describeQueuedWork(devices);
  if (!queuedWork) {
    return null;
  }
  return (
    <Banner tone="warning" title={`${queuedWork} not yet synced`}>
      This work is only on their device. It is kept there, but cannot upload until {condition}.
    </Banner>
  );
}
