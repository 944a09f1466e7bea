import {formatByteCount, LIMITS, type Photo, type PhotoGpsFields} from '@dewmark/domain';
import type {TemporaryPhoto} from '../platform';
import {savePhotoBytes} from '../storage/photos';
import type {Transaction} from '../storage/store';
import {refreshCase} from '../sync/refreshCase';
import type {SyncContext} from '../sync/syncContext';
import {ActionError} from './actionError';

/** A photo from the camera or the library that is not saved yet. */
export interface CapturedPhoto {
  file: TemporaryPhoto;
  takenAt: string;
  /** The result of `verifyGpsFix`. */
  gps: PhotoGpsFields;
}

function assertPhotoSize(byteCount: number): void {
  if (byteCount > LIMITS.photoBytes) {
    throw new ActionError(
      'photoTooLarge',
      `This photo is ${formatByteCount(byteCount)}. A photo can be up to ${formatByteCount(LIMITS.photoBytes)}.`,
    );
  }
}

/**
 * Stores a photo's bytes and thumbnail in the transaction in which `attachPhoto` refers to it, and
 * then deletes the temporary file. After a failure the file remains, so that the user can retry.
 */
export async function saveCapturedPhoto<Owner extends {caseId: string}>(
  {store, services}: SyncContext,
  {file, takenAt, gps}: CapturedPhoto,
  attachPhoto: (transaction: Transaction, photo: Photo) => Promise<Owner>,
): Promise<Owner> {
  const endSpan = services.diagnostics.startSpan('savePhoto');
  try {
    const {bytes, sha256, thumbnailBytes} = await services.photoFiles.readPhoto(file);
    assertPhotoSize(bytes.length);
    const photo: Photo = {
      id: store.createId(),
      sha256,
      contentType: file.contentType,
      byteCount: bytes.length,
      takenAt,
      ...gps,
      caption: '',
      markup: [],
    };

    const savedOwner = await store.write('local', async transaction => {
      const owner = await attachPhoto(transaction, photo);
      const storedPhoto = {id: photo.id, caseId: owner.caseId, state: 'unsent'} as const;
      await savePhotoBytes(transaction, storedPhoto, 'original', bytes);
      await savePhotoBytes(transaction, storedPhoto, 'thumbnail', thumbnailBytes);
      await refreshCase(transaction, owner.caseId);
      return owner;
    });
    // The photo is saved by now. A file that cannot be deleted is removed at the next launch.
    await services.photoFiles
      .deletePhoto(file)
      .catch(error => services.diagnostics.reportError(error));
    return savedOwner;
  } finally {
    endSpan();
  }
}
