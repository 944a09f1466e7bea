import {createPrivateKey, createPublicKey, type KeyObject, sign, verify} from 'node:crypto';
import {computeSha256} from './hash';

/** The DER headers that precede a raw 32-byte Ed25519 key (RFC 8410). */
const PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');
const SPKI_PREFIX = Buffer.from('302a300506032b6570032100', 'hex');
const KEY_ID_LENGTH = 16;

export interface Signature {
  /** Base64. */
  signature: string;
  keyId: string;
}

export interface Signer {
  /** The current key, then the retired ones, each as base64 of its raw bytes. */
  publicKeys: {keyId: string; publicKey: string}[];
  signMessage: (message: string) => Signature;
  verifySignature: (signed: Signature & {message: string}) => boolean;
}

function describePublicKey(key: KeyObject): {keyId: string; publicKey: string} {
  const rawKey = key.export({format: 'der', type: 'spki'}).subarray(SPKI_PREFIX.length);
  return {
    keyId: computeSha256(rawKey).slice(0, KEY_ID_LENGTH),
    publicKey: rawKey.toString('base64'),
  };
}

/** Keys are raw 32-byte Ed25519 keys. `retiredPublicKeys` verify seals made before a rotation. */
export function createSigner(rawPrivateKey: Buffer, retiredPublicKeys: Buffer[] = []): Signer {
  const privateKey = createPrivateKey({
    key: Buffer.concat([PKCS8_PREFIX, rawPrivateKey]),
    format: 'der',
    type: 'pkcs8',
  });
  const currentKey = createPublicKey(privateKey);
  const currentKeyId = describePublicKey(currentKey).keyId;
  const retiredKeys = retiredPublicKeys.map(rawKey =>
    createPublicKey({key: Buffer.concat([SPKI_PREFIX, rawKey]), format: 'der', type: 'spki'}),
  );
  const keys = [currentKey, ...retiredKeys];
  const keysById = new Map(keys.map(key => [describePublicKey(key).keyId, key]));

  return {
    publicKeys: keys.map(describePublicKey),
    signMessage: message => ({
      signature: sign(null, Buffer.from(message), privateKey).toString('base64'),
      keyId: currentKeyId,
    }),
    verifySignature({message, signature, keyId}) {
      const key = keysById.get(keyId);
      return (
        key !== undefined &&
        verify(null, Buffer.from(message), key, Buffer.from(signature, 'base64'))
      );
    },
  };
}
