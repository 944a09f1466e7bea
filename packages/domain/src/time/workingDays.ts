import {addCalendarDays, DAY_MS, parseCalendarDate} from './calendarDates';

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;
const DAYS_PER_WEEK = 7;

function isWeekend(weekdayIndex: number): boolean {
  return weekdayIndex === SATURDAY_INDEX || weekdayIndex === SUNDAY_INDEX;
}

export function isWeekday(date: string): boolean {
  return !isWeekend(parseCalendarDate(date).getUTCDay());
}

export function isWorkingDay(date: string, bankHolidays: readonly string[]): boolean {
  return isWeekday(date) && !bankHolidays.includes(date);
}

/** Day 1 is the first working day after `startDate`. */
export function addWorkingDays(
  startDate: string,
  dayCount: number,
  bankHolidays: readonly string[],
): string {
  let date = startDate;
  let remainingDayCount = dayCount;
  while (remainingDayCount > 0) {
    date = addCalendarDays(date, 1);
    if (isWorkingDay(date, bankHolidays)) {
      remainingDayCount -= 1;
    }
  }
  return date;
}

function countWeekdays(startDate: string, endDate: string): number {
  const start = parseCalendarDate(startDate);
  const startWeekdayIndex = start.getUTCDay();
  const dayCount = (parseCalendarDate(endDate).getTime() - start.getTime()) / DAY_MS;
  let weekdayCount = 0;
  for (let offset = 1; offset <= dayCount; offset += 1) {
    if (!isWeekend((startWeekdayIndex + offset) % DAYS_PER_WEEK)) {
      weekdayCount += 1;
    }
  }
  return weekdayCount;
}

/** Counts the working days after `startDate`, up to and including `endDate`. */
export function countWorkingDays(
  startDate: string,
  endDate: string,
  bankHolidays: readonly string[],
): number {
  const holidaysInRange = new Set(
    bankHolidays.filter(date => date > startDate && date <= endDate && isWeekday(date)),
  );
  return countWeekdays(startDate, endDate) - holidaysInRange.size;
}
