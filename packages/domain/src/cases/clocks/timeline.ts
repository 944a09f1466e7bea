import {compareMinutes, getLaterInstant} from '../../time';
import {getActiveEvents} from '../eventQueries';
import type {CaseEventRecord} from '../events';
import type {CaseHistory} from './types';

/**
 * Returns the active events in arrival order. A push may store an event dated before the report;
 * the clocks count it from `reportedAt`.
 */
export function getEventsByArrival({caseRecord, events}: CaseHistory): CaseEventRecord[] {
  return getActiveEvents(events).map(event => ({
    ...event,
    occurredAt: getLaterInstant(event.occurredAt, caseRecord.reportedAt),
  }));
}

/** Returns the active events by `occurredAt`. Events in the same minute keep arrival order. */
export function getEventsByOccurrence(history: CaseHistory): CaseEventRecord[] {
  return getEventsByArrival(history).sort((first, second) =>
    compareMinutes(first.occurredAt, second.occurredAt),
  );
}
