import {z} from 'zod';
import {instantSchema, nameSchema} from '../../http/schemas';
import {organisationSchema, orgCodeSchema} from '../organisations/schemas';
import {newPasswordSchema, passwordSchema, usernameSchema, userSchema} from '../users/schemas';

export const credentialsSchema = z.object({
  orgCode: orgCodeSchema,
  username: usernameSchema,
  password: passwordSchema,
  deviceName: nameSchema.default(''),
});

export const refreshRequestSchema = z.object({refreshToken: z.string()});

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const sessionSchema = z
  .object({user: userSchema, organisation: organisationSchema})
  .meta({id: 'Session'});

export const authResultSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: userSchema,
    organisation: organisationSchema,
    serverTime: instantSchema,
  })
  .meta({id: 'AuthResult'});

export type Credentials = z.output<typeof credentialsSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type AuthResult = z.output<typeof authResultSchema>;
