import {createPublicKey} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {filterEvents, getActiveEvents, type PhotoContentType} from '@dewmark/domain';
import {makeZip} from 'client-zip';
import {SERVER_DIRECTORY} from '../../../paths';
import {renderLetter} from '../letters/renderLetter';
import {renderReport} from '../report/renderReport';
import type {DocumentSource} from '../source';
import {renderTimeline} from './renderTimeline';

const README_PATH = path.join(SERVER_DIRECTORY, 'assets/bundle-readme.md');
const PHOTO_EXTENSIONS: Record<PhotoContentType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
};
/** No value in these columns can hold a comma, so a shell's `read` can split the rows. */
const CHAIN_COLUMNS = [
  'chainIndex',
  'prevSealHash',
  'sealHash',
  'orgId',
  'uprn',
  'keyId',
  'signature',
  'caseId',
  'sealedAt',
] as const;

interface BundleFile {
  name: string;
  /** Null for a file that belongs in the bundle but cannot be produced. */
  input: string | Buffer | AsyncIterable<Buffer> | null;
}

function convertToPem(rawPublicKeyBase64: string): string | Buffer {
  const x = Buffer.from(rawPublicKeyBase64, 'base64').toString('base64url');
  const key = createPublicKey({format: 'jwk', key: {kty: 'OKP', crv: 'Ed25519', x}});
  return key.export({format: 'pem', type: 'spki'});
}

function* generateChainFiles({caseCopy, publicKeys}: DocumentSource): Generator<BundleFile> {
  const {orgId, uprn, chain} = caseCopy;
  const entries = chain.map(entry => ({...entry, orgId, uprn}));
  const rows = [CHAIN_COLUMNS, ...entries.map(entry => CHAIN_COLUMNS.map(name => entry[name]))];
  yield {name: 'chain.txt', input: rows.map(row => `${row.join(',')}\n`).join('')};
  for (const {keyId, publicKey} of publicKeys) {
    yield {name: `keys/${keyId}.pem`, input: convertToPem(publicKey)};
  }
}

/** Another case at the property may concern another household, so its surveys are left out. */
function* generateSurveyFiles(source: DocumentSource): Generator<BundleFile> {
  const {id, chain} = source.caseCopy;
  for (const {chainIndex, canonicalJson} of chain.filter(entry => entry.caseId === id)) {
    const seal = source.seals.find(candidate => candidate.chainIndex === chainIndex);
    yield {name: `surveys/seal-${chainIndex}.json`, input: canonicalJson};
    yield {name: `reports/seal-${chainIndex}.pdf`, input: seal ? renderReport(source, seal) : null};
  }
}

function* generateCaseFiles(source: DocumentSource): Generator<BundleFile> {
  const {surveys, chain, ...timeline} = source.caseCopy;
  yield {name: 'timeline.json', input: JSON.stringify(timeline, null, 2)};
  yield {name: 'timeline.pdf', input: renderTimeline(source)};

  const summaries = filterEvents(getActiveEvents(timeline.events), 'summarySent');
  for (const [index, text] of summaries.flatMap(({issuedText}) => issuedText || []).entries()) {
    const input = renderLetter(text, {author: source.organisation.name});
    yield {name: `letters/summary-${index + 1}.pdf`, input};
  }
}

async function* generateFiles(source: DocumentSource): AsyncGenerator<BundleFile> {
  yield {name: 'README.txt', input: await readFile(README_PATH)};
  yield* generateChainFiles(source);
  yield* generateCaseFiles(source);
  yield* generateSurveyFiles(source);

  // A correction repeats the photos of its parent.
  for (const photo of new Map(source.photos.map(photo => [photo.sha256, photo])).values()) {
    const name = `photos/${photo.sha256}.${PHOTO_EXTENSIONS[photo.contentType]}`;
    yield {name, input: await source.readPhoto(photo)};
  }
}

async function* generateZipEntries(source: DocumentSource) {
  const lastModified = new Date(source.now);
  const missingNames: string[] = [];
  for await (const {name, input} of generateFiles(source)) {
    if (input === null) {
      missingNames.push(name);
    } else {
      yield {name, input, lastModified};
    }
  }
  if (missingNames.length > 0) {
    const heading = 'These files are left out because their stored data is missing or damaged:';
    yield {name: 'MISSING.txt', input: [heading, ...missingNames, ''].join('\n'), lastModified};
  }
}

/** Produces each file only when the consumer has read the one before, which bounds memory. */
export function streamBundle(source: DocumentSource): AsyncIterable<Uint8Array> {
  return makeZip(generateZipEntries(source));
}
