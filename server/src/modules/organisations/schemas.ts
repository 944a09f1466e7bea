import {type ClockDefaults, SAFETY_WORK_TRIGGER_LABELS} from '@dewmark/domain';
import {z} from 'zod';
import {createEnumSchema, dateSchema, idSchema, requiredNameSchema} from '../../http/schemas';
import {signingKeySchema} from '../seals/schemas';
import {memberSchema, newUserSchema} from '../users/schemas';

export const orgCodeSchema = requiredNameSchema.toLowerCase();

export const clockDefaultsSchema = z
  .object({
    investigateDays: z.int().positive(),
    summaryDays: z.int().positive(),
    safetyWorkDays: z.int().positive(),
    emergencyHours: z.int().positive(),
    safetyWorkTrigger: createEnumSchema(SAFETY_WORK_TRIGGER_LABELS),
  })
  .meta({id: 'ClockDefaults'}) satisfies z.ZodType<ClockDefaults>;

export const organisationSchema = z
  .object({
    id: idSchema,
    name: requiredNameSchema,
    orgCode: orgCodeSchema,
    clockDefaults: clockDefaultsSchema,
    bankHolidays: z.array(dateSchema),
    contact: z.object({address: z.string(), phone: z.string(), email: z.string()}),
    dutyPhone: z.string().meta({description: 'Empty when the organisation has not set one.'}),
    isSsoEnabled: z.boolean(),
    members: z.array(memberSchema),
    signingKeys: z.array(signingKeySchema),
  })
  .meta({id: 'Organisation'});

export const newOrganisationSchema = z.object({
  name: requiredNameSchema,
  orgCode: orgCodeSchema.regex(/^[a-z0-9-]+$/, 'Use only letters, digits and hyphens'),
  admin: newUserSchema.omit({role: true}),
  signupCode: z.string().optional().meta({description: 'Issued by the operator of the server.'}),
});

export const signupOptionsSchema = z.object({isSignupCodeRequired: z.boolean()});

export const setupProgressSchema = z.object({
  hasContactDetails: z.boolean(),
  hasProperties: z.boolean(),
  hasSurveyors: z.boolean(),
  hasAssignedCases: z.boolean(),
  isDismissed: z.boolean(),
});

export type SetupProgress = z.output<typeof setupProgressSchema>;
export type Organisation = z.output<typeof organisationSchema>;
export type NewOrganisation = z.output<typeof newOrganisationSchema>;
