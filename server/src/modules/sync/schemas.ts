import {z} from 'zod';
import {createCursorSchema} from '../../http/cursor';
import type {ProblemExtensions} from '../../http/errors';
import {
  idSchema,
  instantSchema,
  pageSizeSchema,
  sha256Schema,
  uprnSchema,
} from '../../http/schemas';
import {caseRecordSchema, caseSchema} from '../cases/schemas';
import {caseEventRecordSchema} from '../events/schemas';
import {organisationSchema} from '../organisations/schemas';
import {propertySchema} from '../properties/schemas';
import {chainEntrySchema} from '../seals/schemas';
import {surveyRecordSchema} from '../surveys/schemas';
import {roleSchema, userSchema} from '../users/schemas';

/** Bounds the time for which one push holds its property's lock. */
const MAX_ITEMS_PER_PUSH = 1000;

const itemShape = {id: idSchema, entityId: idSchema};
const surveyItemShape = {
  ...itemShape,
  entity: z.literal('survey'),
  baseRecord: surveyRecordSchema.or(z.null()),
};

const outboxItemSchema = z
  .discriminatedUnion('entity', [
    z.object({
      ...itemShape,
      entity: z.literal('case'),
      op: z.literal('upsert'),
      baseRecord: caseRecordSchema.or(z.null()),
      record: caseRecordSchema,
    }),
    z.object({
      ...itemShape,
      entity: z.literal('caseEvent'),
      op: z.literal('upsert'),
      baseRecord: z.null(),
      record: caseEventRecordSchema,
    }),
    z.discriminatedUnion('op', [
      z.object({...surveyItemShape, op: z.literal('upsert'), record: surveyRecordSchema}),
      z.object({...surveyItemShape, op: z.literal('delete'), record: z.null()}),
      z.object({
        ...surveyItemShape,
        op: z.literal('seal'),
        record: surveyRecordSchema,
        lostSeal: chainEntrySchema.optional(),
      }),
    ]),
  ])
  .meta({id: 'OutboxItem'});

export const pushRequestSchema = z
  .object({
    caseId: idSchema,
    items: z
      .array(outboxItemSchema)
      .max(MAX_ITEMS_PER_PUSH)
      .refine(
        items => new Set(items.map(item => item.id)).size === items.length,
        'Item ids must be distinct',
      ),
    chainHead: sha256Schema
      .nullable()
      .default(null)
      .meta({description: 'The newest sealHash of the property that the device knows.'}),
    clockOffsetMs: z
      .number()
      .nullable()
      .default(null)
      .meta({description: 'Device time minus server time, when last measured.'}),
  })
  .meta({id: 'PushRequest'});

export const pushResultSchema = z
  .object({acceptedItemIds: z.array(idSchema), case: caseSchema.or(z.null())})
  .meta({id: 'PushResult', description: '`case` is null for a former assignee.'});

const itemIdsSchema = z.object({
  items: z.array(z.object({id: z.string().optional()}).catch({})),
});

/** Names the item at fault in an invalid push, so that the device can send the others again. */
export function identifyInvalidItem(body: unknown, path: PropertyKey[]): ProblemExtensions {
  const [field, index] = path;
  if (field !== 'items' || typeof index !== 'number') {
    return {};
  }
  return {itemId: itemIdsSchema.parse(body).items[index]?.id};
}

const pullPositionSchema = z.object({
  epoch: idSchema,
  role: roleSchema,
  revision: z.int(),
  caseId: idSchema,
  /** Closed cases last changed before this instant are left out. Set by the first page. */
  retentionStart: instantSchema,
});

const queuedCountSchema = z.coerce
  .number()
  .pipe(z.int32().nonnegative())
  .optional()
  .meta({type: 'integer'});

export const pullQuerySchema = z.object({
  since: createCursorSchema(pullPositionSchema),
  limit: pageSizeSchema,
  queuedRecordCount: queuedCountSchema,
  queuedPhotoCount: queuedCountSchema,
});

export const pullResultSchema = z
  .object({
    cases: z.array(caseSchema),
    removedCaseIds: z.array(idSchema),
    organisation: organisationSchema,
    user: userSchema,
    cursor: z.string(),
    hasMore: z.boolean(),
    serverTime: instantSchema,
    epoch: z.string().meta({description: 'Changes when the server is restored from a backup.'}),
    epochStartRevision: z.int().meta({
      description:
        'The last revision before this epoch began. A higher one from an earlier epoch was lost.',
    }),
    isReset: z.boolean().meta({description: 'True on the first page of a full pull.'}),
  })
  .meta({id: 'PullResult'});

const propertyPositionSchema = z.object({
  epoch: idSchema,
  revision: z.int(),
  uprn: uprnSchema.or(z.literal('')),
});

export const propertyPullQuerySchema = z.object({
  since: createCursorSchema(propertyPositionSchema),
});

export const propertyPullResultSchema = z
  .object({properties: z.array(propertySchema), cursor: z.string(), hasMore: z.boolean()})
  .meta({id: 'PropertyPullResult'});

export type OutboxItem = z.output<typeof outboxItemSchema>;
export type PushRequest = z.output<typeof pushRequestSchema>;
export type PushResult = z.output<typeof pushResultSchema>;
export type PullPosition = z.output<typeof pullPositionSchema>;
export type PullQuery = z.output<typeof pullQuerySchema>;
export type PullResult = z.output<typeof pullResultSchema>;
export type PropertyPosition = z.output<typeof propertyPositionSchema>;
export type PropertyPullResult = z.output<typeof propertyPullResultSchema>;
