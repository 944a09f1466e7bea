import {z} from 'zod';
import {createTextSchema} from '../../http/schemas';
import {credentialsSchema} from '../auth/schemas';
import {orgCodeSchema} from '../organisations/schemas';

const MAX_SETTING_LENGTH = 2000;

const settingSchema = createTextSchema(MAX_SETTING_LENGTH).trim();

export const providerQuerySchema = z.object({orgCode: orgCodeSchema});

export const ssoProviderSchema = z
  .object({
    issuer: z.string(),
    clientId: z.string(),
    authorizationEndpoint: z.string(),
    tokenEndpoint: z.string(),
  })
  .meta({id: 'SsoProvider'});

export const ssoAuthorizationSchema = z.object({
  orgCode: orgCodeSchema,
  code: z.string().min(1),
  codeVerifier: z.string().min(1),
  nonce: z.string().min(1),
  redirectUri: z.url(),
});

export const deviceSsoAuthorizationSchema = ssoAuthorizationSchema.extend({
  deviceName: credentialsSchema.shape.deviceName,
});

export const ssoSettingsSchema = z
  .object({
    provider: z
      .object({issuer: z.string(), clientId: z.string(), hasClientSecret: z.boolean()})
      .nullable(),
  })
  .meta({id: 'SsoSettings'});

export const ssoSettingsUpdateSchema = z.object({
  // Many providers show only the address of the discovery document.
  issuer: settingSchema.overwrite(url => url.replace(/\/\.well-known\/.*$/, '')),
  clientId: settingSchema.min(1, 'Enter the client ID'),
  clientSecret: settingSchema.default('').meta({
    description: 'When empty, the stored secret is kept unless issuer or clientId changes.',
  }),
});

export type SsoProvider = z.output<typeof ssoProviderSchema>;
export type SsoAuthorization = z.output<typeof ssoAuthorizationSchema>;
export type SsoSettings = z.output<typeof ssoSettingsSchema>;
export type SsoSettingsUpdate = z.output<typeof ssoSettingsUpdateSchema>;
