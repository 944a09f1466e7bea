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
  /** Like `encrypt`, but joins neither the plaintext nor the ciphertext into one buffer. */
  encryptChunks(chunks: Buffer[], location: string): Buffer[];
  /** Returns null when `ciphertext` fails authentication. */
  decrypt(ciphertext: Buffer, location: string): Buffer | null;
}

export function createCipher(keyBytes: Buffer): Cipher {
  const key = createSecretKey(keyBytes);

  function encryptChunks(chunks: (Buffer | string)[], location: string): Buffer[] {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(location));
    const data = chunks.map(chunk => cipher.update(chunk));
    return [nonce, ...data, cipher.final(), cipher.getAuthTag()];
  }

  return {
    encrypt: (plaintext, location) => Buffer.concat(encryptChunks([plaintext], location)),
    encryptChunks,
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
