import type {ChainVerification} from '@dewmark/domain';
import {callApi} from '../callApi';
import type {ApiClient} from '../types';

export function getChainVerification(api: ApiClient, uprn: string): Promise<ChainVerification> {
  return callApi(
    signal => api.GET('/properties/{uprn}/verification', {params: {path: {uprn}}, signal}),
    {
      isValid: data => typeof data?.isIntact === 'boolean',
    },
  );
}
