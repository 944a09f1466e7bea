import {
  BAND_2026_LABELS,
  CAUSE_LABELS,
  getKeys,
  HARM_CLASS_LABELS,
  HAZARD_BANDS,
  HAZARD_LABELS,
  OUTCOME_LABELS,
  RANGES,
  TRADE_LABELS,
  WORK_KIND_LABELS,
} from '@dewmark/domain';
import {z} from 'zod';
import {
  childIdSchema,
  createEnumSchema,
  createNumberSchema,
  dateSchema,
  nameSchema,
  noteSchema,
} from '../../http/schemas';

export const hazardTypeSchema = createEnumSchema(HAZARD_LABELS).meta({id: 'HazardType'});

export const hazardScoreSchema = z
  .object({
    id: childIdSchema,
    hazard: hazardTypeSchema,
    scaleVersion: z.literal('2026'),
    likelihoodClass: createNumberSchema(RANGES.likelihoodClass).nullable(),
    mostLikelyHarmClass: createEnumSchema(HARM_CLASS_LABELS),
    outcomeSpread: z
      .array(createNumberSchema(RANGES.outcomePct))
      .length(getKeys(HARM_CLASS_LABELS).length),
    justification: noteSchema,
    score: z.number().nullable(),
    band: z.enum(HAZARD_BANDS).nullable(),
    band2026: createEnumSchema(BAND_2026_LABELS).nullable(),
  })
  .meta({id: 'HazardScore'});

export const workItemSchema = z
  .object({
    id: childIdSchema,
    kind: createEnumSchema(WORK_KIND_LABELS),
    description: noteSchema,
    roomName: nameSchema,
    trade: createEnumSchema(TRADE_LABELS).nullable(),
    targetStartDate: dateSchema.nullable(),
    targetFinishDate: dateSchema.nullable(),
  })
  .meta({id: 'WorkItem'});

export const conclusionSchema = z
  .object({
    outcome: createEnumSchema(OUTCOME_LABELS).nullable(),
    reasons: noteSchema,
    causes: z.array(createEnumSchema(CAUSE_LABELS)),
    workItems: z.array(workItemSchema),
  })
  .meta({id: 'Conclusion'});
