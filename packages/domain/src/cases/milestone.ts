export const MILESTONE_LABELS = {
  emergency: 'Emergency action',
  investigation: 'Investigation',
  summary: 'Written summary',
  safetyWork: 'Safety work',
  preventativeAction: 'Preventative work',
  preventativeStart: 'Start of preventative work',
} as const;
export type MilestoneKind = keyof typeof MILESTONE_LABELS;

export const MILESTONE_STATE_LABELS = {
  pending: 'On track',
  dueSoon: 'Due soon',
  overdue: 'Overdue',
  met: 'Met',
  missed: 'Missed',
  notRequired: 'Not required',
} as const;
export type MilestoneState = keyof typeof MILESTONE_STATE_LABELS;

export const MILESTONE_BASIS_LABELS = {
  statutory: 'Statutory',
  organisationTarget: 'Organisation target',
} as const;
export type MilestoneBasis = keyof typeof MILESTONE_BASIS_LABELS;

export interface Milestone {
  /** Deterministic, so the device and the server give one milestone the same id. */
  id: string;
  caseId: string;
  kind: MilestoneKind;
  basis: MilestoneBasis;
  startsAt: string;
  dueAt: string;
  doneAt: string | null;
  /** The state when it was computed. `getMilestoneState` gives it for a later instant. */
  state: MilestoneState;
}
