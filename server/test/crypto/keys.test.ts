import {randomBytes} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createCipher} from '../../src/crypto/cipher';
import {createKeyring} from '../../src/crypto/keyring';
import {createSigner} from '../../src/crypto/signer';
import {createTestOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';

const [OLD_KEY, NEW_KEY] = [randomBytes(32), randomBytes(32)];
const server = await startTestServer({masterKeys: [OLD_KEY]});
const {database, keyring} = server.context;

describe('cipher', () => {
  const cipher = createCipher(OLD_KEY);

  test('does not decrypt a ciphertext that was moved to another location', () => {
    expect(cipher.decrypt(cipher.encrypt('note', 'row/1'), 'row/2')).toBeNull();
  });

  test('gives equal plaintexts different ciphertexts', () => {
    expect(cipher.encrypt('note', 'row/1')).not.toEqual(cipher.encrypt('note', 'row/1'));
  });
});

describe('keyring', () => {
  async function encryptNote() {
    const {orgId} = await createTestOrganisation(server);
    return {orgId, ciphertext: (await keyring.getCipher(orgId)).encrypt('note', 'row/1')};
  }

  test('gives each organisation its own key', async () => {
    const {ciphertext} = await encryptNote();
    const {orgId: otherOrgId} = await createTestOrganisation(server);

    expect((await keyring.getCipher(otherOrgId)).decrypt(ciphertext, 'row/1')).toBeNull();
  });

  test('names the cause when no master key fits', async () => {
    const {orgId} = await encryptNote();

    await expect(createKeyring(database, [NEW_KEY]).getCipher(orgId)).rejects.toThrow(
      'No master key unwraps',
    );
  });

  test('reads old data with only the new master key after a rewrap', async () => {
    const {orgId, ciphertext} = await encryptNote();

    await createKeyring(database, [NEW_KEY, OLD_KEY]).rewrapDataKeys();

    const cipher = await createKeyring(database, [NEW_KEY]).getCipher(orgId);
    expect(cipher.decrypt(ciphertext, 'row/1')?.toString()).toBe('note');
  });
});

describe('signer', () => {
  const oldSigner = createSigner(OLD_KEY);
  const signed = {...oldSigner.signMessage('seal'), message: 'seal'};

  test('rejects a signature from an unknown key', () => {
    expect(createSigner(NEW_KEY).verifySignature(signed)).toBe(false);
  });

  test('verifies a signature from a retired key', () => {
    const retiredKeys = oldSigner.publicKeys.map(({publicKey}) => Buffer.from(publicKey, 'base64'));

    expect(createSigner(NEW_KEY, retiredKeys).verifySignature(signed)).toBe(true);
  });
});
