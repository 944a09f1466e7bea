import {toByteArray} from 'base64-js';

const JPEG_QUALITY = 0.8;
const DATA_URL_PREFIX = 'data:image/jpeg;base64,';

/** Encodes synchronously, because `toBlob` waits for idle time, which can take seconds. */
export function encodeJpeg(canvas: HTMLCanvasElement): Uint8Array<ArrayBuffer> {
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return new Uint8Array(toByteArray(dataUrl.slice(DATA_URL_PREFIX.length)));
}
