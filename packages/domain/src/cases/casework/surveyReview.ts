import {getActiveEvents} from '../eventQueries';
import type {CaseEventOfType, CaseEventRecord} from '../events';

export const REVIEW_STATE_LABELS = {
  awaiting: 'Awaiting review',
  approved: 'Approved',
  returned: 'Returned',
} as const;
export type ReviewState = keyof typeof REVIEW_STATE_LABELS;

type Review = CaseEventOfType<'surveyApproved' | 'surveyReturned'>;

export function findLatestReview<Event extends CaseEventRecord>(
  events: readonly Event[],
  surveyId: string,
): (Event & Review) | undefined {
  return getActiveEvents(events)
    .filter(
      (event): event is Event & Review =>
        event.type === 'surveyApproved' || event.type === 'surveyReturned',
    )
    .filter(review => review.surveyId === surveyId)
    .at(-1);
}

export function getReviewState(events: readonly CaseEventRecord[], surveyId: string): ReviewState {
  const review = findLatestReview(events, surveyId);
  if (!review) {
    return 'awaiting';
  }
  return review.type === 'surveyApproved' ? 'approved' : 'returned';
}
