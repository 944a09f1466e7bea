import {getFSInfo, hash} from '@dr.pogodin/react-native-fs';
import type {PhotoFiles} from '../../photos';
import {APP_TEMPORARY_DIRECTORY, deleteIfExists, readBytes, writeTemporaryFile} from '../files';
import {createRandomHexId} from '../random';
import {deleteOrphanedCaptureFiles} from './temporaryPhotos';
import {createThumbnail} from './thumbnail';

export const photoFiles: PhotoFiles = {
  async readPhoto({uri}) {
    const [bytes, sha256] = await Promise.all([readBytes(uri), hash(uri, 'sha256')]);
    return {bytes, sha256, thumbnailBytes: await createThumbnail(uri, bytes)};
  },

  deletePhoto: ({uri}) => deleteIfExists(uri),

  async deleteTemporaryPhotos() {
    await Promise.all([deleteIfExists(APP_TEMPORARY_DIRECTORY), deleteOrphanedCaptureFiles()]);
  },

  // react-native-fs hashes only files.
  async hashBytes(bytes) {
    const path = await writeTemporaryFile(createRandomHexId(), bytes);
    try {
      return await hash(path, 'sha256');
    } finally {
      await deleteIfExists(path);
    }
  },

  async getFreeByteCount() {
    const {freeSpace} = await getFSInfo();
    return freeSpace;
  },
};
