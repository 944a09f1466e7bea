import {SEAL_FORMAT_VERSION, type SealedDocument} from '@dewmark/domain';
import {z} from 'zod';
import {createCursorSchema} from '../../http/cursor';
import {createPageSchema, idSchema, instantSchema, pageSizeSchema} from '../../http/schemas';
import {casePageSchema} from '../cases/schemas';
import {signedEntrySchema} from '../seals/schemas';
import {surveyRecordSchema} from '../surveys/schemas';
import {actorSchema} from '../users/schemas';

const resumeShape = {
  resumeCursor: z.string().meta({
    description:
      'Store this once the page is processed. As `cursor`, it returns all later changes.',
  }),
};

const sealedDocumentSchema = z.object({
  formatVersion: z.literal(SEAL_FORMAT_VERSION),
  orgId: idSchema,
  uprn: z.string(),
  address: z.string(),
  caseId: idSchema,
  chainIndex: z.int(),
  version: z.int(),
  parentId: idSchema.nullable(),
  correctionReason: z.string().nullable(),
  author: actorSchema,
  sealedAt: instantSchema,
  survey: surveyRecordSchema,
}) satisfies z.ZodType<SealedDocument>;

const sealedSurveySchema = signedEntrySchema
  .extend({
    document: sealedDocumentSchema.nullable().meta({
      description: 'Its RFC 8785 form is what was hashed. Null if the stored copy is damaged.',
    }),
  })
  .meta({id: 'SealedSurvey'});

export const caseFeedQuerySchema = z.object({
  cursor: createCursorSchema(z.object({epoch: idSchema, revision: z.int(), id: idSchema})),
  limit: pageSizeSchema,
});

export const surveyFeedQuerySchema = z.object({
  cursor: createCursorSchema(z.object({epoch: idSchema, arrivalIndex: z.int()})),
  limit: pageSizeSchema,
});

export const caseFeedPageSchema = casePageSchema.extend(resumeShape);
export const surveyFeedPageSchema = createPageSchema(sealedSurveySchema).extend(resumeShape);

export type CaseFeedQuery = z.output<typeof caseFeedQuerySchema>;
export type SurveyFeedQuery = z.output<typeof surveyFeedQuerySchema>;
export type CaseFeedPage = z.output<typeof caseFeedPageSchema>;
export type SurveyFeedPage = z.output<typeof surveyFeedPageSchema>;
