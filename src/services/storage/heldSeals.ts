import {isSealedDocument, type ChainEntry} from '@dewmark/domain';
import {queryJson, type Sql} from './database';

/** A document that cannot be parsed would make every read of its case, and so every pull, fail. */
function omitDamagedDocument(entry: ChainEntry): ChainEntry {
  const isDamaged = entry.canonicalJson !== null && !isSealedDocument(entry.canonicalJson);
  return isDamaged ? {...entry, canonicalJson: null} : entry;
}

async function insertSeal(sql: Sql, uprn: string, entry: ChainEntry): Promise<void> {
  await sql.query(
    `INSERT INTO held_seals
       (uprn, chain_index, case_id, survey_id, seal_hash, has_content, entry_json)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE
     SET has_content = 1, entry_json = json_set(entry_json, '$.canonicalJson', excluded.entry_json ->> 'canonicalJson')
     WHERE NOT has_content AND excluded.has_content AND seal_hash = excluded.seal_hash`,
    [
      uprn,
      entry.chainIndex,
      entry.caseId,
      entry.surveyId,
      entry.sealHash,
      Number(entry.canonicalJson !== null),
      JSON.stringify(entry),
    ],
  );
}

/** A seal of other content, such as the backup's older draft, does not replace a lost seal. */
async function deleteReplacedLostSeal(sql: Sql, uprn: string, entry: ChainEntry): Promise<void> {
  await sql.query(
    `DELETE FROM held_seals WHERE uprn = ? AND is_lost AND survey_id = ?
     AND coalesce(entry_json ->> 'canonicalJson' -> 'survey' = ? -> 'survey', TRUE)`,
    [uprn, entry.surveyId, entry.canonicalJson],
  );
}

/**
 * Stores each entry unless one is already held at its position: the first one received is the
 * reference for later verification. An entry that came without content gains it when it is sent.
 */
export async function holdSeals(
  sql: Sql,
  uprn: string,
  entries: readonly ChainEntry[],
): Promise<void> {
  for (const entry of entries.map(omitDamagedDocument)) {
    await insertSeal(sql, uprn, entry);
    await deleteReplacedLostSeal(sql, uprn, entry);
  }
}

/**
 * Frees the positions of the held seals that a restored server's `chain` lacks. A lost seal is
 * still held, and fails verification, until its survey has been sealed again.
 */
export async function markLostSeals(
  sql: Sql,
  uprn: string,
  chain: readonly ChainEntry[],
): Promise<void> {
  await sql.query(
    `UPDATE held_seals SET is_lost = 1
     WHERE uprn = ? AND seal_hash NOT IN (SELECT value FROM json_each(?))`,
    [uprn, JSON.stringify(chain.map(entry => entry.sealHash))],
  );
}

export function listPropertySeals(sql: Sql, uprn: string): Promise<ChainEntry[]> {
  return queryJson(
    sql,
    'SELECT entry_json AS json FROM held_seals WHERE uprn = ? ORDER BY chain_index, is_lost',
    [uprn],
  );
}

export type ReadableSeal = ChainEntry & {canonicalJson: string};

/** Returns the seals of a case's own surveys, in chain order. */
export function listCaseSeals(
  sql: Sql,
  caseId: string,
  {isLost}: {isLost: boolean},
): Promise<ReadableSeal[]> {
  return queryJson(
    sql,
    `SELECT entry_json AS json FROM held_seals
     WHERE case_id = ? AND has_content AND is_lost = ? ORDER BY chain_index`,
    [caseId, Number(isLost)],
  );
}
