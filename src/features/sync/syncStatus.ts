import {DAY_MS, formatCount, HOUR_MS, MINUTE_MS} from '@dewmark/domain';
import type {SyncSummary} from '../../services/session';
import type {IconName} from '../../shared/components/ui';
import type {Tone} from '../../theme';

/** Smaller offsets are within the error of a measurement over a slow link. */
const MIN_REPORTED_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

/** Returns, for example, "1 record and 2 photos", or an empty string for an empty queue. */
export function describeQueue({
  recordCount,
  photoCount,
}: Pick<SyncSummary, 'recordCount' | 'photoCount'>): string {
  return [
    recordCount > 0 && formatCount(recordCount, 'record'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function describeOfflineStatus(summary: SyncSummary): string {
  const queueText = describeQueue(summary);
  return queueText ? `Offline · ${queueText} queued` : 'Offline';
}

export function describeSyncStatus(summary: SyncSummary): {
  label: string;
  tone: Tone;
  icon: IconName;
} {
  const queueText = describeQueue(summary);
  if (summary.pausedReason) {
    return {label: 'Sync paused', tone: 'danger', icon: 'pause-circle-outline'};
  }
  if (summary.failedItems.length > 0) {
    return {
      label: `${formatCount(summary.failedItems.length, 'item')} failed to sync`,
      tone: 'danger',
      icon: 'alert-circle-outline',
    };
  }
  if (!summary.isOnline) {
    return {
      label: describeOfflineStatus(summary),
      tone: 'neutral',
      icon: 'cloud-offline-outline',
    };
  }
  if (queueText) {
    return {
      label: summary.isSyncing ? `Sending ${queueText}` : `${queueText} queued`,
      tone: 'info',
      icon: 'cloud-upload-outline',
    };
  }
  if (summary.lastError) {
    return {label: 'Sync did not finish', tone: 'warning', icon: 'warning-outline'};
  }
  if (summary.lastSuccessAt === null) {
    return {label: 'Downloading cases', tone: 'info', icon: 'cloud-download-outline'};
  }
  return {label: 'All synced', tone: 'success', icon: 'cloud-done-outline'};
}

/** Returns, for example, "3 days fast", or null when the device's clock is close enough. */
export function describeClockOffset(clockOffsetMs: number): string | null {
  const magnitudeMs = Math.abs(clockOffsetMs);
  if (magnitudeMs < MIN_REPORTED_CLOCK_OFFSET_MS) {
    return null;
  }
  const direction = clockOffsetMs > 0 ? 'fast' : 'slow';
  if (magnitudeMs >= 2 * DAY_MS) {
    return `${Math.round(magnitudeMs / DAY_MS)} days ${direction}`;
  }
  if (magnitudeMs >= 2 * HOUR_MS) {
    return `${Math.round(magnitudeMs / HOUR_MS)} hours ${direction}`;
  }
  return `${Math.round(magnitudeMs / MINUTE_MS)} minutes ${direction}`;
}
