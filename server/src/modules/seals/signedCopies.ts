import {z} from 'zod';
import type {Context} from '../../dependencies';
import {idSchema, uprnSchema} from '../../http/schemas';
import {createEncryptedStorage} from '../../storage/encryptedStorage';
import {type SignedEntry, signedEntrySchema} from './schemas';

export const signedCopySchema = z.object({
  orgId: idSchema,
  uprn: uprnSchema,
  entry: signedEntrySchema,
});

export type SignedCopy = z.output<typeof signedCopySchema>;

function buildDirectoryKey(orgId: string, uprn: string): string {
  return `${orgId}/seals/${uprn}`;
}

/** The key includes the hash, so a later seal at the same index never replaces a copy. */
export async function storeSignedCopy(
  context: Context,
  {orgId, uprn, entry}: SignedCopy,
): Promise<void> {
  const storage = await createEncryptedStorage(context, orgId);
  const key = `${buildDirectoryKey(orgId, uprn)}/${entry.chainIndex}-${entry.sealHash}`;
  await storage.putObject(key, Buffer.from(JSON.stringify(entry)));
}

export async function loadSignedCopies(
  context: Context,
  orgId: string,
  uprn: string,
): Promise<SignedEntry[]> {
  const storage = await createEncryptedStorage(context, orgId);
  const keys = await storage.listKeys(buildDirectoryKey(orgId, uprn));
  const objects = await Promise.all(keys.map(key => storage.getObject(key)));
  return objects
    .filter(bytes => bytes !== null)
    .map(bytes => signedEntrySchema.parse(JSON.parse(bytes.toString())));
}
