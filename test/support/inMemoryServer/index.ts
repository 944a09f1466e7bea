import {randomUUID} from 'node:crypto';
import {countUtf8Bytes, LIMITS} from '@dewmark/domain';
import type {PushRequest} from '../../../src/services/api/types';
import {createFakeClock} from '../fakeServices';
import {createNetworkError, waitUnlessAborted} from '../fakeTransport';
import {
  changePassword,
  createAuthenticator,
  createTenant,
  createUser,
  updateUser,
} from './accounts';
import {getPhoto, storePhoto} from './photos';
import {pullCases, pullProperties} from './pull';
import {pushItems} from './push';
import {getOrganisation, ProblemError, type Tenant} from './state';

const STALE_CHAIN_HEAD = 'stale';
const TRAILING_ID_PATTERN = /[\da-f-]{36}$/;

async function readJson(request: Request) {
  const text = await request.text();
  if (countUtf8Bytes(text) > LIMITS.pushBytes) {
    throw new ProblemError('payload_too_large');
  }
  return JSON.parse(text);
}

function convertToResponse(result: unknown): Response {
  if (result instanceof Response) {
    return result;
  }
  return result === undefined ? new Response(null, {status: 204}) : Response.json(result);
}

/** The account, sync and photo endpoints, in memory. test/contract checks their behaviour. */
export function createInMemoryServer() {
  const tenants = new Map<string, Tenant>();
  const clock = createFakeClock();
  const getNow = () => new Date(clock.getTimeMs()).toISOString();
  const authenticator = createAuthenticator(tenants, getNow);
  const switches = {
    delayMs: 0,
    isOffline: false,
    /** While set, every request gets this refusal: 401 `invalid_token` or 403 `disabled`. */
    refusalStatus: null as 401 | 403 | null,
    /** The number of seals that will get 409 `chain_head_changed`. */
    chainConflictCount: 0,
  };

  function applyConflictSwitch(body: PushRequest): PushRequest {
    if (switches.chainConflictCount === 0 || !body.items.some(item => item.op === 'seal')) {
      return body;
    }
    switches.chainConflictCount -= 1;
    return {...body, chainHead: STALE_CHAIN_HEAD};
  }

  async function routeAuthenticatedRequest(request: Request, route: string): Promise<unknown> {
    const {pathname, searchParams} = new URL(request.url);
    const id = TRAILING_ID_PATTERN.exec(pathname)?.[0] ?? '';
    const grant = authenticator.authenticate(request);
    const caller = {tenant: grant.tenant, user: grant.user, now: getNow()};
    switch (route) {
      case 'POST /auth/logout':
        authenticator.grants.delete(grant);
        return undefined;
      case 'POST /auth/password':
        return changePassword(caller, await readJson(request));
      case 'POST /users':
        return createUser(caller.tenant, await readJson(request));
      case 'PATCH /users/{id}':
        return updateUser(caller.tenant, id, await readJson(request));
      case 'POST /sync/push':
        return pushItems(caller, applyConflictSwitch(await readJson(request)));
      case 'GET /sync/pull':
        return pullCases(caller, searchParams);
      case 'GET /sync/properties':
        return pullProperties(caller, searchParams);
      case 'PUT /photos/{id}':
        return storePhoto(caller, id, request);
      case 'GET /photos/{id}':
        return getPhoto(caller, id);
      default:
        throw new ProblemError('not_found');
    }
  }

  async function routeRequest(request: Request): Promise<unknown> {
    if (switches.refusalStatus) {
      throw new ProblemError(switches.refusalStatus === 401 ? 'invalid_token' : 'disabled');
    }
    const route = `${request.method} ${new URL(request.url).pathname.replace(TRAILING_ID_PATTERN, '{id}')}`;
    switch (route) {
      case 'POST /organisations': {
        const tenant = createTenant(await readJson(request));
        tenants.set(tenant.settings.orgCode, tenant);
        return getOrganisation(tenant);
      }
      case 'POST /auth/login':
        return authenticator.logIn(await readJson(request));
      case 'POST /auth/refresh':
        return authenticator.refreshTokens(await readJson(request));
      default:
        return routeAuthenticatedRequest(request, route);
    }
  }

  async function sendRequest(request: Request): Promise<Response> {
    if (switches.delayMs > 0) {
      await waitUnlessAborted(request, resume => setTimeout(resume, switches.delayMs));
    }
    if (switches.isOffline) {
      throw createNetworkError();
    }
    try {
      return convertToResponse(await routeRequest(request));
    } catch (error) {
      if (error instanceof ProblemError) {
        return error.toResponse();
      }
      throw error;
    }
  }

  return {
    baseUrl: 'https://dewmark.test',
    sendRequest,
    switches,
    clock,
    /** By organisation code. A test may change a tenant as someone with database access could. */
    tenants,
    expireAccessTokens: () => authenticator.grants.forEach(grant => (grant.accessToken = null)),
    /** Returns the function that restores the backup and rotates the epoch. */
    createBackup(tenant: Tenant): () => void {
      const data = structuredClone(tenant.data);
      return () =>
        Object.assign(tenant, {data, epoch: randomUUID(), epochStartRevision: data.revision});
    },
  };
}
