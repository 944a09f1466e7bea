import type {CreatedApiKey} from '../../src/modules/apiKeys/schemas';
import {API_SCOPES, type ApiScope} from '../../src/modules/auth/principal';
import {type Client, createClient, requireSuccess} from './client';
import type {TestServer} from './server';

/** Creates an API key as `admin`, and returns it with a client that sends it. */
export async function createApiKeyClient(
  server: TestServer,
  admin: Client,
  scopes: readonly ApiScope[] = API_SCOPES,
) {
  const apiKey = requireSuccess(
    await admin.post<CreatedApiKey>('/api-keys', {name: 'Housing system', scopes}),
  );
  return {...apiKey, ...createClient(server, () => apiKey.key)};
}
