import type {Role} from '../../organisation/types';
import type {CaseEventPayload, CaseEventType, ClosureType} from '../events';

const LEAD_ONLY_EVENT_TYPES: readonly CaseEventType[] = [
  'milestoneWaived',
  'surveyApproved',
  'surveyReturned',
];
const LEAD_ONLY_CLOSURE_TYPES: readonly ClosureType[] = ['duplicate', 'wrongProperty'];

export function canRecordEventType(role: Role, type: CaseEventType): boolean {
  return role !== 'surveyor' || !LEAD_ONLY_EVENT_TYPES.includes(type);
}

export function canUseClosureType(role: Role, closureType: ClosureType): boolean {
  return role !== 'surveyor' || !LEAD_ONLY_CLOSURE_TYPES.includes(closureType);
}

export function canRecordEvent(role: Role, event: CaseEventPayload): boolean {
  return event.type === 'caseClosed'
    ? canUseClosureType(role, event.closureType)
    : canRecordEventType(role, event.type);
}

/** A role may void what it may record. A void is undone by recording the original event again. */
export function canVoidEvent(role: Role, event: CaseEventPayload): boolean {
  return event.type !== 'eventVoided' && canRecordEvent(role, event);
}
