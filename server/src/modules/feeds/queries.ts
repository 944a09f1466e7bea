import {sql} from 'kysely';
import type {Database} from '../../db/connection';
import {buildCaseSummaryQuery} from '../cases/queries';
import type {SignedEntry} from '../seals/schemas';

/** A page ends with the survey that reaches this size: 500 of the largest would take 1 GB. */
const MAX_PAGE_BYTES = 8 * 1024 * 1024;

export interface SealFeedRow extends SignedEntry {
  arrivalIndex: number;
  hasSuccessor: boolean;
  encryptedCanonicalJson: Buffer;
}

export function selectCaseFeedRows(
  database: Database,
  orgId: string,
  after: {revision: number; id: string},
  limit: number,
) {
  return buildCaseSummaryQuery(database, orgId)
    .where(sql<boolean>`(revision, id) > (${after.revision}, ${after.id})`)
    .orderBy('revision')
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** `LIMIT 1` keeps the join a primary key lookup per row, whatever the table statistics say. */
export async function selectSealFeedRows(
  database: Database,
  orgId: string,
  afterIndex: number,
  limit: number,
): Promise<SealFeedRow[]> {
  const {rows} = await sql<SealFeedRow>`
    SELECT arrival_index, has_successor, seal.*
    FROM (
      SELECT org_id, survey_id, arrival_index,
        sum(byte_count) OVER arrivals - byte_count AS preceding_byte_count,
        lead(arrival_index) OVER arrivals IS NOT NULL AS has_successor
      FROM seal_arrivals
      WHERE org_id = ${orgId} AND arrival_index > ${afterIndex}
      WINDOW arrivals AS (ORDER BY arrival_index)
      ORDER BY arrival_index
      LIMIT ${limit}
    ) AS page,
    LATERAL (
      SELECT survey_id, case_id, chain_index, version, sealed_at, prev_seal_hash, seal_hash,
        signature, key_id, encrypted_canonical_json
      FROM seals
      WHERE org_id = page.org_id AND survey_id = page.survey_id
      LIMIT 1
    ) AS seal
    WHERE preceding_byte_count < ${MAX_PAGE_BYTES}
    ORDER BY arrival_index
  `.execute(database);
  return rows;
}
