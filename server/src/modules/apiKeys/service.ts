import {randomUUID} from 'node:crypto';
import {compareMinutes} from '@dewmark/domain';
import {computeSha256} from '../../crypto/hash';
import type {Context} from '../../dependencies';
import {buildPage} from '../../http/cursor';
import {ApiError} from '../../http/errors';
import {runAdminChange} from '../adminLog/service';
import type {ApiScope, Principal, UserPrincipal} from '../auth/principal';
import {createToken} from '../auth/tokens';
import {
  findActiveApiKey,
  findApiKey,
  insertApiKey,
  selectApiKeyPage,
  updateApiKey,
} from './queries';
import type {ApiKey, ApiKeyListQuery, ApiKeyPage, CreatedApiKey, NewApiKey} from './schemas';

/** Distinguishes a key from an access token, and lets secret scanners recognise a leaked one. */
export const API_KEY_PREFIX = 'dewmark_key_';
const KEY_SUFFIX_LENGTH = 4;

export async function createApiKey(
  context: Context,
  principal: UserPrincipal,
  {name, scopes}: NewApiKey,
): Promise<CreatedApiKey> {
  const key = API_KEY_PREFIX + createToken();
  const apiKey: ApiKey = {
    id: randomUUID(),
    name,
    scopes,
    keySuffix: key.slice(-KEY_SUFFIX_LENGTH),
    createdAt: context.getCurrentTime(),
    lastUsedAt: null,
    revokedAt: null,
  };
  await runAdminChange(context, principal, async ({database, addLogEntry}) => {
    await insertApiKey(database, {...apiKey, orgId: principal.orgId, keyHash: computeSha256(key)});
    await addLogEntry(`Created the API key ${name}`, [
      {label: 'Permissions', before: null, after: scopes.join(', ')},
    ]);
  });
  return {...apiKey, key};
}

export async function listApiKeys(
  {database}: Context,
  orgId: string,
  {cursor, limit}: ApiKeyListQuery,
): Promise<ApiKeyPage> {
  const rows = await selectApiKeyPage(database, orgId, {cursor, limit: limit + 1});
  return buildPage(rows, limit, ({createdAt, id}) => ({createdAt, id}));
}

export function revokeApiKey(
  context: Context,
  principal: UserPrincipal,
  id: string,
): Promise<void> {
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    const apiKey = await findApiKey(database, principal.orgId, id);
    if (!apiKey) {
      throw new ApiError('not_found', {detail: 'The API key does not exist'});
    }
    if (apiKey.revokedAt === null) {
      await updateApiKey(database, principal.orgId, id, {revokedAt: context.getCurrentTime()});
      await addLogEntry(`Revoked the API key ${apiKey.name}`);
    }
  });
}

/** Checks `key` for a route that needs `requiredScope`. A route with no scope accepts no key. */
export async function authoriseApiKey(
  context: Context,
  key: string,
  requiredScope: ApiScope | undefined,
): Promise<Principal> {
  const apiKey = await findActiveApiKey(context.database, computeSha256(key));
  if (!apiKey) {
    throw new ApiError('invalid_token', {detail: 'The API key is unknown or has been revoked'});
  }
  const {orgId, id, scopes, lastUsedAt} = apiKey;
  const now = context.getCurrentTime();
  // At most one write a minute, so that a busy key's requests do not queue on its row.
  if (lastUsedAt === null || compareMinutes(now, lastUsedAt) > 0) {
    await updateApiKey(context.database, orgId, id, {lastUsedAt: now});
  }
  if (!requiredScope) {
    throw new ApiError('insufficient_scope', {detail: 'This route does not accept API keys'});
  }
  if (!scopes.includes(requiredScope)) {
    throw new ApiError('insufficient_scope', {
      detail: `This route needs the scope ${requiredScope}`,
    });
  }
  return {orgId, role: 'lead', actor: null};
}
