import {
  buildWrittenSummary,
  CASE_EVENT_ACTION_LABELS,
  listSummaryWarnings,
  renderLetterText,
  SUMMARY_METHOD_LABELS,
  type SummaryMethod,
} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {DateTimeField, formatDateTimeInput} from '@/features/cases';
import {Banner, bindField, CheckboxField, ChoiceGroup, createOptions, FormDialog, Row} from '@/ui';
import {LetterPreview} from './LetterPreview';
import {SummaryDownloads} from './SummaryDownloads';
import type {CaseDialogProps} from './types';
import {useSaveEvent} from './useSaveEvent';

interface SummaryFormValues {
  method: SummaryMethod;
  wasSentEarlier: boolean;
  occurredAt: string;
}

/** Records `summarySent` with exactly the text in the preview, unless it was written elsewhere. */
export function SummaryDialog({input, onClose}: CaseDialogProps) {
  const saveEvent = useSaveEvent({input, onClose});
  const form = useForm<SummaryFormValues>({
    defaultValues: {
      method: 'firstClassPost',
      wasSentEarlier: false,
      occurredAt: formatDateTimeInput(input.now),
    },
  });
  const letter = form.watch('wasSentEarlier') ? null : buildWrittenSummary(input);

  function recordSummary({method, occurredAt}: SummaryFormValues) {
    const issuedText = letter && renderLetterText(letter);
    return saveEvent({type: 'summarySent', method, issuedText}, letter ? null : occurredAt);
  }

  return (
    <FormDialog
      title={CASE_EVENT_ACTION_LABELS.summarySent}
      description="Download the letter and send it to the tenant yourself, then record it here."
      size="wide"
      submitLabel="Record as sent"
      form={form}
      onSubmit={recordSummary}
      onClose={onClose}>
      <ChoiceGroup
        label="How was it sent?"
        type="radio"
        options={createOptions(SUMMARY_METHOD_LABELS)}
        {...bindField(form, 'method')}
      />
      <CheckboxField
        label="It was sent earlier or written elsewhere"
        hint={!letter && 'Dewmark will not hold a copy of its text.'}
        {...bindField(form, 'wasSentEarlier')}
      />
      {letter ? (
        <>
          {listSummaryWarnings(input).map((warning, index) => (
            <Banner key={index} tone="warning">
              {warning}
            </Banner>
          ))}
          <Row justify="space-between">
            <strong>Dewmark keeps this exact text</strong>
            <SummaryDownloads input={input} />
          </Row>
          <LetterPreview letter={letter} />
        </>
      ) : (
        <Row>
          <DateTimeField
            label="Date sent"
            currentValue={form.watch('occurredAt')}
            {...bindField(form, 'occurredAt')}
          />
        </Row>
      )}
    </FormDialog>
  );
}
