import {
  type ClockDefaults,
  ENGLAND_AND_WALES_BANK_HOLIDAYS,
  type FieldChange,
  formatCount,
  formatLongDate,
  isWeekday,
  STATUTORY_CLOCK_DEFAULTS,
} from '@dewmark/domain';
import {ApiError, type FieldError} from '../../http/errors';

export const CLOCK_PERIODS = [
  {field: 'emergencyHours', label: 'Emergency action', unit: 'hour'},
  {field: 'investigateDays', label: 'Investigation', unit: 'working day'},
  {field: 'summaryDays', label: 'Written summary', unit: 'working day'},
  {field: 'safetyWorkDays', label: 'Safety work', unit: 'working day'},
] as const;

const SUMMARY_TRIGGER_WARNING: FieldError = {
  field: 'safetyWorkTrigger',
  message: `Awaab’s Law allows ${STATUTORY_CLOCK_DEFAULTS.safetyWorkDays} working days for safety work from the completed investigation, not from the written summary.`,
};

/** Describes each changed value that gives a later due date than the regulations. */
export function findClockWarnings(before: ClockDefaults, after: ClockDefaults): FieldError[] {
  const periodWarnings = CLOCK_PERIODS.filter(
    ({field}) => after[field] !== before[field] && after[field] > STATUTORY_CLOCK_DEFAULTS[field],
  ).map(({field, label, unit}) => ({
    field,
    message: `Awaab’s Law allows ${formatCount(STATUTORY_CLOCK_DEFAULTS[field], unit)} for the ${label.toLowerCase()}, not ${after[field]}.`,
  }));
  const hasNewSummaryTrigger =
    after.safetyWorkTrigger === 'summary' && before.safetyWorkTrigger !== 'summary';
  return hasNewSummaryTrigger ? [...periodWarnings, SUMMARY_TRIGGER_WARNING] : periodWarnings;
}

/** Describes each of `addedDates` that the regulations count as a working day. */
export function findHolidayWarnings(addedDates: string[]): FieldError[] {
  return addedDates
    .filter(date => isWeekday(date) && !ENGLAND_AND_WALES_BANK_HOLIDAYS.includes(date))
    .map(date => ({
      field: 'addedDates',
      message: `${formatLongDate(date)} is not in Dewmark’s list of England and Wales bank holidays. Unless it has been declared one, Awaab’s Law counts it, for example in the ${STATUTORY_CLOCK_DEFAULTS.investigateDays} working days for an investigation.`,
    }));
}

/** Throws `confirmation_required` for unconfirmed `warnings`. Returns their lines for the log. */
export function requireConfirmation(warnings: FieldError[], isConfirmed: boolean): FieldChange[] {
  if (warnings.length > 0 && !isConfirmed) {
    const detail = warnings.map(({message}) => message).join(' ');
    throw new ApiError('confirmation_required', {detail, errors: warnings});
  }
  return warnings.map(({message}) => ({label: 'Warning confirmed', before: null, after: message}));
}
