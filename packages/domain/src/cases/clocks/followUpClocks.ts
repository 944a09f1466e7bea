import {addCalendarDays, convertToLondonDate, getEndOfLondonDay, isAfter} from '../../time';
import {filterEvents, getActiveEvents, getInvestigatedHazardTypes} from '../eventQueries';
import type {MilestoneBasis, MilestoneKind} from '../milestone';
import {getMilestoneBasis} from './basis';
import {
  buildMilestoneId,
  type Clock,
  COMPLETING_EVENT_TYPES,
  computeWorkingDayDueAt,
  findCompletionTime,
  findWaiverTime,
} from './clock';
import {type Investigation, listInvestigations, requiresSafetyWork} from './investigations';
import type {CaseClockInput} from './types';
import {listInvestigationWork, type WorkItemProgress} from './workItems';

/** Reg 13(2). */
const PREVENTATIVE_ACTION_WORKING_DAYS = 5;
/** Reg 13(3)(b): 12 weeks. */
const PREVENTATIVE_START_CALENDAR_DAYS = 84;

function getFollowUpBasis(
  kind: MilestoneKind,
  {event, cycleStartedAt}: Investigation,
  {caseRecord}: CaseClockInput,
): MilestoneBasis {
  // The regulations require a summary whatever was found, but work only for a hazard.
  if (kind !== 'summary' && event.outcome === 'noHazard') {
    return 'organisationTarget';
  }
  const foundTypes = getInvestigatedHazardTypes(event, caseRecord);
  const isEmergency = event.outcome === 'emergencyHazard';
  return getMilestoneBasis({
    hazardTypes: kind === 'summary' ? [...caseRecord.hazardTypes, ...foundTypes] : foundTypes,
    awareAt: isEmergency ? event.occurredAt : cycleStartedAt,
    isEmergency,
  });
}

function createClock(
  investigation: Investigation,
  input: CaseClockInput,
  period: Pick<Clock, 'kind' | 'startsAt' | 'dueAt'>,
): Clock {
  return {
    ...period,
    id: buildMilestoneId(period.kind, investigation.triggerId),
    basis: getFollowUpBasis(period.kind, investigation, input),
    triggeredAt: investigation.event.occurredAt,
    doneAt: findCompletionTime(period.kind, investigation.laterEvents),
    cancelledAt: investigation.overturnedAt,
  };
}

/** Returns the work that `investigation` and the earlier ones of its cycle require. */
function listRequiredWork(investigation: Investigation, input: CaseClockInput): WorkItemProgress[] {
  return listInvestigations(input)
    .filter(({cycleStartedAt}) => cycleStartedAt === investigation.cycleStartedAt)
    .filter(({event}) => !isAfter(event.occurredAt, investigation.event.occurredAt))
    .flatMap(earlier => listInvestigationWork(earlier, input.events))
    .filter(({status}) => status !== 'notRequired');
}

/** Reg 9(1). While a further investigation is needed, the required work is not yet known. */
function isAllWorkFinishedBy(
  dueAt: string,
  investigation: Investigation,
  input: CaseClockInput,
): boolean {
  const {event, madeSafeAt, laterEvents} = investigation;
  const wasMadeSafe = madeSafeAt !== null && !isAfter(madeSafeAt, dueAt);
  if (!wasMadeSafe || event.outcome === 'noHazard' || event.needsFurtherInvestigation) {
    return false;
  }
  const items = listRequiredWork(investigation, input);
  if (items.length === 0) {
    // Work items are optional, so an empty list does not show that no preventative work remains.
    return filterEvents(laterEvents, 'preventativeWorkCompleted').some(
      ({occurredAt}) => !isAfter(occurredAt, dueAt),
    );
  }
  const dueDate = convertToLondonDate(dueAt);
  return items.every(({completedDate}) => completedDate !== null && completedDate <= dueDate);
}

function computeSummaryClock(investigation: Investigation, input: CaseClockInput): Clock {
  const startsAt = investigation.event.occurredAt;
  const dueAt = computeWorkingDayDueAt(
    startsAt,
    input.clockDefaults.summaryDays,
    input.bankHolidays,
  );
  const clock = createClock(investigation, input, {kind: 'summary', startsAt, dueAt});
  const cancelledAt = isAllWorkFinishedBy(dueAt, investigation, input)
    ? investigation.madeSafeAt
    : findWaiverTime(clock.id, getActiveEvents(input.events));
  return {...clock, cancelledAt};
}

function computeSafetyWorkClocks(
  investigation: Investigation,
  input: CaseClockInput,
  summary: Clock,
): Clock[] {
  const {safetyWorkDays, safetyWorkTrigger} = input.clockDefaults;
  // A summary that will never be sent must not leave the safety work without a milestone.
  const startsAt =
    safetyWorkTrigger === 'summary'
      ? (summary.doneAt ?? summary.cancelledAt ?? investigation.madeSafeAt)
      : investigation.event.occurredAt;
  if (startsAt === null || !requiresSafetyWork(investigation)) {
    return [];
  }
  const dueAt = computeWorkingDayDueAt(startsAt, safetyWorkDays, input.bankHolidays);
  return [createClock(investigation, input, {kind: 'safetyWork', startsAt, dueAt})];
}

function getLatestPreventativeStartDate({hazardFoundAt}: Investigation): string {
  return addCalendarDays(convertToLondonDate(hazardFoundAt), PREVENTATIVE_START_CALENDAR_DAYS);
}

function computePreventativeClocks(investigation: Investigation, input: CaseClockInput): Clock[] {
  if (!investigation.newWorkItems.some(({kind}) => kind === 'preventative')) {
    return [];
  }
  const startsAt = investigation.event.occurredAt;
  const actionClock = createClock(investigation, input, {
    kind: 'preventativeAction',
    startsAt,
    dueAt: computeWorkingDayDueAt(startsAt, PREVENTATIVE_ACTION_WORKING_DAYS, input.bankHolidays),
  });
  const firstAction = investigation.laterEvents.find(({type}) =>
    COMPLETING_EVENT_TYPES.preventativeAction.includes(type),
  );
  if (firstAction?.type !== 'preventativeWorkArranged') {
    return [actionClock];
  }
  const startClock = createClock(investigation, input, {
    kind: 'preventativeStart',
    startsAt: investigation.hazardFoundAt,
    dueAt: getEndOfLondonDay(getLatestPreventativeStartDate(investigation)),
  });
  return [actionClock, startClock];
}

/** Returns the summary, safety work and preventative work clocks of every investigation. */
export function computeFollowUpClocks(input: CaseClockInput): Clock[] {
  return listInvestigations(input).flatMap(investigation => {
    const summary = computeSummaryClock(investigation, input);
    return [
      summary,
      ...computeSafetyWorkClocks(investigation, input, summary),
      ...computePreventativeClocks(investigation, input),
    ];
  });
}
