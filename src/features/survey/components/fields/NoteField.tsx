import {formatNumber, LIMITS} from '@dewmark/domain';
import {TextField, type TextFieldProps} from '../../../../shared/components/form';

const LIMIT_MESSAGE = `This is the limit of ${formatNumber(LIMITS.noteLength)} characters`;

export function NoteField(props: TextFieldProps & {value: string}) {
  return (
    <TextField
      multiline
      maxLength={LIMITS.noteLength}
      error={props.value.length >= LIMITS.noteLength ? LIMIT_MESSAGE : null}
      {...props}
    />
  );
}
