import type {CaseEventType, EventDraft, EventDraftOfType, FieldErrors} from '@dewmark/domain';
import type {ReactNode} from 'react';
import type {CaseInput} from '../../caseInput';

export interface EventFieldsProps<Type extends CaseEventType> {
  draft: EventDraftOfType<Type>;
  input: CaseInput;
  errors: FieldErrors;
  /** The event's date and time, for the group to position. Null for an undated decision. */
  occurredAtField: ReactNode;
  onChange(draft: EventDraft): void;
}
