import {type CaseRecord, getMilestoneState, type Milestone} from '@dewmark/domain';
import {type Cipher, decryptJson} from '../../crypto/cipher';
import {type Database, parseTimestamp} from '../../db/connection';
import type {Tables} from '../../db/tables';
import type {Context} from '../../dependencies';
import type {AuditEvent} from '../audit/schemas';
import type {Principal} from '../auth/principal';
import type {CaseEvent} from '../events/schemas';
import {selectClockSettings} from '../organisations/queries';
import {convertToChainEntry, parseSealedSurvey} from '../seals/entries';
import type {Survey} from '../surveys/schemas';
import {sortSurveys} from '../surveys/surveyList';
import {canReadCase} from './access';
import {type CaseSummaryRow, selectWholeCases, type WholeCaseRow} from './queries';
import type {Case, CaseSummary} from './schemas';

export type Household = Pick<
  CaseRecord,
  'reportedProblem' | 'tenantName' | 'tenantPhone' | 'vulnerabilities'
>;

/** What is needed to present stored cases to one principal at one instant. */
export interface CaseReader {
  database: Database;
  principal: Principal;
  cipher: Cipher;
  bankHolidays: string[];
  now: string;
}

export async function createCaseReader(
  context: Context,
  principal: Principal,
): Promise<CaseReader> {
  const {database} = context;
  const cipher = await context.keyring.getCipher(principal.orgId);
  const {bankHolidays} = await selectClockSettings(database, principal.orgId);
  return {database, principal, cipher, bankHolidays, now: context.getCurrentTime()};
}

/** Returns the cipher location of a case's own row or of one of its child rows. */
export function buildRowLocation(table: keyof Tables, caseId: string, rowId = caseId): string {
  return `${table}/${caseId}/${rowId}`;
}

function convertToMilestone(
  {now, bankHolidays}: CaseReader,
  {result, ...row}: CaseSummaryRow['milestones'][number],
): Milestone {
  const milestone: Milestone = {
    ...row,
    startsAt: parseTimestamp(row.startsAt),
    dueAt: parseTimestamp(row.dueAt),
    doneAt: row.doneAt && parseTimestamp(row.doneAt),
    state: result ?? 'pending',
  };
  return {...milestone, state: getMilestoneState(milestone, now, bankHolidays)};
}

export function convertToCaseSummary(reader: CaseReader, row: CaseSummaryRow): CaseSummary {
  const {nextDueAt, reviewState, outstandingWorkCount, workTargetAt, ...caseRow} = row;
  const {searchVector, encryptedHousehold, milestones, ...columns} = caseRow;
  return {
    ...columns,
    ...decryptJson<Household>(reader.cipher, encryptedHousehold, buildRowLocation('cases', row.id)),
    milestones: milestones.map(milestone => convertToMilestone(reader, milestone)),
  };
}

export function convertToCase(
  reader: CaseReader,
  {events, auditEvents, drafts, seals, ...row}: WholeCaseRow,
): Case {
  const {principal, cipher} = reader;

  function decryptChildren<Child>(table: keyof Tables, children: typeof events): Child[] {
    return children.map(({id, encryptedContent}) =>
      decryptJson(
        cipher,
        Buffer.from(encryptedContent, 'base64'),
        buildRowLocation(table, row.id, id),
      ),
    );
  }

  const chain = seals.map(seal =>
    convertToChainEntry(cipher, seal, seal.caseId === row.id || canReadCase(principal, seal)),
  );
  const sealedSurveys = chain
    .filter(entry => entry.caseId === row.id)
    .flatMap(entry => parseSealedSurvey(entry) ?? []);
  return {
    ...convertToCaseSummary(reader, row),
    events: decryptChildren<CaseEvent>('caseEvents', events),
    auditEvents: decryptChildren<AuditEvent>('auditEvents', auditEvents),
    surveys: sortSurveys([...sealedSurveys, ...decryptChildren<Survey>('surveyDrafts', drafts)]),
    chain,
  };
}

/** Loads whole cases, in no particular order. The caller checks that the principal may read them. */
export async function loadCases(reader: CaseReader, caseIds: string[]): Promise<Case[]> {
  const {database, principal} = reader;
  const rows = caseIds.length > 0 ? await selectWholeCases(database, principal.orgId, caseIds) : [];
  return rows.map(row => convertToCase(reader, row));
}
