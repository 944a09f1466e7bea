import {addCalendarDays, DAY_MS, HOUR_MS} from './calendarDates';

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** The clocks change at 01:00 UTC on the last Sunday of the month (Summer Time Order 2002). */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDayOfMonth = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDayOfMonth.getTime() - lastDayOfMonth.getUTCDay() * DAY_MS;
}

// Implemented here because Hermes has no reliable Intl time zone support.
function isBritishSummerTime(epochMs: number): boolean {
  const year = new Date(epochMs).getUTCFullYear();
  return (
    epochMs >= getClockChangeMs(year, MARCH_INDEX) &&
    epochMs < getClockChangeMs(year, OCTOBER_INDEX)
  );
}

function formatWallClock(instant: string): string {
  const epochMs = Date.parse(instant);
  return new Date(isBritishSummerTime(epochMs) ? epochMs + HOUR_MS : epochMs).toISOString();
}

/** Returns the Europe/London date of `instant` as YYYY-MM-DD. */
export function convertToLondonDate(instant: string): string {
  return formatWallClock(instant).slice(0, 10);
}

/** Returns the Europe/London time of `instant` as HH:mm. */
export function convertToLondonTime(instant: string): string {
  return formatWallClock(instant).slice(11, 16);
}

/**
 * Returns the instant of a Europe/London `date` and HH:mm `time`. The hour that repeats in October
 * gives its first occurrence, and the hour that is skipped in March is read as GMT.
 */
export function convertFromLondonTime(date: string, time: string): string {
  const gmtMs = Date.parse(`${date}T${time}:00.000Z`);
  const bstMs = gmtMs - HOUR_MS;
  return new Date(isBritishSummerTime(bstMs) ? bstMs : gmtMs).toISOString();
}

/** Returns the last millisecond of `date` in Europe/London. */
export function getEndOfLondonDay(date: string): string {
  const nextMidnight = convertFromLondonTime(addCalendarDays(date, 1), '00:00');
  return new Date(Date.parse(nextMidnight) - 1).toISOString();
}
