import {compareMinutes} from '../../time';
import {evaluateCase} from '../clocks/caseState';
import {COMPLETING_EVENT_TYPES} from '../clocks/clock';
import {isFurtherInvestigationNeeded, listInvestigations} from '../clocks/investigations';
import {findNextMilestone} from '../clocks/milestoneState';
import type {CaseClockInput} from '../clocks/types';
import {isWorkOutstanding, listWorkItems} from '../clocks/workItems';
import type {CaseEventType} from '../events';
import type {Milestone} from '../milestone';
import {CASE_EVENT_ACTION_LABELS} from './recordableEvents';

export interface NextAction {
  type: CaseEventType | 'startSurvey';
  label: string;
  /** The deadline that the action serves, if it has one. */
  milestone: Milestone | null;
}

type NextActionInput = CaseClockInput & {lastSurveyFinalisedAt: string | null};

function hasSurveySinceLastInvestigation(input: NextActionInput): boolean {
  const investigatedAt = listInvestigations(input).at(-1)?.event.occurredAt;
  return (
    input.lastSurveyFinalisedAt !== null &&
    (investigatedAt === undefined ||
      compareMinutes(input.lastSurveyFinalisedAt, investigatedAt) > 0)
  );
}

function getEventTypeWithoutDeadline(input: CaseClockInput): CaseEventType {
  if (isFurtherInvestigationNeeded(input)) {
    return 'investigationCompleted';
  }
  const outstandingItems = listWorkItems(input).filter(isWorkOutstanding);
  if (outstandingItems.some(({kind}) => kind === 'safety')) {
    return 'safetyWorkCompleted';
  }
  return outstandingItems.length > 0 ? 'preventativeWorkCompleted' : 'caseClosed';
}

/** Returns the one thing to do next, which every role may do, or null for a closed case. */
export function findNextAction(input: NextActionInput): NextAction | null {
  const {milestones, isClosed} = evaluateCase(input);
  if (isClosed) {
    return null;
  }
  const milestone = findNextMilestone(milestones);
  const type = milestone
    ? COMPLETING_EVENT_TYPES[milestone.kind][0]
    : getEventTypeWithoutDeadline(input);
  if (type === 'investigationCompleted' && !hasSurveySinceLastInvestigation(input)) {
    return {type: 'startSurvey', label: 'Start survey', milestone};
  }
  return {type, label: CASE_EVENT_ACTION_LABELS[type], milestone};
}
