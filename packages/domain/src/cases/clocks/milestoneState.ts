import {
  addCalendarDays,
  addWorkingDays,
  compareInstants,
  convertToLondonDate,
  countWorkingDays,
  getEndOfLondonDay,
  isAfter,
} from '../../time';
import type {Milestone, MilestoneState} from '../milestone';

const DUE_SOON_WORKING_DAYS = 2;

/** The fields that decide a milestone's state and badge. A list row need store no others. */
export type MilestoneTiming = Pick<Milestone, 'kind' | 'dueAt' | 'doneAt' | 'state'>;

export function isMilestoneOpen({doneAt, state}: Pick<Milestone, 'doneAt' | 'state'>): boolean {
  return doneAt === null && state !== 'notRequired';
}

/** Returns whether the milestone is a deadline for making the home safe. */
export function isSafetyMilestone({kind}: Pick<Milestone, 'kind'>): boolean {
  return kind === 'emergency' || kind === 'safetyWork';
}

/** Returns 0 on the due date and after it. */
function getRemainingWorkingDays(
  dueAt: string,
  now: string,
  bankHolidays: readonly string[],
): number {
  return countWorkingDays(convertToLondonDate(now), convertToLondonDate(dueAt), bankHolidays);
}

export function getMilestoneState(
  milestone: MilestoneTiming,
  now: string,
  bankHolidays: readonly string[],
): MilestoneState {
  const {kind, dueAt, doneAt, state} = milestone;
  if (state === 'notRequired') {
    return state;
  }
  if (doneAt !== null) {
    return isAfter(doneAt, dueAt) ? 'missed' : 'met';
  }
  if (isAfter(now, dueAt)) {
    return 'overdue';
  }
  const isDueSoon =
    kind === 'emergency' ||
    getRemainingWorkingDays(dueAt, now, bankHolidays) <= DUE_SOON_WORKING_DAYS;
  return isDueSoon ? 'dueSoon' : 'pending';
}

/** Returns the latest `dueAt` that is `dueSoon` at `now`. An emergency is `dueSoon` regardless. */
export function getDueSoonThreshold(now: string, bankHolidays: readonly string[]): string {
  const firstPendingDate = addWorkingDays(
    convertToLondonDate(now),
    DUE_SOON_WORKING_DAYS + 1,
    bankHolidays,
  );
  return getEndOfLondonDay(addCalendarDays(firstPendingDate, -1));
}

/** Returns an open emergency if there is one; otherwise the open milestone that is due first. */
export function findNextMilestone(milestones: readonly Milestone[]): Milestone | null {
  const openMilestones = milestones
    .filter(isMilestoneOpen)
    .sort((first, second) => compareInstants(first.dueAt, second.dueAt));
  return openMilestones.find(({kind}) => kind === 'emergency') ?? openMilestones[0] ?? null;
}

/**
 * A holiday change recomputes open milestones only: a completed milestone keeps its stored `dueAt`
 * and result for as long as its start and completion are unchanged.
 */
export function preserveCompletedMilestones(
  storedMilestones: readonly Milestone[],
  computedMilestones: readonly Milestone[],
): Milestone[] {
  return computedMilestones.map(computed => {
    const stored = storedMilestones.find(
      ({id, startsAt, doneAt}) =>
        id === computed.id && startsAt === computed.startsAt && doneAt === computed.doneAt,
    );
    return stored && hasResult(stored) && hasResult(computed)
      ? {...computed, dueAt: stored.dueAt, state: stored.state}
      : computed;
  });
}

function hasResult({state}: Milestone): boolean {
  return state === 'met' || state === 'missed';
}
