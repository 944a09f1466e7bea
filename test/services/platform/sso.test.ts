import {sso} from '../../../src/services/platform/native/sso';

const mockAuthorize = jest.fn();

jest.mock('react-native-app-auth', () => ({authorize: (config: object) => mockAuthorize(config)}));
jest.mock('react-native-get-random-values', () => ({}));

const PROVIDER = {
  issuer: 'https://login.example',
  clientId: 'dewmark',
  authorizationEndpoint: 'https://login.example/authorize',
  tokenEndpoint: 'https://login.example/token',
};

test('returns the code with the verifier and the nonce that it sent', async () => {
  mockAuthorize.mockResolvedValue({authorizationCode: 'code', codeVerifier: 'verifier'});

  const authorization = await sso.requestAuthorization(PROVIDER);

  expect(authorization).toEqual({
    code: 'code',
    codeVerifier: 'verifier',
    nonce: expect.stringMatching(/^[0-9a-f]{32}$/),
    redirectUri: 'uk.dewmark.app:/sso',
  });
  expect(mockAuthorize.mock.lastCall).toMatchObject([
    {skipCodeExchange: true, additionalParameters: {nonce: authorization?.nonce}},
  ]);
});

test.each([
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'User cancelled flow',
  'Data intent is null',
])('resolves to null for the cancellation "%s"', async message => {
  mockAuthorize.mockRejectedValue(new Error(message));

  expect(await sso.requestAuthorization(PROVIDER)).toBeNull();
});

test('rejects for any other error', async () => {
  mockAuthorize.mockRejectedValue(new Error('(org.openid.appauth.general error -5.)'));

  await expect(sso.requestAuthorization(PROVIDER)).rejects.toThrow('error -5');
});
