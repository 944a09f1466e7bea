import {getKeys} from '../../getKeys';
import {addWorkingDays, convertToLondonDate, getEndOfLondonDay} from '../../time';
import {filterEvents} from '../eventQueries';
import type {CaseEventRecord, CaseEventType} from '../events';
import {type Milestone, MILESTONE_LABELS, type MilestoneKind} from '../milestone';

/** The facts about one deadline, from which its milestone's state is derived. */
export interface Clock extends Omit<Milestone, 'caseId' | 'state'> {
  /** When the duty arose. No earlier event completes it. Can precede `startsAt`. */
  triggeredAt: string;
  /** When the duty ceased to apply, for example through a waiver. */
  cancelledAt: string | null;
}

/** The event types that complete each kind of milestone, the usual one first. */
export const COMPLETING_EVENT_TYPES: Record<
  MilestoneKind,
  readonly [CaseEventType, ...CaseEventType[]]
> = {
  emergency: ['emergencyActionCompleted'],
  investigation: ['investigationCompleted'],
  summary: ['summarySent'],
  safetyWork: ['safetyWorkCompleted'],
  preventativeAction: [
    'preventativeWorkArranged',
    'preventativeWorkStarted',
    'preventativeWorkCompleted',
  ],
  preventativeStart: ['preventativeWorkStarted', 'preventativeWorkCompleted'],
};

/** `triggerId` is the id of the case or event that gave rise to the milestone. */
export function buildMilestoneId(kind: MilestoneKind, triggerId: string): string {
  return `${kind}:${triggerId}`;
}

export function parseMilestoneKind(milestoneId: string): MilestoneKind | null {
  return getKeys(MILESTONE_LABELS).find(kind => milestoneId.startsWith(`${kind}:`)) ?? null;
}

export function computeWorkingDayDueAt(
  startsAt: string,
  dayCount: number,
  bankHolidays: readonly string[],
): string {
  return getEndOfLondonDay(addWorkingDays(convertToLondonDate(startsAt), dayCount, bankHolidays));
}

/** Returns the time of the first of `events` that completes a milestone of `kind`. */
export function findCompletionTime(
  kind: MilestoneKind,
  events: readonly CaseEventRecord[],
): string | null {
  return (
    events.find(event => COMPLETING_EVENT_TYPES[kind].includes(event.type))?.occurredAt ?? null
  );
}

export function findWaiverTime(
  milestoneId: string,
  activeEvents: readonly CaseEventRecord[],
): string | null {
  const waivers = filterEvents(activeEvents, 'milestoneWaived');
  return waivers.find(waiver => waiver.milestoneId === milestoneId)?.occurredAt ?? null;
}

export function isClockRunning(clock: Pick<Clock, 'doneAt' | 'cancelledAt'>): boolean {
  return clock.doneAt === null && clock.cancelledAt === null;
}
