import {addHours, DAY_MS, formatCount, HOUR_MS, isAfter, MINUTE_MS} from '@dewmark/domain';
import {appendAuditEvent} from '../audit/service';
import type {CaseChange} from '../cases/caseChange';
import type {Case} from '../cases/schemas';

const AUDITED_SKEW_MS = 5 * MINUTE_MS;
/** A draft is pushed every few seconds, so the same skew is audited once in this period. */
const AUDIT_INTERVAL_HOURS = 24;

function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) {
    return formatCount(Math.round(durationMs / DAY_MS), 'day');
  }
  return durationMs >= 2 * HOUR_MS
    ? formatCount(Math.round(durationMs / HOUR_MS), 'hour')
    : formatCount(Math.round(durationMs / MINUTE_MS), 'minute');
}

export function auditClockSkew(
  change: CaseChange,
  caseCopy: Case,
  clockOffsetMs: number | null,
): Case {
  if (clockOffsetMs === null || Math.abs(clockOffsetMs) < AUDITED_SKEW_MS) {
    return caseCopy;
  }
  const direction = clockOffsetMs > 0 ? 'fast' : 'slow';
  const detail = `The device’s clock was ${formatDuration(Math.abs(clockOffsetMs))} ${direction}.`;
  const intervalStart = addHours(change.now, -AUDIT_INTERVAL_HOURS);
  const isRepeat = caseCopy.auditEvents.some(
    entry =>
      entry.detail === detail &&
      entry.actor?.id === change.principal.actor?.id &&
      isAfter(entry.at, intervalStart),
  );
  return isRepeat
    ? caseCopy
    : appendAuditEvent(change, caseCopy, {action: 'clockSkewDetected', detail});
}
