import {type ChainEntry, type ChainVerification, verifyChain} from '@dewmark/domain';
import {computeSha256} from '../../crypto/hash';
import type {Context} from '../../dependencies';
import type {Principal} from '../auth/principal';
import {createCaseReader} from '../cases/loadCases';
import {hashStoredPhotos} from '../photos/service';
import {assertKnownUprn} from '../properties/service';
import {parseSealedSurvey} from './entries';
import {loadReplacedSealHashes} from './lostSeals';
import type {SignedEntry} from './schemas';
import {loadChain} from './service';
import {loadSignedCopies} from './signedCopies';

/**
 * A chain that was truncated and then extended has two copies at one index. The one that the chain
 * no longer holds is the evidence, so it is the one kept.
 */
function selectTrustedEntries(copies: SignedEntry[], entries: ChainEntry[]): SignedEntry[] {
  const storedHashes = new Set(entries.map(entry => entry.sealHash));
  const copiesByIndex = new Map<number, SignedEntry>();
  for (const copy of copies) {
    if (!copiesByIndex.has(copy.chainIndex) || !storedHashes.has(copy.sealHash)) {
      copiesByIndex.set(copy.chainIndex, copy);
    }
  }
  return [...copiesByIndex.values()];
}

/** Checks a property's chain against its signatures, stored photos and signed copies. */
export async function verifyPropertyChain(
  context: Context,
  principal: Principal,
  uprn: string,
): Promise<ChainVerification> {
  const {orgId} = principal;
  // Copies are read first, or a seal made between the two reads would look like a removed entry.
  const copies = await loadSignedCopies(context, orgId, uprn);
  const entries = await loadChain(await createCaseReader(context, principal), uprn);
  if (copies.length === 0 && entries.length === 0) {
    await assertKnownUprn(context, orgId, uprn);
  }
  const replacedSealHashes = await loadReplacedSealHashes(context, orgId, uprn);
  const currentCopies = copies.filter(copy => !replacedSealHashes.has(copy.sealHash));
  const photoIds = entries
    .flatMap(entry => parseSealedSurvey(entry)?.photos ?? [])
    .map(photo => photo.id);

  return verifyChain({
    orgId,
    uprn,
    entries,
    trustedEntries: selectTrustedEntries(currentCopies, entries),
    storedPhotoHashes: await hashStoredPhotos(context, orgId, photoIds),
    hashText: computeSha256,
    verifySignature: context.signer.verifySignature,
  });
}
