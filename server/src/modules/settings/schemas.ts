import {LIMITS} from '@dewmark/domain';
import {z} from 'zod';
import {
  createTextSchema,
  nameSchema,
  optionalEmailSchema,
  requiredNameSchema,
} from '../../http/schemas';
import {clockDefaultsSchema} from '../organisations/schemas';

const MAX_PERIOD_DAYS = 60;
const MAX_EMERGENCY_HOURS = 168;
const MAX_DATES_PER_CHANGE = 100;

function createPeriodSchema(max: number) {
  return z.int(`Enter a whole number from 1 to ${max}`).min(1).max(max);
}

const phoneSchema = nameSchema
  .trim()
  .regex(/^(\+?[ ()-]*(\d[ ()-]*){3,15})?$/, 'Enter a phone number, such as 0113 496 0000');

const holidayDatesSchema = z
  .array(z.iso.date('Enter a real date').startsWith('20', 'Enter a date from 2000 to 2099'))
  .max(MAX_DATES_PER_CHANGE)
  .default([]);

const confirmationSchema = z.boolean().default(false).meta({
  description: 'Must be true when the change gives later due dates than the regulations do.',
});

export const detailsSchema = z.object({
  name: requiredNameSchema,
  contact: z.object({
    address: createTextSchema(LIMITS.addressLength).trim(),
    phone: phoneSchema,
    email: optionalEmailSchema,
  }),
  dutyPhone: phoneSchema,
});

export const clockDefaultsUpdateSchema = z.object({
  investigateDays: createPeriodSchema(MAX_PERIOD_DAYS),
  summaryDays: createPeriodSchema(MAX_PERIOD_DAYS),
  safetyWorkDays: createPeriodSchema(MAX_PERIOD_DAYS),
  emergencyHours: createPeriodSchema(MAX_EMERGENCY_HOURS),
  safetyWorkTrigger: clockDefaultsSchema.shape.safetyWorkTrigger,
  isConfirmed: confirmationSchema,
});

export const holidayChangeSchema = z.strictObject({
  addedDates: holidayDatesSchema,
  removedDates: holidayDatesSchema,
  isConfirmed: confirmationSchema,
});

export const holidayChangeResultSchema = z
  .object({
    changedCaseCount: z.int().nullable().meta({
      description: 'Cases on which a due date moved. Null when a job is recomputing many cases.',
    }),
  })
  .meta({id: 'HolidayChangeResult'});

export type Details = z.output<typeof detailsSchema>;
export type ClockDefaultsUpdate = z.output<typeof clockDefaultsUpdateSchema>;
export type HolidayChange = z.output<typeof holidayChangeSchema>;
export type HolidayChangeResult = z.output<typeof holidayChangeResultSchema>;
