import type {Cipher} from '../../crypto/cipher';
import type {Context} from '../../dependencies';
import {encodeCursor} from '../../http/cursor';
import type {Principal} from '../auth/principal';
import {convertToCaseSummary, createCaseReader} from '../cases/loadCases';
import {buildSealLocation} from '../seals/entries';
import {selectCaseCounter} from '../sync/queries';
import {type SealFeedRow, selectCaseFeedRows, selectSealFeedRows} from './queries';
import type {CaseFeedPage, CaseFeedQuery, SurveyFeedQuery} from './schemas';

// A restore from backup reuses positions, so a cursor from an earlier epoch restarts its feed.

const CASE_FEED_START = {revision: 0, id: '00000000-0000-0000-0000-000000000000'};

function buildCursors(endPosition: object, hasMore: boolean) {
  const resumeCursor = encodeCursor(endPosition);
  return {nextCursor: hasMore ? resumeCursor : null, resumeCursor};
}

export async function readCaseFeed(
  context: Context,
  principal: Principal,
  {cursor, limit}: CaseFeedQuery,
): Promise<CaseFeedPage> {
  const reader = await createCaseReader(context, principal);
  const {epoch} = await selectCaseCounter(context.database, principal.orgId);
  const start = cursor?.epoch === epoch ? cursor : CASE_FEED_START;
  const rows = await selectCaseFeedRows(context.database, principal.orgId, start, limit + 1);
  const items = rows.slice(0, limit).map(row => convertToCaseSummary(reader, row));
  const {revision, id} = items.at(-1) ?? start;
  return {items, ...buildCursors({epoch, revision, id}, rows.length > limit)};
}

/** Returns the JSON of the non-empty object `fields`, left open for the value of one more `key`. */
function serialiseObjectStart(fields: object, key: string): string {
  return `${JSON.stringify(fields).slice(0, -1)},"${key}":`;
}

function serialiseSeal(cipher: Cipher, row: SealFeedRow, isLast: boolean): Buffer[] {
  const {arrivalIndex, hasSuccessor, encryptedCanonicalJson, ...entry} = row;
  const document = cipher.decrypt(encryptedCanonicalJson, buildSealLocation(row.surveyId));
  return [
    Buffer.from(serialiseObjectStart(entry, 'document')),
    document ?? Buffer.from('null'),
    Buffer.from(isLast ? '}' : '},'),
  ];
}

/** Returns the JSON of a `SurveyFeedPage`. Documents are JSON already, so they are not parsed. */
export async function readSurveyFeed(
  {database, keyring}: Context,
  orgId: string,
  {cursor, limit}: SurveyFeedQuery,
): Promise<Buffer> {
  const cipher = await keyring.getCipher(orgId);
  const {epoch} = await selectCaseCounter(database, orgId);
  const startIndex = cursor?.epoch === epoch ? cursor.arrivalIndex : 0;
  const rows = await selectSealFeedRows(database, orgId, startIndex, limit);
  const end = rows.at(-1) ?? {arrivalIndex: startIndex, hasSuccessor: false};
  const cursors = buildCursors({epoch, arrivalIndex: end.arrivalIndex}, end.hasSuccessor);
  return Buffer.concat([
    Buffer.from(`${serialiseObjectStart(cursors, 'items')}[`),
    ...rows.flatMap(row => serialiseSeal(cipher, row, row === end)),
    Buffer.from(']}'),
  ]);
}
