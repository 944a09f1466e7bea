import type {PhotoContentType} from '@dewmark/domain';
import {read} from '@dr.pogodin/react-native-fs';
import {launchImageLibrary, type ImageLibraryOptions} from 'react-native-image-picker';
import type {PhotoLibrary} from '../../photos';
import {JPEG_QUALITY, PHOTO_SIZE_PX} from './photoFormat';
import {deleteOrphanedCaptureFiles, moveToTemporaryPhoto} from './temporaryPhotos';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: PHOTO_SIZE_PX.height,
  maxHeight: PHOTO_SIZE_PX.height,
  // With these two, the picker re-encodes HEIC as JPEG.
  quality: JPEG_QUALITY,
  assetRepresentationMode: 'compatible',
};

const SIGNATURE_BYTE_COUNT = 3;
const CONTENT_TYPES_BY_BASE64_SIGNATURE: Record<string, PhotoContentType> = {
  '/9j/': 'image/jpeg',
  iVBO: 'image/png',
};

/** The picker's `type` is unreliable: on Android, a HEIC re-encoded as JPEG keeps its old one. */
async function readContentType(uri: string): Promise<PhotoContentType> {
  const signature = await read(uri, SIGNATURE_BYTE_COUNT, 0, 'base64');
  const contentType = CONTENT_TYPES_BY_BASE64_SIGNATURE[signature];
  if (!contentType) {
    throw new Error(`The picked file must be JPEG or PNG, received base64 signature ${signature}`);
  }
  return contentType;
}

export const photoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    try {
      return await moveToTemporaryPhoto(uri, await readContentType(uri));
    } finally {
      // On Android, the picker also leaves a full-size copy of the original.
      await deleteOrphanedCaptureFiles();
    }
  },
};
