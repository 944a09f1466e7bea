import {DEFAULT_HAZARD_TYPES} from '@dewmark/domain';
import {z} from 'zod';
import {createSetSchema, instantSchema, noteSchema, requiredNameSchema} from '../../http/schemas';
import {hazardTypeSchema} from '../surveys/assessmentSchemas';

// The parts of the UK Housing Data Standard 3.3 that Dewmark writes or reads.

const priorityCodeSchema = z.enum(['1', '2', '3', '4', '5']).meta({id: 'HactPriorityCode'});
const workClassCodeSchema = z
  .enum(['0', '10', '20', '30', '40', '50', '60'])
  .meta({id: 'HactWorkClassCode'});
const workCodesSchema = z.object({
  priorityCode: priorityCodeSchema,
  workClassCode: workClassCodeSchema,
});

/** The standard does not say what its codes mean, so each organisation chooses them. */
export const hactCodesSchema = z
  .object({emergency: workCodesSchema, safety: workCodesSchema, preventative: workCodesSchema})
  .refine(
    ({emergency, safety, preventative}) =>
      ![safety.priorityCode, preventative.priorityCode].includes(emergency.priorityCode),
    {path: ['emergency', 'priorityCode'], message: 'Choose a priority that only emergencies use'},
  )
  .meta({id: 'HactCodes'});

const optionalTextSchema = noteSchema.trim().optional();

const referenceSchema = z
  .object({ID: noteSchema.trim(), Description: optionalTextSchema, AllocatedBy: optionalTextSchema})
  .meta({id: 'HactReference'});
const referencesSchema = z.array(referenceSchema);

const addressPartsSchema = z.object({
  Room: optionalTextSchema,
  Floor: optionalTextSchema,
  BuildingName: optionalTextSchema,
  ComplexName: optionalTextSchema,
  BuildingNumber: optionalTextSchema,
  StreetName: optionalTextSchema,
  AddressLine: z.array(noteSchema.trim()).optional(),
  CityName: optionalTextSchema,
  PostalCode: optionalTextSchema,
  Country: optionalTextSchema,
});

const siteSchema = z.object({
  Reference: referencesSchema.optional(),
  Address: addressPartsSchema.optional(),
});

export const raiseRepairSchema = z
  .object({
    DescriptionOfWork: noteSchema,
    Priority: z.object({
      PriorityCode: priorityCodeSchema,
      RequiredCompletionDateTime: instantSchema,
    }),
    WorkClass: z.object({
      WorkClassCode: workClassCodeSchema,
      WorkClassDescription: optionalTextSchema,
    }),
    DateReported: instantSchema.optional(),
    LocationOfRepair: optionalTextSchema,
    SitePropertyUnit: z.array(siteSchema),
    WorkElement: z
      .array(
        z.object({
          Reference: referenceSchema.optional(),
          RateScheduleItem: z.array(z.object({CustomName: optionalTextSchema})),
        }),
      )
      .optional(),
  })
  .meta({id: 'HactRaiseRepair', description: 'Other members of the standard are ignored.'});

export const raiseRepairQuerySchema = z.object({
  externalRef: requiredNameSchema
    .optional()
    .meta({description: 'Defaults to the reference of the first work element.'}),
  hazardTypes: z
    .string()
    .default(DEFAULT_HAZARD_TYPES.join())
    .transform((text): unknown => text.split(','))
    .pipe(createSetSchema(hazardTypeSchema))
    .meta({description: 'Comma-separated.'}),
});

const namedItemShape = {Name: z.string(), Reference: referencesSchema};

const attachmentSchema = z
  .object({
    Title: z.string(),
    URI: z.string().meta({description: 'Relative to this API.'}),
    CreationDateTime: instantSchema,
    Reference: referencesSchema,
  })
  .meta({id: 'HactAttachment'});

const inspectionSchema = z.object({
  DateTime: instantSchema,
  ConductedBy: z.object({Name: z.string()}),
  Report: z.array(attachmentSchema),
  Photo: z.array(attachmentSchema),
  FutureAction: z.array(z.object({ItemName: z.string(), Deadline: instantSchema.optional()})),
});

export const assetListSchema = z
  .object({
    Site: z.array(z.object({Property: z.array(z.object(namedItemShape))})),
    Asset: z.array(
      z.object({...namedItemShape, ServiceAssessmentOrInspection: z.array(inspectionSchema)}),
    ),
  })
  .meta({id: 'HactAssetList'});

export type HactCodes = z.output<typeof hactCodesSchema>;
export type Reference = z.output<typeof referenceSchema>;
export type AddressParts = z.output<typeof addressPartsSchema>;
export type RaiseRepair = z.output<typeof raiseRepairSchema>;
export type RaiseRepairQuery = z.output<typeof raiseRepairQuerySchema>;
export type Inspection = z.output<typeof inspectionSchema>;
export type AssetList = z.output<typeof assetListSchema>;
