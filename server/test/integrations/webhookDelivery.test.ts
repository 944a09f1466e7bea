import {createHmac} from 'node:crypto';
import {Webhook} from 'standardwebhooks';
import {describe, expect, test} from 'vitest';
import {createOutboundClient} from '../../src/http/outbound';
import {getRetryTime} from '../../src/modules/webhooks/attemptDelivery';
import {sendTestEvent} from '../../src/modules/webhooks/deliveries';
import {deliverWebhooks} from '../../src/modules/webhooks/jobs';
import {claimDueDelivery, selectEncryptedEndpoint} from '../../src/modules/webhooks/queries';
import type {WebhookDelivery} from '../../src/modules/webhooks/schemas';
import {buildSignatureHeaders} from '../../src/modules/webhooks/signatures';
import {LOOPBACK_ONLY_POLICY} from '../support/loopback';
import {createTestOrganisation} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';
import {createSubscriber, runScheduledJobs, setEndpoint, startReceiver} from './webhookReceiver';

const server = await startTestServer({outboundPolicy: LOOPBACK_ONLY_POLICY});

describe('signatures', () => {
  test('match a vector computed with OpenSSL', () => {
    const secret = `whsec_${Buffer.from('a fixed key for a test vector').toString('base64')}`;

    expect(buildSignatureHeaders({id: 'event-1', body: '{"note":"Tŷ"}'}, [secret], NOW)).toEqual({
      'X-Signature': 'eb7478fde67bd6beff691d80c20b5d811da217e6f6eecdcc5b16d2fea580d47c',
      'webhook-id': 'event-1',
      'webhook-timestamp': '1799748000',
      'webhook-signature': 'v1,+39oPFr2FT7HLUQ2KiUe8/oCMX3Do6ZS+cBN0n28c6c=',
    });
  });

  test('cover the body that is received', async () => {
    const {admin, receiver, secret} = await createSubscriber(server);

    await admin.post('/webhook/test');

    const {headers, body} = receiver.requests[0]!;
    expect(headers['x-signature']).toBe(createHmac('sha256', secret).update(body).digest('hex'));
  });

  test.each([
    ['2027-01-13T09:59:00.000Z', 2],
    ['2027-01-13T10:00:00.000Z', 1],
  ])('at %s, the day after a rotation, use the newest %i secrets', async (instant, secretCount) => {
    const {admin, receiver, secret} = await createSubscriber(server);
    const rotation = await admin.post<{secret: string}>('/webhook/secret');
    server.setTime(instant);

    await admin.post('/webhook/test');

    const {headers, body, event} = receiver.requests[0]!;
    const signatures = [rotation.body.secret, secret].map(key =>
      new Webhook(key).sign(event.id, new Date(instant), body),
    );
    expect(headers['webhook-signature']).toBe(signatures.slice(0, secretCount).join(' '));
  });
});

describe('retries', () => {
  test.each([
    [0, NOW, '2027-01-12T10:01:00.000Z'],
    [3, NOW, '2027-01-12T10:08:00.000Z'],
    [20, NOW, '2027-01-12T14:00:00.000Z'],
    [20, '2027-01-15T09:00:00.000Z', '2027-01-15T10:00:00.000Z'],
    [21, '2027-01-15T10:00:00.000Z', null],
  ])(
    'after %i earlier attempts, a failure at %s is retried at %s',
    (attemptCount, now, expected) => {
      expect(getRetryTime({attemptCount, retryUntil: '2027-01-15T10:00:00.000Z'}, now)).toBe(
        expected,
      );
    },
  );

  test('send the same body until the receiver accepts it', async () => {
    const {lead, receiver} = await createSubscriber(server, [500, 503]);
    await lead.createCase();

    for (const time of ['10:00', '10:01', '10:03', '11:00']) {
      await runScheduledJobs(server, `2027-01-12T${time}:00.000Z`);
    }

    const bodies = receiver.requests.map(({body}) => body);
    expect(bodies).toEqual([bodies[0], bodies[0], bodies[0]]);
  });

  test('wait for the delay', async () => {
    const {lead, receiver} = await createSubscriber(server, [500]);
    await lead.createCase();

    await runScheduledJobs(server, NOW);
    await runScheduledJobs(server, '2027-01-12T10:00:59.000Z');

    expect(receiver.requests).toHaveLength(1);
  });

  test('end after three days', async () => {
    const {lead, listDeliveries} = await createSubscriber(server, [500]);
    await lead.createCase();

    await runScheduledJobs(server, '2027-01-15T10:00:00.000Z');

    expect(await listDeliveries({status: 'failed'})).toMatchObject([
      {event: {type: 'case.created'}, lastResult: 'HTTP 500', nextAttemptAt: null},
    ]);
  });

  test('resume a delivery whose process died during the attempt', async () => {
    const {orgId, lead, receiver} = await createSubscriber(server);
    await lead.createCase();
    await claimDueDelivery(server.context.database, orgId, NOW, '2027-01-12T10:01:00.000Z');
    await server.runJobs();

    await runScheduledJobs(server, '2027-01-12T10:01:00.000Z');

    expect(receiver.requests).toMatchObject([{headers: {'webhook-timestamp': '1799748060'}}]);
  });
});

