import {callApi} from '../callApi';
import type {paths} from '../schema';
import type {ApiClient, AuthResult} from '../types';
import {isAuthResult} from './auth.api';

type SsoExchange = paths['/auth/sso']['post']['requestBody']['content']['application/json'];

export function getSsoProvider(api: ApiClient, orgCode: string) {
  return callApi(signal => api.GET('/auth/sso/provider', {params: {query: {orgCode}}, signal}), {
    isValid: data => typeof data?.issuer === 'string',
  });
}

export function exchangeSsoCode(api: ApiClient, body: SsoExchange): Promise<AuthResult> {
  return callApi(signal => api.POST('/auth/sso', {body, signal}), {isValid: isAuthResult});
}
