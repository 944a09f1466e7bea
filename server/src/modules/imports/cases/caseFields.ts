import {ADDRESS_FIELDS} from '../cells/address';
import {UPRN_FIELD} from '../cells/uprn';
import type {FieldDefinition} from '../reader/columns';

/** The field of a milestone's date is named after the event that completes the milestone. */
export const MILESTONE_FIELDS = [
  'investigationCompleted',
  'emergencyActionCompleted',
  'summarySent',
  'safetyWorkCompleted',
] as const;
export type MilestoneField = (typeof MILESTONE_FIELDS)[number];

/** Returns each name with the words that commonly mark its column as a date. */
function listDateAliases(...names: string[]): string[] {
  return names.flatMap(name => [
    `${name} date`,
    `Date ${name}`,
    `Date of ${name}`,
    `${name} on`,
    `${name} at`,
    name,
  ]);
}

export const CASE_FIELDS = {
  externalRef: {
    label: 'Reference',
    aliases: [
      'External ref',
      'External reference',
      'Case reference',
      'Case ref',
      'Case number',
      'Case no',
      'Case ID',
      'Ref',
      'Ref no',
      'Job number',
      'Job ref',
    ],
    isRequired: true,
  },
  uprn: UPRN_FIELD,
  reportedAt: {
    label: 'Date reported',
    aliases: listDateAliases('Reported', 'Report', 'Received', 'Raised', 'Logged'),
    isRequired: true,
  },
  reportedTime: {label: 'Time reported', aliases: ['Reported time', 'Report time']},
  hazardTypes: {label: 'Hazards', aliases: ['Hazard', 'Hazard types', 'Hazard type']},
  emergency: {label: 'Emergency', aliases: ['Is emergency']},
  assignee: {
    label: 'Assigned to',
    aliases: ['Assignee', 'Assignee username', 'Surveyor', 'Assigned surveyor', 'Inspector'],
  },
  status: {label: 'Status', aliases: ['Case status']},
  investigationCompleted: {
    label: 'Investigation date',
    aliases: listDateAliases(
      'Investigation completed',
      'Investigation done',
      'Investigated',
      'Investigation',
      'Inspected',
    ),
  },
  outcome: {label: 'Outcome', aliases: ['Investigation outcome']},
  emergencyActionCompleted: {
    label: 'Emergency action date',
    aliases: listDateAliases(
      'Emergency action completed',
      'Emergency action done',
      'Emergency action',
    ),
  },
  summarySent: {
    label: 'Summary sent date',
    aliases: listDateAliases(
      'Summary sent',
      'Written summary sent',
      'Summary done',
      'Written summary done',
      'Summary issued',
      'Written summary',
    ).concat('Summary date'),
  },
  summaryMethod: {label: 'Summary method', aliases: []},
  safetyWorkCompleted: {
    label: 'Safety work date',
    aliases: listDateAliases(
      'Safety work completed',
      'Safety works completed',
      'Safety work done',
      'Safety work',
    ),
  },
  reportedProblem: {label: 'Reported problem', aliases: ['Problem', 'Description']},
  tenantName: {label: 'Tenant name', aliases: ['Tenant', 'Resident name', 'Resident']},
  tenantPhone: {
    label: 'Tenant phone',
    aliases: ['Phone', 'Phone number', 'Telephone', 'Mobile', 'Contact number'],
  },
  vulnerabilities: {label: 'Vulnerabilities', aliases: []},
  ...ADDRESS_FIELDS,
} satisfies Record<string, FieldDefinition>;

export type CaseField = keyof typeof CASE_FIELDS;
