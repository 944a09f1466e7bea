import * as openId from 'openid-client';
import type {OutboundClient} from '../../http/outbound';
import type {SsoAuthorization} from './schemas';

export interface ClientSettings {
  issuer: string;
  clientId: string;
  clientSecret?: string;
}

export interface ProviderIdentity {
  subject: string;
  /** In lower case. Null unless the provider vouches for the address. */
  verifiedEmail: string | null;
}

export function discoverProvider(
  outbound: OutboundClient,
  {issuer, clientId, clientSecret}: ClientSettings,
): Promise<openId.Configuration> {
  return openId.discovery(new URL(issuer), clientId, clientSecret, undefined, {
    [openId.customFetch]: outbound.fetch,
    // The outbound policy decides whether plain HTTP is allowed, in place of the library's check.
    execute: [openId.allowInsecureRequests, openId.enableNonRepudiationChecks],
  });
}

function getVerifiedEmail(claims: Record<string, unknown>): string | null {
  // Microsoft Entra ID sends `xms_edov` (email domain owner verified) instead of `email_verified`.
  const isVerified = claims.email_verified === true || claims.xms_edov === true;
  return isVerified && typeof claims.email === 'string' ? claims.email.toLowerCase() : null;
}

/** Redeems the code, and checks the ID token's signature, issuer, audience, expiry and nonce. */
export async function redeemAuthorization(
  configuration: openId.Configuration,
  {code, codeVerifier, nonce, redirectUri}: SsoAuthorization,
): Promise<ProviderIdentity> {
  const metadata = configuration.serverMetadata();
  // The client has already checked the callback's own `state`, and forwards only its code.
  const callbackUrl = new URL(redirectUri);
  callbackUrl.search = new URLSearchParams({code, iss: metadata.issuer}).toString();
  const tokens = await openId.authorizationCodeGrant(configuration, callbackUrl, {
    pkceCodeVerifier: codeVerifier,
    expectedNonce: nonce,
  });
  // With `expectedNonce`, the grant fails when there is no ID token.
  const claims = tokens.claims() as openId.IDToken;

  const verifiedEmail = getVerifiedEmail(claims);
  if (verifiedEmail || !metadata.userinfo_endpoint) {
    return {subject: claims.sub, verifiedEmail};
  }
  const userInfo = await openId.fetchUserInfo(configuration, tokens.access_token, claims.sub);
  return {subject: claims.sub, verifiedEmail: getVerifiedEmail(userInfo)};
}
