import {addHours, isAfter, type Milestone} from '@dewmark/domain';
import type {Case} from '../cases/schemas';
import {isSurveySealed} from '../surveys/surveyList';
import type {EventContent} from './schemas';

/** An event that is older than this when Dewmark learns of it in bulk is not sent. */
export const STALE_EVENT_HOURS = 24;

type ChangeEvent = EventContent & {occurredAt: string};

function isEmergency({kind, state}: Milestone): boolean {
  return kind === 'emergency' && state !== 'notRequired';
}

function isDone({state}: Milestone): boolean {
  return state === 'met' || state === 'missed';
}

/** Returns the milestones that satisfy `predicate` in `after` and did not in `before`. */
function listNewMatches(
  before: Case | undefined,
  after: Case,
  predicate: (milestone: Milestone) => boolean,
): Milestone[] {
  const earlierIds = new Set(before?.milestones.filter(predicate).map(({id}) => id));
  return after.milestones.filter(predicate).filter(({id}) => !earlierIds.has(id));
}

/** Derives events from the difference between two copies, so a replayed change has none. */
export function listChangeEvents(before: Case | undefined, after: Case): ChangeEvent[] {
  const caseData = {caseId: after.id, uprn: after.uprn, externalRef: after.externalRef};
  const events: ChangeEvent[] = [];
  if (!before) {
    events.push({type: 'case.created', data: caseData, occurredAt: after.reportedAt});
  }
  for (const milestone of listNewMatches(before, after, isEmergency)) {
    const data = {...caseData, milestone};
    events.push({type: 'emergency.raised', data, occurredAt: milestone.startsAt});
  }
  // The chain also holds the seals of the property's other cases.
  const newSeals = after.chain.filter(
    ({caseId, surveyId}) => caseId === after.id && !(before && isSurveySealed(before, surveyId)),
  );
  for (const {surveyId, version, sealHash, sealedAt} of newSeals) {
    const data = {...caseData, surveyId, version, sealHash};
    events.push({type: 'survey.sealed', data, occurredAt: sealedAt});
  }
  for (const milestone of listNewMatches(before, after, isDone)) {
    const data = {...caseData, milestone};
    events.push({type: 'milestone.done', data, occurredAt: milestone.doneAt ?? after.updatedAt});
  }
  return events;
}

export function removeStaleEvents(events: ChangeEvent[], now: string): ChangeEvent[] {
  const cutoff = addHours(now, -STALE_EVENT_HOURS);
  return events.filter(({occurredAt}) => isAfter(occurredAt, cutoff));
}
