import {
  convertFromLondonTime,
  convertToLondonDate,
  convertToLondonTime,
  type FieldErrors,
  isCalendarDate,
} from '@dewmark/domain';
import {ApiError} from '@/api';

/** `bindField` rules for an optional date or choice. */
export const NULL_IF_EMPTY = {setValueAs: (value: string | null) => value || null};

/** Returns the value of a `datetime-local` input in Europe/London, whatever the browser's zone. */
export function formatDateTimeInput(instant: string): string {
  return `${convertToLondonDate(instant)}T${convertToLondonTime(instant)}`;
}

/**
 * Converts a `datetime-local` value to an instant. A value in the same minute as `preciseInstant`
 * keeps that instant's seconds. An invalid one gives an empty string, which validators refuse.
 */
export function parseDateTimeInput(value: string, preciseInstant: string | null): string {
  if (preciseInstant !== null && formatDateTimeInput(preciseInstant) === value) {
    return preciseInstant;
  }
  const [date = '', time = ''] = value.split('T');
  return isCalendarDate(date) ? convertFromLondonTime(date, time) : '';
}

/** Creates the error that the server would send, which `Form` shows beside each field. */
export function createValidationError(fieldErrors: FieldErrors): ApiError {
  const errors = Object.entries(fieldErrors).map(([field, message]) => ({field, message}));
  const detail = Object.values(fieldErrors).join('. ');
  return new ApiError({title: detail, status: 422, code: 'validation_failed', detail, errors});
}

export function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) {
    throw createValidationError(fieldErrors);
  }
}
