import {compareMinutes} from '../../time';
import {computeMilestones} from '../clocks/caseState';
import {isSafetyMilestone} from '../clocks/milestoneState';
import type {CaseClockInput} from '../clocks/types';
import {filterEvents, getActiveEvents} from '../eventQueries';

/**
 * Regs 15–17: true while an emergency or safety deadline is due soon or overdue, until an offer is
 * recorded after that clock started.
 */
export function shouldPromptForAccommodation(input: CaseClockInput): boolean {
  const offers = filterEvents(getActiveEvents(input.events), 'accommodationOffered');
  return computeMilestones(input)
    .filter(isSafetyMilestone)
    .filter(({state}) => state === 'dueSoon' || state === 'overdue')
    .some(({startsAt}) => offers.every(offer => compareMinutes(offer.occurredAt, startsAt) < 0));
}
