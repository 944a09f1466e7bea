import {getEventFormTitle, splitAddress, type CaseEventType} from '@dewmark/domain';
import type {CaseDetail} from '../../../services/session';
import {DateTimeField, FormLayout} from '../../../shared/components/form';
import {Stack} from '../../../shared/components/layout';
import {AppText, Card} from '../../../shared/components/ui';
import {PendingPhotoField} from '../../capture';
import {useEventForm} from '../hooks/useEventForm';
import {EventFields} from './eventFields/EventFields';

const MAX_WIDTH = 680;

/** The submit button of these is red, and names the action. */
const HIGH_IMPACT_EVENT_TYPES: readonly CaseEventType[] = [
  'emergencyRaised',
  'emergencyCleared',
  'eventVoided',
];

interface EventFormProps {
  caseDetail: CaseDetail;
  eventType: CaseEventType;
  targetId: string | undefined;
}

export function EventForm({caseDetail, eventType, targetId}: EventFormProps) {
  const form = useEventForm(caseDetail, eventType, targetId);
  const {errors, dateLabel, updateValues} = form;
  const title = getEventFormTitle(eventType);
  const isHighImpact = HIGH_IMPACT_EVENT_TYPES.includes(eventType);
  const hiddenTimeError = dateLabel === undefined ? errors.occurredAt : undefined;
  const hiddenFieldError = errors.type ?? errors.surveyId ?? errors.workItemId ?? hiddenTimeError;
  return (
    <FormLayout
      title={title}
      subtitle={splitAddress(caseDetail.address).firstLine}
      maxWidth={MAX_WIDTH}
      submitLabel={isHighImpact ? title : 'Save'}
      isDestructive={isHighImpact}
      hasChanges={form.hasChanges}
      isSubmitted={form.isSubmitted}
      hasInvalidField={Object.keys(errors).length > 0}
      errorMessage={hiddenFieldError ?? form.errorMessage}
      onSubmit={form.submitEvent}>
      <AppText color="secondaryText">{form.guidance}</AppText>
      <Card>
        <Stack gap="lg">
          <EventFields
            draft={form.draft}
            input={form.input}
            errors={errors}
            onChange={draft => updateValues({draft})}
            occurredAtField={
              dateLabel === undefined ? null : (
                <DateTimeField
                  label={dateLabel}
                  timeLabel="Time"
                  value={form.occurredAt}
                  error={errors.occurredAt}
                  onChange={occurredAt => updateValues({occurredAt})}
                />
              )
            }
          />
          {'photo' in form.draft && (
            <PendingPhotoField
              caseId={caseDetail.id}
              value={form.photo}
              onChange={photo => updateValues({photo})}
            />
          )}
        </Stack>
      </Card>
    </FormLayout>
  );
}
