import {
  buildSealedSurvey,
  type ChainEntry,
  isSealedDocument,
  parseSealedDocument,
} from '@dewmark/domain';
import type {Cipher} from '../../crypto/cipher';
import {parseTimestamp} from '../../db/connection';
import type {Survey} from '../surveys/schemas';
import type {SealRow} from './queries';

export function buildSealLocation(surveyId: string): string {
  return `seals/${surveyId}`;
}

/**
 * A document that fails to decrypt has been tampered with. It is returned as an empty string, which
 * verification reports as a break, so that one damaged seal does not stop every pull.
 */
export function convertToChainEntry(cipher: Cipher, row: SealRow, isReadable: boolean): ChainEntry {
  const {encryptedCanonicalJson, assigneeId, ...columns} = row;
  const entry = {...columns, sealedAt: parseTimestamp(row.sealedAt)};
  if (!isReadable) {
    return {...entry, canonicalJson: null};
  }
  const ciphertext = Buffer.from(encryptedCanonicalJson, 'base64');
  const plaintext = cipher.decrypt(ciphertext, buildSealLocation(row.surveyId));
  return {...entry, canonicalJson: plaintext?.toString() ?? ''};
}

/** Returns null when the entry's document is withheld or damaged. */
export function parseSealedSurvey(entry: ChainEntry): Survey | null {
  return entry.canonicalJson && isSealedDocument(entry.canonicalJson)
    ? buildSealedSurvey(parseSealedDocument(entry.canonicalJson), entry)
    : null;
}
