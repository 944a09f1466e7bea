import {callApi} from '../callApi';
import type {ApiClient, AuthResult, Credentials, PasswordChange} from '../types';

/** Signing out waits for this request, and goes ahead without it. */
const LOG_OUT_TIMEOUT_MS = 3000;

export function isAuthResult(data: Partial<AuthResult> | undefined): boolean {
  return typeof data?.accessToken === 'string';
}

function isNoContent(_data: unknown, response: Response): boolean {
  return response.status === 204;
}

export function logIn(api: ApiClient, body: Credentials): Promise<AuthResult> {
  return callApi(signal => api.POST('/auth/login', {body, signal}), {isValid: isAuthResult});
}

export function refreshTokens(api: ApiClient, refreshToken: string): Promise<AuthResult> {
  return callApi(signal => api.POST('/auth/refresh', {body: {refreshToken}, signal}), {
    isValid: isAuthResult,
  });
}

export function logOut(api: ApiClient): Promise<void> {
  return callApi(signal => api.POST('/auth/logout', {signal}), {
    isValid: isNoContent,
    timeoutMs: LOG_OUT_TIMEOUT_MS,
  });
}

export function changePassword(api: ApiClient, body: PasswordChange): Promise<void> {
  return callApi(signal => api.POST('/auth/password', {body, signal}), {isValid: isNoContent});
}
