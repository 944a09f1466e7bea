import {
  canRecordEvent,
  createCaseRecord,
  extractCaseRecord,
  isDeepEqual,
  parseUprn,
  type CaseEventPayload,
  type CaseRecord,
} from '@dewmark/domain';
import {findLastEntry, saveEntry} from '../storage/outbox';
import {findProperty} from '../storage/properties';
import type {Transaction} from '../storage/store';
import {enqueueEdit} from '../sync/enqueue';
import {buildCaseItem, buildEventItem, isSealEntry} from '../sync/outboxItems';
import {refreshCase} from '../sync/refreshCase';
import {ActionError} from './actionError';
import {requireCaseView} from './caseDetail';

export type NewCase = Pick<CaseRecord, 'uprn' | 'address' | 'reportedAt'> &
  Partial<Omit<CaseRecord, 'id'>>;

/** `id` defaults to a new one, and `occurredAt` to now. */
export type NewCaseEvent = CaseEventPayload & {id?: string; occurredAt?: string};

function normaliseUprn(text: string): string {
  const result = parseUprn(text);
  if (!result.isValid) {
    throw new ActionError('invalidInput', result.message);
  }
  return result.uprn;
}

/** The server would add this pin too, but photos taken offline need it for GPS verification. */
async function findRegisterPin(
  transaction: Transaction,
  uprn: string,
): Promise<Partial<CaseRecord>> {
  const property = await findProperty(transaction, uprn);
  return property && property.lat !== null
    ? {lat: property.lat, lng: property.lng, pinSource: 'register'}
    : {};
}

export async function recordEvents(
  transaction: Transaction,
  caseId: string,
  events: readonly NewCaseEvent[],
): Promise<void> {
  await requireCaseView(transaction, caseId);
  for (const event of events) {
    if (!canRecordEvent(transaction.user.role, event)) {
      throw new ActionError('forbidden', 'Only a compliance lead can do this.');
    }
    const {id = transaction.createId(), occurredAt = transaction.now} = event;
    await saveEntry(
      transaction,
      {caseId},
      buildEventItem(transaction.createId(), {...event, id, occurredAt}),
    );
  }
  await refreshCase(transaction, caseId);
}

export async function createCase(
  transaction: Transaction,
  fields: NewCase,
  events: readonly NewCaseEvent[],
): Promise<string> {
  const {user} = transaction;
  const uprn = normaliseUprn(fields.uprn);
  const record = createCaseRecord({
    ...fields,
    ...(!fields.pinSource && (await findRegisterPin(transaction, uprn))),
    id: transaction.createId(),
    uprn,
    assigneeId: user.role === 'surveyor' ? user.id : fields.assigneeId,
  });
  await saveEntry(
    transaction,
    {caseId: record.id},
    buildCaseItem(transaction.createId(), null, record),
  );
  await recordEvents(transaction, record.id, events);
  return record.id;
}

export async function editCase(
  transaction: Transaction,
  caseId: string,
  edit: (record: CaseRecord) => CaseRecord,
): Promise<void> {
  const {current, entries} = await requireCaseView(transaction, caseId);
  const baseRecord = extractCaseRecord(current);
  const edited = extractCaseRecord(edit(baseRecord));
  const record = {...edited, uprn: normaliseUprn(edited.uprn)};
  if (isDeepEqual(record, baseRecord)) {
    return;
  }
  const hasSeal =
    entries.some(isSealEntry) || current.surveys.some(survey => survey.status === 'sealed');
  if (record.uprn !== baseRecord.uprn && hasSeal) {
    throw new ActionError('invalidInput', 'The UPRN cannot change once a survey is finalised.');
  }
  if (record.assigneeId !== baseRecord.assigneeId && transaction.user.role === 'surveyor') {
    throw new ActionError('forbidden', 'Only a compliance lead can reassign a case.');
  }
  const item = buildCaseItem(transaction.createId(), baseRecord, record);
  await enqueueEdit(transaction, caseId, item, await findLastEntry(transaction, caseId));
  await refreshCase(transaction, caseId);
}
