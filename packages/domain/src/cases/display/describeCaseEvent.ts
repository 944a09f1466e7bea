import {OUTCOME_LABELS} from '../../survey/conclusion';
import {formatCount, joinLabelParts} from '../../text';
import {formatDate} from '../../time';
import {parseMilestoneKind} from '../clocks/clock';
import {filterEvents} from '../eventQueries';
import {
  ACCOMMODATION_RESPONSE_LABELS,
  type CaseEventOfType,
  type CaseEventRecord,
  type CaseEventType,
  CLOSURE_TYPE_LABELS,
  CONTACT_METHOD_LABELS,
  CONTACT_RESULT_LABELS,
  SUMMARY_METHOD_LABELS,
} from '../events';
import {MILESTONE_LABELS} from '../milestone';

/** What has happened, for timelines. */
export const CASE_EVENT_LABELS: Record<CaseEventType, string> = {
  emergencyRaised: 'Emergency raised',
  emergencyCleared: 'Emergency cleared',
  emergencyActionCompleted: 'Emergency made safe',
  investigationCompleted: 'Investigation completed',
  summarySent: 'Written summary sent',
  safetyWorkCompleted: 'Safety work completed',
  preventativeWorkArranged: 'Preventative work arranged',
  preventativeWorkStarted: 'Preventative work started',
  preventativeWorkCompleted: 'Preventative work completed',
  inspectionRequested: 'Inspection requested',
  materialChangeReported: 'Material change reported',
  accessAttempted: 'No access',
  contactLogged: 'Contact with the tenant',
  accommodationOffered: 'Alternative accommodation offered',
  milestoneWaived: 'Milestone waived',
  workItemUpdated: 'Work item updated',
  surveyApproved: 'Survey approved',
  surveyReturned: 'Survey returned',
  eventVoided: 'Entry voided',
  caseClosed: 'Case closed',
  caseReopened: 'Case reopened',
};

function listInvestigationDetails(event: CaseEventOfType<'investigationCompleted'>): string[] {
  return [
    OUTCOME_LABELS[event.outcome],
    event.workItems.length > 0 ? formatCount(event.workItems.length, 'work item') : '',
    event.needsFurtherInvestigation ? 'Further investigation needed' : '',
    event.findings,
  ];
}

function listWorkUpdateDetails(
  event: CaseEventOfType<'workItemUpdated'>,
  caseEvents: readonly CaseEventRecord[],
): string[] {
  const workItem = filterEvents(caseEvents, 'investigationCompleted')
    .flatMap(({workItems}) => workItems)
    .find(({id}) => id === event.workItemId);
  return [
    workItem?.description ?? '',
    event.contractor,
    event.orderReference === '' ? '' : `Order ${event.orderReference}`,
    event.completedDate === null ? '' : `Completed ${formatDate(event.completedDate)}`,
  ];
}

function listDetails(event: CaseEventRecord, caseEvents: readonly CaseEventRecord[]): string[] {
  switch (event.type) {
    case 'emergencyRaised':
      return [event.wasFoundLater ? 'Found after the report' : ''];
    case 'emergencyCleared':
    case 'caseReopened':
      return [event.reason];
    case 'investigationCompleted':
      return listInvestigationDetails(event);
    case 'summarySent':
      return [SUMMARY_METHOD_LABELS[event.method]];
    case 'accessAttempted':
    case 'contactLogged':
      return [CONTACT_METHOD_LABELS[event.method], CONTACT_RESULT_LABELS[event.result], event.note];
    case 'accommodationOffered':
      return [ACCOMMODATION_RESPONSE_LABELS[event.response], event.note];
    case 'milestoneWaived': {
      const kind = parseMilestoneKind(event.milestoneId);
      return [kind ? MILESTONE_LABELS[kind] : '', event.reason];
    }
    case 'workItemUpdated':
      return listWorkUpdateDetails(event, caseEvents);
    case 'surveyApproved':
    case 'surveyReturned':
      return [event.comment];
    case 'eventVoided': {
      const voidedEvent = caseEvents.find(({id}) => id === event.eventId);
      return [voidedEvent ? CASE_EVENT_LABELS[voidedEvent.type] : '', event.reason];
    }
    case 'caseClosed':
      return [CLOSURE_TYPE_LABELS[event.closureType], event.reason];
    default:
      return [event.note];
  }
}

/** `caseEvents` supplies the name of a work item or voided event. `detail` can be empty. */
export function describeCaseEvent(
  event: CaseEventRecord,
  caseEvents: readonly CaseEventRecord[],
): {title: string; detail: string} {
  const details = listDetails(event, caseEvents).map(detail => detail.trim());
  return {
    title: CASE_EVENT_LABELS[event.type],
    detail: joinLabelParts(...details),
  };
}
