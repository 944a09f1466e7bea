import {formatCount, formatNumber} from '../../text';
import {
  addCalendarDays,
  compareInstants,
  convertToLondonDate,
  countWorkingDays,
  formatShortDate,
  formatShortDateTime,
  HOUR_MS,
  MINUTE_MS,
} from '../../time';
import {getMilestoneState, isMilestoneOpen, type MilestoneTiming} from '../clocks/milestoneState';
import {MILESTONE_STATE_LABELS, type MilestoneKind, type MilestoneState} from '../milestone';

export type ClockTone = 'success' | 'warning' | 'danger' | 'neutral';

export interface ClockBadge {
  text: string;
  tone: ClockTone;
  state: MilestoneState;
}

export const MILESTONE_STATE_TONES: Record<MilestoneState, ClockTone> = {
  pending: 'success',
  dueSoon: 'warning',
  overdue: 'danger',
  met: 'success',
  missed: 'danger',
  notRequired: 'neutral',
};

const SHORT_MILESTONE_LABELS: Record<MilestoneKind, string> = {
  emergency: 'Emergency',
  investigation: 'Investigation',
  summary: 'Summary',
  safetyWork: 'Safety work',
  preventativeAction: 'Preventative work',
  preventativeStart: 'Start of work',
};

/** Rounds down, so that the time left is never overstated. */
function describeRemainingHours(dueAt: string, now: string): string {
  const remainingMs = compareInstants(dueAt, now);
  const durationMs = Math.abs(remainingMs);
  if (durationMs < MINUTE_MS) {
    return remainingMs < 0 ? 'Overdue' : 'Due now';
  }
  const duration =
    durationMs < HOUR_MS
      ? `${Math.floor(durationMs / MINUTE_MS)} min`
      : `${formatNumber(Math.floor(durationMs / HOUR_MS))} h`;
  return `${duration} ${remainingMs < 0 ? 'overdue' : 'left'}`;
}

function describeDueDate(dueDate: string, today: string, bankHolidays: readonly string[]): string {
  if (dueDate === today) {
    return 'today';
  }
  if (dueDate === addCalendarDays(today, 1)) {
    return 'tomorrow';
  }
  // The count is 0 for a 12-week deadline that falls on the coming weekend or holiday.
  const dayCount = countWorkingDays(today, dueDate, bankHolidays);
  return dayCount === 0 ? formatShortDate(dueDate) : `in ${formatCount(dayCount, 'working day')}`;
}

function describeRemainingDays(
  dueAt: string,
  now: string,
  bankHolidays: readonly string[],
): string {
  const dueDate = convertToLondonDate(dueAt);
  const today = convertToLondonDate(now);
  if (today > dueDate) {
    const overdueDayCount = countWorkingDays(dueDate, today, bankHolidays);
    return overdueDayCount === 0
      ? 'Overdue'
      : `${formatCount(overdueDayCount, 'working day')} overdue`;
  }
  const remainingDayCount = countWorkingDays(today, dueDate, bankHolidays);
  return remainingDayCount === 0
    ? `Due ${describeDueDate(dueDate, today, bankHolidays)}`
    : `${formatCount(remainingDayCount, 'working day')} left`;
}

/** The badge beside a milestone's name, for example "1 working day left", "5 h left" or "Met". */
export function getMilestoneDetailBadge(
  milestone: MilestoneTiming,
  now: string,
  bankHolidays: readonly string[],
): ClockBadge {
  const state = getMilestoneState(milestone, now, bankHolidays);
  const tone = MILESTONE_STATE_TONES[state];
  if (!isMilestoneOpen(milestone)) {
    return {text: MILESTONE_STATE_LABELS[state], tone, state};
  }
  const text =
    milestone.kind === 'emergency'
      ? describeRemainingHours(milestone.dueAt, now)
      : describeRemainingDays(milestone.dueAt, now, bankHolidays);
  return {text, tone, state};
}

/** The badge on a case row. It names an urgent milestone, for example "Summary due tomorrow". */
export function getMilestoneListBadge(
  milestone: MilestoneTiming,
  now: string,
  bankHolidays: readonly string[],
): ClockBadge {
  const badge = getMilestoneDetailBadge(milestone, now, bankHolidays);
  const label = SHORT_MILESTONE_LABELS[milestone.kind];
  if (milestone.kind === 'emergency') {
    return {...badge, text: `${label} · ${badge.text}`};
  }
  if (badge.state !== 'dueSoon') {
    return badge;
  }
  const dueDate = convertToLondonDate(milestone.dueAt);
  const today = convertToLondonDate(now);
  return {...badge, text: `${label} due ${describeDueDate(dueDate, today, bankHolidays)}`};
}

function formatMilestoneTime(kind: MilestoneKind, instant: string): string {
  return kind === 'emergency'
    ? formatShortDateTime(instant)
    : formatShortDate(convertToLondonDate(instant));
}

/** The line under a milestone's name, for example "Due Wed 13 Jan" or "Done Fri 8 Jan". */
export function getMilestoneCaption({kind, dueAt, doneAt, state}: MilestoneTiming): string {
  if (doneAt !== null) {
    return `Done ${formatMilestoneTime(kind, doneAt)}`;
  }
  const dueTime = formatMilestoneTime(kind, dueAt);
  if (state === 'notRequired') {
    return `Was due ${dueTime}`;
  }
  return kind === 'preventativeAction' ? `Start or arrange by ${dueTime}` : `Due ${dueTime}`;
}
