import {authorize} from 'react-native-app-auth';
import type {SsoAuthorization, SsoProvider, SsoService} from '../system';
import {createRandomHexId} from './random';

// The scheme is registered in Info.plist and android/app/build.gradle.
const REDIRECT_URI = 'uk.dewmark.app:/sso';

// A cancellation has the same error code as a failure, so only its message identifies it:
// AppAuth's error -3 on iOS, and the other two on Android.
const CANCELLATION_PATTERN =
  /org\.openid\.appauth\.general\D*-3\b|User cancelled flow|Data intent is null/;

async function requestAuthorizationCode(provider: SsoProvider): Promise<SsoAuthorization> {
  const {clientId, authorizationEndpoint, tokenEndpoint} = provider;
  // The server checks the nonce, and the library does not return one that it generated itself.
  const nonce = createRandomHexId();
  const {authorizationCode, codeVerifier} = await authorize({
    serviceConfiguration: {authorizationEndpoint, tokenEndpoint},
    clientId,
    redirectUrl: REDIRECT_URI,
    scopes: ['openid', 'profile', 'email'],
    // On a shared tablet, the browser may still hold the previous user's session.
    additionalParameters: {nonce, prompt: 'login'},
    skipCodeExchange: true,
  });
  if (!authorizationCode || !codeVerifier) {
    throw new Error('The authorization result has no authorizationCode or no codeVerifier');
  }
  return {code: authorizationCode, codeVerifier, nonce, redirectUri: REDIRECT_URI};
}

export const sso: SsoService = {
  async requestAuthorization(provider) {
    try {
      return await requestAuthorizationCode(provider);
    } catch (error) {
      if (error instanceof Error && CANCELLATION_PATTERN.test(error.message)) {
        return null;
      }
      throw error;
    }
  },
};
