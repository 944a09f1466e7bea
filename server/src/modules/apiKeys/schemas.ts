import {z} from 'zod';
import {createCursorSchema} from '../../http/cursor';
import {
  createPageSchema,
  createSetSchema,
  idSchema,
  instantSchema,
  pageSizeSchema,
  requiredNameSchema,
} from '../../http/schemas';
import {API_SCOPES} from '../auth/principal';

const apiScopeSchema = z.enum(API_SCOPES).meta({id: 'ApiScope'});

const apiKeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    scopes: z.array(apiScopeSchema),
    keySuffix: z.string().meta({description: 'The last characters of the key.'}),
    createdAt: instantSchema,
    lastUsedAt: instantSchema.nullable().meta({description: 'Accurate to a minute.'}),
    revokedAt: instantSchema.nullable(),
  })
  .meta({id: 'ApiKey'});

export const newApiKeySchema = z.object({
  name: requiredNameSchema,
  scopes: createSetSchema(apiScopeSchema)
    .min(1, 'Choose at least one permission')
    // Every change returns the whole case, so a write-only key would still reveal it.
    .refine(
      scopes => !scopes.includes('cases:write') || scopes.includes('cases:read'),
      'A key that changes cases must also be allowed to read them',
    ),
});

export const createdApiKeySchema = z.object({
  ...apiKeySchema.shape,
  key: z.string().meta({description: 'The bearer token. No later response contains it.'}),
});

export const apiKeyListQuerySchema = z.object({
  cursor: createCursorSchema(z.object({createdAt: instantSchema, id: idSchema})),
  limit: pageSizeSchema,
});

export const apiKeyPageSchema = createPageSchema(apiKeySchema);

export type ApiKey = z.output<typeof apiKeySchema>;
export type NewApiKey = z.output<typeof newApiKeySchema>;
export type CreatedApiKey = z.output<typeof createdApiKeySchema>;
export type ApiKeyListQuery = z.output<typeof apiKeyListQuerySchema>;
export type ApiKeyPage = z.output<typeof apiKeyPageSchema>;
