import type {InvestigationOutcome, WorkItem} from '../survey/conclusion';
import type {Photo} from '../survey/photo';
import type {HazardType} from './hazardTypes';

export const SUMMARY_METHOD_LABELS = {
  handedOver: 'Handed over',
  leftAtHome: 'Left at the home',
  firstClassPost: 'First-class post',
  electronic: 'Electronic',
} as const;
export type SummaryMethod = keyof typeof SUMMARY_METHOD_LABELS;

export const CONTACT_METHOD_LABELS = {
  visit: 'Visit',
  phone: 'Phone call',
  textMessage: 'Text message',
  email: 'Email',
  letter: 'Letter',
} as const;
export type ContactMethod = keyof typeof CONTACT_METHOD_LABELS;

export const CONTACT_RESULT_LABELS = {
  cardLeft: 'Card left',
  noAnswer: 'No answer',
  accessRefused: 'Access refused',
  messageLeft: 'Message left',
  spokeToTenant: 'Spoke to the tenant',
  appointmentAgreed: 'Appointment agreed',
} as const;
export type ContactResult = keyof typeof CONTACT_RESULT_LABELS;

export const ACCOMMODATION_RESPONSE_LABELS = {
  accepted: 'Accepted',
  declined: 'Declined',
  awaitingReply: 'Awaiting reply',
} as const;
export type AccommodationResponse = keyof typeof ACCOMMODATION_RESPONSE_LABELS;

export const CLOSURE_TYPE_LABELS = {
  completed: 'All duties completed',
  duplicate: 'Duplicate case',
  wrongProperty: 'Wrong property',
} as const;
export type ClosureType = keyof typeof CLOSURE_TYPE_LABELS;

export interface ContactDetails {
  method: ContactMethod;
  result: ContactResult;
  note: string;
  photo: Photo | null;
}

/** The `type` of an event and the fields particular to that type. */
export type CaseEventPayload =
  /** The clock runs from `reportedAt`, or from `occurredAt` when `wasFoundLater` (reg 5(8)). */
  | {type: 'emergencyRaised'; wasFoundLater: boolean}
  | {type: 'emergencyCleared'; reason: string}
  | {type: 'emergencyActionCompleted'; note: string}
  | {
      type: 'investigationCompleted';
      outcome: InvestigationOutcome;
      /** The hazards that were found. Empty means the hazard types of the case. */
      hazardTypes: HazardType[];
      findings: string;
      needsFurtherInvestigation: boolean;
      workItems: WorkItem[];
      surveyId: string | null;
    }
  /** `issuedText` is the exact summary given to the tenant, or null if it was written elsewhere. */
  | {type: 'summarySent'; method: SummaryMethod; issuedText: string | null}
  | {type: 'safetyWorkCompleted'; note: string}
  | {type: 'preventativeWorkArranged'; note: string}
  | {type: 'preventativeWorkStarted'; note: string}
  | {type: 'preventativeWorkCompleted'; note: string}
  | {type: 'inspectionRequested'; note: string}
  | {type: 'materialChangeReported'; note: string}
  | ({type: 'accessAttempted'} & ContactDetails)
  | ({type: 'contactLogged'} & ContactDetails)
  | {type: 'accommodationOffered'; response: AccommodationResponse; note: string}
  | {type: 'milestoneWaived'; milestoneId: string; reason: string}
  | {
      type: 'workItemUpdated';
      workItemId: string;
      contractor: string;
      orderReference: string;
      completedDate: string | null;
      photo: Photo | null;
    }
  | {type: 'surveyApproved'; surveyId: string; comment: string}
  | {type: 'surveyReturned'; surveyId: string; comment: string}
  | {type: 'eventVoided'; eventId: string; reason: string}
  | {type: 'caseClosed'; closureType: ClosureType; reason: string}
  | {type: 'caseReopened'; reason: string};

export type CaseEventType = CaseEventPayload['type'];

/** An append-only case event. Arrays of events are always in order of arrival at the server. */
export type CaseEventRecord = CaseEventPayload & {id: string; occurredAt: string};

export type CaseEventOfType<Type extends CaseEventType> = Extract<CaseEventRecord, {type: Type}>;
