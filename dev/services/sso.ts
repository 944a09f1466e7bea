import {sha256} from '@noble/hashes/sha2.js';
import {randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {fromByteArray} from 'base64-js';
import type {SsoService} from '../../src/services/platform';

const TOKEN_BYTE_COUNT = 32;
const POPUP_POLL_INTERVAL_MS = 250;

function encodeBase64Url(bytes: Uint8Array): string {
  return fromByteArray(bytes).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function createRandomToken(): string {
  return encodeBase64Url(randomBytes(TOKEN_BYTE_COUNT));
}

function openPopup(endpoint: string, parameters: Record<string, string>): Window {
  const url = new URL(endpoint);
  Object.entries(parameters).forEach(([name, value]) => url.searchParams.set(name, value));
  const popup = window.open(url, '_blank', 'popup,width=480,height=640');
  if (!popup) {
    throw new Error(`The browser blocked the popup for ${endpoint}`);
  }
  return popup;
}

/** Resolves to the query that sso-callback.html receives, or to null if the user closes `popup`. */
function waitForCallback(popup: Window): Promise<URLSearchParams | null> {
  return new Promise(resolve => {
    let query: URLSearchParams | null = null;

    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === popup && event.origin === window.location.origin) {
        query = new URLSearchParams(event.data);
        popup.close();
      }
    }

    window.addEventListener('message', handleMessage);
    const interval = setInterval(() => {
      if (popup.closed) {
        clearInterval(interval);
        window.removeEventListener('message', handleMessage);
        resolve(query);
      }
    }, POPUP_POLL_INTERVAL_MS);
  });
}

export const sso: SsoService = {
  async requestAuthorization({authorizationEndpoint, clientId}) {
    const codeVerifier = createRandomToken();
    const nonce = createRandomToken();
    const state = createRandomToken();
    const redirectUri = `${window.location.origin}/sso-callback.html`;
    const popup = openPopup(authorizationEndpoint, {
      response_type: 'code',
      client_id: clientId,
      redirect_uri: redirectUri,
      scope: 'openid profile email',
      code_challenge: encodeBase64Url(sha256(utf8ToBytes(codeVerifier))),
      code_challenge_method: 'S256',
      nonce,
      state,
    });

    const query = await waitForCallback(popup);
    if (!query) {
      return null;
    }
    if (query.get('state') !== state) {
      throw new Error('The state parameter of the SSO callback does not match the request');
    }
    const code = query.get('code');
    if (!code) {
      throw new Error(`The SSO callback has no code parameter, error: ${query.get('error')}`);
    }
    return {code, codeVerifier, nonce, redirectUri};
  },
};
