import {randomUUID} from 'node:crypto';
import {computeSha256} from '../../crypto/hash';
import type {Context} from '../../dependencies';
import {ApiError} from '../../http/errors';
import {getOrganisation} from '../organisations/service';
import type {User} from '../users/schemas';
import {createUserPrincipal, type SessionPrincipal} from './principal';
import {
  clearQueuedCounts,
  deleteEarlierTokens,
  deleteSession,
  findToken,
  insertSession,
  insertTokens,
  type TokenColumn,
} from './queries';
import type {AuthResult} from './schemas';
import {createToken, getExpiryCutoff} from './tokens';

export function assertEnabled(user: User): void {
  if (user.disabled) {
    throw new ApiError('disabled');
  }
}

async function resolveToken(context: Context, column: TokenColumn, token: string) {
  const issuedAfter = getExpiryCutoff(column, context.getCurrentTime());
  const row = await findToken(context.database, column, computeSha256(token), issuedAfter);
  if (!row) {
    throw new ApiError('invalid_token');
  }
  const {sessionId, generation, ...user} = row;
  assertEnabled(user);
  return {user, sessionId, generation};
}

async function issueTokens(
  context: Context,
  user: User,
  sessionId: string,
  generation: number,
): Promise<AuthResult> {
  const accessToken = createToken();
  const refreshToken = createToken();
  const serverTime = context.getCurrentTime();
  await insertTokens(context.database, {
    accessTokenHash: computeSha256(accessToken),
    refreshTokenHash: computeSha256(refreshToken),
    orgId: user.orgId,
    sessionId,
    generation,
    issuedAt: serverTime,
  });
  const organisation = await getOrganisation(context, user.orgId);
  return {accessToken, refreshToken, user, organisation, serverTime};
}

/** Signs in a user whose identity has been verified. */
export async function startSession(
  context: Context,
  user: User,
  deviceName: string,
): Promise<AuthResult> {
  assertEnabled(user);
  // A device that signs in again keeps its queue, and reports it under the new session.
  await clearQueuedCounts(context.database, user.orgId, user.id, deviceName);
  const sessionId = randomUUID();
  await insertSession(context.database, {
    orgId: user.orgId,
    id: sessionId,
    userId: user.id,
    deviceName,
    createdAt: context.getCurrentTime(),
  });
  return issueTokens(context, user, sessionId, 1);
}

/** `refreshToken` stays valid until a successor is used, in case this response is lost. */
export async function refreshSession(context: Context, refreshToken: string): Promise<AuthResult> {
  const {user, sessionId, generation} = await resolveToken(
    context,
    'refreshTokenHash',
    refreshToken,
  );
  await deleteEarlierTokens(context.database, user.orgId, sessionId, generation);
  return issueTokens(context, user, sessionId, generation + 1);
}

export async function authenticateAccessToken(
  context: Context,
  accessToken: string,
): Promise<SessionPrincipal> {
  const {user, sessionId} = await resolveToken(context, 'accessTokenHash', accessToken);
  return {...createUserPrincipal(user), user, sessionId};
}

export function endSession(context: Context, {orgId, sessionId}: SessionPrincipal): Promise<void> {
  return deleteSession(context.database, orgId, sessionId);
}
