import {MIN_PASSWORD_LENGTH, ROLE_LABELS} from '@dewmark/domain';
import {z} from 'zod';
import {createCursorSchema} from '../../http/cursor';
import {
  createEnumSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalEmailSchema,
  pageSizeSchema,
  requiredNameSchema,
} from '../../http/schemas';

const MAX_PASSWORD_LENGTH = 256;

export const roleSchema = createEnumSchema(ROLE_LABELS);
export const usernameSchema = requiredNameSchema.toLowerCase();
export const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const actorShape = {id: idSchema, displayName: requiredNameSchema, role: roleSchema};

export const actorSchema = z.object(actorShape).meta({id: 'Actor'});
export const memberSchema = z.object({...actorShape, disabled: z.boolean()}).meta({id: 'Member'});

export const userSchema = z
  .object({...memberSchema.shape, orgId: idSchema, username: usernameSchema})
  .meta({id: 'User'});

const ssoEmailSchema = optionalEmailSchema.meta({
  description:
    'The verified address that links the user at their first single sign-on. Changing it unlinks them.',
});

const deviceSchema = z
  .object({
    id: idSchema,
    client: z.enum(['app', 'console']),
    name: z.string(),
    isSignedIn: z.boolean(),
    signedInAt: instantSchema,
    lastSyncAt: instantSchema.nullable(),
    queuedRecordCount: z.int(),
    queuedPhotoCount: z.int(),
  })
  .meta({id: 'Device'});

export const userAccountSchema = z
  .object({
    ...userSchema.shape,
    ssoEmail: ssoEmailSchema,
    isSsoLinked: z.boolean(),
    devices: z.array(deviceSchema),
  })
  .meta({id: 'UserAccount'});

export const userPageSchema = createPageSchema(userAccountSchema);

export const userListQuerySchema = z.object({
  search: nameSchema.trim().default(''),
  filter: z.enum(['all', 'active', 'disabled', 'unsynced']).default('all'),
  cursor: createCursorSchema(z.object({displayName: nameSchema, id: idSchema})),
  limit: pageSizeSchema,
});

export const passwordResetSchema = z.object({password: newPasswordSchema});

export const signOutQuerySchema = z.object({
  deviceId: idSchema.optional().meta({description: 'Omit it to end every session of the user.'}),
});

export const newUserSchema = z.object({
  displayName: requiredNameSchema,
  username: usernameSchema,
  password: newPasswordSchema,
  role: roleSchema,
  ssoEmail: ssoEmailSchema.optional(),
});

export const userUpdateSchema = z
  .strictObject({
    displayName: requiredNameSchema,
    role: roleSchema,
    disabled: z.boolean(),
    ssoEmail: ssoEmailSchema,
  })
  .partial()
  .refine(update => Object.keys(update).length > 0, 'Expected at least one field');

export type Actor = z.output<typeof actorSchema>;
export type User = z.output<typeof userSchema>;
export type NewUser = z.output<typeof newUserSchema>;
export type UserUpdate = z.output<typeof userUpdateSchema>;
export type Device = z.output<typeof deviceSchema>;
export type UserAccount = z.output<typeof userAccountSchema>;
export type UserPage = z.output<typeof userPageSchema>;
export type UserListQuery = z.output<typeof userListQuerySchema>;
