import {parseBuildSettings} from '../../../src/config/buildSettings';

const API_BASE_URL = 'https://dewmark.example';

test('removes the trailing slash from API_BASE_URL', () => {
  const settings = parseBuildSettings({API_BASE_URL: 'https://dewmark.example/api/'});

  expect(settings.apiBaseUrl).toBe('https://dewmark.example/api');
});

test('treats an empty key as absent', () => {
  const settings = parseBuildSettings({API_BASE_URL, BUGSNAG_API_KEY: '', GOOGLE_MAPS_API_KEY: ''});

  expect(settings).toMatchObject({bugsnagApiKey: null, hasGoogleMapsKey: false});
});

test('reads the keys that are set', () => {
  const settings = parseBuildSettings({
    API_BASE_URL,
    BUGSNAG_API_KEY: 'a',
    GOOGLE_MAPS_API_KEY: 'b',
  });

  expect(settings).toMatchObject({bugsnagApiKey: 'a', hasGoogleMapsKey: true});
});

test.each([undefined, '', 'dewmark.example'])('rejects API_BASE_URL %p', value => {
  expect(() => parseBuildSettings({API_BASE_URL: value})).toThrow(
    'API_BASE_URL must be an http or https URL',
  );
});
