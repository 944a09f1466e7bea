import type {Problem, PushRequest} from '../../src/services/api/types';
import {ProblemError, type ProblemCode} from './inMemoryServer/state';

export const PULL = 'GET /sync/pull';
export const PUSH = 'POST /sync/push';
export const UPLOAD = 'PUT /photos';

export type SendRequest = (request: Request) => Promise<Response>;

type Interceptor = (request: Request, forward: SendRequest) => Promise<Response>;

export function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

/** Resolves when `start` calls back, or rejects if the request is aborted first. */
export function waitUnlessAborted(
  {signal}: Request,
  start: (resume: () => void) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
    start(resolve);
  });
}

/** One device's network. A `route` is the start of a method and path, such as "PUT /photos". */
export function createFakeTransport(sendToServer: SendRequest) {
  const interceptors: {route: string; intercept: Interceptor}[] = [];
  const sentRoutes: string[] = [];

  const transport = {
    isConnected: true,
    delayMs: 0,

    async fetch(request: Request): Promise<Response> {
      request.signal.throwIfAborted();
      if (transport.delayMs > 0) {
        await waitUnlessAborted(request, resume => setTimeout(resume, transport.delayMs));
      }
      if (!transport.isConnected) {
        throw createNetworkError();
      }
      const sentRoute = `${request.method} ${new URL(request.url).pathname}`;
      sentRoutes.push(sentRoute);
      const index = interceptors.findIndex(({route}) => sentRoute.startsWith(route));
      const [interceptor] = index === -1 ? [] : interceptors.splice(index, 1);
      return interceptor ? interceptor.intercept(request, sendToServer) : sendToServer(request);
    },

    countRequests: (route: string) => sentRoutes.filter(sent => sent.startsWith(route)).length,

    /** Forgets the requests that were counted and the interceptors that were not used. */
    reset(): void {
      sentRoutes.length = 0;
      interceptors.length = 0;
    },

    /** Handles one request. Several interceptors of a route take its requests in turn. */
    interceptNext(route: string, intercept: Interceptor): void {
      interceptors.push({route, intercept});
    },

    refuseNextRequest(route: string, code: ProblemCode, extensions?: Partial<Problem>): void {
      transport.interceptNext(route, async () => new ProblemError(code, extensions).toResponse());
    },

    /** Refuses the next push, and names its first item as the cause. */
    refuseNextItem(code: ProblemCode, extensions?: Partial<Problem>): void {
      transport.interceptNext(PUSH, async request => {
        const {items}: PushRequest = await request.json();
        return new ProblemError(code, {...extensions, itemId: items[0]?.id}).toResponse();
      });
    },

    /** The server handles the request, and the device sees a network error. */
    loseNextResponse(route: string): void {
      transport.interceptNext(route, async (request, forward) => {
        await (await forward(request)).arrayBuffer();
        throw createNetworkError();
      });
    },

    duplicateNextRequest(route: string): void {
      transport.interceptNext(route, async (request, forward) => {
        const [duplicateResponse, response] = await Promise.all([
          forward(request.clone()),
          forward(request),
        ]);
        await duplicateResponse.arrayBuffer();
        return response;
      });
    },

    /** Resolves, once the request is in flight, to the function that lets it reach the server. */
    holdNextRequest(route: string): Promise<() => void> {
      return new Promise(resolve => {
        transport.interceptNext(route, async (request, forward) => {
          await waitUnlessAborted(request, resolve);
          return forward(request);
        });
      });
    },
  };
  return transport;
}
