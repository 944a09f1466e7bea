import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {type Request, type Response, Router} from 'express';
import type {Context} from '../dependencies';
import {API_KEY_PREFIX, authoriseApiKey} from '../modules/apiKeys/service';
import {authenticateCookie} from '../modules/auth/cookieSessions';
import type {Principal} from '../modules/auth/principal';
import {authenticateAccessToken} from '../modules/auth/sessions';
import type {BinaryContent, ResponseDefinition, Route} from './defineRoute';
import {ApiError} from './errors';
import {parseRequest} from './parseRequest';

async function authoriseRequest(
  context: Context,
  {roles, scope}: Route,
  request: Request,
): Promise<Principal | null> {
  if (roles === 'public') {
    return null;
  }
  const bearerToken = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (bearerToken?.startsWith(API_KEY_PREFIX)) {
    return authoriseApiKey(context, bearerToken, scope);
  }
  const principal = bearerToken
    ? await authenticateAccessToken(context, bearerToken)
    : await authenticateCookie(context, request);
  if (!roles.includes(principal.role)) {
    throw new ApiError('forbidden');
  }
  return principal;
}

async function sendBinaryContent(
  response: Response,
  {contentType, bytes, fileName}: BinaryContent,
): Promise<void> {
  if (fileName) {
    response.attachment(fileName);
  }
  response.type(contentType);
  if (Buffer.isBuffer(bytes)) {
    response.send(bytes);
    return;
  }
  await pipeline(bytes, response).catch((error: NodeJS.ErrnoException) => {
    // A premature close means that the client cancelled the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}

async function sendGzippedJson(response: Response, result: unknown): Promise<void> {
  const bytes = await promisify(gzip)(JSON.stringify(result));
  response.type('json').set('Content-Encoding', 'gzip').vary('Accept-Encoding').send(bytes);
}

async function sendResult(
  definition: ResponseDefinition,
  response: Response,
  result: unknown,
): Promise<void> {
  if (Buffer.isBuffer(result)) {
    response.type('json').send(result);
  } else if (definition.isCompressed && response.req.acceptsEncodings('gzip')) {
    await sendGzippedJson(response, result);
  } else if (definition.schema) {
    response.json(result);
  } else if (definition.contentTypes) {
    await sendBinaryContent(response, result as BinaryContent);
  } else {
    response.end();
  }
}

export function createRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    const defaultStatus = Math.min(...Object.keys(route.response.statuses).map(Number));

    router[route.method](expressPath, async (request, response) => {
      // Authorisation comes first, so that an anonymous caller cannot make the server buffer a photo.
      const principal = await authoriseRequest(context, route, request);
      const input = await parseRequest(route.request ?? {}, request, response);
      response.status(defaultStatus).set('Cache-Control', 'no-store');
      const result = await route.handle({...input, context, principal, request, response});
      await sendResult(route.response, response, result);
    });
  }
  return router;
}
