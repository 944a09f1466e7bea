import {formatCount, joinWithAnd} from '../../text';
import {isFurtherInvestigationNeeded} from '../clocks/investigations';
import {isMilestoneOpen} from '../clocks/milestoneState';
import type {CaseHistory} from '../clocks/types';
import {isWorkOutstanding, listWorkItems} from '../clocks/workItems';
import type {ClosureType} from '../events';
import {type Milestone, MILESTONE_LABELS} from '../milestone';

/** Returns why a case with `milestones` cannot be closed as `closureType`, or null if it can. */
export function findClosureProblem(
  milestones: readonly Milestone[],
  closureType: ClosureType,
): string | null {
  const openLabels = milestones
    .filter(isMilestoneOpen)
    .map(({kind}) => MILESTONE_LABELS[kind].toLowerCase());
  if (closureType !== 'completed' || openLabels.length === 0) {
    return null;
  }
  return `The ${joinWithAnd([...new Set(openLabels)])} must be done or waived before this case can close`;
}

/** Returns the unfinished duties that have no milestone and so do not prevent closing. */
export function listClosureWarnings(history: CaseHistory): string[] {
  const outstandingCount = listWorkItems(history).filter(isWorkOutstanding).length;
  return [
    ...(outstandingCount > 0
      ? [`${formatCount(outstandingCount, 'work item is', 'work items are')} not finished`]
      : []),
    ...(isFurtherInvestigationNeeded(history) ? ['A further investigation is still needed'] : []),
  ];
}
