import {randomUUID} from 'node:crypto';
import {
  type CaseClockInput,
  type CaseEventPayload,
  type CaseEventRecord,
  type CaseEventType,
  computeMilestones,
  convertFromLondonTime,
  convertToLondonDate,
  findEventTimingProblem,
  findOpenEmergency,
  getActiveEvents,
  getLaterInstant,
} from '@dewmark/domain';
import type {CellDate} from '../cells/dates';
import {RowError} from '../reader/rows';
import {CASE_FIELDS, MILESTONE_FIELDS, type MilestoneField} from './caseFields';
import type {CaseRow} from './parseCaseRow';

function buildPayload(type: MilestoneField, {outcome, summaryMethod}: CaseRow): CaseEventPayload {
  switch (type) {
    case 'investigationCompleted':
      if (outcome === null) {
        throw new RowError(
          'Outcome is empty. Enter what the investigation found, because it decides the next deadlines.',
        );
      }
      return {
        type,
        outcome,
        hazardTypes: [],
        findings: '',
        needsFurtherInvestigation: false,
        workItems: [],
        surveyId: null,
      };
    case 'summarySent':
      return {type, method: summaryMethod, issuedText: null};
    default:
      return {type, note: ''};
  }
}

/** A date with no time takes the earliest instant of that day that keeps the case in order. */
function resolveInstant({date, time}: CellDate, {caseRecord, events}: CaseClockInput): string {
  if (time !== null) {
    return convertFromLondonTime(date, time);
  }
  return [caseRecord.reportedAt, ...getActiveEvents(events).map(event => event.occurredAt)]
    .filter(instant => convertToLondonDate(instant) === date)
    .reduce(getLaterInstant, convertFromLondonTime(date, '00:00'));
}

/** An emergency is due at an hour, so on that day the date alone cannot say whether it was met. */
function assertEmergencyDecidable({date, time}: CellDate, input: CaseClockInput): void {
  const emergency = findOpenEmergency(computeMilestones(input));
  if (time === null && emergency && convertToLondonDate(emergency.dueAt) === date) {
    throw new RowError(
      `${CASE_FIELDS.emergencyActionCompleted.label} is the day of the deadline. Add the time, because it decides whether the deadline was met.`,
    );
  }
}

function createMilestoneEvent(
  type: MilestoneField,
  doneDate: CellDate,
  row: CaseRow,
  input: CaseClockInput,
): CaseEventRecord {
  if (type === 'emergencyActionCompleted') {
    assertEmergencyDecidable(doneDate, input);
  }
  const event = {
    ...buildPayload(type, row),
    id: randomUUID(),
    occurredAt: resolveInstant(doneDate, input),
  };
  const timingProblem = findEventTimingProblem(event, input);
  if (timingProblem) {
    throw new RowError(`${CASE_FIELDS[type].label}: ${timingProblem.message}.`);
  }
  return event;
}

/** As in the app's form, emergency action counts as the investigation if there was no other. */
function inferInvestigation(row: CaseRow): CaseRow {
  const {investigationCompleted, emergencyActionCompleted} = row.doneDates;
  if (investigationCompleted || !emergencyActionCompleted) {
    return row;
  }
  return {
    ...row,
    outcome: row.outcome ?? 'emergencyHazard',
    doneDates: {...row.doneDates, investigationCompleted: emergencyActionCompleted},
  };
}

/** Voided events count, so that importing again does not restore a mistake. */
export function hasEventOfType(events: readonly CaseEventRecord[], type: CaseEventType): boolean {
  return events.some(event => event.type === type);
}

/** Returns the events that `caseRow` records and the case in `input` does not have yet. */
export function planEvents(caseRow: CaseRow, input: CaseClockInput): CaseEventRecord[] {
  const row = inferInvestigation(caseRow);
  if (row.outcome !== null && row.doneDates.investigationCompleted === null) {
    throw new RowError(
      `${CASE_FIELDS.investigationCompleted.label} is empty, but there is an outcome. Enter the date.`,
    );
  }
  const newEvents: CaseEventRecord[] = [];
  if (row.isEmergency && !hasEventOfType(input.events, 'emergencyRaised')) {
    const occurredAt = input.caseRecord.reportedAt;
    newEvents.push({type: 'emergencyRaised', id: randomUUID(), occurredAt, wasFoundLater: false});
  }
  for (const type of MILESTONE_FIELDS) {
    const doneDate = row.doneDates[type];
    if (doneDate && !hasEventOfType(input.events, type)) {
      const events = [...input.events, ...newEvents];
      newEvents.push(createMilestoneEvent(type, doneDate, row, {...input, events}));
    }
  }
  return newEvents;
}
