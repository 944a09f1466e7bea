import {uploadPhoto} from '../../../src/services/api/endpoints/photos.api';
import {createAuthenticatedClient} from '../../../src/services/api/httpClient';
import {buildPhoto} from '../../support/builders';
import {requireValue} from '../../support/testDevice';

// React Native's Request, Response and Headers are this polyfill's, not Node's.
const polyfill = jest.requireActual<typeof globalThis>('whatwg-fetch');
const nodeClasses = {Request, Response, Headers};

beforeEach(() => {
  Object.assign(globalThis, {
    Request: polyfill.Request,
    Response: polyfill.Response,
    Headers: polyfill.Headers,
  });
});

afterEach(() => {
  Object.assign(globalThis, nodeClasses);
});

test('repeats a binary request after a token refresh with React Native’s fetch classes', async () => {
  const bytes = new Uint8Array([0, 128, 255]);
  const photo = buildPhoto(bytes);
  const fetch = jest
    .fn<Promise<Response>, [Request]>()
    .mockResolvedValueOnce(new Response('', {status: 401}))
    .mockResolvedValueOnce(new Response('{"accessToken":"new","refreshToken":"new"}'))
    .mockResolvedValueOnce(new Response(JSON.stringify(photo)));
  const api = createAuthenticatedClient(
    {config: {apiBaseUrl: 'https://dewmark.test', appVersion: '', deviceName: ''}, fetch},
    {
      initialTokens: {accessToken: 'old', refreshToken: 'old'},
      saveTokens: async () => {},
      closeSignal: new AbortController().signal,
    },
  );

  await uploadPhoto(api, {...photo, caseId: 'case', bytes});

  const request = requireValue(fetch.mock.lastCall)[0];
  expect(Object.fromEntries(request.headers)).toEqual({
    authorization: 'Bearer new',
    'content-type': 'image/jpeg',
    'x-content-sha256': photo.sha256,
  });
  expect(new Uint8Array(await request.arrayBuffer())).toEqual(bytes);
});
