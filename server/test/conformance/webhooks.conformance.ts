import {expect, test} from 'vitest';
import {buildSignatureHeaders} from '../../src/modules/webhooks/signatures';
import {readReferenceJson} from './exchangeValidators';

interface Vector {
  testSecret: string;
  body: string;
  headers: Record<'webhook-id' | 'webhook-timestamp', string>;
}

test('both webhook signatures match the vector', async () => {
  const {testSecret, body, headers} = await readReferenceJson<Vector>('webhook_vector.json');
  const sentAt = new Date(Number(headers['webhook-timestamp']) * 1000).toISOString();

  expect(buildSignatureHeaders({id: headers['webhook-id'], body}, [testSecret], sentAt)).toEqual(
    headers,
  );
});
