import {extractSurveyRecord} from '../merge/extractRecord';
import {SEAL_FORMAT_VERSION} from './types';
import type {ChainEntry, SealedDocument} from './types';

/** Returns the lower-case hex SHA-256 of the UTF-8 bytes of `text`. */
export type HashText = (text: string) => string;

export function computeSealHash(
  canonicalJson: string,
  prevSealHash: string | null,
  hashText: HashText,
): string {
  return hashText(canonicalJson + (prevSealHash ?? ''));
}

type SignedFields = Pick<SealedDocument, 'orgId' | 'uprn'> &
  Pick<ChainEntry, 'chainIndex' | 'prevSealHash' | 'sealHash'>;

/** Returns the text that the server signs, which binds a seal to its property and position. */
export function buildSignatureMessage(fields: SignedFields): string {
  const {orgId, uprn, chainIndex, prevSealHash, sealHash} = fields;
  return `${orgId}:${uprn}:${chainIndex}:${prevSealHash ?? ''}:${sealHash}`;
}

/** Throws when `canonicalJson` is not JSON or has an unknown `formatVersion`. */
export function parseSealedDocument(canonicalJson: string): SealedDocument {
  const document = JSON.parse(canonicalJson) as SealedDocument | null;
  if (document?.formatVersion !== SEAL_FORMAT_VERSION) {
    throw new Error(
      `formatVersion must be ${SEAL_FORMAT_VERSION}, received ${document?.formatVersion}`,
    );
  }
  return document;
}

/** Returns whether `canonicalJson` parses to a document whose survey has every field. */
export function isSealedDocument(canonicalJson: string): boolean {
  try {
    const survey = extractSurveyRecord(parseSealedDocument(canonicalJson).survey);
    return Object.values(survey).every(value => value !== undefined);
  } catch {
    return false;
  }
}
