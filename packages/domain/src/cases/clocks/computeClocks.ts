import {compareInstants} from '../../time';
import {getActiveEvents} from '../eventQueries';
import {type Clock, findWaiverTime} from './clock';
import {computeEmergencyClocks} from './emergencyClocks';
import {computeFollowUpClocks} from './followUpClocks';
import {computeInvestigationClocks} from './investigationClocks';
import type {CaseClockInput} from './types';

/** Returns every clock in the order in which the duties arose, ignoring any closure. */
export function computeClocks(input: CaseClockInput): Clock[] {
  const activeEvents = getActiveEvents(input.events);
  return [
    ...computeEmergencyClocks(input),
    ...computeInvestigationClocks(input),
    ...computeFollowUpClocks(input),
  ]
    .map(clock => ({
      ...clock,
      cancelledAt: clock.cancelledAt ?? findWaiverTime(clock.id, activeEvents),
    }))
    .sort((first, second) => compareInstants(first.triggeredAt, second.triggeredAt));
}
