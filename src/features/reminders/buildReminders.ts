import {
  addCalendarDays,
  convertFromLondonTime,
  convertToLondonDate,
  formatCount,
  formatShortDate,
  HOUR_MS,
  isWorkingDay,
  MILESTONE_LABELS,
  type Milestone,
} from '@dewmark/domain';
import type {Reminder, ScheduledReminder} from '../../services/platform';

const EMERGENCY_NOTICE_HOURS = [12, 2];
const REMINDER_TIME = '09:00';

/** A reminder can show on the lock screen, so it names no address, tenant or hazard. */
const REMINDER_BODY = 'Open Dewmark to see the case.';

function getPreviousWorkingDay(date: string, bankHolidays: readonly string[]): string {
  const previousDate = addCalendarDays(date, -1);
  return isWorkingDay(previousDate, bankHolidays)
    ? previousDate
    : getPreviousWorkingDay(previousDate, bankHolidays);
}

function listTriggers({kind, dueAt}: Milestone, bankHolidays: readonly string[]) {
  if (kind === 'emergency') {
    return EMERGENCY_NOTICE_HOURS.map(hourCount => ({
      triggerAtMs: Date.parse(dueAt) - hourCount * HOUR_MS,
      dueText: `in ${hourCount} hours`,
    }));
  }
  const dueDate = convertToLondonDate(dueAt);
  const getTriggerAtMs = (date: string) => Date.parse(convertFromLondonTime(date, REMINDER_TIME));
  return [
    {
      triggerAtMs: getTriggerAtMs(getPreviousWorkingDay(dueDate, bankHolidays)),
      dueText: formatShortDate(dueDate),
    },
    {triggerAtMs: getTriggerAtMs(dueDate), dueText: 'today'},
  ];
}

/** Returns the reminders of an open milestone that are still in the future at `nowMs`. */
export function buildDeadlineReminders(
  milestone: Milestone,
  nowMs: number,
  bankHolidays: readonly string[],
): ScheduledReminder[] {
  return listTriggers(milestone, bankHolidays)
    .filter(({triggerAtMs}) => triggerAtMs > nowMs)
    .map(({triggerAtMs, dueText}) => ({
      id: `${milestone.caseId}:${triggerAtMs}`,
      caseId: milestone.caseId,
      title: `${MILESTONE_LABELS[milestone.kind]} due ${dueText}`,
      body: REMINDER_BODY,
      triggerAtMs,
    }));
}

/** Returns one reminder for all the cases that one sync assigned. It opens `firstCaseId`. */
export function buildAssignmentReminder(firstCaseId: string, caseCount: number): Reminder {
  return {
    id: `${firstCaseId}:assigned`,
    caseId: firstCaseId,
    title: `${formatCount(caseCount, 'new case')} assigned to you`,
    body: REMINDER_BODY,
  };
}
