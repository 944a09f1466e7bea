import {CHAIN_BREAK_LABELS, type ChainEntry, type ChainVerification} from '@dewmark/domain';
import {z} from 'zod';
import {createEnumSchema, idSchema, instantSchema, sha256Schema} from '../../http/schemas';

export const signingKeySchema = z
  .object({
    keyId: z.string(),
    publicKey: z.string().meta({description: 'Base64 of the raw 32-byte Ed25519 key.'}),
  })
  .meta({id: 'SigningKey'});

/** The part of a chain entry that is copied to object storage. */
export const signedEntrySchema = z.object({
  chainIndex: z.int32(),
  caseId: idSchema,
  surveyId: idSchema,
  version: z.int32(),
  sealedAt: instantSchema,
  prevSealHash: sha256Schema.nullable(),
  sealHash: sha256Schema,
  signature: z.string(),
  keyId: z.string(),
});

export const chainEntrySchema = signedEntrySchema
  .extend({
    canonicalJson: z
      .string()
      .nullable()
      .meta({description: 'Null when you may not read the case of this entry.'}),
  })
  .meta({id: 'ChainEntry'}) satisfies z.ZodType<ChainEntry>;

export const chainVerificationSchema = z
  .object({
    isIntact: z.boolean(),
    firstBreak: signedEntrySchema
      .pick({chainIndex: true, version: true, sealedAt: true, surveyId: true})
      .extend({reason: createEnumSchema(CHAIN_BREAK_LABELS)})
      .nullable(),
    checkedEntryCount: z.int(),
    uncheckedEntryCount: z.int(),
    checkedPhotoCount: z.int(),
    uncheckedPhotoCount: z.int(),
  })
  .meta({id: 'ChainVerification'}) satisfies z.ZodType<ChainVerification>;

export type SignedEntry = z.output<typeof signedEntrySchema>;
