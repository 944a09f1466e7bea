import {
  type CaseEventType,
  createEventDraft,
  getEventFormText,
  getEventFormTitle,
} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {DateTimeField, formatDateTimeInput} from '@/features/cases';
import {bindField, FormDialog, Row} from '@/ui';
import {describeEventTarget} from './describeEventTarget';
import {EventFields} from './EventFields';
import {SummaryDialog} from './SummaryDialog';
import type {CaseDialogProps, EventFormValues} from './types';
import {useSaveEvent} from './useSaveEvent';

export interface EventRequest {
  type: CaseEventType;
  /** The survey, milestone, work item or event that the new event is about. */
  targetId?: string;
}

function EventFormDialog({type, targetId, input, onClose}: EventRequest & CaseDialogProps) {
  const saveEvent = useSaveEvent({input, onClose});
  const form = useForm<EventFormValues>({
    defaultValues: {
      ...createEventDraft(type, input, targetId),
      occurredAt: formatDateTimeInput(input.now),
    },
  });
  const {guidance, dateLabel} = getEventFormText(form.watch());
  const targetText = describeEventTarget(input, targetId);

  return (
    <FormDialog
      title={getEventFormTitle(type)}
      description={guidance}
      size={type === 'investigationCompleted' ? 'wide' : 'regular'}
      submitLabel="Save"
      form={form}
      onSubmit={values => saveEvent(values, dateLabel ? values.occurredAt : null)}
      onClose={onClose}>
      {targetText && <strong>{targetText}</strong>}
      {dateLabel && (
        <Row>
          <DateTimeField
            label={dateLabel}
            currentValue={form.watch('occurredAt')}
            {...bindField(form, 'occurredAt')}
          />
        </Row>
      )}
      <EventFields form={form} input={input} />
    </FormDialog>
  );
}

export function EventDialog(props: EventRequest & CaseDialogProps) {
  return props.type === 'summarySent' ? (
    <SummaryDialog {...props} />
  ) : (
    <EventFormDialog {...props} />
  );
}
