import {
  buildSignatureMessage,
  type ChainEntry,
  computeSealHash,
  getEventPhoto,
  parseSealedDocument,
  type Photo,
  type SealedDocument,
} from '@dewmark/domain';
import {computeSha256} from '../../crypto/hash';
import type {Signer} from '../../crypto/signer';
import type {Context} from '../../dependencies';
import {createEncryptedStorage} from '../../storage/encryptedStorage';
import type {Principal} from '../auth/principal';
import type {Case} from '../cases/schemas';
import {getCase} from '../cases/service';
import {selectOrganisation} from '../organisations/queries';
import {selectPhotos} from '../photos/queries';
import {buildPhotoKey} from '../photos/service';

/** A sealed document that matches its hash and signature. */
export type VerifiedSeal = SealedDocument & Pick<ChainEntry, 'sealHash' | 'prevSealHash' | 'keyId'>;

/** Returns the original bytes, or null if they are missing or do not match `photo.sha256`. */
export type ReadPhoto = (photo: Photo) => Promise<Buffer | null>;

/** Everything that the report and the evidence bundle of one case are made from. */
export interface DocumentSource {
  caseCopy: Case;
  organisation: {name: string};
  /** The case's own seals, oldest first, without any that is broken. */
  seals: VerifiedSeal[];
  /** The photos of `seals` and of the case's events. */
  photos: Photo[];
  readPhoto: ReadPhoto;
  publicKeys: Signer['publicKeys'];
  now: string;
}

export function findParent(seal: VerifiedSeal, seals: VerifiedSeal[]): VerifiedSeal | undefined {
  return seals.find(({survey}) => survey.id === seal.parentId);
}

export function findOriginal(seal: VerifiedSeal, seals: VerifiedSeal[]): VerifiedSeal {
  const parent = findParent(seal, seals);
  return parent ? findOriginal(parent, seals) : seal;
}

function verifySeal(signer: Signer, {orgId, uprn}: Case, entry: ChainEntry): VerifiedSeal | null {
  const {canonicalJson, sealHash, prevSealHash, signature, keyId} = entry;
  const message = buildSignatureMessage({...entry, orgId, uprn});
  const isIntact =
    canonicalJson !== null &&
    computeSealHash(canonicalJson, prevSealHash, computeSha256) === sealHash &&
    signer.verifySignature({message, signature, keyId});
  return isIntact ? {...parseSealedDocument(canonicalJson), sealHash, prevSealHash, keyId} : null;
}

/** An event can name any photo id, so only a photo that was uploaded to this case is read. */
async function createPhotoReader(
  context: Context,
  {id: caseId, orgId}: Case,
  photos: Photo[],
): Promise<ReadPhoto> {
  const storage = await createEncryptedStorage(context, orgId);
  const photoIds = photos.map(photo => photo.id);
  const rows = await selectPhotos(context.database, orgId, photoIds);
  const uploadedIds = new Set(rows.filter(row => row.caseId === caseId).map(row => row.id));
  return async ({id, sha256}) => {
    const key = buildPhotoKey({orgId, id, sha256}, 'original');
    const bytes = uploadedIds.has(id) ? await storage.getObject(key) : null;
    return bytes && computeSha256(bytes) === sha256 ? bytes : null;
  };
}

export async function loadDocumentSource(
  context: Context,
  principal: Principal,
  caseId: string,
): Promise<DocumentSource> {
  const caseCopy = await getCase(context, principal, caseId);
  const seals = caseCopy.chain
    .filter(entry => entry.caseId === caseId)
    .flatMap(entry => verifySeal(context.signer, caseCopy, entry) ?? []);
  const photos = [
    ...seals.flatMap(({survey}) => survey.photos),
    ...caseCopy.events.flatMap(event => getEventPhoto(event) ?? []),
  ];
  return {
    caseCopy,
    organisation: await selectOrganisation(context.database, principal.orgId),
    seals,
    photos,
    readPhoto: await createPhotoReader(context, caseCopy, photos),
    publicKeys: context.signer.publicKeys,
    now: context.getCurrentTime(),
  };
}
