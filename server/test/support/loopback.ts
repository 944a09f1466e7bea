import type {RequestListener} from 'node:http';
import {onTestFinished} from 'vitest';
import {type LoopbackServer, startLoopbackServer} from '../../dev/loopbackServer';
import type {OutboundPolicy} from '../../src/http/outbound';

/** Under this policy a test cannot reach another machine. */
export const LOOPBACK_ONLY_POLICY: OutboundPolicy = {
  allowedProtocols: ['http:'],
  allowedAddressRanges: ['loopback'],
};

/** Starts a server that stops at the end of the current test. */
export async function startTemporaryServer(listener?: RequestListener): Promise<LoopbackServer> {
  const loopbackServer = await startLoopbackServer(listener);
  onTestFinished(loopbackServer.stop);
  return loopbackServer;
}
