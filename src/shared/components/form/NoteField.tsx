import {formatNumber, LIMITS} from '@dewmark/domain';
import {TextField, type TextFieldProps} from './TextField';

const LIMIT_MESSAGE = `This is the limit of ${formatNumber(LIMITS.noteLength)} characters`;

/** A multi-line text field that names the length limit on reaching it. */
export function NoteField({error, ...props}: TextFieldProps & {value: string}) {
  return (
    <TextField
      multiline
      maxLength={LIMITS.noteLength}
      error={props.value.length >= LIMITS.noteLength ? LIMIT_MESSAGE : error}
      {...props}
    />
  );
}
