import {
  type CaseRecord,
  convertFromLondonTime,
  DEFAULT_HAZARD_TYPES,
  HAZARD_LABELS,
  type InvestigationOutcome,
  OUTCOME_LABELS,
  SUMMARY_METHOD_LABELS,
  type SummaryMethod,
  VULNERABILITY_LABELS,
} from '@dewmark/domain';
import type {User} from '../../users/schemas';
import {readAddress} from '../cells/address';
import {type CellDate, parseTime} from '../cells/dates';
import {collapseWhitespace, createVocabulary, readChoice, readChoices} from '../cells/text';
import {readUprn} from '../cells/uprn';
import {normaliseKeyword} from '../reader/columns';
import type {Row} from '../reader/rows';
import type {CaseField, MilestoneField} from './caseFields';
import type {DateReader} from './dateReader';

const HAZARDS = createVocabulary(HAZARD_LABELS, {
  damp: ['Dampness', 'Condensation', 'Rising damp', 'Penetrating damp'],
  mould: ['Mold', 'Mould growth', 'Black mould'],
  excessCold: ['Cold'],
});
const OUTCOMES = createVocabulary(OUTCOME_LABELS, {
  noHazard: ['No hazard found'],
  significantHazard: ['Significant'],
  emergencyHazard: ['Emergency'],
});
const SUMMARY_METHODS = createVocabulary(SUMMARY_METHOD_LABELS, {
  handedOver: ['By hand'],
  electronic: ['Email'],
});
const VULNERABILITIES = createVocabulary(VULNERABILITY_LABELS);
const BOOLEANS = createVocabulary(
  {yes: 'Yes', no: 'No'},
  {yes: ['Y', 'True', '1'], no: ['N', 'False', '0']},
);
const CLOSED_STATUS_PATTERN = /^(closed|complete|resolved|cancelled)/i;
/** A UK number that a spreadsheet stored as a number, which drops its leading zero. */
const NUMERIC_PHONE_PATTERN = /^[1237]\d{9}$/;

export type Assignee = Pick<User, 'id' | 'username' | 'displayName'>;

export interface CaseRow {
  rowNumber: number;
  externalRef: string;
  uprn: string;
  address: string | null;
  details: Pick<
    CaseRecord,
    | 'reportedAt'
    | 'hazardTypes'
    | 'reportedProblem'
    | 'tenantName'
    | 'tenantPhone'
    | 'vulnerabilities'
  >;
  assignee: Assignee | null;
  isEmergency: boolean;
  outcome: InvestigationOutcome | null;
  summaryMethod: SummaryMethod;
  doneDates: Record<MilestoneField, CellDate | null>;
}

function readExternalRef(row: Row<CaseField>): string {
  const externalRef = collapseWhitespace(row.getValue('externalRef'));
  if (externalRef === '') {
    throw row.createError('externalRef', 'Give each case its own reference');
  }
  return externalRef;
}

function readTenantPhone(row: Row<CaseField>): string {
  const phone = collapseWhitespace(row.getValue('tenantPhone'));
  return NUMERIC_PHONE_PATTERN.test(phone) ? `0${phone}` : phone;
}

/** A report with no time counts from the start of its day, which gives the earliest deadline. */
function readReportedAt(row: Row<CaseField>, readDate: DateReader): string {
  const reported = readDate(row, 'reportedAt');
  if (!reported) {
    throw row.createError('reportedAt', 'Enter the date that the problem was reported');
  }
  const timeText = row.getValue('reportedTime');
  const time = timeText === '' ? (reported.time ?? '00:00') : parseTime(timeText);
  if (time === null) {
    throw row.createError('reportedTime', 'Enter a time such as 14:30');
  }
  return convertFromLondonTime(reported.date, time);
}

function readAssignee(row: Row<CaseField>, users: Assignee[]): Assignee | null {
  const name = row.getValue('assignee');
  if (name === '') {
    return null;
  }
  const nameKey = normaliseKeyword(name);
  const account = users.find(user => user.username === name.toLowerCase());
  const [assignee, namesake] = account
    ? [account]
    : users.filter(user => normaliseKeyword(user.displayName) === nameKey);
  if (!assignee) {
    throw row.createError(
      'assignee',
      'No active user has that name or username. Add the user, or leave it empty',
    );
  }
  if (namesake) {
    throw row.createError('assignee', 'More than one user has that name. Enter their username');
  }
  return assignee;
}

export function parseCaseRow(
  row: Row<CaseField>,
  readDate: DateReader,
  users: Assignee[],
): CaseRow {
  if (CLOSED_STATUS_PATTERN.test(row.getValue('status'))) {
    throw row.createError('status', 'Only open cases are imported');
  }
  const hazardTypes = readChoices(row, 'hazardTypes', HAZARDS);
  return {
    rowNumber: row.rowNumber,
    externalRef: readExternalRef(row),
    uprn: readUprn(row),
    address: readAddress(row),
    details: {
      reportedAt: readReportedAt(row, readDate),
      hazardTypes: hazardTypes.length > 0 ? hazardTypes : [...DEFAULT_HAZARD_TYPES],
      reportedProblem: row.getValue('reportedProblem'),
      tenantName: collapseWhitespace(row.getValue('tenantName')),
      tenantPhone: readTenantPhone(row),
      vulnerabilities: readChoices(row, 'vulnerabilities', VULNERABILITIES),
    },
    assignee: readAssignee(row, users),
    isEmergency: readChoice(row, 'emergency', BOOLEANS) === 'yes',
    outcome: readChoice(row, 'outcome', OUTCOMES),
    summaryMethod: readChoice(row, 'summaryMethod', SUMMARY_METHODS) ?? 'electronic',
    doneDates: {
      investigationCompleted: readDate(row, 'investigationCompleted'),
      emergencyActionCompleted: readDate(row, 'emergencyActionCompleted'),
      summarySent: readDate(row, 'summarySent'),
      safetyWorkCompleted: readDate(row, 'safetyWorkCompleted'),
    },
  };
}
