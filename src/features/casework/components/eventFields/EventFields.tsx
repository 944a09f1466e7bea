import type {CaseEventType} from '@dewmark/domain';
import {AccommodationFields, ContactFields, SummaryFields} from './ContactFields';
import {ClosureFields, VoidFields, WaiverFields} from './DecisionFields';
import {EmergencyActionFields, EmergencyRaisedFields} from './EmergencyFields';
import {InvestigationFields} from './InvestigationFields';
import {CommentField, EventNoteField, ReasonField} from './NoteFields';
import type {EventFieldsProps} from './types';
import {WorkProgressFields} from './WorkProgressFields';

export function EventFields({draft, ...props}: EventFieldsProps<CaseEventType>) {
  switch (draft.type) {
    case 'emergencyRaised':
      return <EmergencyRaisedFields draft={draft} {...props} />;
    case 'emergencyActionCompleted':
      return <EmergencyActionFields draft={draft} {...props} />;
    case 'investigationCompleted':
      return <InvestigationFields draft={draft} {...props} />;
    case 'summarySent':
      return <SummaryFields draft={draft} {...props} />;
    case 'accessAttempted':
    case 'contactLogged':
      return <ContactFields draft={draft} {...props} />;
    case 'accommodationOffered':
      return <AccommodationFields draft={draft} {...props} />;
    case 'workItemUpdated':
      return <WorkProgressFields draft={draft} {...props} />;
    case 'milestoneWaived':
      return <WaiverFields draft={draft} {...props} />;
    case 'eventVoided':
      return <VoidFields draft={draft} {...props} />;
    case 'caseClosed':
      return <ClosureFields draft={draft} {...props} />;
    case 'emergencyCleared':
    case 'caseReopened':
      return <ReasonField draft={draft} {...props} />;
    case 'surveyApproved':
    case 'surveyReturned':
      return <CommentField draft={draft} {...props} />;
    default:
      return (
        <>
          {props.occurredAtField}
          <EventNoteField draft={draft} {...props} />
        </>
      );
  }
}
