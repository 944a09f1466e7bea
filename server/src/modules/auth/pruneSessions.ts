import type {CronItem} from 'graphile-worker';
import {sql} from 'kysely';
import type {Context} from '../../dependencies';
import {getExpiryCutoff} from './tokens';

/** Runs at 03:00 UTC. A missed run is not made up, because the next one deletes the same rows. */
export const SESSION_PRUNE_SCHEDULE: CronItem = {task: 'pruneExpiredSessions', match: '0 3 * * *'};

const HAS_NO_TOKENS = sql<boolean>`NOT EXISTS (
  SELECT FROM session_tokens
  WHERE (session_tokens.org_id, session_id) = (sessions.org_id, sessions.id)
)`;

/** A session whose device reported queued work is kept, so that administrators still see it. */
export async function pruneExpiredSessions({database, getCurrentTime}: Context): Promise<void> {
  const now = getCurrentTime();
  await database
    .deleteFrom('sessionTokens')
    .where('issuedAt', '<=', getExpiryCutoff('refreshTokenHash', now))
    .execute();
  await database
    .deleteFrom('sessions')
    .where(HAS_NO_TOKENS)
    // A console session never has tokens, and lasts as long as its cookie.
    .where('createdAt', '<=', getExpiryCutoff('cookieHash', now))
    .where('queuedRecordCount', '=', 0)
    .where('queuedPhotoCount', '=', 0)
    .execute();
}
