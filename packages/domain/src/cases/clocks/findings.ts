import type {InvestigationOutcome, WorkItem} from '../../survey/conclusion';
import {filterEvents} from '../eventQueries';
import type {CaseEventOfType, CaseEventRecord} from '../events';
import {type InvestigationRequest, listInvestigationRequests} from './investigationRequests';
import type {CaseHistory} from './types';

export type InvestigationEvent = CaseEventOfType<'investigationCompleted'>;

/** An `investigationCompleted` event that starts clocks. */
export interface Finding {
  event: InvestigationEvent;
  /** Regs 6, 7 and 8. `additional` is unrequested, but follows an emergency or finds more. */
  kind: InvestigationRequest['kind'] | 'further' | 'additional';
  /** Identifies the milestones that follow from this investigation. */
  triggerId: string;
  cycleStartedAt: string;
  /** When the hazard was established, which precedes a further investigation (reg 13(3)(b)). */
  hazardFoundAt: string;
  /** True when it only repeats the outcome of the investigation that it follows up. */
  isOutcomeRepeated: boolean;
  /** The items that no earlier investigation in the cycle identified (regs 11(1), 13(1)). */
  newWorkItems: WorkItem[];
}

const OUTCOME_SEVERITY: Record<InvestigationOutcome, number> = {
  noHazard: 0,
  significantHazard: 1,
  emergencyHazard: 2,
};

function findNewWorkItems(
  event: InvestigationEvent,
  cycleStartedAt: string,
  earlierFindings: Finding[],
): WorkItem[] {
  const knownIds = new Set(
    earlierFindings
      .filter(finding => finding.cycleStartedAt === cycleStartedAt)
      .flatMap(finding => finding.newWorkItems.map(item => item.id)),
  );
  return event.workItems.filter(item => !knownIds.has(item.id));
}

/** Returns null unless `event` completes an investigation milestone. */
function createRequestedFinding(
  event: InvestigationEvent,
  requests: InvestigationRequest[],
  earlierFindings: Finding[],
): Finding | null {
  const completedRequests = requests.filter(request => request.completion === event);
  const oldestRequest = completedRequests[0];
  const newestRequest = completedRequests.at(-1);
  if (!oldestRequest || !newestRequest) {
    return null;
  }
  return {
    event,
    kind: newestRequest.kind,
    // Not event.id, which would change if an earlier record of the same investigation arrived.
    triggerId: oldestRequest.triggerId,
    cycleStartedAt: newestRequest.cycleStartedAt,
    hazardFoundAt: event.occurredAt,
    isOutcomeRepeated: false,
    newWorkItems: findNewWorkItems(event, newestRequest.cycleStartedAt, earlierFindings),
  };
}

/** Returns null if `event` adds nothing to the previous finding, as when two devices record it. */
function createFollowUpFinding(
  event: InvestigationEvent,
  timeline: CaseEventRecord[],
  earlierFindings: Finding[],
): Finding | null {
  const previous = earlierFindings.at(-1);
  if (!previous) {
    return null;
  }
  const {outcome: previousOutcome, needsFurtherInvestigation: isFurther} = previous.event;
  const newWorkItems = findNewWorkItems(event, previous.cycleStartedAt, earlierFindings);
  const isMoreSevere = OUTCOME_SEVERITY[event.outcome] > OUTCOME_SEVERITY[previousOutcome];
  const followsEmergency = timeline
    .slice(timeline.indexOf(previous.event), timeline.indexOf(event))
    .some(({type}) => type === 'emergencyRaised');
  if (!isFurther && !isMoreSevere && !followsEmergency && newWorkItems.length === 0) {
    return null;
  }
  return {
    event,
    kind: isFurther ? 'further' : 'additional',
    triggerId: event.id,
    cycleStartedAt: previous.cycleStartedAt,
    hazardFoundAt:
      isFurther && previousOutcome !== 'noHazard' ? previous.hazardFoundAt : event.occurredAt,
    isOutcomeRepeated: event.outcome === previousOutcome,
    newWorkItems,
  };
}

/** `timeline` holds the active events in order of occurrence. */
export function listFindings(
  caseRecord: CaseHistory['caseRecord'],
  timeline: CaseEventRecord[],
): Finding[] {
  const requests = listInvestigationRequests(caseRecord, timeline);
  const findings: Finding[] = [];
  for (const event of filterEvents(timeline, 'investigationCompleted')) {
    const finding =
      createRequestedFinding(event, requests, findings) ??
      createFollowUpFinding(event, timeline, findings);
    if (finding) {
      findings.push(finding);
    }
  }
  return findings;
}
