import {randomBytes} from 'node:crypto';
import type {Database} from '../db/connection';
import {type Cipher, createCipher, KEY_BYTES} from './cipher';

/** Each organisation has a data key, which the database holds wrapped by a master key. */
export interface Keyring {
  createWrappedDataKey(orgId: string): Buffer;
  /** May need a pooled connection of its own, so call it before opening a transaction. */
  getCipher(orgId: string): Promise<Cipher>;
  /** Wraps every data key with the first master key. Returns the number of organisations. */
  rewrapDataKeys(): Promise<number>;
}

export function createKeyring(database: Database, masterKeys: [Buffer, ...Buffer[]]): Keyring {
  const ciphersByOrgId = new Map<string, Cipher>();
  const wrappedKeysQuery = database.selectFrom('organisations').select(['id', 'wrappedDataKey']);

  function wrapDataKey(orgId: string, dataKey: Buffer): Buffer {
    return createCipher(masterKeys[0]).encrypt(dataKey, orgId);
  }

  function unwrapDataKey(orgId: string, wrappedDataKey: Buffer): Buffer {
    for (const masterKey of masterKeys) {
      const dataKey = createCipher(masterKey).decrypt(wrappedDataKey, orgId);
      if (dataKey) {
        return dataKey;
      }
    }
    throw new Error(`No master key unwraps the data key of organisation ${orgId}`);
  }

  return {
    createWrappedDataKey: orgId => wrapDataKey(orgId, randomBytes(KEY_BYTES)),

    async getCipher(orgId) {
      let cipher = ciphersByOrgId.get(orgId);
      if (!cipher) {
        const row = await wrappedKeysQuery.where('id', '=', orgId).executeTakeFirstOrThrow();
        cipher = createCipher(unwrapDataKey(orgId, row.wrappedDataKey));
        ciphersByOrgId.set(orgId, cipher);
      }
      return cipher;
    },

    async rewrapDataKeys() {
      const rows = await wrappedKeysQuery.execute();
      for (const {id, wrappedDataKey} of rows) {
        await database
          .updateTable('organisations')
          .set({wrappedDataKey: wrapDataKey(id, unwrapDataKey(id, wrappedDataKey))})
          .where('id', '=', id)
          .execute();
      }
      return rows.length;
    },
  };
}
