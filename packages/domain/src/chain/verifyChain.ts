import {buildSignatureMessage, computeSealHash, parseSealedDocument} from './seal';
import type {HashText} from './seal';
import type {ChainEntry, SealedDocument} from './types';
import type {ChainBreak, ChainBreakReason, ChainVerification} from './verification';

export interface ChainVerificationInput {
  orgId: string;
  uprn: string;
  entries: readonly ChainEntry[];
  /** Copies held outside the database: a device's earlier entries, or the server's signed copies. */
  trustedEntries: readonly Omit<ChainEntry, 'canonicalJson'>[];
  /**
   * The SHA-256 of each photo's stored bytes, by photo id. Null is a photo that should be stored
   * but is missing or unreadable, which is a break. A photo with no key is counted as unchecked.
   */
  storedPhotoHashes: ReadonlyMap<string, string | null>;
  hashText: HashText;
  /** Must return false for an unknown `keyId` or a malformed `signature`. */
  verifySignature: (signed: {message: string; signature: string; keyId: string}) => boolean;
}

const IDENTITY_FIELDS = ['chainIndex', 'caseId', 'surveyId', 'version', 'sealedAt'] as const;
type SealIdentity = Pick<ChainEntry, (typeof IDENTITY_FIELDS)[number]>;
type TrustedEntry = ChainVerificationInput['trustedEntries'][number];

function hasSameIdentity(first: SealIdentity, second: SealIdentity): boolean {
  return IDENTITY_FIELDS.every(field => first[field] === second[field]);
}

function createBreak(
  {chainIndex, version, sealedAt, surveyId}: SealIdentity,
  reason: ChainBreakReason,
): ChainBreak {
  return {chainIndex, version, sealedAt, surveyId, reason};
}

function sortByChainIndex<Entry extends SealIdentity>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort((first, second) => first.chainIndex - second.chainIndex);
}

function findSealProblem(
  entry: ChainEntry,
  previousEntry: ChainEntry | undefined,
  trustedEntry: TrustedEntry | undefined,
  {orgId, uprn, hashText, verifySignature}: ChainVerificationInput,
): ChainBreakReason | null {
  const {chainIndex, canonicalJson, prevSealHash, sealHash, signature, keyId} = entry;
  const expectedIndex = (previousEntry?.chainIndex ?? 0) + 1;
  if (chainIndex !== expectedIndex) {
    return trustedEntry && chainIndex > expectedIndex ? 'entryMissing' : 'indexMismatch';
  }
  if (prevSealHash !== (previousEntry?.sealHash ?? null)) {
    return 'linkMismatch';
  }
  if (
    canonicalJson !== null &&
    computeSealHash(canonicalJson, prevSealHash, hashText) !== sealHash
  ) {
    return 'hashMismatch';
  }
  if (
    trustedEntry &&
    (trustedEntry.sealHash !== sealHash || !hasSameIdentity(trustedEntry, entry))
  ) {
    return 'trustedEntryMismatch';
  }
  const message = buildSignatureMessage({orgId, uprn, chainIndex, prevSealHash, sealHash});
  return verifySignature({message, signature, keyId}) ? null : 'signatureInvalid';
}

/** `document` has passed the hash and signature checks, so it names the break, not `entry`. */
function findDocumentBreak(
  entry: ChainEntry,
  document: SealedDocument,
  {orgId, uprn, storedPhotoHashes}: ChainVerificationInput,
): ChainBreak | null {
  const identity = {...document, surveyId: document.survey.id};
  if (document.orgId !== orgId || document.uprn !== uprn || !hasSameIdentity(identity, entry)) {
    return createBreak(identity, 'documentMismatch');
  }
  for (const photo of document.survey.photos) {
    const storedHash = storedPhotoHashes.get(photo.id);
    if (storedHash !== undefined && storedHash !== photo.sha256) {
      return createBreak(identity, storedHash === null ? 'photoMissing' : 'photoMismatch');
    }
  }
  return null;
}

/** Returns the first break and the documents before it, null for an entry that came without one. */
function traverseChain(input: ChainVerificationInput): {
  firstBreak: ChainBreak | null;
  documents: (SealedDocument | null)[];
} {
  const entries = sortByChainIndex(input.entries);
  const trustedEntries = new Map(input.trustedEntries.map(entry => [entry.chainIndex, entry]));
  const documents: (SealedDocument | null)[] = [];

  for (const [index, entry] of entries.entries()) {
    // After a gap this is the missing entry; for a repeated index, the entry that it repeats.
    const trustedEntry = trustedEntries.get(Math.min(index + 1, entry.chainIndex));
    const reason = findSealProblem(entry, entries[index - 1], trustedEntry, input);
    if (reason) {
      // The version and date of an altered entry may be altered too.
      return {firstBreak: createBreak(trustedEntry ?? entry, reason), documents};
    }
    const document = entry.canonicalJson === null ? null : parseSealedDocument(entry.canonicalJson);
    const firstBreak = document && findDocumentBreak(entry, document, input);
    if (firstBreak) {
      return {firstBreak, documents};
    }
    documents.push(document);
  }

  const truncatedEntry = sortByChainIndex(input.trustedEntries).find(
    entry => entry.chainIndex > entries.length,
  );
  return {
    firstBreak: truncatedEntry ? createBreak(truncatedEntry, 'entryMissing') : null,
    documents,
  };
}

/** Verifies one property's chain from its first seal, and stops at the first break. */
export function verifyChain(input: ChainVerificationInput): ChainVerification {
  const {firstBreak, documents} = traverseChain(input);
  const checkedDocuments = documents.filter(document => document !== null);
  const photoIds = new Set(
    checkedDocuments.flatMap(({survey}) => survey.photos.map(photo => photo.id)),
  );
  const checkedPhotoCount = [...photoIds].filter(id => input.storedPhotoHashes.has(id)).length;
  return {
    isIntact: firstBreak === null,
    firstBreak,
    checkedEntryCount: checkedDocuments.length,
    uncheckedEntryCount: documents.length - checkedDocuments.length,
    checkedPhotoCount,
    uncheckedPhotoCount: photoIds.size - checkedPhotoCount,
  };
}
