import {describeRange, isInRange, type NumberRange, parseUprn, RANGES} from '../../input';
import {LIMITS} from '../../limits';
import {isAfter, isInFuture} from '../../time';
import type {CaseRecord} from '../types';
import {
  checkInstant,
  checkLength,
  checkRequiredText,
  collectFieldErrors,
  type FieldChecks,
  type FieldErrors,
} from './fieldErrors';

/** An earlier report time is a mistyped year. */
const EARLIEST_REPORT_YEAR = 2000;

function checkReportedAt(reportedAt: string, now: string): string | null {
  if (isAfter(`${EARLIEST_REPORT_YEAR}-01-01T00:00:00.000Z`, reportedAt)) {
    return `Enter a date in ${EARLIEST_REPORT_YEAR} or later`;
  }
  return isInFuture(reportedAt, now)
    ? 'This is in the future. Enter the time that the problem was reported'
    : null;
}

function checkCoordinate(value: number | null, range: NumberRange): string | null {
  if (value === null) {
    return 'A map pin needs both a latitude and a longitude';
  }
  return isInRange(value, range) ? null : describeRange(range);
}

function checkPin({lat, lng}: CaseRecord): FieldChecks {
  return lat === null && lng === null
    ? {}
    : {lat: checkCoordinate(lat, RANGES.lat), lng: checkCoordinate(lng, RANGES.lng)};
}

/** Checks a case, for forms, imports and the REST API. Returns no entries if valid. */
export function validateCaseRecord(caseRecord: CaseRecord, now: string): FieldErrors {
  const parsedUprn = parseUprn(caseRecord.uprn);
  return collectFieldErrors({
    uprn: parsedUprn.isValid ? null : parsedUprn.message,
    address: checkRequiredText(caseRecord.address, 'Enter the address', LIMITS.addressLength),
    ...checkPin(caseRecord),
    hazardTypes: caseRecord.hazardTypes.length > 0 ? null : 'Choose at least one hazard',
    reportedAt: checkReportedAt(caseRecord.reportedAt, now) ?? checkInstant(caseRecord.reportedAt),
    externalRef: checkLength(caseRecord.externalRef ?? '', LIMITS.nameLength),
    reportedProblem: checkLength(caseRecord.reportedProblem),
    tenantName: checkLength(caseRecord.tenantName, LIMITS.nameLength),
    tenantPhone: checkLength(caseRecord.tenantPhone, LIMITS.nameLength),
    appointmentAt: checkInstant(caseRecord.appointmentAt),
  });
}
