import type {CaseEventOfType, CaseEventRecord} from '../events';
import type {CaseHistory} from './types';

/** Something that obliges the landlord to investigate: a report, a change or a tenant's request. */
export interface InvestigationRequest {
  /** The id of the case for the original report; otherwise the id of the event. */
  triggerId: string;
  kind: 'standard' | 'renewed';
  requestedAt: string;
  /** The time of the report or material change that began this investigation cycle. */
  cycleStartedAt: string;
  inspectionRequestedAt: string | null;
  completion: CaseEventOfType<'investigationCompleted'> | null;
}

function createStandardRequest(triggerId: string, requestedAt: string): InvestigationRequest {
  return {
    triggerId,
    kind: 'standard',
    requestedAt,
    cycleStartedAt: requestedAt,
    inspectionRequestedAt: null,
    completion: null,
  };
}

function createRenewedRequest(
  event: CaseEventRecord,
  cycleStartedAt: string,
): InvestigationRequest {
  return {
    triggerId: event.id,
    kind: 'renewed',
    requestedAt: event.occurredAt,
    cycleStartedAt,
    inspectionRequestedAt: event.occurredAt,
    completion: null,
  };
}

/** `timeline` holds the active events in order of occurrence. */
export function listInvestigationRequests(
  caseRecord: CaseHistory['caseRecord'],
  timeline: readonly CaseEventRecord[],
): InvestigationRequest[] {
  let latest = createStandardRequest(caseRecord.id, caseRecord.reportedAt);
  const requests = [latest];
  for (const event of timeline) {
    if (event.type === 'materialChangeReported') {
      latest = createStandardRequest(event.id, event.occurredAt);
      requests.push(latest);
    } else if (event.type === 'inspectionRequested' && latest.completion !== null) {
      latest = createRenewedRequest(event, latest.cycleStartedAt);
      requests.push(latest);
    } else if (event.type === 'inspectionRequested') {
      // Only the first request extends the period: a tenant who asks again must not wait longer.
      latest.inspectionRequestedAt ??= event.occurredAt;
    } else if (event.type === 'investigationCompleted') {
      for (const request of requests) {
        request.completion ??= event;
      }
    }
  }
  return requests;
}
