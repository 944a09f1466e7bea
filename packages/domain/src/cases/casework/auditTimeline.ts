import {diffSurveys} from '../../merge/diff/diffSurveys';
import type {FieldChange} from '../../merge/diff/diffItems';
import type {ResultStatus} from '../../survey/guidance';
import type {Photo} from '../../survey/photo';
import {joinLabelParts} from '../../text';
import {compareInstants, formatDateTime, MINUTE_MS} from '../../time';
import {COMPLETING_EVENT_TYPES} from '../clocks/clock';
import {describeCaseEvent} from '../display/describeCaseEvent';
import {getEventPhoto} from '../eventQueries';
import type {CaseEventRecord, CaseEventType} from '../events';
import {MILESTONE_STATE_LABELS} from '../milestone';
import {TIMING_PROBLEM_LABELS, type TimingProblemCode} from '../validation/eventTiming';
import type {CaseworkCase, CaseworkSurvey} from './caseInput';
import {type ChangeActor, formatActor} from './formatActor';

export const AUDIT_ACTIONS = [
  'caseCreated',
  'caseEdited',
  'caseAssigned',
  'conflictOverwritten',
  'surveyStarted',
  'surveyDiscarded',
  'surveyDiscardIgnored',
  'surveySealed',
  'draftValuesOmitted',
  'lostSealRecorded',
  'formerAssigneePushed',
  'clockSkewDetected',
] as const;

interface AuditEvent {
  id: string;
  at: string;
  actor: ChangeActor;
  action: (typeof AUDIT_ACTIONS)[number];
  detail: string;
  changes: FieldChange[];
}

type RecordedEvent = CaseEventRecord & {
  recordedAt: string;
  actor: ChangeActor;
  timingProblem: TimingProblemCode | null;
  /** True on a device until the server has acknowledged the event. */
  isPending?: boolean;
};

interface AuditedCase<Survey extends CaseworkSurvey = CaseworkSurvey> extends CaseworkCase {
  events: readonly RecordedEvent[];
  auditEvents: readonly AuditEvent[];
  surveys: readonly Survey[];
}

/** An entry that reached the server this much after it happened shows both times. */
const LATE_RECORDING_MS = 15 * MINUTE_MS;

/** The "Case reported" entry and the version entries already show these. */
const REDUNDANT_AUDIT_ACTIONS: readonly AuditEvent['action'][] = ['caseCreated', 'surveySealed'];

export interface VersionEntry<Survey> {
  kind: 'version';
  id: string;
  at: string;
  survey: Survey;
  /** Null for a first version. */
  changes: FieldChange[] | null;
}

export interface ActivityEntry {
  kind: 'activity';
  id: string;
  at: string;
  type: CaseEventType | AuditEvent['action'];
  title: string;
  /** When it happened, and who recorded it. */
  byline: string;
  detail?: string;
  flags?: ResultStatus[];
  changes?: FieldChange[];
  photo?: Photo | null;
  /** When, by whom and why the event was voided. */
  voidNote?: string;
}

export type TimelineEntry<Survey> = VersionEntry<Survey> | ActivityEntry;

function formatByline(occurredAt: string, recordedAt: string, actorName: string | null): string {
  const isLate = Math.abs(compareInstants(recordedAt, occurredAt)) >= LATE_RECORDING_MS;
  const recordedText = isLate ? `Recorded ${formatDateTime(recordedAt)}` : null;
  return joinLabelParts(formatDateTime(occurredAt), actorName, recordedText);
}

function buildReportEntry({
  id,
  reportedAt,
  reportedProblem,
  auditEvents,
}: AuditedCase): ActivityEntry {
  const creation = auditEvents.find(({action}) => action === 'caseCreated');
  return {
    kind: 'activity',
    id,
    at: reportedAt,
    type: 'caseCreated',
    title: 'Case reported',
    byline: creation
      ? formatByline(reportedAt, creation.at, formatActor(creation.actor))
      : formatDateTime(reportedAt),
    detail: [reportedProblem, creation?.detail].filter(Boolean).join('\n'),
  };
}

function buildAuditEntry({id, at, action, actor, detail, changes}: AuditEvent): ActivityEntry {
  const byline = joinLabelParts(formatDateTime(at), formatActor(actor));
  return {
    kind: 'activity',
    id,
    at,
    type: action,
    title: detail.replace(/\.$/, ''),
    byline,
    changes,
  };
}

function buildVersionEntry<Survey extends CaseworkSurvey>(
  survey: Survey,
  {surveys}: AuditedCase,
): VersionEntry<Survey> {
  const {id, record, sealedAt} = survey;
  const parent = surveys.find(candidate => candidate.id === record.parentId);
  return {
    kind: 'version',
    id,
    at: sealedAt ?? record.finalisedAt ?? record.startedAt,
    survey,
    changes: parent ? diffSurveys(parent.record, record) : null,
  };
}

function listEventFlags(event: RecordedEvent, {milestones}: AuditedCase): ResultStatus[] {
  const flags: ResultStatus[] = [];
  const state = milestones.find(
    ({kind, doneAt}) =>
      doneAt === event.occurredAt && COMPLETING_EVENT_TYPES[kind].includes(event.type),
  )?.state;
  if (state === 'met' || state === 'missed') {
    flags.push({
      label: MILESTONE_STATE_LABELS[state],
      tone: state === 'met' ? 'success' : 'danger',
    });
  }
  if (event.timingProblem) {
    flags.push({label: TIMING_PROBLEM_LABELS[event.timingProblem], tone: 'warning'});
  }
  if (event.isPending) {
    flags.push({label: 'Not sent yet', tone: 'neutral'});
  }
  return flags;
}

function findVoidNote(eventId: string, events: readonly RecordedEvent[]): string | undefined {
  for (const event of events) {
    if (event.type === 'eventVoided' && event.eventId === eventId) {
      return `Voided on ${formatDateTime(event.occurredAt)} by ${formatActor(event.actor)}: ${event.reason}`;
    }
  }
  return undefined;
}

function buildEventEntry(event: RecordedEvent, auditedCase: AuditedCase): ActivityEntry {
  return {
    kind: 'activity',
    id: event.id,
    at: event.occurredAt,
    type: event.type,
    ...describeCaseEvent(event, auditedCase.events),
    byline: formatByline(
      event.occurredAt,
      event.isPending ? event.occurredAt : event.recordedAt,
      formatActor(event.actor),
    ),
    flags: listEventFlags(event, auditedCase),
    photo: getEventPhoto(event),
    voidNote: findVoidNote(event.id, auditedCase.events),
  };
}

/** Merges a case's versions, events and audit events, newest first. A void shows on its target. */
export function buildTimeline<Survey extends CaseworkSurvey>(
  auditedCase: AuditedCase<Survey>,
): TimelineEntry<Survey>[] {
  const {auditEvents, surveys, events} = auditedCase;
  const entries: TimelineEntry<Survey>[] = [
    buildReportEntry(auditedCase),
    ...auditEvents
      .filter(({action}) => !REDUNDANT_AUDIT_ACTIONS.includes(action))
      .map(buildAuditEntry),
    ...surveys
      .filter(({status}) => status !== 'draft')
      .map(survey => buildVersionEntry(survey, auditedCase)),
    ...events
      .filter(({type}) => type !== 'eventVoided')
      .map(event => buildEventEntry(event, auditedCase)),
  ];
  return entries.sort((first, second) => compareInstants(first.at, second.at)).reverse();
}
