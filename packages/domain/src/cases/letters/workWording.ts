import {convertToLondonDate, convertToLondonTime, formatLongDate, isAfter} from '../../time';
import {computeMilestones} from '../clocks/caseState';
import {computeWorkingDayDueAt} from '../clocks/clock';
import {isFurtherInvestigationNeeded, isSafetyClockDeferred} from '../clocks/investigations';
import {findNextMilestone, isSafetyMilestone} from '../clocks/milestoneState';
import type {CaseClockInput} from '../clocks/types';
import {isWorkOutstanding, listWorkItems, type WorkItemProgress} from '../clocks/workItems';
import type {Milestone} from '../milestone';
import {formatLetterDate} from './letter';

const UNDATED_TARGET = 'as soon as we can';

const FURTHER_INVESTIGATION_ACTION = `Investigate further, to find out what other work is needed. We will start and finish this ${UNDATED_TARGET}, and then write to you again.`;

type Deadline = Pick<Milestone, 'kind' | 'dueAt'>;

/** Phrases that complete "We aim to start …" and "We aim to finish …". */
interface Schedule {
  start: string;
  finish: string;
}

/** A date that has passed is never given to the tenant as a target. */
function describeDeadline(deadline: Deadline | null, now: string): string {
  if (deadline === null || isAfter(now, deadline.dueAt)) {
    return UNDATED_TARGET;
  }
  const date = formatLetterDate(deadline.dueAt);
  return deadline.kind === 'emergency'
    ? `by ${convertToLondonTime(deadline.dueAt)} on ${date}`
    : `by ${date}`;
}

export function findSafetyDeadline(input: CaseClockInput): Deadline | null {
  const milestones = computeMilestones(input);
  const milestone = findNextMilestone(milestones.filter(isSafetyMilestone));
  if (milestone !== null || !isSafetyClockDeferred(input, milestones)) {
    return milestone;
  }
  // Sending this summary starts the clock.
  const {now, clockDefaults, bankHolidays} = input;
  return {
    kind: 'safetyWork',
    dueAt: computeWorkingDayDueAt(now, clockDefaults.safetyWorkDays, bankHolidays),
  };
}

function describeWork({description, roomName}: WorkItemProgress): string {
  const work = description.trim().replace(/\.$/, '');
  return roomName === '' ? work : `${work} (${roomName})`;
}

function describeTargetDate(date: string | null, now: string): string | null {
  return date === null || date < convertToLondonDate(now) ? null : `by ${formatLongDate(date)}`;
}

function describeSchedule({start, finish}: Schedule): string {
  return start === finish
    ? `We aim to start and finish ${finish}.`
    : `We aim to start ${start} and finish ${finish}.`;
}

function describePlannedWork(item: WorkItemProgress, defaults: Schedule, now: string): string {
  const start = describeTargetDate(item.targetStartDate, now) ?? defaults.start;
  const finish = describeTargetDate(item.targetFinishDate, now) ?? defaults.finish;
  const schedule =
    item.status === 'started'
      ? `We have started, and aim to finish ${finish}.`
      : describeSchedule({start, finish});
  return `${describeWork(item)}. ${schedule}`;
}

function listSafetyActions(items: WorkItemProgress[], input: CaseClockInput): string[] {
  const deadline = findSafetyDeadline(input);
  const schedule = {start: UNDATED_TARGET, finish: describeDeadline(deadline, input.now)};
  if (items.length === 0 && deadline !== null) {
    return [`Make your home safe. ${describeSchedule(schedule)}`];
  }
  return items.map(item => describePlannedWork(item, schedule, input.now));
}

/** Reg 9(3)(b): each outstanding action with its target start and finish, safety work first. */
export function listPlannedActions(input: CaseClockInput): string[] {
  const items = listWorkItems(input).filter(isWorkOutstanding);
  const safetyItems = items.filter(({kind}) => kind === 'safety');
  const preventativeItems = items.filter(({kind}) => kind === 'preventative');
  const undatedSchedule = {start: UNDATED_TARGET, finish: UNDATED_TARGET};
  return [
    ...listSafetyActions(safetyItems, input),
    ...preventativeItems.map(item => describePlannedWork(item, undatedSchedule, input.now)),
    ...(isFurtherInvestigationNeeded(input) ? [FURTHER_INVESTIGATION_ACTION] : []),
  ];
}

export function listCompletedWork(input: CaseClockInput): string[] {
  return listWorkItems(input).flatMap(item =>
    item.completedDate === null
      ? []
      : `${describeWork(item)}. Finished on ${formatLongDate(item.completedDate)}.`,
  );
}
