import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {createStaticConsoleHandler} from '../../src/http/console';
import {createClient} from '../support/client';
import {startTestServer} from '../support/server';

const INDEX_HTML = '<!doctype html><title>Dewmark</title>';

const directory = await mkdtemp(path.join(tmpdir(), 'dewmark-console-'));
afterAll(() => rm(directory, {recursive: true}));
await mkdir(path.join(directory, 'assets'));
await writeFile(path.join(directory, 'index.html'), INDEX_HTML);
await writeFile(path.join(directory, 'assets/index-1a2b.js'), '');

const client = createClient(
  await startTestServer({consoleHandler: createStaticConsoleHandler(directory)}),
);

test.each(['/', '/console', '/console/settings/clocks'])(
  'serves the console at %s',
  async route => {
    const response = await client.get(route);

    expect(response.bytes.toString()).toBe(INDEX_HTML);
    expect(response.headers.get('Cache-Control')).toBe('no-cache');
  },
);

test('allows no inline or third-party content', async () => {
  const {headers} = await client.get('/console');

  expect(headers.get('Content-Security-Policy')?.split(';')).toEqual([
    "default-src 'self'",
    "img-src 'self' blob:",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
    "object-src 'none'",
  ]);
});

test('lets browsers cache an asset indefinitely', async () => {
  const {headers} = await client.get('/console/assets/index-1a2b.js');

  expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

test('answers 404 for an asset of an earlier release', async () => {
  expect((await client.get('/console/assets/index-0000.js')).status).toBe(404);
});
