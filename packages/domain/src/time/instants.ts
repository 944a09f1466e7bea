import {HOUR_MS, MINUTE_MS} from './calendarDates';

/** Allows for the ordinary drift between a device's clock and the server's. */
const FUTURE_TOLERANCE_MS = MINUTE_MS;

export function addHours(instant: string, hourCount: number): string {
  return new Date(Date.parse(instant) + hourCount * HOUR_MS).toISOString();
}

export function compareInstants(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/** Ignores seconds, because a time picker gives 10:00:00 for something that followed 10:00:30. */
export function compareMinutes(first: string, second: string): number {
  return Math.floor(Date.parse(first) / MINUTE_MS) - Math.floor(Date.parse(second) / MINUTE_MS);
}

export function isAfter(instant: string, reference: string): boolean {
  return compareInstants(instant, reference) > 0;
}

export function isInFuture(instant: string, now: string): boolean {
  return compareInstants(instant, now) > FUTURE_TOLERANCE_MS;
}

export function getEarlierInstant(first: string, second: string): string {
  return isAfter(first, second) ? second : first;
}

export function getLaterInstant(first: string, second: string): string {
  return isAfter(second, first) ? second : first;
}
