import {lookup} from 'node:dns';
import {isIP, type LookupFunction} from 'node:net';
import ipaddr from 'ipaddr.js';
import type {Agent} from 'undici';

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 1024 * 1024;
const PRIVATE_ADDRESS_MESSAGE = 'The address must be on the public internet';

/** Limits the requests that the server sends to addresses that an administrator supplies. */
export interface OutboundPolicy {
  allowedProtocols: readonly string[];
  /** Range names from ipaddr.js. `unicast` is every address outside the special-purpose ranges. */
  allowedAddressRanges: readonly string[];
}

export const PUBLIC_HTTPS_POLICY: OutboundPolicy = {
  allowedProtocols: ['https:'],
  allowedAddressRanges: ['unicast'],
};

/** The policy refused a request before any connection was made. `message` can be shown to users. */
export class OutboundPolicyError extends Error {}

export interface OutboundClient {
  /** Returns why the policy refuses `url`, or null. A host name is only resolved by `fetch`. */
  findUrlProblem: (url: string) => string | null;
  /** Returns a buffered response. A redirect is returned as it is, and never followed. */
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
}

function isAddressAllowed(policy: OutboundPolicy, address: string): boolean {
  return policy.allowedAddressRanges.includes(ipaddr.process(address).range());
}

function findUrlProblem(policy: OutboundPolicy, urlText: string): string | null {
  const url = URL.parse(urlText);
  if (!url || !policy.allowedProtocols.includes(url.protocol)) {
    return 'The address must start with https://';
  }
  if (url.username || url.password) {
    return 'The address must not contain a username or password';
  }
  const host = url.hostname.replace(/^\[|\]$/g, '');
  return isIP(host) && !isAddressAllowed(policy, host) ? PRIVATE_ADDRESS_MESSAGE : null;
}

/** Checks the addresses that the socket connects to, so DNS rebinding cannot bypass `policy`. */
function createCheckedLookup(policy: OutboundPolicy): LookupFunction {
  return (hostname, options, callback) => {
    lookup(hostname, {...options, all: true}, (error, addresses) => {
      const isRefused = !error && addresses.some(({address}) => !isAddressAllowed(policy, address));
      callback(isRefused ? new OutboundPolicyError(PRIVATE_ADDRESS_MESSAGE) : error, addresses);
    });
  };
}

/** undici is imported on first use, so that a server that sends nothing does not hold it in memory. */
async function createAgent(policy: OutboundPolicy): Promise<Agent> {
  const undici = await import('undici');
  return new undici.Agent({
    // With `autoSelectFamily`, the socket expects the array form of the lookup result.
    connect: {lookup: createCheckedLookup(policy), autoSelectFamily: true},
    maxResponseSize: MAX_RESPONSE_BYTES,
  });
}

export function createOutboundClient(policy: OutboundPolicy): OutboundClient {
  let agentPromise: Promise<Agent> | undefined;

  async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
    const problem = findUrlProblem(policy, url);
    if (problem) {
      throw new OutboundPolicyError(problem);
    }
    agentPromise ??= createAgent(policy);
    const agent = await agentPromise;
    const {origin, pathname, search} = new URL(url);
    const webRequest = new Request(url, init);
    // Unlike `fetch`, `request` does not decompress, so `maxResponseSize` also bounds memory.
    const response = await agent.request({
      origin,
      path: pathname + search,
      method: webRequest.method,
      headers: webRequest.headers,
      body: webRequest.body && Buffer.from(await webRequest.arrayBuffer()),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body = await response.body.arrayBuffer();
    return new Response(body.byteLength > 0 ? body : null, {
      status: response.statusCode,
      headers: Object.entries(response.headers).map(([name, value]) => [name, String(value)]),
    });
  }

  return {findUrlProblem: url => findUrlProblem(policy, url), fetch: sendRequest};
}
