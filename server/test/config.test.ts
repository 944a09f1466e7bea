import {expect, test} from 'vitest';
import {parseConfig} from '../src/config';

const KEY = Buffer.alloc(32, 1);
const ENVIRONMENT = {
  PUBLIC_URL: 'https://dewmark.example',
  DATABASE_URL: 'postgres://database.example/dewmark',
  MASTER_KEY: KEY.toString('base64'),
  SIGNING_KEY: KEY.toString('base64'),
  SIGNUP_CODE: 'issued-by-the-operator',
  S3_BUCKET: 'dewmark',
};

test.each([
  ['MASTER_KEY', {MASTER_KEY: ''}],
  ['MASTER_KEY', {MASTER_KEY: 'c2hvcnQ='}],
  ['SIGNING_KEY', {SIGNING_KEY: ''}],
  ['SIGNUP_CODE', {SIGNUP_CODE: ''}],
  ['PUBLIC_URL', {PUBLIC_URL: 'http://dewmark.example'}],
  ['S3_REGION', {S3_REGION: 'eu-west-1'}],
  ['S3_REGION', {S3_ENDPOINT: 'https://s3.us-east-1.amazonaws.com'}],
  ['PHOTO_DIRECTORY', {S3_BUCKET: ''}],
  ['PHOTO_DIRECTORY', {PHOTO_DIRECTORY: '/srv/photos'}],
])('names %s when given %o', (name, variables) => {
  expect(() => parseConfig({...ENVIRONMENT, ...variables})).toThrow(name);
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
