import type {Context} from '../dependencies';
import type {ObjectStorage} from './objectStorage';

/** Encrypts with the organisation's key. An object that fails authentication reads as missing. */
export async function createEncryptedStorage(
  {objectStorage, keyring}: Context,
  orgId: string,
): Promise<ObjectStorage> {
  const cipher = await keyring.getCipher(orgId);
  return {
    putObject: (key, bytes) =>
      objectStorage.putObject(key, cipher.encryptChunks([bytes].flat(), key)),
    async getObject(key) {
      const ciphertext = await objectStorage.getObject(key);
      return ciphertext && cipher.decrypt(ciphertext, key);
    },
    listKeys: directoryKey => objectStorage.listKeys(directoryKey),
  };
}
