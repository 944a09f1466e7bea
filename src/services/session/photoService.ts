import type {Photo} from '@dewmark/domain';
import {fromByteArray} from 'base64-js';
import pLimit from 'p-limit';
import {downloadPhoto} from '../api/endpoints/photos.api';
import type {PhotoSize} from '../api/types';
import {
  findPhotoBytes,
  getStorageUsage,
  savePhotoBytes,
  type StorageUsage,
} from '../storage/photos';
import type {SyncContext} from '../sync/syncContext';
import {ActionError} from './actionError';

const CONCURRENT_DOWNLOAD_COUNT = 4;

export interface PhotoService {
  /**
   * Resolves to a data URI for `Image`. A photo that is not on the device is downloaded and kept
   * with its case; an original is first checked against `photo.sha256`. Rejects with `ApiError` if
   * the download fails, and with the `photoMismatch` `ActionError` if the check does.
   */
  getPhotoUri(caseId: string, photo: Photo, size: PhotoSize): Promise<string>;
  getStorageUsage(): Promise<StorageUsage>;
}

export function createPhotoService({store, api, services}: SyncContext): PhotoService {
  // One queue per size, so that the photo being viewed does not wait for a screen of thumbnails.
  const downloadLimits = {
    thumbnail: pLimit(CONCURRENT_DOWNLOAD_COUNT),
    original: pLimit(CONCURRENT_DOWNLOAD_COUNT),
  };

  async function downloadAndStore(
    caseId: string,
    photo: Photo,
    size: PhotoSize,
  ): Promise<Uint8Array> {
    const bytes = await downloadLimits[size](downloadPhoto, api, photo, size);
    if (size === 'original' && (await services.photoFiles.hashBytes(bytes)) !== photo.sha256) {
      throw new ActionError(
        'photoMismatch',
        'The photo on the server is not the one that was taken.',
      );
    }
    // A full disk does not stop the photo from being shown.
    await store
      .write('server', transaction =>
        savePhotoBytes(transaction, {id: photo.id, caseId, state: 'evictable'}, size, bytes),
      )
      .catch(error => services.diagnostics.reportError(error));
    return bytes;
  }

  return {
    async getPhotoUri(caseId, photo, size) {
      const storedBytes = await store.read(reader => findPhotoBytes(reader, photo.id, size));
      const bytes = storedBytes ?? (await downloadAndStore(caseId, photo, size));
      const contentType = size === 'thumbnail' ? 'image/jpeg' : photo.contentType;
      return `data:${contentType};base64,${fromByteArray(bytes)}`;
    },
    getStorageUsage: () => store.read(getStorageUsage),
  };
}
