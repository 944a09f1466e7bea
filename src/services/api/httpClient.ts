import createClient from 'openapi-fetch';
import type {AppServices} from '../platform';
import {refreshTokens} from './endpoints/auth.api';
import type {paths} from './schema';
import type {ApiClient, AuthResult} from './types';

type Transport = Pick<AppServices, 'config' | 'fetch'>;

export type Tokens = Pick<AuthResult, 'accessToken' | 'refreshToken'>;

interface AuthenticationOptions {
  initialTokens: Tokens;
  saveTokens(tokens: Tokens): Promise<void>;
  /** Aborts every request of the client. */
  closeSignal: AbortSignal;
}

export function createApiClient({config, fetch}: Transport): ApiClient {
  return createClient<paths>({baseUrl: config.apiBaseUrl, fetch});
}

/** Sends a copy of each request, which either the request's own signal or `closeSignal` aborts. */
function createAbortableFetch(transport: Transport, closeSignal: AbortSignal): Transport['fetch'] {
  return async request => {
    // React Native has no AbortSignal.any.
    const controller = new AbortController();
    const abort = () => controller.abort();
    const signals = [request.signal, closeSignal];
    signals.forEach(signal => (signal.aborted ? abort() : signal.addEventListener('abort', abort)));
    try {
      return await transport.fetch(new Request(request.clone(), {signal: controller.signal}));
    } finally {
      closeSignal.removeEventListener('abort', abort);
    }
  };
}

/** Returns a client that sends the bearer token, and after a 401 refreshes it and retries once. */
export function createAuthenticatedClient(
  transport: Transport,
  {initialTokens, saveTokens, closeSignal}: AuthenticationOptions,
): ApiClient {
  const {config} = transport;
  const sendRequest = createAbortableFetch(transport, closeSignal);
  const anonymousClient = createApiClient({config, fetch: sendRequest});
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  async function rotateTokens(): Promise<void> {
    try {
      const {accessToken, refreshToken} = await refreshTokens(anonymousClient, tokens.refreshToken);
      // Using the new tokens invalidates the old ones, so they are stored first.
      await saveTokens({accessToken, refreshToken});
      tokens = {accessToken, refreshToken};
    } finally {
      pendingRefresh = null;
    }
  }

  function sendWithToken(request: Request): Promise<Response> {
    request.headers.set('Authorization', `Bearer ${tokens.accessToken}`);
    return sendRequest(request);
  }

  async function sendWithRefresh(request: Request): Promise<Response> {
    const sentTokens = tokens;
    const response = await sendWithToken(request);
    if (response.status !== 401) {
      return response;
    }
    if (tokens === sentTokens) {
      pendingRefresh ??= rotateTokens();
      await pendingRefresh;
    }
    return sendWithToken(request);
  }

  return createApiClient({config, fetch: sendWithRefresh});
}
