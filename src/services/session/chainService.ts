import {
  isDeepEqual,
  parseSealedDocument,
  verifyChain,
  type ChainEntry,
  type ChainVerification,
  type ChainVerificationInput,
} from '@dewmark/domain';
import {ed25519} from '@noble/curves/ed25519.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {toByteArray} from 'base64-js';
import {getChainVerification} from '../api/endpoints/properties.api';
import type {Organisation} from '../api/types';
import {findCurrentChain} from '../storage/caseCopies';
import {listPropertySeals} from '../storage/heldSeals';
import {findPhotoBytes} from '../storage/photos';
import type {SyncContext} from '../sync/syncContext';

export interface ChainService {
  /** Lists a property's seals as this device first received them, in chain order. */
  listHeldEntries(uprn: string): Promise<ChainEntry[]>;
  /**
   * Recomputes hashes, links and signatures, offline. The server's latest chain is compared with
   * the held entries, and with each original photo that is on the device.
   */
  verifyOnDevice(uprn: string): Promise<ChainVerification>;
  /** Asks the server to check its own records and photos. Rejects with `ApiError`. */
  verifyOnServer(uprn: string): Promise<ChainVerification>;
}

function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

function createSignatureVerifier({
  signingKeys,
}: Organisation): ChainVerificationInput['verifySignature'] {
  return ({message, signature, keyId}) => {
    const key = signingKeys.find(candidate => candidate.keyId === keyId);
    try {
      return (
        key !== undefined &&
        ed25519.verify(toByteArray(signature), utf8ToBytes(message), toByteArray(key.publicKey))
      );
    } catch {
      // Both libraries throw for a signature of the wrong length.
      return false;
    }
  };
}

async function hashStoredPhotos(
  {store, services}: SyncContext,
  entries: readonly ChainEntry[],
): Promise<Map<string, string>> {
  const photos = entries.flatMap(({canonicalJson}) =>
    canonicalJson === null ? [] : parseSealedDocument(canonicalJson).survey.photos,
  );
  const hashes = new Map<string, string>();
  for (const photoId of new Set(photos.map(photo => photo.id))) {
    const bytes = await store.read(reader => findPhotoBytes(reader, photoId, 'original'));
    if (bytes) {
      hashes.set(photoId, await services.photoFiles.hashBytes(bytes));
    }
  }
  return hashes;
}

export function createChainService(context: SyncContext): ChainService {
  const {store, api} = context;
  const listHeldEntries = (uprn: string) => store.read(reader => listPropertySeals(reader, uprn));

  async function verifyOnDevice(uprn: string): Promise<ChainVerification> {
    const {organisation} = store.getAccount();
    const {latestEntries, heldEntries} = await store.read(async reader => ({
      latestEntries: await findCurrentChain(reader, uprn),
      heldEntries: await listPropertySeals(reader, uprn),
    }));
    const input = {
      orgId: organisation.id,
      uprn,
      trustedEntries: heldEntries,
      storedPhotoHashes: await hashStoredPhotos(context, heldEntries),
      hashText,
      verifySignature: createSignatureVerifier(organisation),
    };
    const result = verifyChain({...input, entries: latestEntries});
    // Screens show the held entries, so those must pass too if they are not the same.
    return result.isIntact && !isDeepEqual(heldEntries, latestEntries)
      ? verifyChain({...input, entries: heldEntries})
      : result;
  }

  return {listHeldEntries, verifyOnDevice, verifyOnServer: uprn => getChainVerification(api, uprn)};
}
