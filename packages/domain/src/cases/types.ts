import type {HazardType} from './hazardTypes';

export const CASE_STATUS_LABELS = {
  open: 'Open',
  investigating: 'Investigating',
  summarySent: 'Summary sent',
  worksDue: 'Works due',
  closed: 'Closed',
} as const;
export type CaseStatus = keyof typeof CASE_STATUS_LABELS;

export const VULNERABILITY_LABELS = {
  youngChild: 'Young child',
  olderPerson: 'Older person',
  pregnancy: 'Pregnancy',
  respiratoryCondition: 'Breathing condition',
  weakenedImmunity: 'Weakened immune system',
  disability: 'Disability or limited mobility',
  mentalHealth: 'Mental health condition',
} as const;
export type Vulnerability = keyof typeof VULNERABILITY_LABELS;

export const PIN_SOURCE_LABELS = {
  register: 'From the property register',
  api: 'From the housing system',
  onSite: 'Set on site',
} as const;
export type PinSource = keyof typeof PIN_SOURCE_LABELS;

export interface Position {
  lat: number;
  lng: number;
}

/** The editable fields of a case. Status, emergency and milestones derive from its events. */
export interface CaseRecord {
  id: string;
  uprn: string;
  /** Comma-separated, first line first. */
  address: string;
  /** `lat`, `lng` and `pinSource` are all set or all null, and merge as one value. */
  lat: number | null;
  lng: number | null;
  pinSource: PinSource | null;
  hazardTypes: HazardType[];
  reportedAt: string;
  assigneeId: string | null;
  externalRef: string | null;
  reportedProblem: string;
  tenantName: string;
  tenantPhone: string;
  vulnerabilities: Vulnerability[];
  appointmentAt: string | null;
}
