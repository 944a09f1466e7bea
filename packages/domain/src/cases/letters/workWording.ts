import {convertToLondonTime, formatLongDate, isAfter} from '../../time';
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

/** A deadline that has passed is never given to the tenant as a target. */
function describeDeadline(deadline: Deadline | null, now: string): string {
  if (deadline === null || isAfter(now, deadline.dueAt)) {
    return UNDATED_TARGET;
  }
  const date = formatLetterDate(deadline.dueAt);
  return deadline.kind === 'emergency'
    ? `by ${convertToLondonTime(deadline.dueAt)} on ${date}`
    : `by ${date}`;
}

function findSafetyDeadline(input: CaseClockInput, milestones: Milestone[]): Deadline | null {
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

function describeTarget(targetDate: string | null, defaultTarget: string): string {
  return targetDate === null ? defaultTarget : `by ${formatLongDate(targetDate)}`;
}

function describePlannedWork(
  item: WorkItemProgress,
  defaultStart: string,
  defaultFinish: string,
): string {
  const start = describeTarget(item.targetStartDate, defaultStart);
  const finish = describeTarget(item.targetFinishDate, defaultFinish);
  return item.status === 'started'
    ? `${describeWork(item)}. We have started, and aim to finish ${finish}.`
    : `${describeWork(item)}. We aim to start ${start} and finish ${finish}.`;
}

function listSafetyActions(
  items: WorkItemProgress[],
  deadline: Deadline | null,
  now: string,
): string[] {
  const finish = describeDeadline(deadline, now);
  if (items.length === 0 && deadline !== null) {
    return [`Make your home safe. We aim to start ${UNDATED_TARGET} and finish ${finish}.`];
  }
  return items.map(item => describePlannedWork(item, UNDATED_TARGET, finish));
}

/** Reg 9(3)(b): each outstanding action with its target start and finish, safety work first. */
export function listPlannedActions(input: CaseClockInput): string[] {
  const milestones = computeMilestones(input);
  const items = listWorkItems(input).filter(isWorkOutstanding);
  const safetyItems = items.filter(({kind}) => kind === 'safety');
  const preventativeItems = items.filter(({kind}) => kind === 'preventative');
  const preventativeDeadline = findNextMilestone(
    milestones.filter(({kind}) => kind === 'preventativeAction' || kind === 'preventativeStart'),
  );
  const preventativeStart = describeDeadline(preventativeDeadline, input.now);
  return [
    ...listSafetyActions(safetyItems, findSafetyDeadline(input, milestones), input.now),
    ...preventativeItems.map(item => describePlannedWork(item, preventativeStart, UNDATED_TARGET)),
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
