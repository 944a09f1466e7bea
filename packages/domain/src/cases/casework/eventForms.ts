import type {CaseEventType, ContactResult} from '../events';
import {CASE_EVENT_ACTION_LABELS} from '../workflow/recordableEvents';
import type {EventDraft} from './eventDrafts';

export const NO_ACCESS_RESULTS: readonly ContactResult[] = [
  'noAnswer',
  'cardLeft',
  'accessRefused',
];

interface EventFormText {
  /** What saving the form does. */
  guidance: string;
  /** Omitted for a decision, which is dated when it is saved. */
  dateLabel?: string;
}

const EVENT_FORM_TEXTS: Record<CaseEventType, EventFormText> = {
  emergencyRaised: {
    guidance: 'An emergency is an immediate and serious risk to health or safety.',
    dateLabel: 'Date found',
  },
  emergencyCleared: {
    guidance:
      'This cancels the emergency clock, so use it only if there was no emergency. If the home has been made safe, record that milestone instead.',
  },
  emergencyActionCompleted: {
    guidance: 'Record when the emergency was investigated and the home made safe.',
    dateLabel: 'Date made safe',
  },
  investigationCompleted: {
    guidance: 'The written summary, and any work, are due from the date that you enter.',
    dateLabel: 'Date completed',
  },
  summarySent: {
    guidance:
      'For a summary that was sent earlier or written elsewhere. Dewmark will not hold a copy of its text.',
    dateLabel: 'Date sent',
  },
  safetyWorkCompleted: {
    guidance: 'This marks every safety work item as completed.',
    dateLabel: 'Date completed',
  },
  preventativeWorkArranged: {
    guidance: 'Arranged work must then start within 12 weeks of the investigation.',
    dateLabel: 'Date arranged',
  },
  preventativeWorkStarted: {
    guidance: 'Record when the work physically began at the home.',
    dateLabel: 'Date started',
  },
  preventativeWorkCompleted: {
    guidance: 'This marks every preventative work item as completed.',
    dateLabel: 'Date completed',
  },
  inspectionRequested: {
    guidance:
      'The investigation deadline will count from the tenant’s request. After a completed investigation, a new one starts.',
    dateLabel: 'Date requested',
  },
  materialChangeReported: {
    guidance: 'This starts a new investigation. Earlier milestones keep their results.',
    dateLabel: 'Date reported',
  },
  accessAttempted: {
    guidance: 'This is evidence that you tried. It does not pause any deadline.',
    dateLabel: 'Date of visit',
  },
  contactLogged: {
    guidance: 'The log is evidence of keeping in touch. It does not pause any deadline.',
    dateLabel: 'Date of contact',
  },
  accommodationOffered: {
    guidance:
      'A household must be offered somewhere suitable to stay, at no cost, if their home cannot be made safe in time.',
    dateLabel: 'Date offered',
  },
  milestoneWaived: {
    guidance:
      'The milestone will show as not required, with your reason. Its work items stay outstanding.',
  },
  workItemUpdated: {
    guidance: 'This updates one item. When all of the work is done, record its milestone too.',
  },
  surveyApproved: {guidance: 'Your approval of this version is recorded in the audit.'},
  surveyReturned: {
    guidance: 'The surveyor will see your comment on the case. The sealed version does not change.',
  },
  eventVoided: {
    guidance:
      'The entry stays in the audit, but stops counting towards deadlines. This cannot be undone.',
  },
  caseClosed: {guidance: 'A closed case leaves the active list. It can be reopened.'},
  caseReopened: {
    guidance:
      'The case returns to the active list. If the problem has come back, record a material change instead, which starts a new investigation.',
  },
};

/** The action label of `summarySent` names the letter screen, which this form is reached from. */
export function getEventFormTitle(type: CaseEventType): string {
  return type === 'summarySent' ? 'Record summary sent' : CASE_EVENT_ACTION_LABELS[type];
}

export function getEventFormText(draft: EventDraft): EventFormText {
  const text = EVENT_FORM_TEXTS[draft.type];
  const isDatedByReport = draft.type === 'emergencyRaised' && !draft.wasFoundLater;
  return isDatedByReport ? {guidance: text.guidance} : text;
}
