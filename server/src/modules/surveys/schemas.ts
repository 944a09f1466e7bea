import {RANGES, type SurveyRecord} from '@dewmark/domain';
import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  sha256Schema,
  uprnSchema,
} from '../../http/schemas';
import {photoSchema} from '../photos/schemas';
import {actorSchema} from '../users/schemas';
import {conclusionSchema, hazardScoreSchema} from './assessmentSchemas';
import {
  airQualityMeasurementSchema,
  asbestosMaterialSchema,
  instrumentSchema,
  moistureReadingSchema,
  radonMeasurementSchema,
  readingSchema,
  roomTemperatureSchema,
} from './measurementSchemas';
import {
  fabricElementSchema,
  propertyCheckSchema,
  propertyContextSchema,
  roomSchema,
} from './propertySchemas';

/**
 * Item counts are limited when a survey is sealed, not here: merging two valid drafts can exceed
 * a limit, and the merged draft must still sync.
 */
export const surveyRecordSchema = z
  .object({
    id: idSchema,
    caseId: idSchema,
    parentId: idSchema.nullable(),
    correctionReason: createTextSchema(RANGES.correctionReasonLength.max).nullable(),
    previousSurveyId: idSchema.nullable(),
    startedAt: instantSchema,
    finalisedAt: instantSchema.nullable(),
    context: propertyContextSchema,
    propertyChecks: z.array(propertyCheckSchema),
    rooms: z.array(roomSchema),
    readings: z.array(readingSchema),
    moistureReadings: z.array(moistureReadingSchema),
    instruments: z.array(instrumentSchema),
    fabricElements: z.array(fabricElementSchema),
    hazardScores: z.array(hazardScoreSchema),
    radonMeasurements: z.array(radonMeasurementSchema),
    airQualityMeasurements: z.array(airQualityMeasurementSchema),
    asbestosMaterials: z.array(asbestosMaterialSchema),
    roomTemperatures: z.array(roomTemperatureSchema),
    conclusion: conclusionSchema,
    photos: z.array(photoSchema),
  })
  .meta({id: 'SurveyRecord'}) satisfies z.ZodType<SurveyRecord>;

export const surveySchema = z
  .object({
    ...surveyRecordSchema.shape,
    uprn: uprnSchema,
    version: z.int(),
    status: z.enum(['draft', 'sealed']),
    createdBy: actorSchema,
    sealHash: sha256Schema.nullable(),
    prevSealHash: sha256Schema.nullable(),
    sealedAt: instantSchema.nullable(),
  })
  .meta({id: 'Survey'});

export type Survey = z.output<typeof surveySchema>;
