import {
  compareInstants,
  COMPLETING_EVENT_TYPES,
  describeCaseEvent,
  diffSurveys,
  formatDateTime,
  getEventPhoto,
  joinLabelParts,
  MILESTONE_STATE_LABELS,
  MINUTE_MS,
  TIMING_PROBLEM_LABELS,
  type CaseEventType,
  type FieldChange,
  type Photo,
  type ResultStatus,
} from '@dewmark/domain';
import type {AuditEvent, CaseDetail, CaseEventDetail, SurveyDetail} from '../../services/session';
import {formatActor} from './formatActor';

/** An entry that reached the server this much after it happened shows both times. */
const LATE_RECORDING_MS = 15 * MINUTE_MS;

/** The "Case reported" entry and the version entries already show these. */
const REDUNDANT_AUDIT_ACTIONS: readonly AuditEvent['action'][] = ['caseCreated', 'surveySealed'];

export interface VersionEntry {
  kind: 'version';
  id: string;
  at: string;
  survey: SurveyDetail;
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

export type TimelineEntry = VersionEntry | ActivityEntry;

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
}: CaseDetail): ActivityEntry {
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

function buildVersionEntry(survey: SurveyDetail, {surveys}: CaseDetail): VersionEntry {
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

function listEventFlags(event: CaseEventDetail, {milestones}: CaseDetail): ResultStatus[] {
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

function findVoidNote(eventId: string, events: readonly CaseEventDetail[]): string | undefined {
  for (const event of events) {
    if (event.type === 'eventVoided' && event.eventId === eventId) {
      return `Voided on ${formatDateTime(event.occurredAt)} by ${formatActor(event.actor)}: ${event.reason}`;
    }
  }
  return undefined;
}

function buildEventEntry(event: CaseEventDetail, caseDetail: CaseDetail): ActivityEntry {
  return {
    kind: 'activity',
    id: event.id,
    at: event.occurredAt,
    type: event.type,
    ...describeCaseEvent(event, caseDetail.events),
    byline: formatByline(
      event.occurredAt,
      event.isPending ? event.occurredAt : event.recordedAt,
      formatActor(event.actor),
    ),
    flags: listEventFlags(event, caseDetail),
    photo: getEventPhoto(event),
    voidNote: findVoidNote(event.id, caseDetail.events),
  };
}

/** Merges a case's versions, events and audit events, newest first. A void shows on its target. */
export function buildTimeline(caseDetail: CaseDetail): TimelineEntry[] {
  const {auditEvents, surveys, events} = caseDetail;
  const entries: TimelineEntry[] = [
    buildReportEntry(caseDetail),
    ...auditEvents
      .filter(({action}) => !REDUNDANT_AUDIT_ACTIONS.includes(action))
      .map(buildAuditEntry),
    ...surveys
      .filter(({status}) => status !== 'draft')
      .map(survey => buildVersionEntry(survey, caseDetail)),
    ...events
      .filter(({type}) => type !== 'eventVoided')
      .map(event => buildEventEntry(event, caseDetail)),
  ];
  return entries.sort((first, second) => compareInstants(first.at, second.at)).reverse();
}
