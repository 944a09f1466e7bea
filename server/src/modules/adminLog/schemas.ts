import {z} from 'zod';
import {createCursorSchema} from '../../http/cursor';
import {createPageSchema, pageSizeSchema} from '../../http/schemas';
import {auditEventSchema} from '../audit/schemas';
import {actorSchema} from '../users/schemas';

const {id, at, detail, changes} = auditEventSchema.shape;

const adminLogEntrySchema = z
  .object({id, at, actor: actorSchema, detail, changes})
  .meta({id: 'AdminLogEntry'});

export const adminLogQuerySchema = z.object({
  cursor: createCursorSchema(z.object({arrivalIndex: z.int32()})),
  limit: pageSizeSchema,
});

export const adminLogPageSchema = createPageSchema(adminLogEntrySchema);

export type AdminLogEntry = z.output<typeof adminLogEntrySchema>;
export type AdminLogQuery = z.output<typeof adminLogQuerySchema>;
export type AdminLogPage = z.output<typeof adminLogPageSchema>;
