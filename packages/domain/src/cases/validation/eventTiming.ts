import {compareMinutes, formatDateTime, getLaterInstant, isInFuture} from '../../time';
import {COMPLETING_EVENT_TYPES, isClockRunning} from '../clocks/clock';
import {computeClocks} from '../clocks/computeClocks';
import {getEventsByOccurrence} from '../clocks/timeline';
import type {CaseClockInput} from '../clocks/types';
import {filterEvents} from '../eventQueries';
import type {CaseEventRecord, CaseEventType} from '../events';

export const TIMING_PROBLEM_LABELS = {
  inFuture: 'Dated in the future',
  beforeReport: 'Dated before the report',
  outOfOrder: 'Out of order',
} as const;
export type TimingProblemCode = keyof typeof TIMING_PROBLEM_LABELS;

export interface TimingProblem {
  code: TimingProblemCode;
  message: string;
}

/** What an event must follow. `time` is null if that has not happened. */
interface Prerequisite {
  name: string;
  time: string | null;
}

/** Returns when the duty that `type` completes arose: the oldest running one, else the oldest. */
function findTriggerTime(type: CaseEventType, input: CaseClockInput): string | null {
  const clocks = computeClocks(input).filter(({kind}) =>
    COMPLETING_EVENT_TYPES[kind].includes(type),
  );
  return (clocks.find(isClockRunning) ?? clocks[0])?.triggeredAt ?? null;
}

function listEventTimes(type: CaseEventType, input: CaseClockInput): string[] {
  return filterEvents(getEventsByOccurrence(input), type).map(event => event.occurredAt);
}

function getInvestigationPrerequisite(type: CaseEventType, input: CaseClockInput): Prerequisite {
  const time = findTriggerTime(type, input) ?? listEventTimes('investigationCompleted', input)[0];
  return {name: 'the investigation', time: time ?? null};
}

function getWorkCompletionPrerequisite(input: CaseClockInput): Prerequisite {
  const investigation = getInvestigationPrerequisite('preventativeWorkCompleted', input);
  const startedAt = listEventTimes('preventativeWorkStarted', input).find(
    time => investigation.time !== null && compareMinutes(time, investigation.time) >= 0,
  );
  return startedAt ? {name: 'the start of the work', time: startedAt} : investigation;
}

function getClosurePrerequisite(input: CaseClockInput): Prerequisite {
  const doneTimes = computeClocks(input).flatMap(({doneAt}) => doneAt ?? []);
  return {
    name: 'the last completed milestone',
    time: doneTimes.reduce(getLaterInstant, input.caseRecord.reportedAt),
  };
}

function findPrerequisite(type: CaseEventType, input: CaseClockInput): Prerequisite | null {
  switch (type) {
    case 'emergencyActionCompleted':
    case 'emergencyCleared':
      return {name: 'the emergency', time: findTriggerTime('emergencyActionCompleted', input)};
    case 'investigationCompleted':
      return {name: 'the tenant’s latest report or request', time: findTriggerTime(type, input)};
    case 'summarySent':
    case 'safetyWorkCompleted':
    case 'preventativeWorkArranged':
    case 'preventativeWorkStarted':
      return getInvestigationPrerequisite(type, input);
    case 'preventativeWorkCompleted':
      return getWorkCompletionPrerequisite(input);
    case 'caseClosed':
      return getClosurePrerequisite(input);
    case 'caseReopened':
      return {name: 'the closure', time: listEventTimes('caseClosed', input).at(-1) ?? null};
    default:
      return null;
  }
}

function describeEarliestTime(name: string, time: string): string {
  return `This is before ${name} (${formatDateTime(time)}). Enter that time or a later one`;
}

/**
 * Checks the time of an event that is not yet in `input.events`. Forms and the REST API refuse an
 * event that has a problem; a push stores it with the problem's code.
 */
export function findEventTimingProblem(
  {type, occurredAt}: Pick<CaseEventRecord, 'type' | 'occurredAt'>,
  input: CaseClockInput,
): TimingProblem | null {
  const {reportedAt} = input.caseRecord;
  if (isInFuture(occurredAt, input.now)) {
    return {code: 'inFuture', message: 'This is in the future. Enter the time that it happened'};
  }
  if (compareMinutes(occurredAt, reportedAt) < 0) {
    return {code: 'beforeReport', message: describeEarliestTime('the report', reportedAt)};
  }
  const prerequisite = findPrerequisite(type, input);
  if (prerequisite === null) {
    return null;
  }
  if (prerequisite.time === null) {
    return {code: 'outOfOrder', message: `Record ${prerequisite.name} first`};
  }
  return compareMinutes(occurredAt, prerequisite.time) < 0
    ? {code: 'outOfOrder', message: describeEarliestTime(prerequisite.name, prerequisite.time)}
    : null;
}
