import {addHours, compareInstants, compareMinutes, getEarlierInstant, isAfter} from '../../time';
import {getInvestigatedHazardTypes} from '../eventQueries';
import type {CaseEventOfType} from '../events';
import type {HazardType} from '../hazardTypes';
import {getMilestoneBasis} from './basis';
import {buildMilestoneId, type Clock, isClockRunning} from './clock';
import {getEventsByArrival} from './timeline';
import type {CaseClockInput, CaseHistory} from './types';

/** One event's statement that there is an emergency. */
interface EmergencyReport extends Pick<Clock, 'id' | 'startsAt'> {
  hazardTypes: HazardType[];
}

/** Has the `id` and `hazardTypes` of the first of `reports`, and the earliest `startsAt`. */
interface Emergency extends EmergencyReport, Pick<Clock, 'doneAt' | 'cancelledAt'> {
  reports: EmergencyReport[];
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

function combineReports(reports: EmergencyReport[]): Omit<Emergency, 'doneAt' | 'cancelledAt'> {
  const combinedReport = reports.reduce((first, next) => ({
    ...first,
    startsAt: getEarlierInstant(first.startsAt, next.startsAt),
  }));
  return {...combinedReport, reports};
}

function startEmergency(state: ReplayState, trigger: EmergencyTrigger): void {
  const isFinding = trigger.type === 'investigationCompleted';
  const report: EmergencyReport = {
    id: buildMilestoneId('emergency', trigger.id),
    startsAt: getStartTime(state, trigger),
    hazardTypes: isFinding
      ? getInvestigatedHazardTypes(trigger, state.caseRecord)
      : state.caseRecord.hazardTypes,
  };
  const existing = state.emergencies.find(emergency => isSameEmergency(emergency, trigger));
  if (!existing) {
    const [doneAt = null] = state.unmatchedActionTimes
      .filter(time => compareMinutes(time, trigger.occurredAt) >= 0)
      .sort(compareInstants);
    state.emergencies.push({...combineReports([report]), doneAt, cancelledAt: null});
    return;
  }
  // The investigation of a known emergency reports no new one.
  if (!isFinding || isAfter(existing.startsAt, report.startsAt)) {
    Object.assign(existing, combineReports([...existing.reports, report]));
  }
}

/** An action that arrives late does not complete what was reported after its `doneAt`. */
function splitEmergency(state: ReplayState, emergency: Emergency, doneAt: string): void {
  const isLater = (report: EmergencyReport) => compareMinutes(report.startsAt, doneAt) > 0;
  const {reports} = emergency;
  if (reports.some(isLater)) {
    state.emergencies.push({...emergency, ...combineReports(reports.filter(isLater))});
    Object.assign(emergency, combineReports(reports.filter(report => !isLater(report))));
  }
}

function completeEmergency(state: ReplayState, doneAt: string): void {
  const emergency = state.emergencies
    .filter(({startsAt}) => compareMinutes(startsAt, doneAt) <= 0)
    .at(-1);
  if (!emergency) {
    state.unmatchedActionTimes.push(doneAt);
    return;
  }
  if (isClockRunning(emergency)) {
    splitEmergency(state, emergency, doneAt);
  }
  emergency.doneAt = getEarlierInstant(emergency.doneAt ?? doneAt, doneAt);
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
  return replayEmergencies(input).map(({id, startsAt, doneAt, cancelledAt, hazardTypes}) => ({
    id,
    kind: 'emergency',
    basis: getMilestoneBasis({hazardTypes, awareAt: startsAt, isEmergency: true}),
    triggeredAt: startsAt,
    startsAt,
    dueAt: addHours(startsAt, input.clockDefaults.emergencyHours),
    doneAt,
    cancelledAt,
  }));
}
