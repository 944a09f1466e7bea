import {compareMinutes} from '../../time';
import {filterEvents} from '../eventQueries';
import type {CaseEventRecord} from '../events';
import type {Milestone} from '../milestone';
import {buildMilestoneId, findCompletionTime} from './clock';
import {type Finding, type InvestigationEvent, listFindings} from './findings';
import {getEventsByOccurrence} from './timeline';
import type {CaseHistory} from './types';

/** A finding together with what happened after it. */
export interface Investigation extends Finding {
  laterEvents: CaseEventRecord[];
  madeSafeAt: string | null;
  /** When a renewed or further investigation found no hazard (regs 11(3)(b), 13(5)(b)). */
  overturnedAt: string | null;
}

function findOverturnTime(finding: Finding, laterFindings: Finding[]): string | null {
  if (finding.event.outcome === 'noHazard') {
    return null;
  }
  const overturningFinding = laterFindings.find(
    ({kind, cycleStartedAt, event}) =>
      (kind === 'renewed' || kind === 'further') &&
      cycleStartedAt === finding.cycleStartedAt &&
      event.outcome === 'noHazard',
  );
  return overturningFinding?.event.occurredAt ?? null;
}

function getEventsAfter(event: CaseEventRecord, timeline: CaseEventRecord[]): CaseEventRecord[] {
  return timeline.slice(timeline.indexOf(event) + 1);
}

function findMadeSafeTime(event: InvestigationEvent, timeline: CaseEventRecord[]): string | null {
  const safetyWorkDoneAt = findCompletionTime('safetyWork', getEventsAfter(event, timeline));
  if (event.outcome !== 'emergencyHazard') {
    return safetyWorkDoneAt;
  }
  // One form records the emergency action and its investigation with one time, in either order.
  const emergencyAction = filterEvents(timeline, 'emergencyActionCompleted').find(
    action => compareMinutes(action.occurredAt, event.occurredAt) >= 0,
  );
  return emergencyAction?.occurredAt ?? safetyWorkDoneAt;
}

/** Returns the investigations that start clocks, in order of occurrence. */
export function listInvestigations(history: CaseHistory): Investigation[] {
  const timeline = getEventsByOccurrence(history);
  const findings = listFindings(history.caseRecord, timeline);
  return findings.map((finding, index) => ({
    ...finding,
    laterEvents: getEventsAfter(finding.event, timeline),
    madeSafeAt: findMadeSafeTime(finding.event, timeline),
    overturnedAt: findOverturnTime(finding, findings.slice(index + 1)),
  }));
}

/** Reg 8 sets no deadline, so a further investigation has no milestone. */
export function isFurtherInvestigationNeeded(history: CaseHistory): boolean {
  return listInvestigations(history).at(-1)?.event.needsFurtherInvestigation ?? false;
}

export function requiresSafetyWork({
  event,
  isOutcomeRepeated,
  newWorkItems,
}: Investigation): boolean {
  const hasNewSafetyWork = !isOutcomeRepeated || newWorkItems.some(({kind}) => kind === 'safety');
  return event.outcome === 'significantHazard' && hasNewSafetyWork;
}

/** With the summary trigger, safety work can be required before its milestone exists. */
export function isSafetyClockDeferred(
  history: CaseHistory,
  milestones: readonly Milestone[],
): boolean {
  return listInvestigations(history)
    .filter(
      investigation => requiresSafetyWork(investigation) && investigation.overturnedAt === null,
    )
    .map(({triggerId}) => buildMilestoneId('safetyWork', triggerId))
    .some(expectedId => !milestones.some(({id}) => id === expectedId));
}
