import {
  BUILD_TYPE_LABELS,
  CHECK_RESULT_LABELS,
  ELEMENT_TYPE_LABELS,
  EXTRACTOR_FAN_LABELS,
  HEATING_TYPE_LABELS,
  PROPERTY_CHECK_LABELS,
  RANGES,
  TRICKLE_VENT_LABELS,
  VENTILATION_LABELS,
  WALL_TYPE_LABELS,
  WEATHER_LABELS,
  YEAR_BAND_LABELS,
} from '@dewmark/domain';
import {z} from 'zod';
import {
  childIdSchema,
  createEnumSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  noteSchema,
} from '../../http/schemas';

export const propertyContextSchema = z
  .object({
    buildType: createEnumSchema(BUILD_TYPE_LABELS).nullable(),
    yearBand: createEnumSchema(YEAR_BAND_LABELS).nullable(),
    wallType: createEnumSchema(WALL_TYPE_LABELS).nullable(),
    heatingType: createEnumSchema(HEATING_TYPE_LABELS).nullable(),
    ventilation: createEnumSchema(VENTILATION_LABELS).nullable(),
    occupantCount: createNumberSchema(RANGES.occupantCount).nullable(),
    hasVulnerableOccupant: z.boolean(),
    weather: createEnumSchema(WEATHER_LABELS).nullable(),
  })
  .meta({id: 'PropertyContext'});

export const propertyCheckSchema = z
  .object({
    id: createEnumSchema(PROPERTY_CHECK_LABELS),
    result: createEnumSchema(CHECK_RESULT_LABELS).nullable(),
    note: noteSchema,
    photoIds: z.array(idSchema),
  })
  .meta({id: 'PropertyCheck'});

const observationSchema = z.object({
  id: childIdSchema,
  location: nameSchema,
  areaM2: createNumberSchema(RANGES.areaM2).nullable(),
  widthM: createNumberSchema(RANGES.lengthM).nullable(),
  heightM: createNumberSchema(RANGES.lengthM).nullable(),
  severity: createNumberSchema(RANGES.severity).nullable(),
  mould: z.boolean(),
  note: noteSchema,
  photoIds: z.array(idSchema),
});

export const roomSchema = z
  .object({
    id: childIdSchema,
    name: nameSchema,
    extractorFan: createEnumSchema(EXTRACTOR_FAN_LABELS).nullable(),
    trickleVent: createEnumSchema(TRICKLE_VENT_LABELS).nullable(),
    observations: z.array(observationSchema),
  })
  .meta({id: 'Room'});

const fabricLayerSchema = z.object({
  id: childIdSchema,
  order: z.number(),
  material: nameSchema,
  thicknessMm: createNumberSchema(RANGES.thicknessMm).nullable(),
  lambda: createNumberSchema(RANGES.lambda).nullable(),
  resistance: createNumberSchema(RANGES.resistance).nullable(),
});

export const fabricElementSchema = z
  .object({
    id: childIdSchema,
    element: createEnumSchema(ELEMENT_TYPE_LABELS),
    name: nameSchema,
    layers: z.array(fabricLayerSchema),
    uValue: z.number().nullable(),
  })
  .meta({id: 'FabricElement'});
