export const OUTCOME_LABELS = {
  noHazard: 'No hazard',
  significantHazard: 'Significant hazard',
  emergencyHazard: 'Emergency hazard',
} as const;
export type InvestigationOutcome = keyof typeof OUTCOME_LABELS;

/** Building causes only: a finding never attributes a hazard to the tenant's lifestyle. */
export const CAUSE_LABELS = {
  inadequateVentilation: 'Inadequate ventilation',
  inadequateHeating: 'Inadequate heating',
  poorInsulation: 'Poor insulation',
  thermalBridge: 'Cold bridge',
  penetratingDamp: 'Penetrating damp',
  risingDamp: 'Rising damp',
  plumbingLeak: 'Plumbing leak',
  roofOrGutterDefect: 'Roof or gutter defect',
  windowOrDoorDefect: 'Window or door defect',
  otherDisrepair: 'Other disrepair',
} as const;
export type Cause = keyof typeof CAUSE_LABELS;

export const WORK_KIND_LABELS = {safety: 'Safety', preventative: 'Preventative'} as const;
export type WorkKind = keyof typeof WORK_KIND_LABELS;

export const TRADE_LABELS = {
  dampSpecialist: 'Damp specialist',
  electrician: 'Electrician',
  plumber: 'Plumber',
  heatingEngineer: 'Heating engineer',
  roofer: 'Roofer',
  bricklayer: 'Bricklayer',
  plasterer: 'Plasterer',
  joiner: 'Joiner',
  insulationInstaller: 'Insulation installer',
  asbestosContractor: 'Asbestos contractor',
  general: 'General repairs',
} as const;
export type Trade = keyof typeof TRADE_LABELS;

export interface WorkItem {
  id: string;
  kind: WorkKind;
  description: string;
  /** A name rather than an id, because a case event holds the item without its survey. */
  roomName: string;
  trade: Trade | null;
  targetStartDate: string | null;
  targetFinishDate: string | null;
}

export interface Conclusion {
  /** The surveyor's judgement about the household. Never derived from a hazard band. */
  outcome: InvestigationOutcome | null;
  reasons: string;
  causes: Cause[];
  workItems: WorkItem[];
}
