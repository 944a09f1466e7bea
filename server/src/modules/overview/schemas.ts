import {
  CASE_STATUS_LABELS,
  CHAIN_BREAK_LABELS,
  LIMITS,
  MILESTONE_LABELS,
  REVIEW_STATE_LABELS,
  WORK_STATUS_LABELS,
} from '@dewmark/domain';
import {z} from 'zod';
import {createCursorSchema} from '../../http/cursor';
import {
  addressSchema,
  createEnumSchema,
  createPageSchema,
  createSetSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageSizeSchema,
  uprnSchema,
} from '../../http/schemas';
import {caseSchema} from '../cases/schemas';
import {hazardTypeSchema, workItemSchema} from '../surveys/assessmentSchemas';

const MAX_ASSIGNED_CASE_COUNT = 100;

const caseFilterSchema = z.object({
  view: z
    .enum([
      'open',
      'emergency',
      'overdue',
      'dueSoon',
      'unassigned',
      'awaitingReview',
      'outstandingWork',
      'closed',
      'all',
    ])
    .default('open'),
  search: createTextSchema(LIMITS.addressLength).trim().default('').meta({
    description:
      'Words of the address, UPRN or reference, in any order. The last may be incomplete.',
  }),
  assigneeId: idSchema.optional(),
  hazardType: hazardTypeSchema.optional(),
  status: createEnumSchema(CASE_STATUS_LABELS).optional(),
  uprn: uprnSchema.optional(),
  sort: z
    .enum(['deadline', 'address', 'reportedAt', 'workTarget'])
    .default('deadline')
    .meta({description: '`deadline` puts emergencies before every other case.'}),
  direction: z.enum(['ascending', 'descending']).default('ascending'),
});

/** Holds every sort key, so that one cursor format serves each order. */
const casePositionSchema = z.object({
  id: idSchema,
  address: addressSchema,
  reportedAt: instantSchema,
  emergency: z.boolean(),
  nextDueAt: instantSchema.nullable(),
  workTargetAt: instantSchema.nullable(),
});

export const pageQuerySchema = z.object({
  cursor: createCursorSchema(casePositionSchema),
  limit: pageSizeSchema,
});

export const caseSearchSchema = caseFilterSchema.extend(pageQuerySchema.shape);

export const caseExportSchema = caseFilterSchema.extend({
  format: z.enum(['csv', 'xlsx']).default('csv'),
});

const caseRowSchema = z
  .object({
    ...caseSchema.omit({events: true, surveys: true, auditEvents: true, chain: true}).shape,
    hasDraft: z.boolean(),
    sealedVersion: z.int().nullable().meta({description: 'The version of the newest seal.'}),
    reviewState: createEnumSchema(REVIEW_STATE_LABELS).nullable(),
    outstandingWorkCount: z.int(),
  })
  .meta({id: 'CaseRow'});

export const caseRowPageSchema = createPageSchema(caseRowSchema);

const outstandingWorkSchema = z
  .object({
    ...workItemSchema.shape,
    status: createEnumSchema(WORK_STATUS_LABELS),
    contractor: z.string(),
    orderReference: z.string(),
    caseId: idSchema,
    uprn: uprnSchema,
    address: addressSchema,
  })
  .meta({id: 'OutstandingWork'});

export const outstandingWorkPageSchema = createPageSchema(outstandingWorkSchema);

export const assignmentSchema = z.object({
  caseIds: createSetSchema(idSchema).min(1).max(MAX_ASSIGNED_CASE_COUNT),
  assigneeId: idSchema.nullable(),
});

export const chainCheckSchema = z
  .object({
    finishedAt: instantSchema,
    intactCount: z.int(),
    failureCount: z.int(),
    failures: z
      .array(z.object({uprn: uprnSchema, reason: createEnumSchema(CHAIN_BREAK_LABELS).nullable()}))
      .meta({description: 'The first failures. `reason` is null if the chain could not be read.'}),
  })
  .meta({id: 'ChainCheck'});

const resultCountsShape = {
  metCount: z.int(),
  missedCount: z.int().meta({description: 'Done late, or overdue and still open.'}),
};

export const overviewSchema = z
  .object({
    caseCounts: z.object({
      open: z.int(),
      emergency: z.int(),
      overdue: z.int(),
      dueSoon: z.int(),
      unassigned: z.int(),
    }),
    weeklyResults: z
      .array(z.object({startDate: dateSchema, ...resultCountsShape}))
      .meta({description: 'The last 12 weeks, oldest first. Each starts on a Monday.'}),
    kindResults: z
      .array(z.object({kind: createEnumSchema(MILESTONE_LABELS), ...resultCountsShape}))
      .meta({description: 'The last 90 days, by kind of milestone.'}),
    chainCheck: chainCheckSchema.or(z.null()),
  })
  .meta({id: 'Overview'});

export type Assignment = z.output<typeof assignmentSchema>;
export type CaseExport = z.output<typeof caseExportSchema>;
export type CaseFilter = z.output<typeof caseFilterSchema>;
export type CasePosition = z.output<typeof casePositionSchema>;
export type CaseRow = z.output<typeof caseRowSchema>;
export type CaseRowPage = z.output<typeof caseRowPageSchema>;
export type CaseSearch = z.output<typeof caseSearchSchema>;
export type ChainCheck = z.output<typeof chainCheckSchema>;
export type OutstandingWorkPage = z.output<typeof outstandingWorkPageSchema>;
export type Overview = z.output<typeof overviewSchema>;
export type PageQuery = z.output<typeof pageQuerySchema>;
