import {
  ACCOMMODATION_RESPONSE_LABELS,
  CONTACT_METHOD_LABELS,
  CONTACT_RESULT_LABELS,
  NO_ACCESS_RESULTS,
  SUMMARY_METHOD_LABELS,
} from '@dewmark/domain';
import {buildOptions, ChoiceField} from '../../../../shared/components/form';
import {EventNoteField} from './NoteFields';
import type {EventFieldsProps} from './types';

const NO_ACCESS_OPTIONS = NO_ACCESS_RESULTS.map(value => ({
  value,
  label: CONTACT_RESULT_LABELS[value],
}));

export function ContactFields(props: EventFieldsProps<'accessAttempted' | 'contactLogged'>) {
  const {draft, occurredAtField, onChange} = props;
  const isAccessAttempt = draft.type === 'accessAttempted';
  return (
    <>
      {!isAccessAttempt && (
        <ChoiceField
          label="Method"
          options={buildOptions(CONTACT_METHOD_LABELS)}
          value={draft.method}
          onChange={method => onChange({...draft, method})}
        />
      )}
      <ChoiceField
        label="What happened?"
        options={isAccessAttempt ? NO_ACCESS_OPTIONS : buildOptions(CONTACT_RESULT_LABELS)}
        value={draft.result}
        onChange={result => onChange({...draft, result})}
      />
      {occurredAtField}
      <EventNoteField {...props} />
    </>
  );
}

export function AccommodationFields(props: EventFieldsProps<'accommodationOffered'>) {
  const {draft, occurredAtField, onChange} = props;
  return (
    <>
      <ChoiceField
        label="Tenant’s response"
        options={buildOptions(ACCOMMODATION_RESPONSE_LABELS)}
        value={draft.response}
        onChange={response => onChange({...draft, response})}
      />
      {occurredAtField}
      <EventNoteField {...props} label="What was offered (optional)" />
    </>
  );
}

export function SummaryFields({draft, occurredAtField, onChange}: EventFieldsProps<'summarySent'>) {
  return (
    <>
      <ChoiceField
        label="How was it sent?"
        options={buildOptions(SUMMARY_METHOD_LABELS)}
        value={draft.method}
        onChange={method => onChange({...draft, method})}
      />
      {occurredAtField}
    </>
  );
}
