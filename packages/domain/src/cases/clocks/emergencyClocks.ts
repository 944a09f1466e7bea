import {addHours, compareInstants, compareMinutes, getEarlierInstant} from '../../time';
import {getInvestigatedHazardTypes} from '../eventQueries';
import type {CaseEventOfType} from '../events';
import type {HazardType} from '../hazardTypes';
import {getMilestoneBasis} from './basis';
import {buildMilestoneId, type Clock, isClockRunning} from './clock';
import {getEventsByArrival} from './timeline';
import type {CaseClockInput, CaseHistory} from './types';

interface Emergency extends Pick<Clock, 'id' | 'startsAt' | 'doneAt' | 'cancelledAt'> {
  hazardTypes: HazardType[];
}

type EmergencyTrigger = CaseEventOfType<'emergencyRaised' | 'investigationCompleted'>;

interface ReplayState {
  caseRecord: CaseHistory['caseRecord'];
  emergencies: Emergency[];
  /** The times of emergency actions that arrived before the emergency that they complete. */
  unmatchedActionTimes: string[];
}

function getStartTime({caseRecord, emergencies}: ReplayState, trigger: EmergencyTrigger): string {
  // Once the home has been made safe, another emergency cannot date from the original report.
  const wasMadeSafe = emergencies.some(emergency => emergency.doneAt !== null);
  const runsFromReport =
    trigger.type === 'emergencyRaised' && !trigger.wasFoundLater && !wasMadeSafe;
  return runsFromReport ? caseRecord.reportedAt : trigger.occurredAt;
}

/** A finding also belongs to an emergency made safe at or after the time of the finding. */
function isSameEmergency(emergency: Emergency, trigger: EmergencyTrigger): boolean {
  if (trigger.type === 'investigationCompleted' && emergency.doneAt !== null) {
    return compareMinutes(emergency.doneAt, trigger.occurredAt) >= 0;
  }
  return isClockRunning(emergency);
}

function startEmergency(state: ReplayState, trigger: EmergencyTrigger): void {
  const startsAt = getStartTime(state, trigger);
  const existing = state.emergencies.find(emergency => isSameEmergency(emergency, trigger));
  if (existing) {
    existing.startsAt = getEarlierInstant(existing.startsAt, startsAt);
    return;
  }
  const actionTimes = state.unmatchedActionTimes.filter(
    time => compareMinutes(time, trigger.occurredAt) >= 0,
  );
  state.emergencies.push({
    id: buildMilestoneId('emergency', trigger.id),
    startsAt,
    doneAt: actionTimes.sort(compareInstants)[0] ?? null,
    cancelledAt: null,
    hazardTypes:
      trigger.type === 'investigationCompleted'
        ? getInvestigatedHazardTypes(trigger, state.caseRecord)
        : state.caseRecord.hazardTypes,
  });
}

function completeEmergency(state: ReplayState, doneAt: string): void {
  const emergency = state.emergencies
    .filter(({startsAt}) => compareMinutes(startsAt, doneAt) <= 0)
    .at(-1);
  if (emergency) {
    emergency.doneAt = getEarlierInstant(emergency.doneAt ?? doneAt, doneAt);
  } else {
    state.unmatchedActionTimes.push(doneAt);
  }
}

function cancelEmergency(emergency: Emergency | undefined, cancelledAt: string): void {
  if (emergency && isClockRunning(emergency)) {
    emergency.cancelledAt = cancelledAt;
  }
}

/** Replays in arrival order, so that a wrong device clock cannot switch an emergency off. */
function replayEmergencies(history: CaseHistory): Emergency[] {
  const emergencies: Emergency[] = [];
  const state: ReplayState = {
    caseRecord: history.caseRecord,
    emergencies,
    unmatchedActionTimes: [],
  };
  for (const event of getEventsByArrival(history)) {
    if (event.type === 'emergencyRaised') {
      startEmergency(state, event);
    } else if (event.type === 'investigationCompleted' && event.outcome === 'emergencyHazard') {
      startEmergency(state, event);
    } else if (event.type === 'emergencyActionCompleted') {
      completeEmergency(state, event.occurredAt);
    } else if (event.type === 'emergencyCleared') {
      cancelEmergency(emergencies.at(-1), event.occurredAt);
    } else if (event.type === 'milestoneWaived') {
      const waivedEmergency = emergencies.find(({id}) => id === event.milestoneId);
      cancelEmergency(waivedEmergency, event.occurredAt);
    }
  }
  return emergencies;
}

export function computeEmergencyClocks(input: CaseClockInput): Clock[] {
  return replayEmergencies(input).map(({hazardTypes, ...emergency}) => ({
    ...emergency,
    kind: 'emergency',
    basis: getMilestoneBasis({hazardTypes, awareAt: emergency.startsAt, isEmergency: true}),
    triggeredAt: emergency.startsAt,
    dueAt: addHours(emergency.startsAt, input.clockDefaults.emergencyHours),
  }));
}
