import type {DatePickerProps} from '../../datePicker';

type PickerMode = DatePickerProps['mode'];

// The system pickers take a `Date` and show it in the device's time zone. These complete a value
// with a day and an hour on which no clock change occurs.
const REFERENCE_DATE = '2024-01-15';
const REFERENCE_TIME = '12:00';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function parsePickerValue(mode: PickerMode, value: string): Date {
  const [date, time] = mode === 'date' ? [value, REFERENCE_TIME] : [REFERENCE_DATE, value];
  // With no offset, this is parsed as local time.
  return new Date(`${date}T${time}:00`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padToTwoDigits).join('-')
    : [date.getHours(), date.getMinutes()].map(padToTwoDigits).join(':');
}
