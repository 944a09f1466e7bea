import {expect, test, vi} from 'vitest';
import {
  createOutboundClient,
  OutboundPolicyError,
  PUBLIC_HTTPS_POLICY,
} from '../../src/http/outbound';
import {LOOPBACK_ONLY_POLICY, startTemporaryServer} from '../support/loopback';

const productionClient = createOutboundClient(PUBLIC_HTTPS_POLICY);
const loopbackClient = createOutboundClient(LOOPBACK_ONLY_POLICY);

test.each(['127.0.0.1', 'localhost', '[::ffff:127.0.0.1]', '2130706433'])(
  'the production policy does not connect to a loopback server named %s',
  async host => {
    const {server, port} = await startTemporaryServer();
    const onConnection = vi.fn();
    server.on('connection', onConnection);

    const request = productionClient.fetch(`https://${host}:${port}`);

    await expect(request).rejects.toThrow(OutboundPolicyError);
    expect(onConnection).not.toHaveBeenCalled();
  },
);

test('the production policy refuses plain HTTP', async () => {
  const {url} = await startTemporaryServer();

  expect(productionClient.findUrlProblem(url)).toBe('The address must start with https://');
});

test('sends the body to an allowed address', async () => {
  const {url} = await startTemporaryServer((request, response) => request.pipe(response));

  const response = await loopbackClient.fetch(url, {method: 'POST', body: 'Tŷ Gwyn'});

  expect(await response.text()).toBe('Tŷ Gwyn');
});

test('returns a redirect instead of following it', async () => {
  const target = await startTemporaryServer((_request, response) => response.end());
  const {url} = await startTemporaryServer((_request, response) =>
    response.writeHead(302, {Location: target.url}).end(),
  );

  expect((await loopbackClient.fetch(url)).status).toBe(302);
});

test('rejects a response over 1 MB', async () => {
  const {url} = await startTemporaryServer((_request, response) =>
    response.end(Buffer.alloc(1024 * 1024 + 1)),
  );

  await expect(loopbackClient.fetch(url)).rejects.toThrow('exceeded max size');
});
