import {
  GPS_FAILURE_LABELS,
  LIMITS,
  MARKUP_SHAPE_LABELS,
  type Photo,
  PHOTO_CONTENT_TYPES,
} from '@dewmark/domain';
import {z} from 'zod';
import {
  childIdSchema,
  createEnumSchema,
  idSchema,
  instantSchema,
  latSchema,
  lngSchema,
  noteSchema,
  sha256Schema,
} from '../../http/schemas';

const fractionSchema = z.number().min(0).max(1);

const markupShapeSchema = z.object({
  id: childIdSchema,
  type: createEnumSchema(MARKUP_SHAPE_LABELS),
  x1: fractionSchema,
  y1: fractionSchema,
  x2: fractionSchema,
  y2: fractionSchema,
});

export const photoSchema = z
  .object({
    id: idSchema,
    sha256: sha256Schema,
    contentType: z.enum(PHOTO_CONTENT_TYPES),
    byteCount: z.int().positive().max(LIMITS.photoBytes),
    takenAt: instantSchema,
    lat: latSchema.nullable(),
    lng: lngSchema.nullable(),
    accuracyM: z.number().nullable(),
    distanceFromPinM: z.number().nonnegative().nullable(),
    wasPinSetOnSite: z.boolean(),
    gpsVerified: z.boolean(),
    gpsFailureReason: createEnumSchema(GPS_FAILURE_LABELS).nullable(),
    caption: noteSchema,
    markup: z.array(markupShapeSchema),
  })
  .meta({id: 'Photo'}) satisfies z.ZodType<Photo>;

export const photoSizeSchema = z.enum(['thumbnail', 'original']).default('original');

export type PhotoSize = z.output<typeof photoSizeSchema>;
