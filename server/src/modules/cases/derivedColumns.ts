import {
  findNextMilestone,
  getEndOfLondonDay,
  getReviewState,
  isWorkOutstanding,
  listWorkItems,
  type ReviewState,
} from '@dewmark/domain';
import type {GeneratedAlways} from 'kysely';
import type {Case} from './schemas';

/** The columns of `cases` that exist only so that lists can filter and sort. */
export interface DerivedColumns {
  nextDueAt: string | null;
  /** The lead's review of the case's newest seal. Null until a survey is sealed. */
  reviewState: ReviewState | null;
  outstandingWorkCount: number;
  /** The earliest target finish of the outstanding work items. */
  workTargetAt: string | null;
  searchVector: GeneratedAlways<string>;
}

export function computeDerivedColumns(caseCopy: Case): Omit<DerivedColumns, 'searchVector'> {
  const workItems = listWorkItems({caseRecord: caseCopy, events: caseCopy.events}).filter(
    isWorkOutstanding,
  );
  const [targetDate] = workItems.flatMap(item => item.targetFinishDate ?? []).sort();
  const newestSeal = caseCopy.chain.findLast(entry => entry.caseId === caseCopy.id);
  return {
    nextDueAt: findNextMilestone(caseCopy.milestones)?.dueAt ?? null,
    reviewState: newestSeal ? getReviewState(caseCopy.events, newestSeal.surveyId) : null,
    outstandingWorkCount: workItems.length,
    workTargetAt: targetDate ? getEndOfLondonDay(targetDate) : null,
  };
}
