import {randomUUID} from 'node:crypto';
import type {FieldChange} from '@dewmark/domain';
import {type Cipher, decryptJson, encryptJson} from '../../crypto/cipher';
import type {Database} from '../../db/connection';
import type {Context} from '../../dependencies';
import {buildPage} from '../../http/cursor';
import type {UserPrincipal} from '../auth/principal';
import {lockOrganisation} from '../organisations/queries';
import {insertLogEntry, selectLogEntries} from './queries';
import type {AdminLogEntry, AdminLogPage, AdminLogQuery} from './schemas';

export interface AdminChange {
  /** The transaction. */
  database: Database;
  cipher: Cipher;
  /** `detail` is a phrase in the user's words, such as "Disabled Sam Okafor". Never log a secret. */
  addLogEntry: (detail: string, changes?: FieldChange[]) => Promise<void>;
}

function buildLocation(entryId: string): string {
  return `adminLogEntries/${entryId}`;
}

/** Compares two records of displayed values, keyed by label. An empty value counts as unset. */
export function diffLabelledValues(
  before: Record<string, string>,
  after: Record<string, string>,
): FieldChange[] {
  return Object.entries(after)
    .map(([label, value]) => ({label, before: before[label] || null, after: value || null}))
    .filter(change => change.before !== change.after);
}

/** Runs `apply` in a transaction with its log entries. An organisation's changes run one at a time. */
export async function runAdminChange<Result>(
  context: Context,
  {orgId, actor}: UserPrincipal,
  apply: (change: AdminChange) => Promise<Result>,
): Promise<Result> {
  const cipher = await context.keyring.getCipher(orgId);

  return context.database.transaction().execute(async database => {
    async function addLogEntry(detail: string, changes: FieldChange[] = []): Promise<void> {
      const entry: AdminLogEntry = {
        id: randomUUID(),
        at: context.getCurrentTime(),
        actor,
        detail,
        changes,
      };
      const encryptedContent = encryptJson(cipher, entry, buildLocation(entry.id));
      await insertLogEntry(database, {orgId, id: entry.id, encryptedContent});
    }

    await lockOrganisation(database, orgId);
    return apply({database, cipher, addLogEntry});
  });
}

export async function listLogEntries(
  context: Context,
  orgId: string,
  {cursor, limit}: AdminLogQuery,
): Promise<AdminLogPage> {
  const cipher = await context.keyring.getCipher(orgId);
  const rows = await selectLogEntries(context.database, orgId, {cursor, limit: limit + 1});
  const {items, nextCursor} = buildPage(rows, limit, ({arrivalIndex}) => ({arrivalIndex}));
  return {
    items: items.map(row => decryptJson(cipher, row.encryptedContent, buildLocation(row.id))),
    nextCursor,
  };
}
