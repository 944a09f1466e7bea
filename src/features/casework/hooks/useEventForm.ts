import {
  buildCaseInput,
  buildEvents,
  CASE_EVENT_LABELS,
  createEventDraft,
  getEventFormText,
  isDeepEqual,
  validateEventDraft,
  type CaseEventType,
  type EventDraft,
} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {CapturedPhoto, CaseDetail, NewCaseEvent} from '../../../services/session';
import {useShowToast} from '../../../shared/components/ui';
import {useGuardedSave, useSession} from '../../../shared/hooks';
import {useAccount} from '../../auth';

interface EventFormValues {
  draft: EventDraft;
  occurredAt: string;
  photo: CapturedPhoto | null;
}

export function useEventForm(caseDetail: CaseDetail, eventType: CaseEventType, targetId?: string) {
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const {organisation} = useAccount();
  const input = buildCaseInput(caseDetail, organisation, session.getNow());
  const [initialValues] = useState<EventFormValues>(() => ({
    draft: createEventDraft(eventType, input, targetId),
    occurredAt: input.now,
    photo: null,
  }));
  const [values, setValues] = useState(initialValues);
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const {guidance, dateLabel} = getEventFormText(values.draft);

  const {startSave, isSubmitted, errorMessage} = useGuardedSave(
    (events: NewCaseEvent[]) => session.cases.recordEvents(caseDetail.id, events, values.photo),
    {
      onSuccess() {
        showToast({message: `Saved: ${CASE_EVENT_LABELS[eventType].toLowerCase()}`});
        navigation.dispatch(StackActions.pop());
      },
    },
  );

  function getOccurredAt(now: string): string {
    return dateLabel === undefined ? now : values.occurredAt;
  }

  function validateValues(now: string) {
    return validateEventDraft(values.draft, getOccurredAt(now), {...input, now});
  }

  function submitEvent() {
    const now = session.getNow();
    setHasAttemptedSubmit(true);
    if (Object.keys(validateValues(now)).length === 0) {
      startSave(buildEvents(values.draft, getOccurredAt(now), input));
    }
  }

  return {
    ...values,
    input,
    guidance,
    dateLabel,
    // A saved event is part of `input`, and would conflict with itself while the screen closes.
    errors: hasAttemptedSubmit && !isSubmitted ? validateValues(input.now) : {},
    hasChanges: !isDeepEqual(values, initialValues),
    isSubmitted,
    errorMessage,
    updateValues: (changes: Partial<EventFormValues>) =>
      setValues(current => ({...current, ...changes})),
    submitEvent,
  };
}
