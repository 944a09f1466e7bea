import {sql} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import {type Database, parseTimestamp} from '../../db/connection';
import {getExpiryCutoff} from '../auth/tokens';
import {USER_COLUMNS} from './queries';
import type {Device, UserAccount, UserListQuery} from './schemas';

const IS_USER_SESSION = sql<boolean>`(sessions.org_id, sessions.user_id) = (users.org_id, users.id)`;
const HAS_QUEUED_WORK = sql<boolean>`(queued_record_count > 0 OR queued_photo_count > 0)`;
const IS_SSO_LINKED = sql<boolean>`EXISTS (
  SELECT FROM sso_links WHERE (sso_links.org_id, user_id) = (users.org_id, users.id)
)`;

const FILTER_CONDITIONS = {
  all: sql<boolean>`true`,
  active: sql<boolean>`NOT disabled`,
  disabled: sql<boolean>`disabled`,
  unsynced: sql<boolean>`EXISTS (SELECT FROM sessions WHERE ${IS_USER_SESSION} AND ${HAS_QUEUED_WORK})`,
};

/** A device that was signed out stays listed for as long as it is known to hold unsynced work. */
function buildDevicesQuery(database: Database, now: string) {
  const isSignedIn = sql<boolean>`NOT is_revoked AND (
    (cookie_hash IS NOT NULL AND created_at > ${getExpiryCutoff('cookieHash', now)})
    OR EXISTS (
      SELECT FROM session_tokens
      WHERE (session_tokens.org_id, session_id) = (sessions.org_id, sessions.id)
        AND issued_at > ${getExpiryCutoff('refreshTokenHash', now)}
    )
  )`;
  return database
    .selectFrom('sessions')
    .select([
      'id',
      'deviceName as name',
      sql<Device['client']>`CASE WHEN cookie_hash IS NULL THEN 'app' ELSE 'console' END`.as(
        'client',
      ),
      isSignedIn.as('isSignedIn'),
      'createdAt as signedInAt',
      'lastSyncAt',
      'queuedRecordCount',
      'queuedPhotoCount',
    ])
    .where(IS_USER_SESSION)
    .where(builder => builder.or([isSignedIn, HAS_QUEUED_WORK]))
    .orderBy('createdAt', 'desc');
}

function buildAccountsQuery(database: Database, orgId: string, now: string) {
  return database
    .selectFrom('users')
    .select([...USER_COLUMNS, 'ssoEmail', IS_SSO_LINKED.as('isSsoLinked')])
    .select(jsonArrayFrom(buildDevicesQuery(database, now)).as('devices'))
    .where('orgId', '=', orgId);
}

function parseDeviceTimestamps(account: UserAccount): UserAccount {
  const devices = account.devices.map(device => ({
    ...device,
    signedInAt: parseTimestamp(device.signedInAt),
    lastSyncAt: device.lastSyncAt && parseTimestamp(device.lastSyncAt),
  }));
  return {...account, devices};
}

export async function findUserAccount(
  database: Database,
  orgId: string,
  userId: string,
  now: string,
): Promise<UserAccount | undefined> {
  const row = await buildAccountsQuery(database, orgId, now)
    .where('id', '=', userId)
    .executeTakeFirst();
  return row && parseDeviceTimestamps(row);
}

export async function selectUserAccounts(
  database: Database,
  orgId: string,
  {search, filter, cursor, limit}: UserListQuery,
  now: string,
): Promise<UserAccount[]> {
  const isAfterCursor = cursor
    ? sql<boolean>`(lower(display_name), id) > (lower(${cursor.displayName}), ${cursor.id})`
    : sql<boolean>`true`;
  const rows = await buildAccountsQuery(database, orgId, now)
    .where(sql<boolean>`strpos(lower(display_name || ' ' || username), lower(${search})) > 0`)
    .where(FILTER_CONDITIONS[filter])
    .where(isAfterCursor)
    .orderBy(sql`lower(display_name)`)
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(parseDeviceTimestamps);
}
