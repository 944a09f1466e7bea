import {execFile} from 'node:child_process';
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {describe, expect, test} from 'vitest';
import {drawPhotos} from '../../dev/seed/drawPhotos';
import {
  ADDRESS,
  buildDraftItem,
  buildEventItem,
  buildFinalisedSurvey,
  buildPhoto,
  buildRoom,
} from '../support/builders';
import {requireSuccess} from '../support/client';
import {createAssignedCase, PASSWORD} from '../support/organisation';
import {startTestServer} from '../support/server';

const SECRETS = {
  sealedNote: 'Mould behind the cot in the nursery',
  draftNote: 'Rotten joists under the bath panel',
  eventNote: 'The tenant is in hospital until Friday',
  tenantName: 'Wilhelmina Featherstonehaugh',
  password: PASSWORD,
};

const server = await startTestServer();

/** Stores every secret, and returns samples of the photo and thumbnail that were stored too. */
async function storeSecrets(): Promise<Record<string, Buffer>> {
  const {surveyor, caseId} = await createAssignedCase(server);
  const {ceilingCorner: jpeg} = await drawPhotos();
  const photo = buildPhoto(jpeg);
  await surveyor.sealSurvey(
    buildFinalisedSurvey(caseId, {
      rooms: [buildRoom('Nursery', SECRETS.sealedNote)],
      photos: [photo],
    }),
    jpeg,
  );
  requireSuccess(await surveyor.patch(`/cases/${caseId}`, {tenantName: SECRETS.tenantName}));
  requireSuccess(
    await surveyor.pushItems(caseId, [
      buildDraftItem(
        buildFinalisedSurvey(caseId, {rooms: [buildRoom('Bathroom', SECRETS.draftNote)]}),
      ),
      buildEventItem({type: 'inspectionRequested', note: SECRETS.eventNote}),
    ]),
  );
  const thumbnail = await surveyor.get(`/photos/${photo.id}`, {size: 'thumbnail'});
  requireSuccess(thumbnail);
  await server.runJobs();
  return {photo: jpeg.subarray(1000, 1060), thumbnail: thumbnail.bytes.subarray(1000, 1060)};
}

async function dumpDatabase(): Promise<Buffer> {
  const {stdout} = await promisify(execFile)('pg_dump', [server.databaseUrl.href], {
    encoding: 'buffer',
  });
  return stdout;
}

async function readStoredObjects(): Promise<Buffer[]> {
  const entries = await readdir(server.photoDirectory, {recursive: true, withFileTypes: true});
  const files = entries.filter(entry => entry.isFile());
  return Promise.all(files.map(file => readFile(path.join(file.parentPath, file.name))));
}

/** Returns the encodings of `secret` that occur in `content`. Base64 has three alignments. */
function findEncodings(content: Buffer, secret: string | Buffer): string[] {
  const bytes = Buffer.from(secret);
  const encodings: [string, Buffer | string][] = [
    ['plain', bytes],
    ['hex', bytes.toString('hex')],
    ...[0, 1, 2].map((offset): [string, string] => [
      'base64',
      bytes.toString('base64', offset).slice(0, -4),
    ]),
  ];
  return encodings.filter(([, encoded]) => content.includes(encoded)).map(([name]) => name);
}

const imageSamples = await storeSecrets();
const dump = await dumpDatabase();
const storedObjects = await readStoredObjects();

test('the search finds the address, which is not encrypted, in the dump', () => {
  expect(findEncodings(dump, ADDRESS)).toEqual(['plain']);
});

test('the photo directory holds the photo, its thumbnail and the signed copy', () => {
  expect(storedObjects).toHaveLength(3);
});

describe.each([
  ['a pg_dump', dump],
  ['the photo directory', Buffer.concat(storedObjects)],
])('%s', (_description, content) => {
  test.each(Object.entries({...SECRETS, ...imageSamples}))('holds no %s', (_name, secret) => {
    expect(findEncodings(content, secret)).toEqual([]);
  });
});
