import type {EventDraft} from '@dewmark/domain';
import type {UseFormReturn} from 'react-hook-form';
import type {CaseInput} from '@/features/cases';

/** `occurredAt` is a `datetime-local` value. */
export type EventFormValues = EventDraft & {occurredAt: string};

export interface EventFieldsProps {
  form: UseFormReturn<EventFormValues>;
  input: CaseInput;
}

export interface CaseDialogProps {
  input: CaseInput;
  onClose: () => void;
}
