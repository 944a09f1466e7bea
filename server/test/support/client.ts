import type {Photo, SurveyRecord} from '@dewmark/domain';
import type {Problem} from '../../src/http/errors';
import type {Case} from '../../src/modules/cases/schemas';
import type {PullResult, PushRequest, PushResult} from '../../src/modules/sync/schemas';
import {buildNewCase, buildSealItem, PHOTO_BYTES} from './builders';

interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** The parsed JSON: `Body` on success, a problem otherwise. */
  body: Body & Omit<Problem, keyof Body>;
  bytes: Buffer;
}

export interface RequestOptions {
  /** A Buffer is sent as it is; any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  query?: Record<string, string>;
}

/** Returns the body of a response on which a test's set-up depends. */
export function requireSuccess<Body>({status, body, bytes}: ApiResponse<Body>): Body {
  if (status >= 300) {
    throw new Error(`Expected a 2xx status, received ${status}: ${bytes.toString()}`);
  }
  return body;
}

export function createClient(
  server: {baseUrl: string},
  getAccessToken?: () => string | Promise<string>,
) {
  async function sendRequest<Body = unknown>(
    method: string,
    path: string,
    {body, headers, query}: RequestOptions = {},
  ): Promise<ApiResponse<Body>> {
    const search = query ? `?${new URLSearchParams(query).toString()}` : '';
    const response = await fetch(server.baseUrl + path + search, {
      method: method.toUpperCase(),
      headers: {
        ...(getAccessToken && {Authorization: `Bearer ${await getAccessToken()}`}),
        ...(body !== undefined && {'Content-Type': 'application/json'}),
        ...headers,
      },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const json = JSON.parse(isJson ? bytes.toString() : '{}') as ApiResponse<Body>['body'];
    return {status: response.status, headers: response.headers, body: json, bytes};
  }

  const get = <Body = unknown>(path: string, query?: Record<string, string>) =>
    sendRequest<Body>('get', path, {query});
  const post = <Body = unknown>(path: string, body?: unknown) =>
    sendRequest<Body>('post', path, {body});
  const patch = <Body = unknown>(path: string, body: unknown) =>
    sendRequest<Body>('patch', path, {body});

  function pushItems(caseId: string, items: object[], fields: Partial<PushRequest> = {}) {
    return post<PushResult>('/sync/push', {caseId, items, ...fields});
  }

  function pushSeal(survey: SurveyRecord, chainHead: string | null = null) {
    return pushItems(survey.caseId, [buildSealItem(survey)], {chainHead});
  }

  function uploadPhoto(caseId: string, photo: Photo, bytes: Buffer = PHOTO_BYTES) {
    const headers = {'Content-Type': photo.contentType, 'X-Content-SHA256': photo.sha256};
    return sendRequest('put', `/photos/${photo.id}`, {query: {caseId}, headers, body: bytes});
  }

  // The functions below are for set-up: each returns the body, and throws on an error status.

  async function pullCases(since = '', query: Record<string, string> = {}): Promise<PullResult> {
    return requireSuccess(await get<PullResult>('/sync/pull', {since, ...query}));
  }

  async function createCase(fields?: Parameters<typeof buildNewCase>[0]): Promise<Case> {
    return requireSuccess(await post<Case>('/cases', buildNewCase(fields)));
  }

  async function getCase(caseId: string): Promise<Case> {
    return requireSuccess(await get<Case>(`/cases/${caseId}`));
  }

  /** Uploads `photoBytes` for each photo, seals onto the current head and returns the new entry. */
  async function sealSurvey(survey: SurveyRecord, photoBytes?: Buffer) {
    await Promise.all(survey.photos.map(photo => uploadPhoto(survey.caseId, photo, photoBytes)));
    const {chain} = await getCase(survey.caseId);
    const result = requireSuccess(await pushSeal(survey, chain.at(-1)?.sealHash));
    return result.case!.chain.at(-1)!;
  }

  return {
    sendRequest,
    get,
    post,
    patch,
    pushItems,
    pushSeal,
    uploadPhoto,
    pullCases,
    createCase,
    getCase,
    sealSurvey,
  };
}

export type Client = ReturnType<typeof createClient>;
