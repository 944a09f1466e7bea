import {
  buildEvents,
  CASE_EVENT_LABELS,
  type CaseEventType,
  type EventDraft,
  validateEventDraft,
} from '@dewmark/domain';
import {useRef} from 'react';
import {api} from '@/api';
import {assertNoFieldErrors, parseDateTimeInput} from '@/features/cases';
import {useToast} from '@/ui';
import type {CaseDialogProps} from './types';

/** Returns a function that validates a draft, records its events and closes the dialog. */
export function useSaveEvent({input, onClose}: CaseDialogProps) {
  const showToast = useToast();
  const mutation = api.useMutation('post', '/cases/{id}/events');
  // Each id is kept across attempts, so a retry after a lost response records nothing twice.
  const eventIdsRef = useRef<Partial<Record<CaseEventType, string>>>({});

  /** `enteredTime` is a `datetime-local` value, or null for the time of saving. */
  return async function saveEvent(draft: EventDraft, enteredTime: string | null): Promise<void> {
    const now = new Date().toISOString();
    const occurredAt = enteredTime === null ? now : parseDateTimeInput(enteredTime, now);
    const currentInput = {...input, now};
    assertNoFieldErrors(validateEventDraft(draft, occurredAt, currentInput));

    for (const event of buildEvents(draft, occurredAt, currentInput)) {
      const id = (eventIdsRef.current[event.type] ??= crypto.randomUUID());
      await mutation.mutateAsync({params: {path: {id: input.caseRecord.id}}, body: {...event, id}});
    }
    showToast(`Recorded: ${CASE_EVENT_LABELS[draft.type]}`);
    onClose();
  };
}
