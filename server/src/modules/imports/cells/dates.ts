import {convertToLondonDate, convertToLondonTime} from '@dewmark/domain';
import {DateTime} from 'luxon';
import type {DateOrder} from '../schemas';

/** A Europe/London date as YYYY-MM-DD, and a time as HH:mm if the cell has one. */
export interface CellDate {
  date: string;
  time: string | null;
}

/** Luxon formats, for text whose separators have been replaced by spaces. */
const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  'd MMM yy',
  'd MMMM yy',
  'MMM d yy',
  'MMMM d yy',
];
const NUMERIC_FORMATS: Record<DateOrder, string> = {dayFirst: 'd M yy', monthFirst: 'M d yy'};
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'H:mm:ss.u', 'h:mma', 'h:mm:ssa', 'ha'];
/** UTC stands for wall-clock time here, so that the server's time zone has no effect. */
const PARSE_OPTIONS = {zone: 'utc', locale: 'en-US'};

const ZONED_INSTANT_PATTERN = /^20\d\d-\d\d-\d\d[T ]\d\d:[\d:.]+(Z|[+-][\d:]+)$/;
const TRAILING_TIME_PATTERN = /[\sT](\d{1,2}:[\d:.]+\s?([ap]m)?)$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b/i;
const SERIAL_NUMBER_PATTERN = /^\d{5}(\.\d+)?$/;
const SERIAL_NUMBER_EPOCH = DateTime.utc(1899, 12, 30);
const MINUTES_PER_DAY = 24 * 60;

function parseFirstFormat(text: string, formats: string[]): DateTime<true> | null {
  for (const format of formats) {
    const dateTime = DateTime.fromFormat(text, format, PARSE_OPTIONS);
    if (dateTime.isValid) {
      return dateTime;
    }
  }
  return null;
}

/** Returns HH:mm, or null if `text` is not a time. */
export function parseTime(text: string): string | null {
  return parseFirstFormat(text.replace(/\s/g, ''), TIME_FORMATS)?.toFormat('HH:mm') ?? null;
}

function parseDate(text: string, dateOrder: DateOrder): string | null {
  const words = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  return (
    parseFirstFormat(words, [NUMERIC_FORMATS[dateOrder], ...UNAMBIGUOUS_FORMATS])?.toISODate() ??
    null
  );
}

function parseZonedInstant(text: string): CellDate | null {
  const instant = DateTime.fromISO(text.replace(' ', 'T'), PARSE_OPTIONS).toISO();
  return instant ? {date: convertToLondonDate(instant), time: convertToLondonTime(instant)} : null;
}

/** A spreadsheet shows a date as its count of days when the cell loses its format. */
function convertSerialNumber(dayCount: number): CellDate {
  const dateTime = SERIAL_NUMBER_EPOCH.plus({minutes: Math.round(dayCount * MINUTES_PER_DAY)});
  return {
    date: dateTime.toFormat('yyyy-MM-dd'),
    time: Number.isInteger(dayCount) ? null : dateTime.toFormat('HH:mm'),
  };
}

/** Returns null if `text` is not a date, with or without a time. */
export function parseCellDate(text: string, dateOrder: DateOrder): CellDate | null {
  if (ZONED_INSTANT_PATTERN.test(text)) {
    return parseZonedInstant(text);
  }
  if (SERIAL_NUMBER_PATTERN.test(text)) {
    return convertSerialNumber(Number(text));
  }
  const timeText = TRAILING_TIME_PATTERN.exec(text)?.[1];
  const date = parseDate(text.replace(TRAILING_TIME_PATTERN, ''), dateOrder);
  const time = timeText ? parseTime(timeText) : null;
  return date === null || (timeText && time === null) ? null : {date, time};
}
