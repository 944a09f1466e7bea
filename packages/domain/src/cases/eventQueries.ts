import type {Photo} from '../survey/photo';
import type {CaseEventOfType, CaseEventPayload, CaseEventRecord, CaseEventType} from './events';
import type {HazardType} from './hazardTypes';

export function filterEvents<Type extends CaseEventType>(
  events: readonly CaseEventRecord[],
  ...types: readonly Type[]
): CaseEventOfType<Type>[] {
  return events.filter((event): event is CaseEventOfType<Type> =>
    types.some(type => type === event.type),
  );
}

export function getVoidedEventIds(events: readonly CaseEventRecord[]): Set<string> {
  return new Set(filterEvents(events, 'eventVoided').map(event => event.eventId));
}

/** Removes voided events and the events that voided them. Keeps the order of the rest. */
export function getActiveEvents<Event extends CaseEventRecord>(events: readonly Event[]): Event[] {
  const voidedEventIds = getVoidedEventIds(events);
  return events.filter(event => event.type !== 'eventVoided' && !voidedEventIds.has(event.id));
}

export function getEventPhoto(event: CaseEventPayload): Photo | null {
  return 'photo' in event ? event.photo : null;
}

/** An investigation that names no hazard types refers to those of its case. */
export function getInvestigatedHazardTypes(
  investigation: {hazardTypes: HazardType[]},
  caseRecord: {hazardTypes: HazardType[]},
): HazardType[] {
  return investigation.hazardTypes.length > 0 ? investigation.hazardTypes : caseRecord.hazardTypes;
}
