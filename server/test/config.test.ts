import {expect, test} from 'vitest';
import {parseConfig} from '../src/config';

const KEY = Buffer.alloc(32, 1);
const KEY_MESSAGE = 'expected 32 bytes as base64 (openssl rand -base64 32)';
const REGION_MESSAGE = 'data must stay in the UK, so on AWS use eu-west-2';
const ENVIRONMENT = {
  PUBLIC_URL: 'https://dewmark.example',
  DATABASE_URL: 'postgres://database.example/dewmark',
  MASTER_KEY: KEY.toString('base64'),
  SIGNING_KEY: Buffer.alloc(32, 2).toString('base64'),
  SIGNUP_CODE: 'issued-by-the-operator',
  S3_BUCKET: 'dewmark',
};

test.each([
  ['MASTER_KEY', '', KEY_MESSAGE],
  ['MASTER_KEY', 'c2hvcnQ=', KEY_MESSAGE],
  ['MASTER_KEY', 'not base64', KEY_MESSAGE],
  ['RETIRED_MASTER_KEYS', 'c2hvcnQ=', KEY_MESSAGE],
  ['SIGNING_KEY', '', KEY_MESSAGE],
  ['SIGNING_KEY', ENVIRONMENT.MASTER_KEY, 'must differ from MASTER_KEY'],
  ['RETIRED_PUBLIC_KEYS', 'c2hvcnQ=', KEY_MESSAGE],
  ['SIGNUP_CODE', '', 'expected at least 16 characters'],
  ['SIGNUP_CODE', 'short', 'expected at least 16 characters'],
  ['PUBLIC_URL', '', 'expected an https:// URL'],
  ['PUBLIC_URL', 'dewmark.example', 'expected an https:// URL'],
  ['PUBLIC_URL', 'http://dewmark.example', 'expected an https:// URL'],
  ['PUBLIC_URL', 'https://dewmark.example/api', 'expected a URL with no path'],
  ['DATABASE_URL', '', 'expected a postgres:// URL'],
  ['DATABASE_URL', 'mysql://database.example/dewmark', 'expected a postgres:// URL'],
  ['DATABASE_URL', 'postgres://db.abc.eu-west-1.rds.amazonaws.com/dewmark', REGION_MESSAGE],
  ['PORT', '70000', 'expected a port from 0 to 65535'],
  ['TRUSTED_PROXY_COUNT', 'true', 'expected an integer from 0'],
  ['LOG_LEVEL', 'verbose', 'expected error, warn, info or debug'],
  ['S3_REGION', 'eu-west-1', REGION_MESSAGE],
  ['S3_ENDPOINT', 'https://s3.us-east-1.amazonaws.com', REGION_MESSAGE],
  ['S3_ENDPOINT', 'objects.example', 'expected an http:// or https:// URL'],
  ['S3_BUCKET', '', 'set exactly one of S3_BUCKET and PHOTO_DIRECTORY'],
])('refuses %s=%s in one line', (name, value, expectedMessage) => {
  expect(() => parseConfig({...ENVIRONMENT, [name]: value})).toThrow(
    new Error(`${name}: ${expectedMessage}`),
  );
});

test('refuses both a bucket and a photo directory', () => {
  expect(() => parseConfig({...ENVIRONMENT, PHOTO_DIRECTORY: '/srv/photos'})).toThrow(
    'set exactly one of S3_BUCKET and PHOTO_DIRECTORY',
  );
});

test('names every invalid variable at once', () => {
  expect(() => parseConfig({...ENVIRONMENT, PUBLIC_URL: '', SIGNUP_CODE: ''})).toThrow(
    /^PUBLIC_URL: .+\nSIGNUP_CODE: .+$/,
  );
});

test('defaults to the London region', () => {
  expect(parseConfig(ENVIRONMENT).storage).toEqual({bucket: 'dewmark', region: 'eu-west-2'});
});

test('accepts any region name of a service other than AWS', () => {
  const config = parseConfig({
    ...ENVIRONMENT,
    S3_ENDPOINT: 'https://objects.example',
    S3_REGION: 'lon1',
  });

  expect(config.storage.region).toBe('lon1');
});

test('reads a comma-separated list of retired keys', () => {
  const config = parseConfig({
    ...ENVIRONMENT,
    RETIRED_MASTER_KEYS: `${ENVIRONMENT.MASTER_KEY}, ${ENVIRONMENT.MASTER_KEY}`,
  });

  expect(config.RETIRED_MASTER_KEYS).toEqual([KEY, KEY]);
});
