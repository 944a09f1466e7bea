import {bytesToHex} from '@noble/hashes/utils.js';
import {THUMBNAIL_SIZE_PX, type PhotoFiles, type PhotoLibrary} from '../../src/services/platform';
import {deviceSettings} from '../state/deviceSettings';
import {encodeJpeg} from './encodeJpeg';

const BYTES_PER_MB = 1024 * 1024;

async function hashBytes(bytes: Uint8Array): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new Uint8Array(bytes));
  return bytesToHex(new Uint8Array(digest));
}

async function createThumbnail(blob: Blob): Promise<Uint8Array> {
  const image = await createImageBitmap(blob);
  const scale = THUMBNAIL_SIZE_PX / Math.max(image.width, image.height);
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return encodeJpeg(canvas);
}

function selectImageFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A temporary photo is an object URL. */
export const photoFiles: PhotoFiles = {
  async readPhoto({uri}) {
    const blob = await (await fetch(uri)).blob();
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return {bytes, sha256: await hashBytes(bytes), thumbnailBytes: await createThumbnail(blob)};
  },
  deletePhoto: async ({uri}) => URL.revokeObjectURL(uri),
  // An object URL is released with its page, so an interrupted capture leaves nothing to delete.
  deleteTemporaryPhotos: async () => {},
  hashBytes,
  getFreeByteCount: async () => deviceSettings.getState().freeSpaceMb * BYTES_PER_MB,
};

export const photoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const file = await selectImageFile();
    if (!file) {
      return null;
    }
    if (file.type !== 'image/jpeg' && file.type !== 'image/png') {
      throw new Error(`file.type must be image/jpeg or image/png, received "${file.type}"`);
    }
    return {uri: URL.createObjectURL(file), contentType: file.type};
  },
};
