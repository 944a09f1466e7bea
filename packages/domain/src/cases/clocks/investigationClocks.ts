import {isAfter} from '../../time';
import {getMilestoneBasis} from './basis';
import {buildMilestoneId, type Clock, computeWorkingDayDueAt} from './clock';
import {type InvestigationRequest, listInvestigationRequests} from './investigationRequests';
import {getEventsByOccurrence} from './timeline';
import type {CaseClockInput} from './types';

/** Regs 6(4) and 7(2). */
const INSPECTION_WORKING_DAYS = 10;

function computePeriod(
  {kind, requestedAt, inspectionRequestedAt}: InvestigationRequest,
  {clockDefaults, bankHolidays}: CaseClockInput,
): Pick<Clock, 'startsAt' | 'dueAt'> {
  const standardPeriod = {
    startsAt: requestedAt,
    dueAt: computeWorkingDayDueAt(requestedAt, clockDefaults.investigateDays, bankHolidays),
  };
  if (inspectionRequestedAt === null) {
    return standardPeriod;
  }
  const inspectionPeriod = {
    startsAt: inspectionRequestedAt,
    dueAt: computeWorkingDayDueAt(inspectionRequestedAt, INSPECTION_WORKING_DAYS, bankHolidays),
  };
  const isExtended = isAfter(inspectionPeriod.dueAt, standardPeriod.dueAt);
  return kind === 'renewed' || isExtended ? inspectionPeriod : standardPeriod;
}

export function computeInvestigationClocks(input: CaseClockInput): Clock[] {
  const {hazardTypes} = input.caseRecord;
  return listInvestigationRequests(input.caseRecord, getEventsByOccurrence(input)).map(request => ({
    id: buildMilestoneId('investigation', request.triggerId),
    kind: 'investigation',
    basis: getMilestoneBasis({hazardTypes, awareAt: request.cycleStartedAt, isEmergency: false}),
    triggeredAt: request.requestedAt,
    ...computePeriod(request, input),
    doneAt: request.completion?.occurredAt ?? null,
    cancelledAt: null,
  }));
}
