import {
  formatNumber,
  getKeys,
  LIMITS,
  type NumberRange,
  parseUprn,
  RANGES,
  sanitizeText,
} from '@dewmark/domain';
import {z} from 'zod';

const UNSUPPORTED_DATE_MESSAGE = `Enter a year from ${RANGES.year.min} to ${RANGES.year.max}`;
const MAX_EMAIL_LENGTH = 254;
const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

/** The app and the console show these messages beside a field. Undefined keeps Zod's own. */
function describeRangeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `Use at most ${formatNumber(Number(issue.maximum))} characters`;
  }
  if (issue.code === 'too_big' && issue.origin === 'number') {
    return `Enter ${issue.maximum} or less`;
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return issue.inclusive ? `Enter ${issue.minimum} or more` : `Enter more than ${issue.minimum}`;
  }
  return undefined;
}

z.config({customError: describeRangeIssue});

/** PostgreSQL has no year 0, and the day after 9999-12-31 has no four-digit year. */
function isSupportedDate(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= RANGES.year.min && year <= RANGES.year.max;
}

export function createEnumSchema<Key extends string>(labels: Readonly<Record<Key, unknown>>) {
  return z.enum(getKeys(labels));
}

export function createNumberSchema(range: NumberRange) {
  const schema = (range.isInteger ? z.int() : z.number()).max(range.max);
  return range.isMinExclusive ? schema.gt(range.min) : schema.min(range.min);
}

/** PostgreSQL rejects \u0000 and RFC 8785 rejects lone surrogates, so all text is sanitized. */
export function createTextSchema(maxLength: number) {
  return z.string().overwrite(sanitizeText).max(maxLength);
}

/** An array from which repeated values are removed. */
export function createSetSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.array(itemSchema).overwrite(items => [...new Set(items)]);
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

/** Lower case, as PostgreSQL returns it, so that ids compare equal in memory. */
export const idSchema = z.guid('Invalid UUID').toLowerCase().meta({format: 'uuid'});
export const nameSchema = createTextSchema(LIMITS.nameLength);
export const requiredNameSchema = nameSchema.trim().min(1, 'This cannot be empty');
/** An email address in lower case, or an empty string. */
export const optionalEmailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .trim()
  .toLowerCase()
  .refine(
    text => text === '' || z.regexes.email.test(text),
    'Enter an email address, such as name@example.org',
  );
export const noteSchema = createTextSchema(LIMITS.noteLength);
export const addressSchema = createTextSchema(LIMITS.addressLength).trim().min(1);
/** Identifies an item within one document, such as a room of a survey. */
export const childIdSchema = nameSchema.min(1);
export const latSchema = createNumberSchema(RANGES.lat);
export const lngSchema = createNumberSchema(RANGES.lng);
export const dateSchema = z.iso
  .date({abort: true})
  .refine(isSupportedDate, UNSUPPORTED_DATE_MESSAGE);
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'Expected 64 lower-case hex digits');

/** Accepts any UTC offset and normalises to UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(isSupportedDate, UNSUPPORTED_DATE_MESSAGE)
  .overwrite(instant => new Date(instant).toISOString());

export const uprnSchema = z
  .string()
  .transform((text, context) => {
    const result = parseUprn(text);
    if (!result.isValid) {
      context.addIssue({code: 'custom', message: result.message});
      return z.NEVER;
    }
    return result.uprn;
  })
  .meta({description: '1–12 digits. Spaces and leading zeros are removed.'});

export const idParamsSchema = z.object({id: idSchema});
export const uprnParamsSchema = z.object({uprn: uprnSchema});

export const pageSizeSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);
