import {
  CASE_STATUS_LABELS,
  type CaseRecord,
  DEFAULT_HAZARD_TYPES,
  type Milestone,
  MILESTONE_BASIS_LABELS,
  MILESTONE_LABELS,
  MILESTONE_STATE_LABELS,
  PIN_SOURCE_LABELS,
  VULNERABILITY_LABELS,
} from '@dewmark/domain';
import {z} from 'zod';
import {createCursorSchema} from '../../http/cursor';
import {
  addressSchema,
  createEnumSchema,
  createPageSchema,
  createSetSchema,
  idSchema,
  instantSchema,
  latSchema,
  lngSchema,
  nameSchema,
  noteSchema,
  pageSizeSchema,
  requiredNameSchema,
  uprnSchema,
} from '../../http/schemas';
import {auditEventSchema} from '../audit/schemas';
import {caseEventSchema} from '../events/schemas';
import {clockDefaultsSchema} from '../organisations/schemas';
import {chainEntrySchema} from '../seals/schemas';
import {hazardTypeSchema} from '../surveys/assessmentSchemas';
import {surveySchema} from '../surveys/schemas';

const editableShape = {
  uprn: uprnSchema,
  address: addressSchema,
  lat: latSchema.nullable(),
  lng: lngSchema.nullable(),
  hazardTypes: createSetSchema(hazardTypeSchema),
  reportedAt: instantSchema,
  assigneeId: idSchema.nullable(),
  externalRef: requiredNameSchema.nullable(),
  reportedProblem: noteSchema,
  tenantName: nameSchema,
  tenantPhone: nameSchema,
  vulnerabilities: createSetSchema(createEnumSchema(VULNERABILITY_LABELS)),
  appointmentAt: instantSchema.nullable(),
};

const recordShape = {
  id: idSchema,
  ...editableShape,
  pinSource: createEnumSchema(PIN_SOURCE_LABELS).nullable(),
};

const positionCheck = z.refine<{lat?: number | null; lng?: number | null}>(
  ({lat, lng}) => typeof lat === typeof lng,
  {path: ['lng'], message: 'lat and lng must be given together'},
);

export const caseRecordSchema = z
  .object(recordShape)
  .check(positionCheck)
  .refine(({lat, pinSource}) => (lat === null) === (pinSource === null), {
    path: ['pinSource'],
    message: 'pinSource must be null exactly when lat and lng are null',
  })
  .meta({id: 'CaseRecord'}) satisfies z.ZodType<CaseRecord>;

const milestoneSchema = z
  .object({
    id: z.string(),
    caseId: idSchema,
    kind: createEnumSchema(MILESTONE_LABELS),
    basis: createEnumSchema(MILESTONE_BASIS_LABELS),
    startsAt: instantSchema,
    dueAt: instantSchema,
    doneAt: instantSchema.nullable(),
    state: createEnumSchema(MILESTONE_STATE_LABELS),
  })
  .meta({id: 'Milestone'}) satisfies z.ZodType<Milestone>;

const caseSummarySchema = z
  .object({
    ...recordShape,
    orgId: idSchema,
    status: createEnumSchema(CASE_STATUS_LABELS),
    emergency: z.boolean(),
    clockDefaults: clockDefaultsSchema,
    revision: z.int(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    milestones: z.array(milestoneSchema),
  })
  .meta({id: 'CaseSummary'});

export const caseSchema = z
  .object({
    ...caseSummarySchema.shape,
    events: z.array(caseEventSchema),
    surveys: z.array(surveySchema),
    auditEvents: z.array(auditEventSchema),
    chain: z.array(chainEntrySchema),
  })
  .meta({id: 'Case'});

const requiredHazardTypesSchema = editableShape.hazardTypes.min(1);

export const newCaseSchema = z
  .object({
    ...z.object(editableShape).partial().shape,
    uprn: uprnSchema,
    address: addressSchema,
    reportedAt: instantSchema,
    hazardTypes: requiredHazardTypesSchema.default([...DEFAULT_HAZARD_TYPES]),
    emergency: z.boolean().default(false),
  })
  .check(positionCheck)
  .meta({id: 'NewCase'});

export const caseUpdateSchema = z
  .strictObject({...editableShape, hazardTypes: requiredHazardTypesSchema})
  .partial()
  .check(positionCheck)
  .meta({id: 'CaseUpdate'});

export const caseListQuerySchema = z.object({
  cursor: createCursorSchema(z.object({reportedAt: instantSchema, id: idSchema})),
  limit: pageSizeSchema,
});

export const casePageSchema = createPageSchema(caseSummarySchema);

export type Case = z.output<typeof caseSchema>;
export type CaseSummary = z.output<typeof caseSummarySchema>;
export type CasePage = z.output<typeof casePageSchema>;
export type CaseListQuery = z.output<typeof caseListQuerySchema>;
export type NewCase = z.output<typeof newCaseSchema>;
export type CaseUpdate = z.output<typeof caseUpdateSchema>;
