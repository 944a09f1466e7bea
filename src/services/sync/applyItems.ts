import {
  computeCaseState,
  extractCaseRecord,
  extractSurveyRecord,
  mergeRecord,
  preserveCompletedMilestones,
  type CaseEventRecord,
  type CaseRecord,
  type SurveyRecord,
} from '@dewmark/domain';
import type {Actor, Case, Survey} from '../api/types';
import type {QueuedItem} from '../storage/outbox';
import type {Account} from '../storage/store';
import type {SurveyItem} from './outboxItems';

export interface ApplyContext extends Account {
  now: string;
}

function getActor({user}: ApplyContext): Actor {
  return {id: user.id, displayName: user.displayName, role: user.role};
}

function createLocalCase(record: CaseRecord, {organisation, now}: ApplyContext): Case {
  return {
    ...record,
    orgId: organisation.id,
    status: 'open',
    emergency: false,
    clockDefaults: organisation.clockDefaults,
    revision: 0,
    createdAt: now,
    updatedAt: now,
    milestones: [],
    events: [],
    surveys: [],
    auditEvents: [],
    chain: [],
  };
}

function createLocalSurvey(current: Case, record: SurveyRecord, context: ApplyContext): Survey {
  const parent = current.surveys.find(survey => survey.id === record.parentId);
  return {
    ...record,
    uprn: current.uprn,
    version: (parent?.version ?? 0) + 1,
    status: 'draft',
    createdBy: getActor(context),
    sealHash: null,
    prevSealHash: null,
    sealedAt: null,
  };
}

function applyEvent(current: Case, record: CaseEventRecord, context: ApplyContext): Case {
  // A pull can deliver an event whose acknowledgement was lost.
  if (current.events.some(event => event.id === record.id)) {
    return current;
  }
  const event = {
    ...record,
    recordedAt: context.now,
    actor: getActor(context),
    timingProblem: null,
    clockOffsetMs: null,
  };
  return {...current, events: [...current.events, event]};
}

function applySurveyItem(current: Case, item: SurveyItem, context: ApplyContext): Survey[] {
  const {surveys} = current;
  const stored = surveys.find(survey => survey.id === item.entityId);
  if (stored?.status === 'sealed') {
    return surveys;
  }
  if (item.op === 'delete') {
    return surveys.filter(survey => survey !== stored);
  }
  if (!stored) {
    return [...surveys, createLocalSurvey(current, item.record, context)];
  }
  // The server seals exactly what the surveyor reviewed, so a seal is not merged.
  const record =
    item.op === 'seal'
      ? item.record
      : mergeRecord(item.baseRecord, item.record, extractSurveyRecord(stored)).record;
  return surveys.map(survey => (survey === stored ? {...stored, ...record} : survey));
}

function applyItem(current: Case | null, item: QueuedItem, context: ApplyContext): Case | null {
  if (!current) {
    return item.entity === 'case' ? createLocalCase(item.record, context) : null;
  }
  switch (item.entity) {
    case 'case':
      return {
        ...current,
        ...mergeRecord(item.baseRecord, item.record, extractCaseRecord(current)).record,
      };
    case 'caseEvent':
      return applyEvent(current, item.record, context);
    case 'survey':
      return {...current, surveys: applySurveyItem(current, item, context)};
    case 'photo':
      return current;
  }
}

/** Returns `copy` as it will be once the server accepts `items`, or null if there is no case. */
export function applyItems(
  copy: Case | null,
  items: readonly QueuedItem[],
  context: ApplyContext,
): Case | null {
  const current = items.reduce((applied, item) => applyItem(applied, item, context), copy);
  if (!current || current === copy) {
    return current;
  }
  const {status, emergency, milestones} = computeCaseState({
    caseRecord: current,
    events: current.events,
    clockDefaults: current.clockDefaults,
    bankHolidays: context.organisation.bankHolidays,
    now: context.now,
    hasSurvey: current.surveys.length > 0,
  });
  // The server's dates win, except while it has not seen a change that can move them.
  const canMoveClocks = items.some(item => item.entity === 'case' || item.entity === 'caseEvent');
  return canMoveClocks
    ? {
        ...current,
        status,
        emergency,
        milestones: preserveCompletedMilestones(current.milestones, milestones),
      }
    : {...current, status};
}
