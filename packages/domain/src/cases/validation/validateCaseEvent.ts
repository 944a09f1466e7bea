import {computeMilestones, evaluateCase, findOpenEmergency} from '../clocks/caseState';
import {isMilestoneOpen} from '../clocks/milestoneState';
import type {CaseClockInput} from '../clocks/types';
import {getActiveEvents} from '../eventQueries';
import type {CaseEventPayload} from '../events';
import {findClosureProblem} from '../workflow/closing';
import {findEventTimingProblem} from './eventTiming';
import {
  checkInstant,
  checkLength,
  checkRequiredText,
  collectFieldErrors,
  type FieldChecks,
  type FieldErrors,
} from './fieldErrors';
import {checkWorkItems, checkWorkItemUpdate} from './workItemChecks';

/** A summary holds the findings and every work item, so it can be far longer than a note. */
export const MAX_ISSUED_TEXT_LENGTH = 100_000;

export interface EventValidationInput extends CaseClockInput {
  /** The ids of the case's surveys. */
  surveyIds: readonly string[];
}

type NewCaseEvent = CaseEventPayload & {occurredAt: string};

function checkReason(reason: string): string | null {
  return checkRequiredText(reason, 'Give a reason');
}

function checkSurveyId(surveyId: string | null, {surveyIds}: EventValidationInput): string | null {
  return surveyId === null || surveyIds.includes(surveyId) ? null : 'Choose a survey on this case';
}

function checkWaivedMilestoneId(milestoneId: string, input: CaseClockInput): string | null {
  const milestone = computeMilestones(input).find(({id}) => id === milestoneId);
  if (!milestone) {
    return 'Choose a milestone on this case';
  }
  return isMilestoneOpen(milestone) ? null : 'This milestone is already done or not required';
}

function checkVoidedEventId(eventId: string, {events}: CaseClockInput): string | null {
  const target = events.find(({id}) => id === eventId);
  if (!target) {
    return 'Choose an entry on this case';
  }
  if (target.type === 'eventVoided') {
    return 'Voiding cannot be undone. Record the original entry again';
  }
  return getActiveEvents(events).includes(target) ? null : 'This entry is already voided';
}

function checkPayload(event: NewCaseEvent, input: EventValidationInput): FieldChecks {
  switch (event.type) {
    case 'emergencyRaised':
      return {};
    case 'emergencyCleared':
      return {
        type: findOpenEmergency(computeMilestones(input)) ? null : 'There is no emergency to clear',
        reason: checkReason(event.reason),
      };
    case 'investigationCompleted':
      return {
        findings: checkLength(event.findings),
        surveyId: checkSurveyId(event.surveyId, input),
        ...checkWorkItems(event.workItems),
      };
    case 'summarySent':
      return {issuedText: checkLength(event.issuedText ?? '', MAX_ISSUED_TEXT_LENGTH)};
    case 'milestoneWaived':
      return {
        milestoneId: checkWaivedMilestoneId(event.milestoneId, input),
        reason: checkReason(event.reason),
      };
    case 'workItemUpdated':
      return checkWorkItemUpdate(event, input);
    case 'surveyApproved':
      return {surveyId: checkSurveyId(event.surveyId, input), comment: checkLength(event.comment)};
    case 'surveyReturned':
      return {
        surveyId: checkSurveyId(event.surveyId, input),
        comment: checkRequiredText(event.comment, 'Say what the surveyor needs to correct'),
      };
    case 'eventVoided':
      return {eventId: checkVoidedEventId(event.eventId, input), reason: checkReason(event.reason)};
    case 'caseClosed': {
      const {milestones, isClosed} = evaluateCase(input);
      return {
        type: isClosed ? 'This case is already closed' : null,
        closureType: findClosureProblem(milestones, event.closureType),
        reason: checkReason(event.reason),
      };
    }
    case 'caseReopened':
      return {
        type: evaluateCase(input).isClosed ? null : 'This case is already open',
        reason: checkReason(event.reason),
      };
    default:
      return {note: checkLength(event.note)};
  }
}

/**
 * Checks a new event's fields and time against its case, for forms and the REST API. Returns no
 * entries if it is valid. `canRecordEvent` checks the role.
 */
export function validateCaseEvent(event: NewCaseEvent, input: EventValidationInput): FieldErrors {
  return collectFieldErrors({
    occurredAt:
      checkInstant(event.occurredAt) ?? findEventTimingProblem(event, input)?.message ?? null,
    ...checkPayload(event, input),
  });
}
