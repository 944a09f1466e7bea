import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';
import {computeSha256} from '../../../src/crypto/hash';
import {SERVER_DIRECTORY} from '../../../src/paths';
import {createDocumentCase, INVESTIGATION, replaceSealHash} from '../../documents/fixtures';
import {
  buildEventItem,
  buildFinalisedCorrection,
  buildFinalisedSurvey,
  buildPhoto,
  buildRoom,
} from '../../support/builders';
import {startTestServer} from '../../support/server';
import {extractText} from './poppler';

const server = await startTestServer();

function extractCommands(markdown: string): string[] {
  return [...markdown.matchAll(/```sh\n([^]*?)```/g)].map(match => match[1]!);
}

const documentedCommands = extractCommands(
  await readFile(path.join(SERVER_DIRECTORY, '../docs/evidence.md'), 'utf8'),
);

async function unzipBundle({bytes}: {bytes: Buffer}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dewmark-bundle-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const resolvePath = (name: string) => path.join(directory, name);
  const readText = (name: string) => readFile(resolvePath(name), 'utf8');
  await writeFile(resolvePath('bundle.zip'), bytes);
  execFileSync('unzip', ['-q', 'bundle.zip'], {cwd: directory});

  return {
    resolvePath,
    readText,
    listFiles: async (name: string) => (await readdir(resolvePath(name))).sort(),
    replaceText: async (name: string, oldText: string | RegExp, newText: string) =>
      writeFile(resolvePath(name), (await readText(name)).replace(oldText, newText)),
    runDocumentedCommands: () =>
      spawnSync('sh', ['-ec', documentedCommands.join('')], {cwd: directory, encoding: 'utf8'}),
  };
}

describe('the bundle of a case that shares its chain', async () => {
  const fixture = await createDocumentCase(server);
  const {lead, surveyor, caseId, recordEvent, sealSurvey} = fixture;
  const photo = buildPhoto();
  const photoName = `photos/${photo.sha256}.jpg`;
  const rooms = [buildRoom('Bedroom', 'Tŷ Łódź 💧\n"sha256":"abc123"')];
  const {survey} = await sealSurvey({photos: [photo], rooms});
  const otherCase = await lead.createCase({assigneeId: surveyor.id});
  const otherSeal = await surveyor.sealSurvey(buildFinalisedSurvey(otherCase.id));
  const lastSeal = await surveyor.sealSurvey(buildFinalisedCorrection(survey));
  const doorBytes = Buffer.from('a photo of the door');
  const doorPhoto = buildPhoto(doorBytes);
  await surveyor.uploadPhoto(caseId, doorPhoto, doorBytes);
  await recordEvent({type: 'accessAttempted', note: 'Nobody was home', photo: doorPhoto});
  await recordEvent(INVESTIGATION);
  await recordEvent({type: 'summarySent', method: 'handedOver', issuedText: 'We found mould.'});
  const response = await lead.get(fixture.bundlePath);

  test('passes the commands in docs/evidence.md', async () => {
    const {status, stdout} = (await unzipBundle(response)).runDocumentedCommands();

    expect(stdout.trim().split('\n')).toEqual([
      'Survey 1: OK',
      'Survey 3: OK',
      'Link and signature 1: OK',
      'Link and signature 2: OK',
      'Link and signature 3: OK',
      `Photo ${photo.sha256}: OK`,
      server.context.signer.publicKeys[0]!.publicKey,
    ]);
    expect(status).toBe(0);
  });

  type Tamper = (bundle: Awaited<ReturnType<typeof unzipBundle>>) => Promise<void>;

  test.each<[string, Tamper, string]>([
    [
      'an altered survey',
      bundle => bundle.replaceText('surveys/seal-1.json', '"severity":2', '"severity":1'),
      'Survey 1: FAILED',
    ],
    [
      'an altered survey with a recomputed hash',
      async bundle => {
        await bundle.replaceText('surveys/seal-3.json', '"severity":2', '"severity":1');
        const hash = computeSha256(
          (await bundle.readText('surveys/seal-3.json')) + otherSeal.sealHash,
        );
        await bundle.replaceText('chain.txt', lastSeal.sealHash, hash);
      },
      'Signature 3: FAILED',
    ],
    ['a removed seal', bundle => bundle.replaceText('chain.txt', /^2,.*\n/m, ''), 'Link 3: FAILED'],
    [
      'an altered photo',
      bundle => writeFile(bundle.resolvePath(photoName), 'other bytes'),
      `Photo ${photo.sha256}: FAILED`,
    ],
    [
      'a removed photo',
      bundle => rm(bundle.resolvePath(photoName)),
      `Photo ${photo.sha256}: FAILED`,
    ],
  ])('fails the commands with %s', async (_description, tamper, expectedLine) => {
    const bundle = await unzipBundle(response);
    await tamper(bundle);

    const {status, stdout} = bundle.runDocumentedCommands();

    expect(stdout).toContain(expectedLine);
    expect(status).toBe(1);
  });

  test('repeats the documented commands in its README', async () => {
    const {readText} = await unzipBundle(response);

    expect(extractCommands(await readText('README.txt'))).toEqual(documentedCommands);
  });

  test.each([
    ['surveys', ['seal-1.json', 'seal-3.json']],
    ['reports', ['seal-1.pdf', 'seal-3.pdf']],
    ['letters', ['summary-1.pdf']],
    ['photos', [`${photo.sha256}.jpg`, `${doorPhoto.sha256}.jpg`].sort()],
  ])('holds the %s of this case only', async (directoryName, expectedNames) => {
    expect(await (await unzipBundle(response)).listFiles(directoryName)).toEqual(expectedNames);
  });

  test('lists the events in its timeline', async () => {
    const {resolvePath} = await unzipBundle(response);

    expect(extractText(await readFile(resolvePath('timeline.pdf')))).toMatch(
      /No access .*Nobody was home .* Investigation completed .* Written summary sent/,
    );
  });
});

test('lists the report of a broken seal as missing', async () => {
  const fixture = await createDocumentCase(server);
  await replaceSealHash(server, (await fixture.sealSurvey()).survey.id);

  const {readText} = await unzipBundle(await fixture.lead.get(fixture.bundlePath));

  expect(await readText('MISSING.txt')).toContain('reports/seal-1.pdf');
});

test('lists an event photo that belongs to another case as missing', async () => {
  const fixture = await createDocumentCase(server);
  const {lead, surveyor, caseId} = fixture;
  const photo = buildPhoto();
  await lead.uploadPhoto((await lead.createCase()).id, photo);
  await surveyor.pushItems(caseId, [
    buildEventItem({type: 'accessAttempted', method: 'visit', result: 'cardLeft', note: '', photo}),
  ]);

  const {readText} = await unzipBundle(await fixture.lead.get(fixture.bundlePath));

  expect(await readText('MISSING.txt')).toContain(`photos/${photo.sha256}.jpg`);
});
