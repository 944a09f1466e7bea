import type {SurveyRecord} from '../../survey/types';
import {isAfter} from '../../time';
import {listWorkItems} from '../clocks/workItems';
import {
  filterEvents,
  getActiveEvents,
  getInvestigatedHazardTypes,
  getVoidedEventIds,
} from '../eventQueries';
import type {CaseEventPayload, CaseEventType} from '../events';
import type {FieldErrors} from '../validation/fieldErrors';
import {validateCaseEvent} from '../validation/validateCaseEvent';
import {
  buildCompanionInvestigation,
  buildInvestigationDraft,
  type InvestigationDraft,
  type InvestigationPayload,
} from '../workflow/investigationPayload';
import {type CaseInput, findLastFinalisedSurvey} from './caseInput';

/** An event's payload while its form is open. */
export type EventDraft = Exclude<CaseEventPayload, InvestigationPayload> | InvestigationDraft;

export type EventDraftOfType<Type extends CaseEventType> = Extract<EventDraft, {type: Type}>;

type TimedEvent = CaseEventPayload & {occurredAt: string};

export function findSurveyRecord({caseRecord}: CaseInput, surveyId: string | null) {
  return caseRecord.surveys.find(({id}) => id === surveyId)?.record ?? null;
}

/** A survey that predates an investigation says nothing about a later one. */
function findUnreportedSurvey({caseRecord, events}: CaseInput): SurveyRecord | null {
  const survey = findLastFinalisedSurvey(caseRecord);
  if (!survey) {
    return null;
  }
  const isUnreported = filterEvents(getActiveEvents(events), 'investigationCompleted').every(
    ({surveyId, occurredAt}) => surveyId !== survey.id && isAfter(survey.finalisedAt, occurredAt),
  );
  return isUnreported ? survey : null;
}

/** An investigation is corrected by voiding it and recording it again, so its values are kept. */
function createInvestigationDraft(input: CaseInput, surveyId: string): InvestigationDraft {
  const survey = findSurveyRecord(input, surveyId) ?? findUnreportedSurvey(input);
  const draft = buildInvestigationDraft(survey);
  const previous = filterEvents(input.events, 'investigationCompleted').at(-1);
  if (previous?.surveyId !== draft.surveyId || !getVoidedEventIds(input.events).has(previous.id)) {
    return {...draft, hazardTypes: getInvestigatedHazardTypes(draft, input.caseRecord)};
  }
  const {outcome, hazardTypes, findings, needsFurtherInvestigation, workItems} = previous;
  return {...draft, outcome, hazardTypes, findings, needsFurtherInvestigation, workItems};
}

function createWorkItemDraft(input: CaseInput, workItemId: string): EventDraft {
  const workItem = listWorkItems(input).find(({id}) => id === workItemId);
  const {contractor = '', orderReference = '', completedDate = null} = workItem ?? {};
  return {
    type: 'workItemUpdated',
    workItemId,
    contractor,
    orderReference,
    completedDate,
    photo: null,
  };
}

/** `targetId` is the survey, milestone, work item or event that the new event is about. */
export function createEventDraft(type: CaseEventType, input: CaseInput, targetId = ''): EventDraft {
  switch (type) {
    case 'emergencyRaised':
      return {type, wasFoundLater: wasMadeSafe(input)};
    case 'emergencyCleared':
    case 'caseReopened':
      return {type, reason: ''};
    case 'investigationCompleted':
      return createInvestigationDraft(input, targetId);
    case 'summarySent':
      return {type, method: 'handedOver', issuedText: null};
    case 'accessAttempted':
      return {type, method: 'visit', result: 'noAnswer', note: '', photo: null};
    case 'contactLogged':
      return {type, method: 'phone', result: 'spokeToTenant', note: '', photo: null};
    case 'accommodationOffered':
      return {type, response: 'awaitingReply', note: ''};
    case 'milestoneWaived':
      return {type, milestoneId: targetId, reason: ''};
    case 'workItemUpdated':
      return createWorkItemDraft(input, targetId);
    case 'surveyApproved':
    case 'surveyReturned':
      return {type, surveyId: targetId, comment: ''};
    case 'eventVoided':
      return {type, eventId: targetId, reason: ''};
    case 'caseClosed':
      return {type, closureType: 'completed', reason: ''};
    default:
      return {type, note: ''};
  }
}

/** Once the home has been made safe, another emergency cannot date from the report. */
export function wasMadeSafe({caseRecord}: CaseInput): boolean {
  return caseRecord.milestones.some(({kind, doneAt}) => kind === 'emergency' && doneAt !== null);
}

/** `validateEventDraft` refuses a null outcome, so the substitute for it is never recorded. */
function convertToEvent(draft: EventDraft, occurredAt: string): TimedEvent {
  return draft.type === 'investigationCompleted'
    ? {...draft, outcome: draft.outcome ?? 'significantHazard', occurredAt}
    : {...draft, occurredAt};
}

function findMissingChoice({outcome, hazardTypes}: InvestigationDraft): FieldErrors {
  if (outcome === null) {
    return {outcome: 'Choose the outcome'};
  }
  const isHazardMissing = outcome !== 'noHazard' && hazardTypes.length === 0;
  return isHazardMissing ? {hazardTypes: 'Choose the hazards that were found'} : {};
}

export function validateEventDraft(
  draft: EventDraft,
  occurredAt: string,
  input: CaseInput,
): FieldErrors {
  return {
    ...validateCaseEvent(convertToEvent(draft, occurredAt), input),
    ...(draft.type === 'investigationCompleted' && findMissingChoice(draft)),
  };
}

export function findCompanionInvestigation(input: CaseInput, note: string) {
  return buildCompanionInvestigation(input, {note, survey: findUnreportedSurvey(input)});
}

/** Returns the events that a valid `draft` records, in order. */
export function buildEvents(draft: EventDraft, occurredAt: string, input: CaseInput): TimedEvent[] {
  const companion =
    draft.type === 'emergencyActionCompleted' && findCompanionInvestigation(input, draft.note);
  const drafts = companion ? [companion, draft] : [draft];
  return drafts.map(eventDraft => convertToEvent(eventDraft, occurredAt));
}
