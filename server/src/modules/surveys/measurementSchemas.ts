import {
  ASBESTOS_IDENTIFICATION_LABELS,
  INSTRUMENT_LABELS,
  MOISTURE_MATERIAL_LABELS,
  MOISTURE_MODE_LABELS,
  POLLUTANT_LABELS,
  RADON_DETECTOR_LABELS,
  RANGES,
} from '@dewmark/domain';
import {z} from 'zod';
import {
  childIdSchema,
  createEnumSchema,
  createNumberSchema,
  dateSchema,
  idSchema,
  nameSchema,
} from '../../http/schemas';

export const readingSchema = z
  .object({
    id: childIdSchema,
    roomId: childIdSchema,
    location: nameSchema,
    airTempC: createNumberSchema(RANGES.airTempC).nullable(),
    rhPct: createNumberSchema(RANGES.rhPct).nullable(),
    surfaceTempC: createNumberSchema(RANGES.surfaceTempC).nullable(),
    externalTempC: createNumberSchema(RANGES.externalTempC).nullable(),
    dewPointC: z.number().nullable(),
    surfaceRhPct: z.number().nullable(),
    fRsi: z.number().nullable(),
    fRsiMin: z.number().nullable(),
    pass: z.boolean().nullable(),
    photoIds: z.array(idSchema),
  })
  .meta({id: 'Reading'});

export const moistureReadingSchema = z
  .object({
    id: childIdSchema,
    roomId: childIdSchema,
    location: nameSchema,
    material: createEnumSchema(MOISTURE_MATERIAL_LABELS),
    mode: createEnumSchema(MOISTURE_MODE_LABELS),
    heightMm: createNumberSchema(RANGES.heightMm).nullable(),
    value: createNumberSchema(RANGES.moistureRelative).nullable(),
  })
  .meta({id: 'MoistureReading'});

export const instrumentSchema = z
  .object({
    id: createEnumSchema(INSTRUMENT_LABELS),
    name: nameSchema,
    calibrationDate: dateSchema.nullable(),
  })
  .meta({id: 'Instrument'});

export const radonMeasurementSchema = z
  .object({
    id: childIdSchema,
    detector: createEnumSchema(RADON_DETECTOR_LABELS),
    detectorReference: nameSchema,
    startDate: dateSchema.nullable(),
    endDate: dateSchema.nullable(),
    annualAverageBqPerM3: createNumberSchema(RANGES.radonBqPerM3).nullable(),
  })
  .meta({id: 'RadonMeasurement'});

export const airQualityMeasurementSchema = z
  .object({
    id: childIdSchema,
    location: nameSchema,
    pollutant: createEnumSchema(POLLUTANT_LABELS),
    concentration: createNumberSchema(RANGES.pollutantConcentration).nullable(),
    durationMinutes: createNumberSchema(RANGES.durationMinutes).nullable(),
  })
  .meta({id: 'AirQualityMeasurement'});

/** HSG264 scores each factor of the material assessment out of 3. */
const asbestosScoreSchema = z.int().min(0).max(3).nullable();

export const asbestosMaterialSchema = z
  .object({
    id: childIdSchema,
    location: nameSchema,
    identification: createEnumSchema(ASBESTOS_IDENTIFICATION_LABELS),
    productType: asbestosScoreSchema,
    damage: asbestosScoreSchema,
    surfaceTreatment: asbestosScoreSchema,
    asbestosType: asbestosScoreSchema,
    photoIds: z.array(idSchema),
  })
  .meta({id: 'AsbestosMaterial'});

export const roomTemperatureSchema = z
  .object({roomId: childIdSchema, airTempC: createNumberSchema(RANGES.airTempC)})
  .meta({id: 'RoomTemperature'});
