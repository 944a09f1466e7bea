import {z} from 'zod';
import {createTextSchema} from '../../http/schemas';

/** Percent-encoded text of this length stays within Node's 16 KB limit on request headers. */
const MAX_QUERY_TEXT_LENGTH = 1000;

const booleanQuerySchema = z.stringbool().meta({type: 'boolean'});
const textQuerySchema = createTextSchema(MAX_QUERY_TEXT_LENGTH).trim();

export const letterTypeSchema = z
  .enum(['summary', 'safetyAdvice', 'workCompleted', 'noFurtherAction'])
  .meta({id: 'LetterType'});

export const letterQuerySchema = z.object({
  isLargePrint: booleanQuerySchema.optional(),
  isSafeToStay: booleanQuerySchema.optional().meta({
    description: 'Required for `safetyAdvice`: whether the advice makes the home safe to stay in.',
  }),
  additionalAdvice: textQuerySchema.optional().meta({
    description: 'For `safetyAdvice`: advice particular to this home, one step a line.',
  }),
  reason: textQuerySchema.optional().meta({
    description:
      'For `noFurtherAction`. Required unless the latest investigation found no hazard and has findings, which are the default.',
  }),
});

export type LetterType = z.output<typeof letterTypeSchema>;
export type LetterQuery = z.output<typeof letterQuerySchema>;
