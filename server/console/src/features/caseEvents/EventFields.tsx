import {
  ACCOMMODATION_RESPONSE_LABELS,
  CLOSURE_TYPE_LABELS,
  CONTACT_METHOD_LABELS,
  CONTACT_RESULT_LABELS,
  findCompanionInvestigation,
  formatCount,
  formatDateTime,
  listClosureWarnings,
  NO_ACCESS_RESULTS,
  wasMadeSafe,
} from '@dewmark/domain';
import {NULL_IF_EMPTY} from '@/features/cases';
import {
  Banner,
  bindField,
  CheckboxField,
  ChoiceGroup,
  createOptions,
  Grid,
  TextAreaField,
  TextField,
} from '@/ui';
import {InvestigationFields} from './InvestigationFields';
import type {EventFieldsProps} from './types';

function EmergencyRaisedFields({form, input}: EventFieldsProps) {
  const period = formatCount(input.clockDefaults.emergencyHours, 'hour');
  const start = form.watch('wasFoundLater')
    ? 'the date found'
    : `the report (${formatDateTime(input.caseRecord.reportedAt)})`;
  return (
    <>
      {!wasMadeSafe(input) && (
        <CheckboxField
          label="It was found after the report"
          {...bindField(form, 'wasFoundLater')}
        />
      )}
      <Banner tone="warning">
        The home must be made safe within {period} of {start}.
      </Banner>
    </>
  );
}

function EmergencyActionFields({form, input}: EventFieldsProps) {
  return (
    <>
      <TextAreaField label="What was found and done (optional)" {...bindField(form, 'note')} />
      {findCompanionInvestigation(input, '') && (
        <Banner tone="info" title="This also records the investigation">
          The written summary takes its findings from the survey, or else from your note.
        </Banner>
      )}
    </>
  );
}

function ContactFields({form}: EventFieldsProps) {
  const isAccessAttempt = form.getValues('type') === 'accessAttempted';
  const resultOptions = createOptions(CONTACT_RESULT_LABELS).filter(
    ({value}) => !isAccessAttempt || NO_ACCESS_RESULTS.includes(value),
  );
  return (
    <>
      {!isAccessAttempt && (
        <ChoiceGroup
          label="Method"
          type="radio"
          options={createOptions(CONTACT_METHOD_LABELS)}
          {...bindField(form, 'method')}
        />
      )}
      <ChoiceGroup
        label="What happened?"
        type="radio"
        options={resultOptions}
        {...bindField(form, 'result')}
      />
      <TextAreaField label="Note (optional)" {...bindField(form, 'note')} />
    </>
  );
}

function AccommodationFields({form}: EventFieldsProps) {
  return (
    <>
      <ChoiceGroup
        label="Tenant’s response"
        type="radio"
        options={createOptions(ACCOMMODATION_RESPONSE_LABELS)}
        {...bindField(form, 'response')}
      />
      <TextAreaField label="What was offered (optional)" {...bindField(form, 'note')} />
    </>
  );
}

function WorkProgressFields({form}: EventFieldsProps) {
  return (
    <>
      <Grid minColumnWidthPx={180}>
        <TextField label="Contractor" {...bindField(form, 'contractor')} />
        <TextField label="Order reference" {...bindField(form, 'orderReference')} />
      </Grid>
      <TextField
        label="Date completed"
        type="date"
        hint="Leave this empty until the work is finished."
        {...bindField(form, 'completedDate', NULL_IF_EMPTY)}
      />
    </>
  );
}

function ClosureFields({form, input}: EventFieldsProps) {
  const warnings = form.watch('closureType') === 'completed' ? listClosureWarnings(input) : [];
  return (
    <>
      <ChoiceGroup
        label="Close as"
        type="radio"
        options={createOptions(CLOSURE_TYPE_LABELS)}
        {...bindField(form, 'closureType')}
      />
      {warnings.map(warning => (
        <Banner key={warning} tone="warning">
          {warning}
        </Banner>
      ))}
      <TextAreaField label="Reason" {...bindField(form, 'reason')} />
    </>
  );
}

export function EventFields(props: EventFieldsProps) {
  const {form} = props;
  switch (form.getValues('type')) {
    case 'emergencyRaised':
      return <EmergencyRaisedFields {...props} />;
    case 'emergencyActionCompleted':
      return <EmergencyActionFields {...props} />;
    case 'investigationCompleted':
      return <InvestigationFields {...props} />;
    case 'accessAttempted':
    case 'contactLogged':
      return <ContactFields {...props} />;
    case 'accommodationOffered':
      return <AccommodationFields {...props} />;
    case 'workItemUpdated':
      return <WorkProgressFields {...props} />;
    case 'caseClosed':
      return <ClosureFields {...props} />;
    case 'milestoneWaived':
    case 'eventVoided':
    case 'emergencyCleared':
    case 'caseReopened':
      return <TextAreaField label="Reason" {...bindField(form, 'reason')} />;
    case 'surveyApproved':
      return <TextAreaField label="Comment (optional)" {...bindField(form, 'comment')} />;
    case 'surveyReturned':
      return <TextAreaField label="What needs correcting" {...bindField(form, 'comment')} />;
    default:
      return <TextAreaField label="Note (optional)" {...bindField(form, 'note')} />;
  }
}
