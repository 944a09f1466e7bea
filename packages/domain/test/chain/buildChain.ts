import {createHash, generateKeyPairSync, sign, verify} from 'node:crypto';
import {buildSignatureMessage, computeSealHash} from '../../src';
import type {ChainEntry, ChainVerificationInput, SealedDocument} from '../../src';
import {buildPhoto, buildSurvey} from '../survey/builders';

const PROPERTY = {orgId: 'org-1', uprn: '999000120945'};
const {privateKey, publicKey} = generateKeyPairSync('ed25519');

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Version N is sealed on N January, and holds the photos of earlier versions plus `photo-N`. */
export function buildDocument(
  version: number,
  fields: Partial<SealedDocument> = {},
): SealedDocument {
  const photos = Array.from({length: version}, (_, index) =>
    buildPhoto({id: `photo-${index + 1}`, sha256: `hash-${index + 1}`}),
  );
  return {
    formatVersion: 1,
    ...PROPERTY,
    address: '14 Alder Road',
    caseId: 'case-1',
    chainIndex: version,
    version,
    parentId: null,
    correctionReason: null,
    author: {id: 'user-1', displayName: 'Asha Rao', role: 'surveyor'},
    sealedAt: `2027-01-0${version}T12:00:00.000Z`,
    survey: buildSurvey({id: `survey-${version}`, photos}),
    ...fields,
  };
}

export function sealDocuments(documents: SealedDocument[]): ChainEntry[] {
  const entries: ChainEntry[] = [];
  for (const document of documents) {
    const {chainIndex, caseId, version, sealedAt, survey} = document;
    const canonicalJson = JSON.stringify(document);
    const prevSealHash = entries.at(-1)?.sealHash ?? null;
    const link = {
      chainIndex,
      prevSealHash,
      sealHash: computeSealHash(canonicalJson, prevSealHash, hashText),
    };
    const message = buildSignatureMessage({...PROPERTY, ...link});
    const signature = sign(null, Buffer.from(message), privateKey).toString('base64');
    entries.push({
      ...link,
      caseId,
      surveyId: survey.id,
      version,
      sealedAt,
      canonicalJson,
      signature,
      keyId: 'key-1',
    });
  }
  return entries;
}

export const ENTRIES = sealDocuments([1, 2, 3].map(version => buildDocument(version)));

export function buildInput(fields: Partial<ChainVerificationInput> = {}): ChainVerificationInput {
  return {
    ...PROPERTY,
    entries: ENTRIES,
    trustedEntries: ENTRIES,
    storedPhotoHashes: new Map([1, 2, 3].map(number => [`photo-${number}`, `hash-${number}`])),
    hashText,
    verifySignature: ({message, signature}) =>
      verify(null, Buffer.from(message), publicKey, Buffer.from(signature, 'base64')),
    ...fields,
  };
}
