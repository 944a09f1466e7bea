import type {EventDraft} from '@dewmark/domain';
import {TextField} from '../../../../shared/components/form';
import type {EventFieldsProps} from './types';

type PropsWithField<Field extends string> = EventFieldsProps<
  Extract<EventDraft, Record<Field, string>>['type']
>;

export function EventNoteField({
  label = 'Note (optional)',
  draft,
  errors,
  onChange,
}: PropsWithField<'note'> & {label?: string}) {
  return (
    <TextField
      multiline
      label={label}
      value={draft.note}
      error={errors.note}
      onChangeText={note => onChange({...draft, note})}
    />
  );
}

export function ReasonField({draft, errors, onChange}: PropsWithField<'reason'>) {
  return (
    <TextField
      multiline
      label="Reason"
      value={draft.reason}
      error={errors.reason}
      onChangeText={reason => onChange({...draft, reason})}
    />
  );
}

export function CommentField({draft, errors, onChange}: PropsWithField<'comment'>) {
  return (
    <TextField
      multiline
      label={draft.type === 'surveyReturned' ? 'What needs correcting' : 'Comment (optional)'}
      value={draft.comment}
      error={errors.comment}
      onChangeText={comment => onChange({...draft, comment})}
    />
  );
}
