import {
  calculatePKCECodeChallenge,
  randomNonce,
  randomPKCECodeVerifier,
  randomState,
} from 'openid-client';
import {type LoaderFunctionArgs, replace} from 'react-router';
import {api, getErrorMessage, httpClient, queryClient} from '@/api';
import {CONSOLE_REDIRECT_URI} from './redirectUri';

const STORAGE_KEY = 'dewmark.ssoAttempt';

interface SsoAttempt {
  orgCode: string;
  issuer: string;
  returnPath: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

/** Sends the browser to the organisation's provider, which redirects to `completeSsoSignIn`. */
export async function startSsoSignIn(orgCode: string, returnPath: string): Promise<void> {
  const {issuer, clientId, authorizationEndpoint} = await queryClient.fetchQuery(
    api.queryOptions('get', '/auth/sso/provider', {params: {query: {orgCode}}}, {retry: false}),
  );
  const attempt: SsoAttempt = {
    orgCode,
    issuer,
    returnPath,
    state: randomState(),
    nonce: randomNonce(),
    codeVerifier: randomPKCECodeVerifier(),
  };
  const parameters = {
    response_type: 'code',
    client_id: clientId,
    redirect_uri: CONSOLE_REDIRECT_URI,
    scope: 'openid email',
    state: attempt.state,
    nonce: attempt.nonce,
    code_challenge: await calculatePKCECodeChallenge(attempt.codeVerifier),
    code_challenge_method: 'S256',
  };
  const url = new URL(authorizationEndpoint);
  Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, value));
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(attempt));
  window.location.assign(url);
}

/** Returns and forgets the attempt that this tab started, if `callback` is its response. */
function takeAttempt(callback: URLSearchParams): SsoAttempt | null {
  const attempt = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as SsoAttempt | null;
  sessionStorage.removeItem(STORAGE_KEY);
  // RFC 9207: a provider that names itself must be the one that the request was meant for.
  const isExpectedIssuer = !callback.has('iss') || callback.get('iss') === attempt?.issuer;
  return isExpectedIssuer && callback.get('state') === attempt?.state ? attempt : null;
}

/** The route loader of the redirect URI. Redirects on success, and otherwise returns the reason. */
export async function completeSsoSignIn({request}: LoaderFunctionArgs): Promise<Response | string> {
  const callback = new URL(request.url).searchParams;
  const attempt = takeAttempt(callback);
  const code = callback.get('code');
  if (!attempt) {
    return 'This sign-in was not started in this browser tab, or has already been used.';
  }
  if (!code) {
    return 'The sign-in was cancelled, or your organisation’s provider refused it.';
  }
  const {orgCode, codeVerifier, nonce, returnPath} = attempt;
  try {
    await httpClient.POST('/auth/session/sso', {
      body: {orgCode, code, codeVerifier, nonce, redirectUri: CONSOLE_REDIRECT_URI},
    });
    return replace(returnPath);
  } catch (error) {
    return getErrorMessage(error);
  }
}
