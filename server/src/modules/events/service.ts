import {randomUUID} from 'node:crypto';
import {
  canRecordEvent,
  canVoidEvent,
  type CaseEventRecord,
  findEventTimingProblem,
  type Role,
  type TimingProblemCode,
  validateCaseEvent,
} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import {assertNoFieldErrors, createFieldError, type ErrorCode} from '../../http/errors';
import type {Principal} from '../auth/principal';
import {requireReadableCase} from '../cases/access';
import {buildClockInput, type CaseChange} from '../cases/caseChange';
import {changeCase} from '../cases/changeCase';
import type {Case} from '../cases/schemas';
import type {CaseEvent, NewCaseEvent} from './schemas';

const TIMING_ERROR_CODES: Record<TimingProblemCode, ErrorCode> = {
  inFuture: 'event_in_future',
  beforeReport: 'event_before_report',
  outOfOrder: 'event_out_of_order',
};

function findEvent(caseCopy: Case, eventId: string): CaseEvent | undefined {
  return caseCopy.events.find(event => event.id === eventId);
}

function assertPermitted(role: Role, caseCopy: Case, record: CaseEventRecord): void {
  if (!canRecordEvent(role, record)) {
    throw createFieldError('forbidden', 'type', 'Only a compliance lead can record this');
  }
  const voidedEvent = record.type === 'eventVoided' && findEvent(caseCopy, record.eventId);
  if (voidedEvent && !canVoidEvent(role, voidedEvent)) {
    throw createFieldError('forbidden', 'eventId', 'You cannot void this entry');
  }
}

/** Appends an event unless its id is already there. A timing problem is flagged, not refused. */
export function appendEvent(
  change: CaseChange,
  caseCopy: Case,
  record: CaseEventRecord,
  clockOffsetMs: number | null = null,
): Case {
  if (findEvent(caseCopy, record.id)) {
    return caseCopy;
  }
  assertPermitted(change.principal.role, caseCopy, record);
  const event: CaseEvent = {
    ...record,
    recordedAt: change.now,
    actor: change.principal.actor,
    timingProblem: findEventTimingProblem(record, buildClockInput(change, caseCopy))?.code ?? null,
    clockOffsetMs,
  };
  return {...caseCopy, events: [...caseCopy.events, event]};
}

/** Like `appendEvent`, but refuses an event whose time or fields do not fit the case. */
export function appendValidatedEvent(
  change: CaseChange,
  caseCopy: Case,
  record: CaseEventRecord,
): Case {
  if (findEvent(caseCopy, record.id)) {
    return caseCopy;
  }
  assertPermitted(change.principal.role, caseCopy, record);
  const clockInput = buildClockInput(change, caseCopy);
  const timingProblem = findEventTimingProblem(record, clockInput);
  if (timingProblem) {
    throw createFieldError(
      TIMING_ERROR_CODES[timingProblem.code],
      'occurredAt',
      timingProblem.message,
    );
  }
  const surveyIds = caseCopy.surveys.map(survey => survey.id);
  assertNoFieldErrors(validateCaseEvent(record, {...clockInput, surveyIds}));
  return appendEvent(change, caseCopy, record);
}

export function recordEvent(
  context: Context,
  principal: Principal,
  caseId: string,
  newEvent: NewCaseEvent,
): Promise<Case> {
  const record = {...newEvent, id: newEvent.id ?? randomUUID()};
  return changeCase(context, principal, {
    caseId,
    apply: (change, storedCase) =>
      appendValidatedEvent(change, requireReadableCase(principal, storedCase), record),
  });
}
