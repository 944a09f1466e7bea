import {convertToLondonDate, convertToLondonTime, formatLongDate} from '@dewmark/domain';
import type {ComponentProps} from 'react';
import {TextField} from '@/ui';
import {parseDateTimeInput} from './formValues';

interface DateTimeFieldProps extends Omit<ComponentProps<typeof TextField>, 'type' | 'hint'> {
  currentValue: string;
}

/** Repeats the value in words, because a browser set to US English puts the month first. */
export function DateTimeField({currentValue, ...fieldProps}: DateTimeFieldProps) {
  const instant = parseDateTimeInput(currentValue, null);
  const hint =
    instant &&
    `${formatLongDate(convertToLondonDate(instant))}, ${convertToLondonTime(instant)} UK time`;
  return <TextField type="datetime-local" hint={hint} {...fieldProps} />;
}
