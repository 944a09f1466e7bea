import {parseCalendarDate} from './calendarDates';
import {convertToLondonDate, convertToLondonTime} from './londonTime';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function getDateParts(date: string) {
  const parsedDate = parseCalendarDate(date);
  const weekday = WEEKDAY_NAMES[parsedDate.getUTCDay()];
  const month = MONTH_NAMES[parsedDate.getUTCMonth()];
  if (weekday === undefined || month === undefined) {
    throw new RangeError(`date must be YYYY-MM-DD, received ${date}`);
  }
  return {weekday, day: parsedDate.getUTCDate(), month, year: parsedDate.getUTCFullYear()};
}

function abbreviateName(name: string): string {
  return name.slice(0, 3);
}

/** Returns, for example, "Wed 13 Jan". */
export function formatShortDate(date: string): string {
  const {weekday, day, month} = getDateParts(date);
  return `${abbreviateName(weekday)} ${day} ${abbreviateName(month)}`;
}

/** Returns, for example, "13 Jan 2027". */
export function formatDate(date: string): string {
  const {day, month, year} = getDateParts(date);
  return `${day} ${abbreviateName(month)} ${year}`;
}

/** Returns, for example, "Wednesday 13 January 2027". */
export function formatLongDate(date: string): string {
  const {weekday, day, month, year} = getDateParts(date);
  return `${weekday} ${day} ${month} ${year}`;
}

/** Returns, for example, "13 Jan 2027, 14:05", in Europe/London. */
export function formatDateTime(instant: string): string {
  return `${formatDate(convertToLondonDate(instant))}, ${convertToLondonTime(instant)}`;
}

/** Returns, for example, "Wed 13 Jan, 14:05", in Europe/London. */
export function formatShortDateTime(instant: string): string {
  return `${formatShortDate(convertToLondonDate(instant))}, ${convertToLondonTime(instant)}`;
}
