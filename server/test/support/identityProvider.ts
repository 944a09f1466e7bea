import {generateKeyPairSync, type KeyObject, sign} from 'node:crypto';
import {calculatePKCECodeChallenge, randomNonce, randomPKCECodeVerifier} from 'openid-client';
import {vi} from 'vitest';
import {createOidcProvider, type ProviderAccount} from '../../dev/sso/oidcProvider';
import type {AuthResult} from '../../src/modules/auth/schemas';
import {createClient, requireSuccess} from './client';
import {startTemporaryServer} from './loopback';
import {createTestOrganisation} from './organisation';
import type {TestServer} from './server';

const CLIENT_ID = 'dewmark-test';
const APP_REDIRECT_URI = 'uk.dewmark.app:/sso';
const SIGNING_KEY = generateSigningKey();

export function generateSigningKey(): KeyObject {
  return generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey;
}

interface ProviderOptions {
  clientSecret?: string;
  /** Replaces claims of each ID token, and signs it again. */
  idToken?: {claims?: object; signingKey?: KeyObject};
}

function rewriteIdToken(
  idToken: string,
  {claims, signingKey = SIGNING_KEY}: NonNullable<ProviderOptions['idToken']>,
): string {
  const [header, payload] = idToken.split('.');
  const issuedClaims = JSON.parse(Buffer.from(payload!, 'base64url').toString()) as object;
  const newPayload = Buffer.from(JSON.stringify({...issuedClaims, ...claims})).toString(
    'base64url',
  );
  const signature = sign('sha256', Buffer.from(`${header}.${newPayload}`), signingKey);
  return `${header}.${newPayload}.${signature.toString('base64url')}`;
}

/** Follows the authorisation code flow as a browser does, choosing the account `subject`. */
async function requestAuthorization(issuer: string, subject: string) {
  const codeVerifier = randomPKCECodeVerifier();
  const nonce = randomNonce();
  const cookies: string[] = [];

  async function requestRedirect(path: string, query?: Record<string, string>): Promise<URL> {
    const {headers} = await fetch(`${issuer}${path}?${new URLSearchParams(query).toString()}`, {
      headers: {Cookie: cookies.join('; ')},
      redirect: 'manual',
    });
    cookies.push(...headers.getSetCookie().map(cookie => cookie.split(';')[0]!));
    return new URL(headers.get('Location')!, issuer);
  }

  const interactionUrl = await requestRedirect('/auth', {
    response_type: 'code',
    client_id: CLIENT_ID,
    redirect_uri: APP_REDIRECT_URI,
    scope: 'openid profile email',
    prompt: 'login',
    nonce,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  const resumptionUrl = await requestRedirect(interactionUrl.pathname, {account: subject});
  const code = (await requestRedirect(resumptionUrl.pathname)).searchParams.get('code');
  return {code, codeVerifier, nonce, redirectUri: APP_REDIRECT_URI};
}

/** Starts oidc-provider for the current test, with one account whose subject is "sam". */
export async function startIdentityProvider({clientSecret, idToken}: ProviderOptions = {}) {
  const {server, url: issuer, stop} = await startTemporaryServer();
  const accounts: ProviderAccount[] = [
    {sub: 'sam', email: 'Sam@Homes.example', email_verified: true},
  ];
  // The constructor warns that the provider keeps its state in memory.
  const warningSpy = vi.spyOn(console, 'warn').mockReturnValue();
  const provider = createOidcProvider({
    issuer,
    accounts,
    signingKey: SIGNING_KEY,
    client: {
      client_id: CLIENT_ID,
      client_secret: clientSecret,
      token_endpoint_auth_method: clientSecret ? 'client_secret_post' : 'none',
    },
  });
  warningSpy.mockRestore();
  provider.on('grant.success', context => {
    const tokens = context.body as {id_token: string};
    tokens.id_token = idToken ? rewriteIdToken(tokens.id_token, idToken) : tokens.id_token;
  });
  const handleRequest = provider.callback();
  server.on('request', (request, response) => void handleRequest(request, response));

  return {
    settings: {issuer, clientId: CLIENT_ID, clientSecret},
    accounts,
    stop,
    authorize: (subject = 'sam') => requestAuthorization(issuer, subject),
  };
}

/** Creates an organisation with a provider, whose account "sam" has the surveyor's `ssoEmail`. */
export async function createSsoOrganisation(server: TestServer, options?: ProviderOptions) {
  const organisation = await createTestOrganisation(server);
  const {admin, surveyor, orgCode} = organisation;
  const provider = await startIdentityProvider(options);
  requireSuccess(await admin.sendRequest('put', '/settings/sso', {body: provider.settings}));
  requireSuccess(await admin.patch(`/users/${surveyor.id}`, {ssoEmail: 'sam@homes.example'}));

  function logIn(authorization: object) {
    return createClient(server).post<AuthResult>('/auth/sso', {orgCode, ...authorization});
  }

  return {...organisation, provider, logIn};
}
