import {randomUUID} from 'node:crypto';
import {parseCookie} from 'cookie';
import type {CookieOptions, Request, Response} from 'express';
import {computeSha256} from '../../crypto/hash';
import type {Context} from '../../dependencies';
import {ApiError} from '../../http/errors';
import type {User} from '../users/schemas';
import {createUserPrincipal, type SessionPrincipal} from './principal';
import {findCookieSession, insertSession} from './queries';
import {assertEnabled, endSession} from './sessions';
import {createToken, getExpiryCutoff} from './tokens';

const SAFE_METHODS = ['GET', 'HEAD'];

function describeCookie({publicOrigin}: Context): {name: string; options: CookieOptions} {
  const secure = publicOrigin !== null;
  return {
    // The prefix stops a sibling subdomain from setting the cookie. Browsers accept it on HTTPS only.
    name: secure ? '__Host-dewmark_session' : 'dewmark_session',
    options: {httpOnly: true, sameSite: 'strict', secure},
  };
}

/** Refuses a cross-site request forgery, including one from a subdomain, which SameSite allows. */
export function assertSameOrigin({publicOrigin}: Context, request: Request): void {
  if (request.get('Origin') !== (publicOrigin ?? `http://${request.host}`)) {
    throw new ApiError('invalid_origin');
  }
}

/** Signs a user whose identity has been verified in to the console. */
export async function startCookieSession(
  context: Context,
  user: User,
  response: Response,
): Promise<void> {
  assertEnabled(user);
  if (user.role === 'surveyor') {
    throw new ApiError('console_not_allowed');
  }
  const token = createToken();
  await insertSession(context.database, {
    orgId: user.orgId,
    id: randomUUID(),
    userId: user.id,
    deviceName: '',
    cookieHash: computeSha256(token),
    createdAt: context.getCurrentTime(),
  });
  const {name, options} = describeCookie(context);
  response.cookie(name, token, options);
}

export async function authenticateCookie(
  context: Context,
  request: Request,
): Promise<SessionPrincipal> {
  const token = parseCookie(request.get('Cookie') ?? '')[describeCookie(context).name];
  const createdAfter = getExpiryCutoff('cookieHash', context.getCurrentTime());
  const row =
    token && (await findCookieSession(context.database, computeSha256(token), createdAfter));
  // A user who has since become a surveyor is signed out of the console.
  if (!row || row.role === 'surveyor') {
    throw new ApiError('invalid_token');
  }
  if (!SAFE_METHODS.includes(request.method)) {
    assertSameOrigin(context, request);
  }
  const {sessionId, ...user} = row;
  assertEnabled(user);
  return {...createUserPrincipal(user), user, sessionId};
}

export async function endCookieSession(
  context: Context,
  principal: SessionPrincipal,
  response: Response,
): Promise<void> {
  await endSession(context, principal);
  const {name, options} = describeCookie(context);
  response.clearCookie(name, options);
}
