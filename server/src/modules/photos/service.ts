import type {Photo, PhotoContentType} from '@dewmark/domain';
import {computeSha256} from '../../crypto/hash';
import type {Context} from '../../dependencies';
import type {BinaryContent} from '../../http/defineRoute';
import {ApiError, createFieldError} from '../../http/errors';
import {createEncryptedStorage} from '../../storage/encryptedStorage';
import {countBytes, type ObjectStorage} from '../../storage/objectStorage';
import type {Principal} from '../auth/principal';
import {canReadCase, createCaseNotFoundError, getRestrictingAssigneeId} from '../cases/access';
import {wasEverAssigned} from '../cases/queries';
import {findPhoto, insertPhoto, type PhotoRow, selectPhotos} from './queries';
import {resizePhoto} from './resizePhoto';
import type {PhotoSize} from './schemas';

const THUMBNAIL_EDGE_PX = 480;

export interface PhotoUpload {
  id: string;
  caseId: string;
  sha256: string;
  contentType: PhotoContentType;
  chunks: Buffer[];
}

/** The key includes the hash, so a racing upload of other bytes cannot replace the object. */
export function buildPhotoKey(
  {orgId, id, sha256}: Pick<PhotoRow, 'orgId' | 'id' | 'sha256'>,
  size: PhotoSize,
): string {
  return `${orgId}/${size}s/${id}-${sha256}`;
}

export async function storePhoto(
  context: Context,
  principal: Principal,
  {chunks, ...photo}: PhotoUpload,
): Promise<Pick<Photo, 'id' | 'sha256'>> {
  const {database} = context;
  const {orgId} = principal;
  if (
    !(await wasEverAssigned(database, orgId, photo.caseId, getRestrictingAssigneeId(principal)))
  ) {
    throw createCaseNotFoundError();
  }
  const byteCount = countBytes(chunks);
  if (byteCount === 0) {
    throw createFieldError('validation_failed', 'body', 'The photo is empty');
  }
  if (computeSha256(chunks) !== photo.sha256) {
    throw createFieldError('photo_hash_mismatch', 'X-Content-SHA256');
  }

  // The object is stored first, so that no row refers to missing bytes, and on every upload, so that
  // a device can replace an object that the bucket has lost.
  const storage = await createEncryptedStorage(context, orgId);
  await storage.putObject(buildPhotoKey({...photo, orgId}, 'original'), chunks);
  const row = await insertPhoto(database, {
    ...photo,
    orgId,
    byteCount,
    uploadedAt: context.getCurrentTime(),
  });
  if (row?.sha256 !== photo.sha256 || row.caseId !== photo.caseId) {
    throw new ApiError('photo_conflict');
  }
  return {id: photo.id, sha256: photo.sha256};
}

async function readThumbnail(storage: ObjectStorage, photo: PhotoRow): Promise<Buffer | null> {
  const thumbnailKey = buildPhotoKey(photo, 'thumbnail');
  const storedThumbnail = await storage.getObject(thumbnailKey);
  if (storedThumbnail) {
    return storedThumbnail;
  }
  const original = await storage.getObject(buildPhotoKey(photo, 'original'));
  const thumbnail = original && (await resizePhoto(original, THUMBNAIL_EDGE_PX));
  if (thumbnail) {
    await storage.putObject(thumbnailKey, thumbnail);
  }
  return thumbnail;
}

/** A thumbnail is made on its first request, which keeps image decoding out of the upload. */
export async function getPhotoContent(
  context: Context,
  principal: Principal,
  photoId: string,
  size: PhotoSize,
): Promise<BinaryContent> {
  const photo = await findPhoto(context.database, principal.orgId, photoId);
  if (!photo || !canReadCase(principal, photo)) {
    throw new ApiError('not_found', {detail: 'The photo is not on the server'});
  }
  const storage = await createEncryptedStorage(context, principal.orgId);
  const bytes =
    size === 'thumbnail'
      ? await readThumbnail(storage, photo)
      : await storage.getObject(buildPhotoKey(photo, size));
  if (!bytes) {
    throw new ApiError('photo_unreadable');
  }
  return {contentType: size === 'thumbnail' ? 'image/jpeg' : photo.contentType, bytes};
}

/** Hashes the bytes that a download would return. Null marks a missing or unreadable photo. */
export async function hashStoredPhotos(
  context: Context,
  orgId: string,
  photoIds: string[],
): Promise<Map<string, string | null>> {
  const storage = await createEncryptedStorage(context, orgId);
  const hashes = new Map<string, string | null>(photoIds.map(id => [id, null]));
  // One at a time, so that memory does not grow with the number of photos.
  for (const photo of await selectPhotos(context.database, orgId, photoIds)) {
    const bytes = await storage.getObject(buildPhotoKey(photo, 'original'));
    hashes.set(photo.id, bytes && computeSha256(bytes));
  }
  return hashes;
}
