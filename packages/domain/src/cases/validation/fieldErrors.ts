import {LIMITS} from '../../limits';
import {formatNumber} from '../../text';
import {isCalendarDate} from '../../time';

/** Messages for the user by field path, such as `reason` or `workItems.0.description`. */
export type FieldErrors = Record<string, string>;

/** The result of checking each field: a message, or null if the field is valid. */
export type FieldChecks = Record<string, string | null>;

export function collectFieldErrors(checks: FieldChecks): FieldErrors {
  return Object.fromEntries(
    Object.entries(checks).filter((entry): entry is [string, string] => entry[1] !== null),
  );
}

export function checkLength(text: string, maxLength: number = LIMITS.noteLength): string | null {
  return text.length > maxLength
    ? `Shorten this to ${formatNumber(maxLength)} characters or fewer`
    : null;
}

export function checkRequiredText(
  text: string,
  emptyMessage: string,
  maxLength?: number,
): string | null {
  return text.trim() === '' ? emptyMessage : checkLength(text, maxLength);
}

export function checkDate(date: string | null): string | null {
  return date === null || isCalendarDate(date) ? null : 'Enter a valid date';
}

export function checkInstant(instant: string | null): string | null {
  return instant !== null && Number.isNaN(Date.parse(instant))
    ? 'Enter a valid date and time'
    : null;
}
