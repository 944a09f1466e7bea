import {randomUUID} from 'node:crypto';
import {
  type CaseClockInput,
  type CaseEventPayload,
  type CaseEventRecord,
  type CaseState,
  type ClockDefaults,
  type ClosureType,
  computeCaseState,
  computeMilestones,
  convertToLondonDate,
  createCaseRecord,
  ENGLAND_AND_WALES_BANK_HOLIDAYS,
  type HazardType,
  type InvestigationPayload,
  type LetterInput,
  type Milestone,
  type MilestoneKind,
  STATUTORY_CLOCK_DEFAULTS,
  type WorkItem,
} from '../../src';

export const SAFETY_ITEM: WorkItem = {
  id: 'safety-item',
  kind: 'safety',
  description: 'Remove the mould',
  roomName: 'Bedroom 2',
  trade: null,
  targetStartDate: '2027-01-13',
  targetFinishDate: '2027-01-15',
};

export const PREVENTATIVE_ITEM: WorkItem = {
  id: 'preventative-item',
  kind: 'preventative',
  description: 'Fit an extractor fan',
  roomName: 'Bathroom',
  trade: null,
  targetStartDate: '2027-02-01',
  targetFinishDate: '2027-02-02',
};

interface InputOptions {
  reportedAt?: string;
  hazardTypes?: HazardType[];
  clockDefaults?: Partial<ClockDefaults>;
  bankHolidays?: string[];
  now?: string;
}

/** A damp and mould case reported on Monday 4 January 2027, seen on Tuesday 12 January. */
export function buildInput(events: CaseEventRecord[], options: InputOptions = {}): LetterInput {
  return {
    caseRecord: createCaseRecord({
      id: 'case-1',
      uprn: '999000120945',
      address: '14 Alder Road, Millbeck, MB4 2QT',
      tenantName: 'Siân Kowalska',
      reportedAt: options.reportedAt ?? '2027-01-04T09:00:00.000Z',
      hazardTypes: options.hazardTypes,
    }),
    events,
    clockDefaults: {...STATUTORY_CLOCK_DEFAULTS, ...options.clockDefaults},
    bankHolidays: options.bankHolidays ?? ENGLAND_AND_WALES_BANK_HOLIDAYS,
    now: options.now ?? '2027-01-12T12:00:00.000Z',
    organisation: {
      name: 'Millbeck Homes',
      contact: {address: '', phone: '01632 960100', email: 'repairs@example.org'},
      dutyPhone: '01632 960999',
    },
  };
}

/** `time` is an instant, or a date that stands for 10:00 UTC on that date. */
export function buildEvent(time: string, payload: CaseEventPayload): CaseEventRecord {
  const occurredAt = new Date(time.includes('T') ? time : `${time}T10:00:00Z`).toISOString();
  return {...payload, id: randomUUID(), occurredAt};
}

type NoteEventType =
  | 'emergencyActionCompleted'
  | 'safetyWorkCompleted'
  | 'preventativeWorkArranged'
  | 'preventativeWorkStarted'
  | 'preventativeWorkCompleted'
  | 'inspectionRequested'
  | 'materialChangeReported';

export function buildNoteEvent(type: NoteEventType, time: string, note = ''): CaseEventRecord {
  return buildEvent(time, {type, note});
}

export function buildInvestigation(
  time: string,
  overrides: Partial<InvestigationPayload> = {},
): CaseEventRecord {
  return buildEvent(time, {
    type: 'investigationCompleted',
    outcome: 'significantHazard',
    hazardTypes: [],
    findings: '',
    needsFurtherInvestigation: false,
    workItems: [],
    surveyId: null,
    ...overrides,
  });
}

export function buildSummary(time: string): CaseEventRecord {
  return buildEvent(time, {type: 'summarySent', method: 'handedOver', issuedText: null});
}

export function buildEmergency(time: string, {wasFoundLater = false} = {}): CaseEventRecord {
  return buildEvent(time, {type: 'emergencyRaised', wasFoundLater});
}

export function buildClearance(time: string, reason = 'Raised by mistake'): CaseEventRecord {
  return buildEvent(time, {type: 'emergencyCleared', reason});
}

export function buildClosure(
  time: string,
  closureType: ClosureType = 'completed',
): CaseEventRecord {
  return buildEvent(time, {type: 'caseClosed', closureType, reason: 'Checked'});
}

export function buildReopening(time: string): CaseEventRecord {
  return buildEvent(time, {type: 'caseReopened', reason: 'Closed by mistake'});
}

export function buildWaiver(time: string, milestoneId: string): CaseEventRecord {
  return buildEvent(time, {type: 'milestoneWaived', milestoneId, reason: 'Consent was refused.'});
}

export function buildVoid({id}: {id: string}): CaseEventRecord {
  return buildEvent('2027-01-12', {type: 'eventVoided', eventId: id, reason: 'Wrong case'});
}

export function buildAccessAttempt(time: string): CaseEventRecord {
  return buildEvent(time, {
    type: 'accessAttempted',
    method: 'visit',
    result: 'cardLeft',
    note: '',
    photo: null,
  });
}

export function buildWorkUpdate(
  {id}: {id: string},
  overrides: {contractor?: string; orderReference?: string; completedDate?: string} = {},
): CaseEventRecord {
  return buildEvent('2027-01-12', {
    type: 'workItemUpdated',
    workItemId: id,
    contractor: '',
    orderReference: '',
    completedDate: null,
    photo: null,
    ...overrides,
  });
}

/** An investigation that found no hazard, and its summary: every milestone is met. */
export function buildCompletedEvents(): CaseEventRecord[] {
  return [buildInvestigation('2027-01-05', {outcome: 'noHazard'}), buildSummary('2027-01-06')];
}

export function listMilestones(input: CaseClockInput, kind: MilestoneKind): Milestone[] {
  return computeMilestones(input).filter(milestone => milestone.kind === kind);
}

export function getMilestone(input: CaseClockInput, kind: MilestoneKind): Milestone {
  const milestones = listMilestones(input, kind);
  if (!milestones[0] || milestones.length > 1) {
    throw new Error(`Expected 1 ${kind} milestone, found ${milestones.length}`);
  }
  return milestones[0];
}

/** Returns the due date of the latest milestone of each kind. */
export function getDueDates(input: CaseClockInput): Partial<Record<MilestoneKind, string>> {
  return Object.fromEntries(
    computeMilestones(input).map(({kind, dueAt}) => [kind, convertToLondonDate(dueAt)]),
  );
}

export function getCaseState(events: CaseEventRecord[]): CaseState {
  return computeCaseState({...buildInput(events), hasSurvey: false});
}
