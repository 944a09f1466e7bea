import {z} from 'zod';
import {createCursorSchema} from '../../http/cursor';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageSizeSchema,
} from '../../http/schemas';
import {caseSchema} from '../cases/schemas';
import {signedEntrySchema} from '../seals/schemas';

const MAX_URL_LENGTH = 2000;

const caseDataSchema = z.object({
  caseId: idSchema,
  uprn: z.string(),
  externalRef: z.string().nullable(),
});
const {surveyId, version, sealHash} = signedEntrySchema.shape;

const eventContentSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('case.created'), data: caseDataSchema}),
  z.object({
    type: z.enum(['emergency.raised', 'milestone.due_soon', 'milestone.overdue', 'milestone.done']),
    data: caseDataSchema.extend({milestone: caseSchema.shape.milestones.element}),
  }),
  z.object({
    type: z.literal('survey.sealed'),
    data: caseDataSchema.extend({surveyId, version, sealHash}),
  }),
  z.object({type: z.literal('endpoint.test'), data: z.object({})}),
]);

export const webhookEventSchema = z
  .object({
    id: idSchema.meta({description: 'The same in every attempt to deliver the event.'}),
    timestamp: instantSchema,
  })
  .and(eventContentSchema)
  .meta({id: 'WebhookEvent'});

export const webhookDeliverySchema = z
  .object({
    event: webhookEventSchema,
    status: z.enum(['pending', 'delivered', 'failed']),
    attemptCount: z.int(),
    lastAttemptAt: instantSchema.nullable(),
    lastResult: z.string().nullable().meta({description: 'For example, "HTTP 503".'}),
    nextAttemptAt: instantSchema.nullable(),
  })
  .meta({id: 'WebhookDelivery'});

export const webhookSettingsSchema = z.object({url: z.string().nullable()});
export const endpointUpdateSchema = z.object({url: createTextSchema(MAX_URL_LENGTH).trim()});

export const deliveryListQuerySchema = z.object({
  status: webhookDeliverySchema.shape.status.optional(),
  cursor: createCursorSchema(z.object({arrivalIndex: z.int()})),
  limit: pageSizeSchema,
});

export const deliveryPageSchema = createPageSchema(webhookDeliverySchema);

export type EventContent = z.output<typeof eventContentSchema>;
export type WebhookEvent = z.output<typeof webhookEventSchema>;
export type WebhookDelivery = z.output<typeof webhookDeliverySchema>;
export type DeliveryListQuery = z.output<typeof deliveryListQuerySchema>;
export type DeliveryPage = z.output<typeof deliveryPageSchema>;