describe('a delivery', () => {
  test('is sent once by concurrent workers', async () => {
    const {orgId, lead, receiver} = await createSubscriber(server);
    await lead.createCase();

    await Promise.all(Array.from({length: 5}, () => deliverWebhooks(server.context, {orgId})));

    expect(receiver.requests).toHaveLength(1);
  });

  test('can be sent again with the same event id', async () => {
    const {admin, receiver} = await createSubscriber(server, [500]);
    const {event} = (await admin.post<WebhookDelivery>('/webhook/test')).body;

    const {body} = await admin.post(`/webhook/deliveries/${event.id}/attempts`);

    expect(body).toMatchObject({status: 'delivered', attemptCount: 2, lastResult: 'HTTP 204'});
    expect(receiver.requests).toMatchObject([{event}, {event}]);
  });

  test('does not follow a redirect', async () => {
    const target = await startReceiver();
    const {admin} = await createSubscriber(server, [307], {Location: target.url});

    const {body} = await admin.post('/webhook/test');

    expect(body).toMatchObject({
      status: 'failed',
      lastResult: 'HTTP 307. Redirects are not followed',
    });
    expect(target.requests).toEqual([]);
  });

  test('is refused when its host name resolves to an address that is not public', async () => {
    const {orgId, admin, receiver} = await createSubscriber(server);
    await setEndpoint(admin, `http://localhost:${receiver.port}`);
    const outbound = createOutboundClient({
      allowedProtocols: ['http:'],
      allowedAddressRanges: ['unicast'],
    });

    const {lastResult} = await sendTestEvent({...server.context, outbound}, orgId);

    expect(lastResult).toBe('The address must be on the public internet');
    expect(receiver.requests).toEqual([]);
  });

  test('fails when the receiver drops the connection', async () => {
    const {admin, receiver} = await createSubscriber(server);
    receiver.server.removeAllListeners('request').on('request', ({socket}) => socket.destroy());

    const {body} = await admin.post('/webhook/test');

    expect(body).toMatchObject({status: 'failed', lastResult: 'No response'});
  });

  test.each([
    ['2027-02-11T10:00:00.000Z', 1],
    ['2027-02-11T10:01:00.000Z', 0],
  ])('is kept for 30 days: at %s the history holds %i', async (instant, expectedCount) => {
    const {admin, listDeliveries} = await createSubscriber(server, [500]);
    await admin.post('/webhook/test');

    await runScheduledJobs(server, instant);

    expect(await listDeliveries({status: 'failed'})).toHaveLength(expectedCount);
  });
});

describe('the endpoint', () => {
  test('is stored encrypted', async () => {
    const {orgId, secret, receiver} = await createSubscriber(server);

    const {encryptedWebhookEndpoint} = await selectEncryptedEndpoint(
      server.context.database,
      orgId,
    );

    expect([secret, receiver.url].filter(text => encryptedWebhookEndpoint!.includes(text))).toEqual(
      [],
    );
  });

  test('is returned without its secret', async () => {
    const {admin, receiver} = await createSubscriber(server);

    expect((await admin.get('/webhook')).body).toEqual({url: receiver.url});
  });

  test('sends waiting events to a changed address', async () => {
    const {admin, lead} = await createSubscriber(server);
    const newReceiver = await startReceiver();
    await lead.createCase();

    await setEndpoint(admin, newReceiver.url);
    await server.runJobs();

    expect(newReceiver.requests).toMatchObject([{event: {type: 'case.created'}}]);
  });

  test('sends nothing once it is removed', async () => {
    const {admin, lead, collectEvents} = await createSubscriber(server);
    await lead.createCase();

    await admin.sendRequest('delete', '/webhook');

    expect(await collectEvents()).toEqual([]);
  });

  test('refuses text that is not a URL', async () => {
    const {admin} = await createTestOrganisation(server);

    const {body} = await admin.sendRequest('put', '/webhook', {body: {url: 'our housing system'}});

    expect(body.errors).toEqual([{field: 'url', message: 'The address must start with https://'}]);
  });

  test.each(['/webhook/test', '/webhook/secret'])('is required by %s', async path => {
    const {admin} = await createTestOrganisation(server);

    expect((await admin.post(path)).body.code).toBe('webhook_not_configured');
  });
});
