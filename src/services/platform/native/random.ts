import 'react-native-get-random-values';
import {bytesToHex, randomBytes} from '@noble/hashes/utils.js';

const RANDOM_ID_BYTE_COUNT = 16;

/** `randomBytes` calls `crypto.getRandomValues`, which the first import adds to Hermes. */
export function getRandomBytes(byteCount: number): Uint8Array {
  return randomBytes(byteCount);
}

export function createRandomHexId(): string {
  return bytesToHex(getRandomBytes(RANDOM_ID_BYTE_COUNT));
}
