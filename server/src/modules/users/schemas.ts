import {ROLE_LABELS} from '@dewmark/domain';
import {z} from 'zod';
import {createEnumSchema, idSchema, requiredNameSchema} from '../../http/schemas';

const MIN_PASSWORD_LENGTH = 10;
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

export const newUserSchema = z.object({
  displayName: requiredNameSchema,
  username: usernameSchema,
  password: newPasswordSchema,
  role: roleSchema,
});

export const userUpdateSchema = z
  .strictObject({displayName: requiredNameSchema, role: roleSchema, disabled: z.boolean()})
  .partial()
  .refine(update => Object.keys(update).length > 0, 'Expected displayName, role or disabled');

export type Actor = z.output<typeof actorSchema>;
export type User = z.output<typeof userSchema>;
export type NewUser = z.output<typeof newUserSchema>;
export type UserUpdate = z.output<typeof userUpdateSchema>;
