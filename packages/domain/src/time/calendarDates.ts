export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns midnight UTC of a YYYY-MM-DD date. Read the result with the `getUTC…` methods only. */
export function parseCalendarDate(date: string): Date {
  return new Date(`${date}T00:00:00.000Z`);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(parseCalendarDate(date).getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns whether `text` is a YYYY-MM-DD date that exists. */
export function isCalendarDate(text: string): boolean {
  // Date rolls 30 February over into March, so the day of the month is compared as well.
  return (
    ISO_DATE_PATTERN.test(text) && parseCalendarDate(text).getUTCDate() === Number(text.slice(8))
  );
}
