import {createCipheriv, createDecipheriv, createSecretKey, randomBytes} from 'node:crypto';

export const KEY_BYTES = 32;

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * A ciphertext is nonce ‖ data ‖ tag. `location` names the row or object that holds it and is
 * authenticated, so a ciphertext copied elsewhere does not decrypt.
 */
export interface Cipher {
  encrypt(plaintext: Buffer | string, location: string): Buffer;
  /** Returns null when `ciphertext` fails authentication. */
  decrypt(ciphertext: Buffer, location: string): Buffer | null;
}

export function createCipher(keyBytes: Buffer): Cipher {
  const key = createSecretKey(keyBytes);
  return {
    encrypt(plaintext, location) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(location));
      return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    decrypt(ciphertext, location) {
      try {
        const nonce = ciphertext.subarray(0, NONCE_BYTES);
        const decipher = createDecipheriv(ALGORITHM, key, nonce, {authTagLength: TAG_BYTES})
          .setAAD(Buffer.from(location))
          .setAuthTag(ciphertext.subarray(-TAG_BYTES));
        const plaintext = decipher.update(ciphertext.subarray(NONCE_BYTES, -TAG_BYTES));
        decipher.final();
        return plaintext;
      } catch {
        return null;
      }
    },
  };
}

export function encryptJson(cipher: Cipher, value: unknown, location: string): Buffer {
  return cipher.encrypt(JSON.stringify(value), location);
}

export function decryptJson<Value>(cipher: Cipher, ciphertext: Buffer, location: string): Value {
  const plaintext = cipher.decrypt(ciphertext, location);
  if (!plaintext) {
    throw new Error(`The ciphertext at ${location} failed authentication`);
  }
  return JSON.parse(plaintext.toString()) as Value;
}
