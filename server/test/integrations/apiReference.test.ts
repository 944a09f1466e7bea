import {expect, test} from 'vitest';
import {createClient} from '../support/client';
import {startTestServer} from '../support/server';

const client = createClient(await startTestServer());

test('serves the OpenAPI document with the scope of each route', async () => {
  const {body} = await client.get('/openapi.json');

  expect(body).toMatchObject({
    paths: {'/cases': {post: {security: [{accessToken: []}, {apiKey: ['cases:write']}]}}},
  });
});

test('limits the reference page to its own origin', async () => {
  const {headers} = await client.get('/docs');

  expect(headers.get('Content-Security-Policy')).toContain(
    "default-src 'self';img-src 'self' data:;",
  );
});
