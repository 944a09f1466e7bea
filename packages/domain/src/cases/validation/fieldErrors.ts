import {RANGES} from '../../input';
import {LIMITS} from '../../limits';
import {formatNumber} from '../../text';
import {isCalendarDate, parseCalendarDate} from '../../time';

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

function checkYear(date: Date): string | null {
  const year = date.getUTCFullYear();
  return year < RANGES.year.min || year > RANGES.year.max
    ? `Enter a year from ${RANGES.year.min} to ${RANGES.year.max}`
    : null;
}

export function checkDate(date: string | null): string | null {
  if (date === null) {
    return null;
  }
  return isCalendarDate(date) ? checkYear(parseCalendarDate(date)) : 'Enter a valid date';
}

export function checkInstant(instant: string | null): string | null {
  if (instant === null) {
    return null;
  }
  const date = new Date(instant);
  return Number.isNaN(date.getTime()) ? 'Enter a valid date and time' : checkYear(date);
}
