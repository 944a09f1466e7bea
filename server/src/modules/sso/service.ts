import type {Configuration} from 'openid-client';
import {decryptJson} from '../../crypto/cipher';
import type {Context} from '../../dependencies';
import {ApiError} from '../../http/errors';
import type {User} from '../users/schemas';
import {discoverProvider, type ProviderIdentity, redeemAuthorization} from './openIdClient';
import {findLinkedUser, findProviderByOrgCode, insertLink, type ProviderRow} from './queries';
import type {SsoAuthorization, SsoProvider} from './schemas';
import {CLIENT_SECRET_LOCATION} from './settings';

async function requireProvider(context: Context, orgCode: string): Promise<ProviderRow> {
  const provider = await findProviderByOrgCode(context.database, orgCode);
  if (!provider) {
    throw new ApiError('sso_not_configured');
  }
  return provider;
}

/** Logs messages only, because the library's errors also carry tokens and claims. */
function logFailure({logger}: Context, {orgId}: ProviderRow, error: Error): void {
  const reason = error.cause instanceof Error ? error.cause.message : error.message;
  const providerError = 'error' in error ? error.error : undefined;
  logger.warn({orgId, reason, providerError}, 'Single sign-on failed');
}

async function loadConfiguration(context: Context, provider: ProviderRow): Promise<Configuration> {
  const {orgId, issuer, clientId, encryptedClientSecret} = provider;
  const cipher = await context.keyring.getCipher(orgId);
  const clientSecret = encryptedClientSecret
    ? decryptJson<string>(cipher, encryptedClientSecret, CLIENT_SECRET_LOCATION)
    : undefined;
  return discoverProvider(context.outbound, {issuer, clientId, clientSecret}).catch(
    (error: Error) => {
      logFailure(context, provider, error);
      throw new ApiError('sso_unavailable');
    },
  );
}

async function findIdentity(
  context: Context,
  provider: ProviderRow,
  authorization: SsoAuthorization,
): Promise<ProviderIdentity | null> {
  const configuration = await loadConfiguration(context, provider);
  return redeemAuthorization(configuration, authorization).catch((error: Error) => {
    logFailure(context, provider, error);
    return null;
  });
}

export async function getSsoProvider(context: Context, orgCode: string): Promise<SsoProvider> {
  const {issuer, clientId, authorizationEndpoint, tokenEndpoint} = await requireProvider(
    context,
    orgCode,
  );
  return {issuer, clientId, authorizationEndpoint, tokenEndpoint};
}

/**
 * Returns the user that `authorization` proves. The first sign-in links the provider's subject to
 * the user with its verified email address. From then on only the subject counts, so an address
 * that is later given to someone else does not give them the login.
 */
export async function authenticateWithSso(
  context: Context,
  authorization: SsoAuthorization,
  ipAddress: string | undefined,
): Promise<User> {
  const {orgCode, code} = authorization;
  const provider = await requireProvider(context, orgCode);
  // No username is known yet. A shared placeholder would let a stranger lock out every user.
  const identity = await context.loginLimiter.limitAttempt(
    {orgCode, username: `sso:${code}`, ipAddress},
    () => findIdentity(context, provider, authorization),
  );
  if (!identity) {
    throw new ApiError('invalid_credentials');
  }

  if (identity.verifiedEmail) {
    await insertLink(context.database, provider, identity.subject, identity.verifiedEmail);
  }
  const user = await findLinkedUser(context.database, provider, identity.subject);
  if (!user) {
    throw new ApiError(identity.verifiedEmail ? 'sso_user_not_found' : 'sso_email_unverified');
  }
  return user;
}
