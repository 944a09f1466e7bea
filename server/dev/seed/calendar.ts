import {
  addCalendarDays,
  addHours,
  addWorkingDays,
  convertFromLondonTime,
  convertToLondonDate,
  countWorkingDays,
  ENGLAND_AND_WALES_BANK_HOLIDAYS as BANK_HOLIDAYS,
} from '@dewmark/domain';

/** Gives instants relative to today, so that the seed shows every clock state on any day. */
export function createCalendar(now: string) {
  const today = convertToLondonDate(now);

  /** Returns the working day from which `dayCount` working days have passed, as the clocks count. */
  function getPastDate(dayCount: number): string {
    let date = today;
    while (countWorkingDays(addCalendarDays(date, -1), today, BANK_HOLIDAYS) <= dayCount) {
      date = addCalendarDays(date, -1);
    }
    return date;
  }

  return {
    getHoursAgo: (hourCount: number) => addHours(now, -hourCount),
    getWorkingDaysAgo: (dayCount: number, time: string) =>
      convertFromLondonTime(getPastDate(dayCount), time),
    getWorkingDaysAhead: (dayCount: number, time: string) =>
      convertFromLondonTime(addWorkingDays(today, dayCount, BANK_HOLIDAYS), time),
  };
}

export type Calendar = ReturnType<typeof createCalendar>;
