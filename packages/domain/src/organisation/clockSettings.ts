import {getKeys} from '../getKeys';
import {describeRange, isInRange, type NumberRange} from '../input';
import {formatCount} from '../text';
import {
  addCalendarDays,
  convertToLondonDate,
  ENGLAND_AND_WALES_BANK_HOLIDAYS,
  formatDate,
  isWeekday,
} from '../time';
import {type ClockDefaults, STATUTORY_CLOCK_DEFAULTS} from './types';

export type ClockPeriodField = Exclude<keyof ClockDefaults, 'safetyWorkTrigger'>;

export const CLOCK_DEFAULT_RANGES = {
  investigateDays: {min: 1, max: 60, isInteger: true},
  summaryDays: {min: 1, max: 60, isInteger: true},
  safetyWorkDays: {min: 1, max: 60, isInteger: true},
  emergencyHours: {min: 1, max: 168, isInteger: true},
} as const satisfies Record<ClockPeriodField, NumberRange>;

export const CLOCK_DEFAULT_LABELS: Record<keyof ClockDefaults, string> = {
  investigateDays: 'Investigation',
  summaryDays: 'Written summary',
  safetyWorkDays: 'Safety work',
  emergencyHours: 'Emergency action',
  safetyWorkTrigger: 'Safety work counts from',
};

const HOLIDAY_WARNING_DAYS = 365;

export interface ClockSettings {
  clockDefaults: ClockDefaults;
  bankHolidays: readonly string[];
}

/** A setting that gives a later due date than the regulations do. */
export interface StatutoryDeparture {
  field: keyof ClockDefaults | 'bankHolidays';
  message: string;
}

/** Returns, for example, "10 working days" or "24 hours". */
export function formatClockPeriod(field: ClockPeriodField, value: number): string {
  return formatCount(value, field === 'emergencyHours' ? 'hour' : 'working day');
}

/** Returns a message for each period that is out of range. */
export function validateClockDefaults(
  clockDefaults: ClockDefaults,
): Partial<Record<ClockPeriodField, string>> {
  return Object.fromEntries(
    getKeys(CLOCK_DEFAULT_RANGES)
      .filter(field => !isInRange(clockDefaults[field], CLOCK_DEFAULT_RANGES[field]))
      .map(field => [field, describeRange(CLOCK_DEFAULT_RANGES[field])]),
  );
}

function listPeriodDepartures(clockDefaults: ClockDefaults): StatutoryDeparture[] {
  return getKeys(CLOCK_DEFAULT_RANGES)
    .filter(field => clockDefaults[field] > STATUTORY_CLOCK_DEFAULTS[field])
    .map(field => {
      const period = formatClockPeriod(field, clockDefaults[field]);
      const statutoryPeriod = formatClockPeriod(field, STATUTORY_CLOCK_DEFAULTS[field]);
      return {
        field,
        message: `${CLOCK_DEFAULT_LABELS[field]} is set to ${period}. The regulations allow ${statutoryPeriod}.`,
      };
    });
}

function listTriggerDepartures({safetyWorkTrigger}: ClockDefaults): StatutoryDeparture[] {
  if (safetyWorkTrigger === STATUTORY_CLOCK_DEFAULTS.safetyWorkTrigger) {
    return [];
  }
  const statutoryPeriod = formatClockPeriod(
    'safetyWorkDays',
    STATUTORY_CLOCK_DEFAULTS.safetyWorkDays,
  );
  const message = `Safety work counts from the written summary. The regulations allow ${statutoryPeriod} from the completed investigation.`;
  return [{field: 'safetyWorkTrigger', message}];
}

function listHolidayDepartures(bankHolidays: readonly string[]): StatutoryDeparture[] {
  return [...new Set(bankHolidays)]
    .filter(date => isWeekday(date) && !ENGLAND_AND_WALES_BANK_HOLIDAYS.includes(date))
    .sort()
    .map(date => ({
      field: 'bankHolidays',
      message: `${formatDate(date)} is not a known bank holiday in England and Wales. The regulations count it as a working day unless it has been declared one.`,
    }));
}

/** Returns what an administrator must confirm before `settings` are saved. */
export function listStatutoryDepartures({
  clockDefaults,
  bankHolidays,
}: ClockSettings): StatutoryDeparture[] {
  return [
    ...listPeriodDepartures(clockDefaults),
    ...listTriggerDepartures(clockDefaults),
    ...listHolidayDepartures(bankHolidays),
  ];
}

/** Returns a warning when the holiday list ends less than 12 months after `now`. */
export function findHolidayCoverageWarning(
  bankHolidays: readonly string[],
  now: string,
): string | null {
  const lastHoliday = [...bankHolidays].sort().at(-1);
  if (lastHoliday === undefined) {
    return 'No bank holidays are listed. Add them so that due dates are right.';
  }
  return lastHoliday < addCalendarDays(convertToLondonDate(now), HOLIDAY_WARNING_DAYS)
    ? `Fewer than 12 months of bank holidays remain: the list ends on ${formatDate(lastHoliday)}. Add later dates so that due dates stay right.`
    : null;
}
