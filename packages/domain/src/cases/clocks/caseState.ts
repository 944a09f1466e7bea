import {isAfter} from '../../time';
import type {Milestone} from '../milestone';
import type {CaseStatus} from '../types';
import {type Clock, isClockRunning} from './clock';
import {findEffectiveClosure} from './closure';
import {computeClocks} from './computeClocks';
import {getMilestoneState, isMilestoneOpen} from './milestoneState';
import type {CaseClockInput, CaseState} from './types';
import {isWorkOutstanding, listWorkItems} from './workItems';

type CaseStateInput = CaseClockInput & {hasSurvey: boolean};

/** A cancellation erases no result, and a duty done late after its cancellation is no breach. */
function isNotRequired({cancelledAt, doneAt, dueAt}: Clock): boolean {
  if (cancelledAt === null) {
    return false;
  }
  return doneAt === null || (isAfter(doneAt, dueAt) && isAfter(doneAt, cancelledAt));
}

function convertToMilestone(clock: Clock, input: CaseClockInput): Milestone {
  const {id, kind, basis, startsAt, dueAt, doneAt} = clock;
  const state = isNotRequired(clock)
    ? 'notRequired'
    : getMilestoneState({kind, dueAt, doneAt, state: 'pending'}, input.now, input.bankHolidays);
  return {id, caseId: input.caseRecord.id, kind, basis, startsAt, dueAt, doneAt, state};
}

/** Closing a case as a duplicate or as the wrong property cancels its running clocks. */
export function evaluateCase(input: CaseClockInput): {milestones: Milestone[]; isClosed: boolean} {
  const clocks = computeClocks(input);
  const closure = findEffectiveClosure(input, clocks);
  const milestones = clocks
    .map(clock =>
      closure && isClockRunning(clock) ? {...clock, cancelledAt: closure.occurredAt} : clock,
    )
    .map(clock => convertToMilestone(clock, input));
  return {milestones, isClosed: closure !== null};
}

function getOpenCaseStatus(input: CaseStateInput, milestones: Milestone[]): CaseStatus {
  const isInvestigated = milestones.some(({kind}) => kind === 'summary');
  if (!isInvestigated) {
    return input.hasSurvey ? 'investigating' : 'open';
  }
  const openKinds = milestones.filter(isMilestoneOpen).map(({kind}) => kind);
  if (openKinds.includes('investigation') || openKinds.includes('summary')) {
    return 'investigating';
  }
  const hasOutstandingWork = openKinds.length > 0 || listWorkItems(input).some(isWorkOutstanding);
  return hasOutstandingWork ? 'worksDue' : 'summarySent';
}

export function findOpenEmergency(milestones: readonly Milestone[]): Milestone | null {
  return milestones.filter(isMilestoneOpen).find(({kind}) => kind === 'emergency') ?? null;
}

/** Returns the milestones in the order in which their duties arose. */
export function computeMilestones(input: CaseClockInput): Milestone[] {
  return evaluateCase(input).milestones;
}

export function computeCaseState(input: CaseStateInput): CaseState {
  const {milestones, isClosed} = evaluateCase(input);
  return {
    status: isClosed ? 'closed' : getOpenCaseStatus(input, milestones),
    emergency: findOpenEmergency(milestones) !== null,
    milestones,
  };
}
